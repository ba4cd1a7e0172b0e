import assert from "node:assert/strict";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { chromium } from "@playwright/test";
import { filesIn } from "../../scripts/filesIn.js";
import { renderPdf } from "../../server/services/pdf/stationery.js";
import { DEV_MARKS, exportPhoneBundles, foundIn } from "../support/builds.js";
import { launchOptions } from "../support/chromium.js";

// Hermes's compiler has no build for Linux on Arm.
const folder = await exportPhoneBundles("--no-bytecode");

test("both phone bundles export, and hold nothing from dev/", () => {
  const texts = ["Send inquiry", "updateApplicationContext"];
  assert.deepEqual(foundIn(`${folder}/_expo/static/js/ios`, texts), texts);
  assert.deepEqual(foundIn(`${folder}/_expo/static/js/android`, texts), ["Send inquiry"]);
  assert.deepEqual(foundIn(folder, DEV_MARKS), []);
});

test("the page that a phone's WebView loads draws a PDF from its own files", async (t) => {
  const pdf = await renderPdf("Trial", (pen) => pen.banner("Zoë Nguyễn", "Trial"));
  const browser = await chromium.launch(launchOptions);
  t.after(() => browser.close());
  const page = await browser.newPage({ offline: true });
  await page.addInitScript((base64) => {
    const injected = {
      EXPO_DOM_HOST_OS: "android",
      initialProps: { names: ["onUnreadable"], props: { base64 } },
    };
    window.ReactNativeWebView = {
      postMessage() {},
      injectedObjectJson: () => JSON.stringify(injected),
    };
  }, pdf.toString("base64"));
  await page.goto(
    pathToFileURL(filesIn(folder).find((file) => /www\.bundle.*\.html$/.test(file))).href,
  );

  const drawn = page.getByRole("img", { name: "Zoë Nguyễn" });
  assert.deepEqual(
    await drawn.evaluate((canvas) => [...canvas.getContext("2d").getImageData(20, 20, 1, 1).data]),
    [184, 35, 47, 255],
  );
});
