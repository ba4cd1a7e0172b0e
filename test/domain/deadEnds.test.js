import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS, publicSettings } from "@fornovia/domain/catalog/settings.js";
import { noticeWarnings } from "@fornovia/domain/plans/notice.js";
import { newPlan, planDetails } from "@fornovia/domain/plans/plan.js";
import { planAsQuestion } from "@fornovia/domain/plans/question.js";

test("a mail about a plan that can't be sent holds what was entered, and no defaults", () => {
  const address = { street: "", city: "Athens", state: "GA", zip: "30601" };
  const plan = planDetails(newPlan({}, { eventType: "private", adults: 12, address }));
  assert.deepEqual(planAsQuestion(plan, "Could you?"), {
    subject: "Catering question: Private party",
    body: "Hello,\n\nCould you?\n\nEvent: Private party\nGuests: 12 adults\nPlace: Athens 30601\n",
  });
});

test("a date less than three days off is short notice, unless it is the booked one", () => {
  const settings = publicSettings(DEFAULT_SETTINGS);
  const isShort = (priceList) => (date) =>
    "date" in noticeWarnings({ date }, priceList, "2030-02-27");
  const dates = ["", "2030-02-26", "2030-02-27", "2030-03-01", "2030-03-02"];
  assert.deepEqual(dates.filter(isShort({ settings })), ["2030-02-27", "2030-03-01"]);
  assert.deepEqual(dates.filter(isShort({ settings, bookedPlan: { date: "2030-03-01" } })), [
    "2030-02-27",
  ]);
  assert.deepEqual(dates.filter(isShort({ settings: { noticeDays: 0 } })), []);
});
