import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlan, overviewOf, send } from "../support/deviceActions.js";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { eventually } from "../support/eventually.js";
import { CONTACT } from "../support/examples.js";
import { fakeDevice, memoryStorage, runningDevice } from "../support/fakeDevice.js";

const NO_SERVER = { url: "http://127.0.0.1:0" };
const refuse = () => Promise.reject(new Error("The device says no."));
const planIds = (device) => Object.keys(device.saved.getState().plans);

test("a change made during loading wipes nothing, and is kept too", async () => {
  const disk = deviceDump({ plans: [somePlan("old")] });
  const before = { ...disk };
  let finishListing;
  const listing = new Promise((resolve) => (finishListing = resolve));
  const device = fakeDevice(NO_SERVER, {
    storage: { ...memoryStorage(disk), keys: () => listing },
  });

  const loading = device.load();
  const early = createPlan(device);
  await device.plans.update(early, { adults: 70 });
  assert.deepEqual(disk, before);
  finishListing(Object.keys(disk));
  await loading;
  assert.deepEqual(
    [planIds(device), Object.keys(disk).length, device.saved.getState().problem],
    [["old", early], 2, null],
  );
});

test("a damaged record takes no other with it, and is never written over", async (t) => {
  const damaged = {
    "fornovia:plans:cut": '{"format":1,"value":{"id":',
    "fornovia:plans:newer": JSON.stringify({ format: 3, value: somePlan("newer") }),
    "fornovia:contacts:own": "null",
    ...deviceDump({ plans: [somePlan("odd", { dishIds: 7 })] }),
  };
  const device = await runningDevice(t, NO_SERVER, {
    disk: { ...damaged, ...deviceDump({ plans: [somePlan("whole")] }) },
  });
  assert.deepEqual([planIds(device), device.saved.getState().unreadableCount], [["whole"], 4]);

  await device.personal.saveContact(CONTACT);
  await device.plans.remove("whole");
  assert.deepEqual([device.disk, device.saved.getState().problem], [damaged, "write"]);
  await device.saved.eraseUnreadable();
  assert.deepEqual(device.disk, deviceDump({ contacts: [CONTACT] }));
});

test("storage that can't be read is left alone until it can", async (t) => {
  const disk = deviceDump({ plans: [somePlan("old")] });
  const storage = { ...memoryStorage(disk), keys: refuse };
  const device = await runningDevice(t, NO_SERVER, { storage });
  await device.plans.update(createPlan(device), {});
  assert.deepEqual([device.saved.getState().problem, Object.keys(disk).length], ["load", 1]);

  Object.assign(storage, memoryStorage(disk));
  await device.saved.tryAgain();
  assert.deepEqual([planIds(device).length, Object.keys(disk).length], [2, 2]);
});

test("on a full device a change waits, and nothing is sent unsaved", async (t) => {
  const disk = {};
  const storage = { ...memoryStorage(disk), write: refuse };
  const device = await runningDevice(t, NO_SERVER, { storage });
  const planId = createPlan(device);
  await assert.rejects(send(device, planId, { adults: 70 }), /couldn't save your inquiry/);
  assert.deepEqual(
    [device.saved.getState().problem, overviewOf(device, planId).label],
    ["write", "Draft"],
  );

  Object.assign(storage, memoryStorage(disk));
  await device.saved.tryAgain();
  assert.equal((await runningDevice(t, NO_SERVER, { disk })).plans.find(planId).adults, 70);
});

test("reminders follow each edit, and erasing everything clears them and the watch", async (t) => {
  const device = fakeDevice(NO_SERVER);
  const { notifier, watchLink } = device.services;
  const scheduleBecomes = (texts) =>
    eventually(
      async () => String((await notifier.list()).map(({ text }) => text)) === String(texts),
    );
  await notifier.schedule("left-behind", new Date(), "Stale");
  await device.load();
  t.after(device.run());
  await scheduleBecomes([]);

  createPlan(device);
  const date = device.celebrations.saveDate({
    label: "Party",
    month: 6,
    day: 12,
    year: 2099,
    annual: false,
    reminderDaysBefore: 7,
  });
  await device.celebrations.setReminders(true);
  await scheduleBecomes(["Party is in 7 days."]);
  device.celebrations.saveDate({ ...date, reminderDaysBefore: 1 });
  await scheduleBecomes(["Party is tomorrow."]);
  assert.equal(watchLink.record.getState().cards.length, 1);

  await device.personal.eraseEverything();
  await scheduleBecomes([]);
  assert.deepEqual([watchLink.record.getState().cards, device.disk], [[], {}]);
});
