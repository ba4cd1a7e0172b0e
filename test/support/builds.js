import { readFileSync } from "node:fs";
import { runExpo } from "../../scripts/expo.js";
import { filesIn } from "../../scripts/filesIn.js";

export const DEV_BUILD = "dev/dist";
export const SAMPLE_DATA = "build/sample";

// One from each part of dev/ that the dev entry bundles: logins, drawer and stand-ins.
export const DEV_MARKS = ["fornovia.test", "Dev drawer", "deniesPermission"];

/** Which of these texts stand somewhere in a build. */
export function foundIn(folder, texts) {
  const files = filesIn(folder).map((file) => readFileSync(file));
  return texts.filter((text) => files.some((bytes) => bytes.includes(text)));
}

export const PHONE_SETTINGS = {
  API_URL: "https://events.example.test/api",
  APPLE_TEAM_ID: "TEAMID0000",
};

export async function exportPhoneBundles(...flags) {
  const folder = "build/phones";
  await runExpo(["export", "-p", "ios", "-p", "android", "--output-dir", folder, ...flags], {
    env: PHONE_SETTINGS,
  });
  return folder;
}
