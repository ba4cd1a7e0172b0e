import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { iconsInUse } from "../../scripts/iconsInUse.js";

test("the icon font has every icon in use (else run `npm run assets`)", () => {
  assert.deepEqual(JSON.parse(readFileSync("assets/fonts/icons.json")), iconsInUse());
});
