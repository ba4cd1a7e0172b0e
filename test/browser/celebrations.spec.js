import { MAX_CALENDAR_FILE_BYTES } from "@fornovia/domain/limits.js";
import { deviceDump } from "../support/deviceDump.js";
import { expect, test } from "./fixtures.js";

test("a calendar file's events are listed, and one is added once", async ({ app, page }) => {
  await page.goto("/celebrations");
  await app.tap("Import from calendar file");
  await app.pickFile("Choose a file", Buffer.from("Shopping list"));
  await app.sees("No dates found");
  await app.pickFile("Choose a file", Buffer.alloc(MAX_CALENDAR_FILE_BYTES + 1));
  await app.sees("larger than the 20 MB limit");

  await app.pickFile("Choose a file", "dev/sample/family-dates.ics");
  await app.sees("Our anniversary");
  await app.tap(/^Nonna Lucia/);
  await expect(page.getByRole("article")).toHaveText([/Nonna Lucia's birthday\s*Every May 19/]);

  await app.tap("Import from calendar file");
  await app.pickFile("Choose a file", "dev/sample/family-dates.ics");
  await app.tap(/^Nonna Lucia/);
  await app.sees("You have already saved that.");
  expect(await app.stored("dates")).toHaveLength(1);
});

test("only ticked preferences leave the device, and Privacy shows and erases the rest", async ({
  app,
  page,
}) => {
  const requests = [];
  page.on("request", (request) => requests.push(request.url() + request.postData()));
  await app.startWith(
    deviceDump({ preferences: [{ id: "jazz", kind: "interest", text: "Jazz" }] }),
  );
  await app.openDraft("edit", { step: 6 });
  for (const [kind, text] of [
    ["Dietary need", "Celiac"],
    ["Food", "Burrata"],
  ]) {
    await app.tap("Add a preference");
    await app.choose(kind);
    await app.fill({ "What is it?": "x".repeat(81) });
    await app.tap("Save");
    await app.sees("Use 80 characters or fewer.");
    await app.fill({ "What is it?": text });
    await app.tap("Save");
  }
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/Burrata/]);
  await app.tap("Continue");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
  expect(requests.join().match(/Burrata|Celiac|jazz/gi)).toEqual(["Burrata"]);

  await page.goto("/privacy");
  await app.sees("Preferences: Burrata");
  await app.tap("Erase all preferences");
  await app.tap("Erase");
  await app.sees("0 preferences");
  await app.tap("Erase everything");
  await app.tap("Erase");
  await app.sees("Erased everything");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Maria|Quince|Celiac/,
  );
});

test("a browser says it can't remind, shows what is due, and offers a file with an alarm", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime("2031-03-10T00:00:00Z");
  await app.startWith(
    deviceDump({
      dates: [
        {
          id: "pi",
          label: "Pi Day",
          month: 3,
          day: 14,
          year: null,
          annual: true,
          reminderDaysBefore: 7,
        },
      ],
    }),
  );
  await page.goto("/celebrations");
  await app.sees("A browser can't remind you");
  expect(String(await app.download("Add to calendar"))).toMatch(
    /DTSTART;VALUE=DATE:20310314.*BEGIN:VALARM/s,
  );
  await page.goto("/");
  await app.sees("In 4 days");
  await app.tap("Plan this celebration");
  await app.sees("Date: Fri, Mar 14, 2031");
});
