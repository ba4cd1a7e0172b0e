import assert from "node:assert/strict";
import { test } from "node:test";
import { conflictsOf } from "@fornovia/domain/edits.js";
import { Refusal } from "../../utils/refusal.js";
import { trackAttempts } from "../../utils/saveAttempts.js";

const FIELDS = [{ name: "name" }, { name: "cents", kind: "money" }];
const FESTA = { name: "Festa", cents: 2800 };

function openForm(stored) {
  const { attempt, see } = trackAttempts(FIELDS, { ...stored });
  function store(_values, { edit }) {
    const { startedFrom, ...changes } = edit;
    const conflicts = conflictsOf(edit, stored);
    if (conflicts) throw new Refusal("Changed", { conflicts });
    Object.assign(stored, changes);
    return edit;
  }
  function storeUnheard(...request) {
    store(...request);
    throw new Refusal("No reply");
  }
  return {
    see,
    save: (changes) => attempt(store, { ...FESTA, ...changes }),
    saveUnheard: (changes) =>
      assert.rejects(attempt(storeUnheard, { ...FESTA, ...changes }), /No reply/),
  };
}

test("a form sends only what changed, so another's change to another field stays", async () => {
  const stored = { ...FESTA };
  const [mine, theirs] = [openForm(stored), openForm(stored)];
  await theirs.save({ cents: 3100 });
  assert.deepEqual(await mine.save({ name: "Gran Festa" }), {
    name: "Gran Festa",
    startedFrom: { name: "Festa" },
  });
  assert.deepEqual(stored, { name: "Gran Festa", cents: 3100 });
});

test("a change to the same field is refused until it has been seen", async () => {
  const stored = { ...FESTA };
  const [mine, theirs] = [openForm(stored), openForm(stored)];
  await theirs.save({ cents: 3100 });
  await assert.rejects(mine.save({ cents: 2900 }), { conflicts: { cents: 3100 } });
  await assert.rejects(mine.save({ cents: 2900 }), { conflicts: { cents: 3100 } });
  mine.see({ cents: 3100 });
  await mine.save({ cents: 2900 });
  assert.equal(stored.cents, 2900);
});

test("after a lost reply, a field can be edited again or put back", async () => {
  const stored = { ...FESTA };
  const form = openForm(stored);
  await form.saveUnheard({ name: "Fest", cents: 3100 });
  await form.saveUnheard({ name: "Festina", cents: 3100 });
  await form.save({ name: "Gran Festa" });
  assert.deepEqual(stored, { name: "Gran Festa", cents: 2800 });
});
