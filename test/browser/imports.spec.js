import { calendarOf } from "../support/calendars.js";
import { YEAR } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("a calendar's events are chosen from a preview, and are there the second time", async ({
  caterer: app,
  page,
}) => {
  const file = Buffer.from(
    calendarOf(
      ["SUMMARY:Farmers market", `DTSTART:${YEAR}0601`, `RDATE;VALUE=DATE:${YEAR}0608`],
      ["SUMMARY:Dentist", `DTSTART:${YEAR}0602T090000`],
    ),
  );
  await page.goto("/admin?section=calendar");
  await app.tap("Import a calendar");
  await app.pickFile("Choose a file", Buffer.from(calendarOf(["DTSTART:20200101"])));
  await app.sees("That calendar has nothing ahead");
  await app.pickFile("Choose a file", file);
  await app.tap(/^Dentist/, "checkbox");
  await app.tap("Import 1 event");
  await app.sees("Reserved 2 times.");

  await app.tap("Import a calendar");
  await app.pickFile("Choose a file", file);
  await expect(app.control(/^Farmers market.*Already in/, "checkbox")).toBeDisabled();
});

test("the tax table is searched, corrected and cleared", async ({ caterer: app, page }) => {
  await page.goto("/admin/settings/tax");
  await app.tap(/^Your tax table/);
  await app.search("31401");
  await app.tap(/^31401 · 7%/);
  await app.fill({ "Tax rate": "7.5" });
  await app.tap("Save");
  await app.tap(/^31401 · 7\.5%/);
  await app.tap("Delete");
  await app.sees("Delete ZIP 31401?");
  await app.tap("Delete");
  await app.sees("199 ZIP codes");

  await app.tap("Clear table");
  await app.tap("Clear");
  await app.sees("No rates yet");
});
