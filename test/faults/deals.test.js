import assert from "node:assert/strict";
import { test } from "node:test";
import { serverFor } from "../support/realServer.js";
import { playDealHistories } from "./dealHistories.js";

test("through seeded histories a deal keeps one price, its needs, and at most one booking", async (t) => {
  assert.ok((await playDealHistories(await serverFor(t), 40)).steps > 400);
});
