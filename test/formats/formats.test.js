import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { test } from "node:test";
import { selectPlanOverviews } from "../../stores/selectors.js";
import { CONTACT } from "../support/examples.js";
import { fakeDevice } from "../support/fakeDevice.js";
import { serverFor } from "../support/realServer.js";
import { RELEASES, readEverything } from "./releases.js";

const RENAMED = { planId: "dealId" };
// Worked out on each read, by rules that a release may change.
const COMPUTED = ["clashes", "changes", "window"];

/** A later release may add fields, but must keep every stored value that was there. */
function assertKept(now, then, path = "") {
  if (then === null || typeof then !== "object") return assert.equal(now, then, path);
  for (const key of Object.keys(then).filter((name) => !COMPUTED.includes(name))) {
    assertKept(now?.[RENAMED[key] ?? key], then[key], `${path} ${key}`);
  }
}

for (const release of readdirSync(RELEASES)) {
  const saved = (name) => JSON.parse(readFileSync(`${RELEASES}/${release}/${name}.json`));

  test(`the database and uploads of ${release} open whole`, async (t) => {
    const server = await serverFor(t, { copyOf: `${RELEASES}/${release}/data` });
    assertKept(await readEverything(await server.signIn()), saved("server"));
  });

  test(`the device storage of ${release} opens whole`, async () => {
    const device = fakeDevice({}, { disk: saved("device") });
    await device.load();
    const state = device.saved.getState();
    const valuesOf = (kind, field) =>
      Object.values(state[kind])
        .map((record) => record[field])
        .sort();

    assert.equal(state.unreadableCount, 0);
    assertKept(selectPlanOverviews(state), [
      { title: "Wedding at Quince Hall", guests: 65, label: "Pending", hasUnsentEdits: false },
    ]);
    assert.deepEqual(valuesOf("submissions", "outboxState"), ["pending", "sent"]);
    assert.deepEqual(
      [valuesOf("preferences", "text"), valuesOf("dates", "label")],
      [["Nut allergy"], ["Our anniversary"]],
    );
    assert.deepEqual(
      [state.contacts.own, state.options.appearance, state.cache.menu.data.length],
      [CONTACT, "dark", 35],
    );
  });
}
