import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { fakeDevice } from "../support/fakeDevice.js";
import { serverFor } from "../support/realServer.js";
import { RELEASES, readEverything, savedBy } from "./releases.js";

const RENAMED = { planId: "dealId" };
// Worked out on each read, by rules that a release may change.
const COMPUTED = / (clashes|changes|window|hasOtherEmail|items \d+ (guests|totalCents))$/;

/** A later release may add fields, but must keep every stored value that was there. */
function assertKept(now, then, path = "") {
  if (COMPUTED.test(path)) return;
  if (then === null || typeof then !== "object") return assert.equal(now, then, path);
  for (const key of Object.keys(then)) {
    assertKept(now?.[key in Object(now) ? key : RENAMED[key]], then[key], `${path} ${key}`);
  }
}

for (const release of readdirSync(RELEASES)) {
  test(`the database and uploads of ${release} open whole`, async (t) => {
    const then = savedBy(release, "server");
    const server = await serverFor(t, {
      copyOf: `${RELEASES}/${release}/data`,
      env: {
        NODE_OPTIONS: `--import ${import.meta.resolve("./stoppedClock.js")}`,
        CLOCK_STOPPED_AT: then["/admin/inquiries"].items[0].createdAt,
      },
    });
    assertKept(await readEverything(await server.signIn()), then);
  });

  test(`the device storage of ${release} opens whole`, async () => {
    const device = fakeDevice({}, { disk: savedBy(release, "device") });
    await device.load();
    const state = device.saved.getState();
    assert.equal(state.unreadableCount, 0);
    for (const [key, text] of Object.entries(savedBy(release, "device"))) {
      const [, kind, id] = key.split(":");
      const { sharedPrefIds, ...value } = { ...JSON.parse(text).value };
      if (kind in state) assertKept(state[kind][id], value, key);
    }
  });
}
