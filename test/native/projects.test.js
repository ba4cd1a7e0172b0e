import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { runExpo } from "../../scripts/expo.js";
import { PHONE_SETTINGS } from "../support/builds.js";
import { failureOf } from "../support/expoFailure.js";
import { partialCheckout } from "../support/partialCheckout.js";

const SETTINGS = {
  ...PHONE_SETTINGS,
  APP_ID: "test.rosso.events",
  BUILD_NUMBER: "42",
  SENTRY_ORG: "rosso",
  SENTRY_PROJECT: "events",
};

// Generating rewrites package.json and targets/, so it works on a copy.
const folder = partialCheckout("assets", "targets");
const lines = Object.entries(SETTINGS).map((setting) => setting.join("="));
writeFileSync(path.join(folder, ".env"), lines.join("\n"));
await runExpo(["prebuild", "--no-install"], { cwd: folder, env: { EXPO_NO_DOTENV: "0" } });

const read = (file) => readFileSync(path.join(folder, file), "utf8");

const project = read("ios/Fornovia.xcodeproj/project.pbxproj");
const info = read("ios/Fornovia/Info.plist");
const gradle = read("android/app/build.gradle");
const manifest = read("android/app/src/main/AndroidManifest.xml");

test("no project is generated without API_URL", async () => {
  const cwd = partialCheckout("assets");
  assert.match(await failureOf(["prebuild", "--no-install"], { cwd }), /Put API_URL=.* in \.env/);
});

test("the config that Xcode and Gradle embed has the settings, with none from a shell", () => {
  const script = path.resolve("node_modules/expo-constants/scripts/getAppConfig.js");
  execFileSync(process.execPath, [script, folder, folder], { env: {}, stdio: "pipe" });
  assert.deepEqual(JSON.parse(read("app.config")).extra.apiUrl, SETTINGS.API_URL);
});

test("iOS starts through the scene life cycle, with its pods as plain libraries", () => {
  assert.match(info, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  const delegate = read("ios/Fornovia/AppDelegate.swift");
  assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /startReactNative/);
  // As a framework, the watch library's pod would have the name of Apple's own.
  assert.doesNotMatch(read("ios/Podfile.properties.json"), /useFrameworks/);
});

test("both apps and the watch carry the same version and build number", () => {
  const { version } = JSON.parse(read("package.json"));
  assert.match(info, /CFBundleVersion<\/key>\s*<string>42</);
  assert.match(info, new RegExp(`ShortVersionString</key>\\s*<string>${version}<`));
  assert.match(gradle, new RegExp(`versionCode 42\\s+versionName "${version}"`));
  const ofWatch = project
    .split("buildSettings = {")
    .filter((text) => /SDKROOT = watchos/.test(text));
  assert.deepEqual(
    ofWatch.map((text) => text.match(/(?<=(CURRENT_PROJECT|MARKETING)_VERSION = "?)[\d.]+/g)),
    Array(2).fill(["42", version]),
  );
});

test("Android signs a release with the caterer's key, and makes no store bundle without one", () => {
  assert.match(gradle, /FORNOVIA_KEYSTORE.*buildTypes\.release\.signingConfig = upload/s);
  assert.match(gradle, /bundleRelease.*\s+throw new GradleException/);
});

test("a release build uploads its source maps to Sentry", () => {
  assert.match(project, /sentry-xcode\.sh/);
  assert.match(gradle, /sentry\.gradle/);
  for (const platform of ["ios", "android"]) {
    assert.match(read(`${platform}/sentry.properties`), /org=rosso\ndefaults\.project=events/);
  }
});

test("both apps claim the links in our mail", () => {
  assert.match(read("ios/Fornovia/Fornovia.entitlements"), /applinks:events\.example\.test</);
  const [filter] = manifest.match(/<intent-filter android:autoVerify="true".*?<\/intent-filter>/s);
  assert.deepEqual(
    filter.match(/(?<=scheme="https" android:host="events\.example\.test" android:)\S+"/g),
    ["/open", "/account", "/admin"].flatMap((at) => [`path="${at}"`, `pathPrefix="${at}/"`]),
  );
});

test("the iOS app embeds the watch app, which names it as its companion", () => {
  assert.match(project, /FornoviaWatch\.app in Embed Watch Content/);
  assert.match(project, /SDKROOT = watchos/);
  assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?test\.rosso\.events\.watch/);
  assert.match(project, /WKCompanionAppBundleIdentifier = "?test\.rosso\.events"?;/);
  assert.match(project, /PBXFileSystemSynchronizedRootGroup;.*?path = watch;/s);
});

test("iOS can ask only for the calendar and photos", () => {
  assert.deepEqual(info.match(/NS\w+UsageDescription/g), [
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android keeps only the permissions that the app uses", () => {
  const tags = manifest.match(/<uses-permission [^>]+>/g);
  const names = (isRemoved) =>
    tags
      .filter((tag) => tag.includes('"remove"') === isRemoved)
      .map((tag) => tag.match(/permission\.(\w+)/)[1])
      .sort();
  assert.deepEqual(names(false), ["INTERNET", "VIBRATE"]);
  assert.deepEqual(names(true), [
    "CAMERA",
    "READ_CALENDAR",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});
