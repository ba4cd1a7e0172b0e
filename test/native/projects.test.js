import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runExpo } from "../../scripts/expo.js";
import { partialCheckout } from "../support/partialCheckout.js";

// Generating rewrites package.json and targets/, so it works on a copy.
const folder = partialCheckout("assets", "targets");
await runExpo(["prebuild", "--no-install"], { cwd: folder, env: { APPLE_TEAM_ID: "TEAMID0000" } });

const read = (file) => readFileSync(path.join(folder, file), "utf8");

test("the iOS app embeds the watch app, which names it as its companion", () => {
  const project = read("ios/Fornovia.xcodeproj/project.pbxproj");
  assert.match(project, /FornoviaWatch\.app in Embed Watch Content/);
  assert.match(project, /SDKROOT = watchos/);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?com\.fornovia\.app\.watch/);
  assert.match(project, /WKCompanionAppBundleIdentifier = "?com\.fornovia\.app"?;/);
  assert.match(project, /PBXFileSystemSynchronizedRootGroup;.*?path = watch;/s);
});

test("iOS asks only for photos", () => {
  assert.deepEqual(read("ios/Fornovia/Info.plist").match(/NS\w+UsageDescription/g), [
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android keeps only the permissions that the app uses", () => {
  const tags = read("android/app/src/main/AndroidManifest.xml").match(/<uses-permission [^>]+>/g);
  const names = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('"remove"') === isRemoved)
      .map((tag) => tag.match(/permission\.(\w+)/)[1])
      .sort();
  assert.deepEqual(names(false), ["INTERNET", "VIBRATE"]);
  assert.deepEqual(names(true), [
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});
