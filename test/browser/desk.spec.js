import { formatLongDay } from "@fornovia/domain/format.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { dayIn } from "../support/deskInProcess.js";
import { CONTACT, DAY, sendInquiry, someInquiry } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("messages go both ways on a deal, and one is read only once it has been in sight", async ({
  caterer: app,
  page,
  server,
}) => {
  const inquiry = await sendInquiry(server);
  const unread = async () => (await app.api.get(inquiry.path)).deal.unreadCount;
  await inquiry.act("messages", { text: "Is there vegan cheese?" });
  await page.clock.install();
  await page.goto("/admin?section=inbox");
  await app.tap(/^Maria Rossi.*1 unread/);
  await page.getByText("Is there vegan cheese?").scrollIntoViewIfNeeded();
  await expect.poll(unread).toBe(0);

  await app.fill({ "Write a message": "There is." });
  await app.tap("Go back");
  await app.tap(/^Maria Rossi \$/);
  await page.route("**/messages", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap("Send message");
  await app.sees("We can't reach the server");
  await app.tap("Send message");
  await expect(app.control("Write a message", "textbox")).toBeEmpty();
  await expect(page.getByRole("article").filter({ hasText: "There is." })).toHaveCount(1);
  expect((await server.mailTo(CONTACT.email, /^A message/)).text).toContain("There is.");

  await app.control("Link a document").scrollIntoViewIfNeeded();
  await inquiry.act("messages", { text: "And gluten-free dough?" });
  await app.sees("And gluten-free dough?");
  await page.clock.runFor(2000);
  expect(await unread()).toBe(1);
  await app.tap("Confirm");
  await page.getByText("And gluten-free dough?").scrollIntoViewIfNeeded();
  await page.clock.runFor(2000);
  expect(await unread()).toBe(1);
  await app.tap("Close");
  await expect.poll(unread).toBe(0);
});

test("a quiet proposal is nudged from Today in two taps, and leaves it", async ({
  caterer: app,
  page,
  server,
}) => {
  await page.goto("/admin");
  const taps = await app.tapsTakenBy(async () => {
    await app.tap("Nudge: Noémie Delacroix");
    await app.tap("Send nudge");
    await app.sees("on its way to delacroix@example.test");
  });
  expect(taps).toBe(2);
  await app.doesNotSee("Noémie Delacroix");
  expect((await server.mailTo("delacroix@example.test", /^A message/)).text).toContain(
    "valid until",
  );

  await app.tap("Tick off: Min-jun Park");
  await app.fill({ "Note (optional)": "Check 1042" });
  await app.tap("Mark as done");
  await app.doesNotSee("Tick off: Min-jun Park");
  await page.goto("/admin/inquiries/park");
  await app.tap(/^Deposit in Done.*Check 1042/, "checkbox");
  await app.tap("Untick");
  await expect(app.control(/^Deposit in Due/, "checkbox")).not.toBeChecked();
});

test("a deal with no email never says that a mail goes", async ({ caterer: app, page }) => {
  const request = someInquiry({}, { contact: { ...CONTACT, email: "" } });
  const { id } = await app.api.post("/admin/inquiries", request);
  await app.api.patch(`/admin/inquiries/${id}`, { status: "proposal_sent" });
  await page.goto(`/admin/inquiries/${id}`);
  await app.tap("Nudge");
  await app.sees("so no mail goes");
  await app.tap("Add to the timeline");
  await expect(page.getByRole("article").first()).toContainText("We called");
  await app.doesNotSee(/on its way|We mail/);
});

test("a date is held in two taps, and the calendar says when its plan has moved", async ({
  caterer: app,
  page,
  server,
}) => {
  const date = dayIn(300);
  const inquiry = await sendInquiry(server, { date });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(inquiry.path);
  const taps = await app.tapsTakenBy(async () => {
    await app.tap("Hold this date");
    await app.tap("Hold the date");
    await app.sees("Held until");
  });
  expect(taps).toBe(2);
  await app.doesNotSee("Clashes with your calendar");

  await inquiry.revise({ startTime: "11:00", endTime: "14:00" });
  await page.clock.setSystemTime(`${date}T16:00:00Z`);
  await page.goto("/admin?section=calendar");
  const day = app.control(`${formatLongDay(date)}, today, hold, open lead`);
  await expect(day).toContainText("Maria Rossi");
  await app.tap(/^Hold: Maria Rossi.*since moved/);
  await app.tap("Move it");
  await app.tap("Move the hold");
  await app.sees("9:30 AM");
  await app.doesNotSee("since moved");
});

test("200 junk inquiries are cleared in five taps, and one tap brings them back", async ({
  caterer: app,
  page,
  server,
}) => {
  const contact = { ...CONTACT, name: "Casino Bonus" };
  await Promise.all(Array.from({ length: 200 }, () => sendInquiry(server, {}, { contact })));
  const real = await sendInquiry(server, { title: "Casino night", date: addDays(DAY, 1) });
  await app.api.post(`${real.path}/confirm`);
  await page.goto("/admin");
  await app.sees(/^Inquiries to answer: 19\d more/);

  const taps = await app.tapsTakenBy(async () => {
    await app.tap("Inbox", "tab");
    await page.getByRole("searchbox").click();
    await app.search("casino");
    await app.tap("Select");
    await app.tap("Select all");
    await app.tap("Mark as junk");
    await app.sees("200 inquiries marked as junk");
  });
  expect(taps).toBe(5);
  await app.sees("Skipped 1 inquiry: booked.");
  await app.sees("Junk · 201");
  await page.route("**/undo-close", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.tap("Undo");
  await app.sees("We can't reach the server");
  await app.tap("Undo");
  await app.sees("None of these is lost or junk now.");
  await app.sees("Junk · 1");
});

test("a laptop shows ten rows beside the open deal's price, event and timeline", async ({
  caterer: app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const id of ["bell", "fairbanks-revision"]) {
    await page.goto(`/admin?inquiry=${id}`);
    await expect(page.locator("button[aria-current]").nth(9)).toBeInViewport({ ratio: 1 });
    await expect(app.control("At a glance", "region")).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("article").first()).toBeInViewport({ ratio: 0.5 });
  }
});

test("a count on Today opens the inbox on it, and Back goes one step at a time", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin");
  await app.tap(/^1 old lead/);
  await app.tap(/^Dale Pruitt/);
  await app.tap("Close lead");
  await app.tap(/^Lost/);
  await app.statusReads("Lost");
  await app.tap("Undo closing");
  await app.statusReads("Reviewing");
  await app.tap("Go back");
  await app.sees("Old leads");
  await page.goBack();
  await app.tap("Nudge: Noémie Delacroix");
  await app.sees("Send nudge");
  await page.goBack();
  await app.doesNotSee("Send nudge");
  await app.sees("Coming up");
  await page.goBack();
  await expect(page).toHaveURL("/icon.png");
});
