import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { startExpo } from "../../scripts/expo.js";

/** What an Expo command says as it fails. */
export async function failureOf(args, options) {
  const expo = startExpo(args, { ...options, stdio: ["ignore", "ignore", "pipe"] });
  const [[code], said] = await Promise.all([once(expo, "exit"), text(expo.stderr)]);
  assert.notEqual(code, 0);
  return said;
}
