import { CONTACT, DAY, sendInquiry } from "../support/examples.js";
import { pdfText } from "../support/pdfText.js";
import { expect, test } from "./fixtures.js";

test("a revision joins the history, and the inbox keeps the original as it was", async ({
  caterer: app,
  page,
}) => {
  await app.openDraft("estimate");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
  await app.tap("Revise inquiry");
  await app.tap(/^Step 3/);
  await app.fill({ Adults: "90" });
  await app.tap("See estimate");
  await app.tap("Send inquiry");
  await app.statusReads("Revised");
  await app.sees("does not change an existing booking");
  await expect(page.getByRole("article")).toHaveText([
    /Revision.*Adults 60 → 90/,
    /Original inquiry/,
  ]);

  await page.goto("/admin?section=inbox");
  await app.sees(/^\$3,858/);
  await app.search("rossi");
  await app.doesNotSee(/^\$3,858/);
  await app.tap(/^Maria Rossi \$/);
  await app.sees("Adults 60 → 90");
  await app.tap("See it before");
  await app.statusReads("Original inquiry");
  await app.sees("60 adults");
  await app.sees("Estimated total $2,265.12");
  await app.tap("Go to the latest");
  await app.statusReads("Revision");
});

test("a proposal is previewed and sent in three taps", async ({ caterer: app, page }) => {
  await page.goto("/admin/inquiries/holloway");
  const taps = await app.tapsTakenBy(async () => {
    await app.tap("Proposal");
    await app.tap("Preview");
    await app.sees(/^Page 1\. .*Marcus Holloway/);
    await app.tap("Send proposal");
    await app.statusReads("Proposal sent");
  });
  expect(taps).toBe(3);
});

test("a booking is confirmed in two taps, and can be cancelled", async ({ caterer: app, page }) => {
  await page.goto("/admin/inquiries/holloway");
  const taps = await app.tapsTakenBy(async () => {
    await app.tap("Confirm");
    await app.sees("We mail the news to holloway@example.test");
    await app.tap("Confirm booking");
    await app.statusReads("Confirmed");
  });
  expect(taps).toBe(2);
  await app.tap("Cancel booking");
  await app.tap("Cancel the booking");
  await app.statusReads("Cancelled");
});

test("a clash is put to the caterer before booking", async ({ caterer: app, page }) => {
  await page.goto("/admin/inquiries/bell");
  await app.tap("Confirm");
  await expect(page.getByRole("dialog")).toContainText("Brewery pop-up");
  await page.route("**/confirm", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap("Book anyway");
  await expect(page.getByRole("dialog")).toContainText(
    /Book this event\?.*Since you opened this.*Booking confirmed/,
  );
  await app.tap("Close");
  await app.statusReads("Confirmed");
});

test("an edited proposal's PDF has the screen's total", async ({ caterer: app, page, server }) => {
  await page.goto(`/admin/inquiries/${(await sendInquiry(server)).id}/proposal`);
  await app.tap("Add a discount");
  await app.fill({ "Amount off": "9000" });
  await app.tap("Save");
  await app.sees("A discount can't be more");
  await app.tap(/^Discount/);
  await app.fill({ "Amount off": "80" });
  await app.tap("Save");
  await app.fill({ Travel: "12.50" });
  await expect(app.control("Proposed total $2,190.50", "group")).toBeInViewport();
  await app.tap("Preview");
  await app.sees(/^Page 1\./);
  await page.goBack();
  await expect(app.control("Travel", "textbox")).toHaveValue("12.50");
  await app.tap("Send proposal");
  const { attachments } = await server.mailTo(CONTACT.email, /Your proposal/);
  expect(await pdfText(attachments[0].content)).toContain("Total $2,190.50");
});

test("a status change carries a message, and notes stay with the plan", async ({
  caterer: app,
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/admin?section=inbox");
  await app.tap(/^Marcus Holloway/);
  await app.tap("Status");
  await app.choose("Declined");
  await app.fill({ "Message (optional)": "We are away that week." });
  await app.tap("Save status");
  await expect(app.control(/^Marcus Holloway \$/)).toContainText("Declined");
  expect((await server.mailTo("holloway@example.test", /About your inquiry/)).text).toContain(
    "We are away that week.",
  );
  await app.tap("Reopen");
  await app.tap("Save status");
  await app.statusReads("Reviewing");
  await app.tap("Edit notes");
  await app.fill({ Notes: "Try again in May" });
  await app.tap("Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.reload();
  await app.sees("Try again in May");
});

test("a reserved time is added, edited and deleted in the calendar", async ({
  caterer: app,
  page,
}) => {
  await page.clock.setSystemTime(`${DAY}T16:00:00Z`);
  await page.goto("/admin?section=calendar");
  await app.tap("Reserve a time");
  await app.tap(/^End date/);
  await app.tap(/June 15/);
  await app.fill({ Note: "Festival" });
  await app.tap("Save");
  await expect(page.getByRole("button", { name: /, reserved/ })).toContainText([
    "12",
    "13",
    "14",
    "15",
  ]);
  await app.tap(/^Festival/);
  await app.select("Start time", "9:00 AM");
  await app.tap("Save");
  await app.tap(/^Festival.*9:00 AM/);
  await app.tap("Delete reserved time");
  await app.tap("Delete");
  await app.sees("Nothing is reserved");
});

test("a failed save keeps the form, and leaving it asks first", async ({
  caterer: app,
  page,
  context,
}) => {
  await page.goto("/admin/packages");
  await app.tap(/^Festa/);
  await app.fill({ "Price per guest": "29.50" });
  await context.setOffline(true);
  await app.tap("Save");
  await app.sees("We can't reach the server");
  await context.setOffline(false);

  for (const leave of [() => app.tap("Go back"), () => page.evaluate(() => history.back())]) {
    await leave();
    await app.tap("Keep editing");
  }
  await app.tap("Save");
  await app.sees("$29.50 a guest");
});

test("a document is linked from an inquiry, and its customer can be erased", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin/inquiries/park");
  await app.tap("Link a document");
  await app.choose("Invoice");
  await app.pickFile("Choose a PDF", Buffer.from("<html>"));
  await app.tap("Save");
  await app.sees("That file isn't a PDF");
  await app.pickFile("chosen", Buffer.from("%PDF-1.7 torn"));
  await app.tap("Save");
  await app.tap(/Invoice ·/);
  await app.sees("This PDF can't be shown here");

  await page.goto("/admin?section=manage");
  expect(String(await app.download(/^Export inquiries/))).toContain("Min-jun Park");
  await app.tap(/^Erase a customer/);
  await app.fill({ "Customer's email": "Park@example.test" });
  await app.tap("Find their records");
  await app.sees("Cancel it, or move it to another address");
  await app.api.post("/admin/inquiries/park/cancel");
  await app.tap("Find their records");
  await app.sees("Min-jun Park: Film celebration at Backlot Nine");
  await app.doesNotSee("Erased.");
  await app.tap("Erase");
  await app.sees("Erased.");
  expect((await app.api.get("/admin/inquiries?q=park")).items).toEqual([]);
});
