import assert from "node:assert/strict";
import { test } from "node:test";
import { expoCommand } from "../../dev/expoCommand.js";

test("Expo goes online only for a phone, so that it can tell Expo Go who is signed in", () => {
  assert.equal(expoCommand({ lan: true }).env.EXPO_OFFLINE, "0");
  assert.equal(expoCommand({}).env.EXPO_OFFLINE, "1");
});
