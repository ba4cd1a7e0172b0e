import { readFileSync } from "node:fs";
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
