import assert from "node:assert/strict";
import { readFileSync, rmSync } from "node:fs";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { chromium } from "@playwright/test";
import { runExpo } from "../../scripts/expo.js";
import { filesIn } from "../../scripts/filesIn.js";
import { DEV_MARKS, PHONE_SETTINGS, foundIn } from "../support/builds.js";
import { launchOptions } from "../support/chromium.js";
import { failureOf } from "../support/expoFailure.js";
import { AWKWARD_PDFS, expectDrawn, expectZoom } from "../support/pdfViewer.js";

const PLATFORMS = ["ios", "android"];
const FOLDER = "build/embedded";

const bundleOf = (platform) => `${FOLDER}/${platform}/main.bundle`;

// The command that Xcode and Gradle run for a release.
const embed = (platform, bundle = bundleOf(platform)) => [
  "export:embed",
  `--platform=${platform}`,
  "--entry-file=index.js",
  `--bundle-output=${bundle}`,
  `--sourcemap-output=${FOLDER}/${platform}.map`,
  `--assets-dest=${FOLDER}/${platform}`,
  ...["--dev", "false"],
];

rmSync(FOLDER, { recursive: true, force: true });
for (const platform of PLATFORMS) await runExpo(embed(platform), { env: PHONE_SETTINGS });

test("each phone's bundle holds its own parts, and nothing from dev/", () => {
  const [shared, watch, pdfJs] = ["Send inquiry", "updateApplicationContext", "cMapUrl"];
  const texts = [shared, watch, pdfJs, ...DEV_MARKS];
  assert.deepEqual(foundIn(`${FOLDER}/ios`, texts), [shared, watch]);
  assert.deepEqual(foundIn(`${FOLDER}/android`, texts), [shared, pdfJs]);
});

test("a release with no HTTPS API_URL fails as it is built", async () => {
  for (const [platform, API_URL] of [
    ["ios", ""],
    ["android", "http://events.example.test/api"],
  ]) {
    const said = await failureOf(embed(platform, `${FOLDER}/refused`), { env: { API_URL } });
    assert.match(said, /A phone release needs its server's HTTPS address/);
  }
});

test("each bundle tells Sentry the id of its source map", () => {
  for (const platform of PLATFORMS) {
    const { debugId } = JSON.parse(readFileSync(`${FOLDER}/${platform}.map`));
    assert.ok(readFileSync(bundleOf(platform)).includes(`sentry-dbid-${debugId}`));
  }
});

// As in Expo's DomWebView.kt, the page may read the files beside it, and its props are there from
// the start. test/phone/customer.test.js checks that this is the web view in use.
test("Android's page draws and zooms each kind of PDF from its own files", async (t) => {
  const args = [...launchOptions.args, "--allow-file-access-from-files"];
  const browser = await chromium.launch({ ...launchOptions, args });
  t.after(() => browser.close());
  const address = filesIn(`${FOLDER}/android`).find((file) => /[\da-f]{32}\.html$/.test(file));
  const theme = { color: {}, radius: {}, shadow: {}, space: {}, type: { label: {} } };

  for (const [file, text] of Object.entries(AWKWARD_PDFS)) {
    const page = await browser.newPage({ offline: true, viewport: { width: 390, height: 700 } });
    const props = { base64: readFileSync(file, "base64"), theme, bottomInset: 0 };
    await page.addInitScript(
      (json) => (window.ReactNativeWebView = { postMessage() {}, injectedObjectJson: () => json }),
      JSON.stringify({ EXPO_DOM_HOST_OS: "android", initialProps: { names: [], props } }),
    );
    await page.goto(pathToFileURL(address).href);
    await expectDrawn(page, text);
    await expectZoom(page);
  }
});
