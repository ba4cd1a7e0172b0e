import assert from "node:assert/strict";
import { test } from "node:test";
import { DEV_MARKS, exportPhoneBundles, foundIn } from "../support/builds.js";

test("both phone bundles export, with the PDF viewer's page and nothing from dev/", async () => {
  const folder = await exportPhoneBundles("--no-bytecode", "--no-minify");
  for (const platform of ["ios", "android"]) {
    const texts = ["Send inquiry", "updateApplicationContext", "pdfjsWorker"];
    assert.deepEqual(
      foundIn(`${folder}/_expo/static/js/${platform}`, texts),
      texts.slice(0, platform === "ios" ? 2 : 1),
    );
  }
  assert.deepEqual(foundIn(folder, ["pdfjsWorker", ...DEV_MARKS]), ["pdfjsWorker"]);
});
