import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_SETTINGS, publicSettings } from "@fornovia/domain/catalog/settings.js";
import { noticeWarnings } from "@fornovia/domain/plans/notice.js";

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
