import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { expect, test } from "./fixtures.js";

/** The mail that Email us would open. */
async function offeredMail({ page, tap }) {
  await page.evaluate(() => void (window.open = (address) => (window.opened = address)));
  await tap("Email us");
  const { pathname, searchParams } = new URL(await page.evaluate(() => window.opened));
  return `${pathname}\n${searchParams.get("body")}`;
}

test("a plan with no date gets every line of its lowest price, and can't be sent", async ({
  app,
}) => {
  await app.openDraft("edit", { date: "", step: 6, notes: `see ${"a".repeat(90)}` });
  await app.tap("Continue");
  await app.sees(/60 × \$28\.00.*This is the lowest it can be/);
  expect((await app.page.getByText(/^see a/).boundingBox()).width).toBeLessThan(390);
  await expect(app.control("Send inquiry")).toBeDisabled();
  expect(await offeredMail(app)).toMatch(/date yet.*60 adults.*Festa/s);
  await app.tap("Choose a date");
  await app.sees("Date: Choose a date");
});

test("a small party and a plan with no date get a mail that holds them, and short notice can be sent", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.fill({ Guests: "4", "Event ZIP code": "30308" });
  expect(await offeredMail(app)).toMatch(/^hello@fornovia.test.*4 adults.*Atlanta 30308/s);

  await app.openDraft("edit", { date: "", adults: 4, notes: "Salt & pepper? 100% #1" });
  await app.tap("No date yet?");
  expect(await offeredMail(app)).toMatch(/date yet.*Quince Hall.*Salt & pepper\? 100% #1/s);
  await app.pickDate(addDays(easternDay(Date.now()), 2));
  await app.sees("we usually need 3 days");
  await app.tap(/^Step 3/);
  expect(await offeredMail(app)).toMatch(/size of our party.*4 adults/s);
  await app.fill({ Adults: "60" });
  await app.tap("See estimate");
  await app.sees("short notice");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
});
