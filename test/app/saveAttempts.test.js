import assert from "node:assert/strict";
import { test } from "node:test";
import { cents, optionalLine, shape } from "@fornovia/domain/validation.js";
import { applyEdit } from "../../utils/applyEdit.js";
import { Refusal } from "../../utils/refusal.js";
import { trackAttempts } from "../../utils/saveAttempts.js";
import { CONTACT } from "../support/examples.js";
import { fakeDevice } from "../support/fakeDevice.js";

const FIELDS = [{ name: "name" }, { name: "cents", kind: "money" }];
const SCHEMA = shape({ name: optionalLine(), cents });
const FESTA = { name: "Festa", cents: 2800 };

function openForm(stored) {
  const { attempt, see } = trackAttempts(FIELDS, { ...stored });
  function store(_values, { edit }) {
    Object.assign(stored, applyEdit(edit, stored, SCHEMA));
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

test("the device's own forms don't undo another tab's change either", async () => {
  const { celebrations, personal, saved } = fakeDevice({});
  const march = { label: "Nonna", month: 3, day: 14, year: null, annual: true };
  const date = celebrations.saveDate({ ...march, reminderDaysBefore: null });
  const preference = celebrations.savePreference({ kind: "food", text: "Burrata" });
  await personal.saveContact(CONTACT);
  const edit = (save, before, changes) =>
    trackAttempts(
      Object.keys(changes).map((name) => ({ name })),
      before,
    ).attempt(save, { ...before, ...changes });

  for (const [save, before, field] of [
    [celebrations.saveDate, date, "label"],
    [celebrations.savePreference, preference, "text"],
    [personal.saveContact, CONTACT, "name"],
  ]) {
    await edit(save, before, { [field]: "Theirs" });
    await assert.rejects(edit(save, before, { [field]: "Mine" }), {
      conflicts: { [field]: "Theirs" },
    });
  }
  await edit(celebrations.saveDate, date, { month: 2 });
  await assert.rejects(edit(celebrations.saveDate, date, { day: 31 }), /February has only 29 days/);
  assert.deepEqual(saved.getState().dates[date.id], { ...date, label: "Theirs", month: 2 });
});
