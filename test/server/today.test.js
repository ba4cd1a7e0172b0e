import assert from "node:assert/strict";
import { test } from "node:test";
import { dayIn, noonIn, withDesk } from "../support/deskInProcess.js";

/** What Today says of the only deal on each of some days: its tasks, "old" or nothing. */
const saidOn = ({ todayIn }, ...days) =>
  days.map((day) => {
    const { items, more } = todayIn(day);
    return [...(items[0]?.tasks.map(({ kind }) => kind) ?? []), ...Object.keys(more)].join();
  });

test("an inquiry is on Today until it is answered, and comes back while it has no proposal", () =>
  withDesk((desk) => {
    const deal = desk.startDeal();
    assert.deepEqual(saidOn(desk, 0, 30, 31), ["inquiry", "inquiry", "old"]);
    deal.write(1, "caterer");
    assert.deepEqual(saidOn(desk, 1, 2, 3), ["", "", "inquiry"]);
    deal.write(2, "guest");
    assert.deepEqual(saidOn(desk, 2), ["unread,inquiry"]);
  }));

test("a proposal goes quiet, nears its end and expires, and a nudge starts each wait anew", () =>
  withDesk((desk) => {
    const deal = desk.startDeal();
    deal.propose(0, 14);
    assert.equal(
      saidOn(desk, 3, 4, 11, 12, 14, 15, 44, 45).join(" "),
      " quiet quiet expiring expiring expired expired old",
    );
    deal.write(4, "caterer");
    assert.deepEqual(saidOn(desk, 4, 7, 8), ["", "", "quiet"]);
    deal.write(12, "caterer");
    assert.deepEqual(saidOn(desk, 12, 14, 15), ["", "", "expired"]);
    deal.write(13, "guest");
    deal.markRead(13);
    assert.deepEqual(saidOn(desk, 13), ["reply"]);
  }));

test("a yes and a booking's change never grow old before their event", () =>
  withDesk((desk) => {
    const deal = desk.startDeal({ date: dayIn(200) });
    desk.repo.checklistItems.list().forEach(desk.checklists.remove);
    deal.propose(0);
    deal.accept(1);
    assert.deepEqual(saidOn(desk, 1, 200, 201), ["accepted", "accepted", "old"]);
    deal.confirm(2);
    assert.deepEqual(saidOn(desk, 2, 201), ["", ""]);
    deal.propose(3, 10);
    assert.deepEqual(saidOn(desk, 7, 13, 14), ["quiet", "expiring", ""]);
    deal.accept(4);
    assert.deepEqual(saidOn(desk, 4, 201), ["accepted", ""]);
    deal.revise(5, { adults: 70 });
    assert.deepEqual(saidOn(desk, 5, 200, 201), ["change", "change", "old"]);
  }));

test("a hold shows for its last three days", () =>
  withDesk((desk) => {
    desk.startDeal().apply(0, "hold", { until: noonIn(7) });
    assert.equal(saidOn(desk, 4, 5, 7, 8).join(" "), "inquiry hold,inquiry hold,inquiry inquiry");
  }));

test("checklist items show from their day until they are ticked or the event is over", () =>
  withDesk((desk) => {
    const deal = desk.startDeal({ date: dayIn(100) });
    deal.confirm(0);
    assert.deepEqual(saidOn(desk, 6, 7, 100, 101), ["", "checklist", "checklist", ""]);
    for (const id of ["contract", "deposit"]) desk.checklists.tick(deal.dealId, id);
    assert.deepEqual(saidOn(desk, 69, 70), ["", "checklist"]);
    desk.checklists.save({ id: "tasting", name: "Tasting", days: 20, countedFrom: "booking" });
    assert.deepEqual(saidOn(desk, 19, 20), ["", "checklist"]);
  }));

test("a booking from before the checklist is asked only for what is still to come", () =>
  withDesk((desk) => {
    desk.startDeal({ date: dayIn(20) }, -90).confirm(-80);
    assert.deepEqual(saidOn(desk, 0, 9), ["", ""]);
    const [{ items }] = desk.todayIn(10).items[0].tasks;
    assert.deepEqual(items, [{ id: "final-count", name: "Final count", dueOn: dayIn(10) }]);
  }));

test("an old lead that is closed and restored is as old as it was", () =>
  withDesk((desk) => {
    const deal = desk.startDeal({}, -60);
    deal.apply(0, "close", { reason: "lost" });
    assert.deepEqual(saidOn(desk, 0), [""]);
    deal.apply(0, "undoClose");
    assert.deepEqual(saidOn(desk, 0), ["old"]);
  }));

test("this week's events come first, and a flood of one kind hides no other", () =>
  withDesk((desk) => {
    for (let count = 0; count < 60; count++) desk.startDeal({}, count < 20 ? -1 : -100);
    const [quiet, accepted] = [desk.startDeal({}, -9), desk.startDeal()];
    quiet.propose(-5);
    accepted.propose(0);
    accepted.accept(0);
    const soon = desk.startDeal({ date: dayIn(5) });

    const { items, more } = desk.todayIn(0);
    assert.deepEqual(
      [items.length, more, items[0].dealId, items[1].dealId, items.at(-1).dealId],
      [10, { inquiry: 13, old: 40 }, soon.dealId, accepted.dealId, quiet.dealId],
    );
  }));
