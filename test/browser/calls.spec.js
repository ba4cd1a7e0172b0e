import { CONTACT, DAY, needing, sendInquiry } from "../support/examples.js";
import { pdfText } from "../support/pdfText.js";
import { expect, test } from "./fixtures.js";

const mailTo = (server, email) =>
  server
    .query("SELECT subject FROM mail WHERE recipient = ?", email)
    .map(({ subject }) => subject.split(":")[0]);

test("a booking moves in on one page, through a clash and a lost reply", async ({
  caterer: app,
  page,
}) => {
  await app.api.post("/admin/windows", {
    start: `${DAY}T15:00`,
    end: `${DAY}T16:00`,
    note: "Dentist",
  });
  await page.goto("/admin");
  await app.tap("Phone inquiry");
  await app.tap("Save inquiry");
  await app.sees("Enter a name.");
  await app.fill({
    Name: "Zia Ottavia",
    Phone: "404 555 0177",
    Adults: "25",
    "Dietary needs": "No sesame",
  });
  await app.choose("Private party");
  await app.pickDate(DAY);
  await app.sees("Dentist");
  await app.choose(/^Festa/);
  await app.tap("Margherita", "checkbox");
  await app.tap("Waive the minimum", "switch");
  await app.fill({ "Agreed price (optional)": "$1,000" });
  await app.tap("Book it now", "switch");
  await app.tap("Save booking");
  await expect(app.control("Pizza truck", "radio")).toBeInViewport();
  await app.choose("Pizza truck");
  await app.tap("Save booking");
  await app.sees("Nothing is saved yet.");

  await page.route("**/api/admin/inquiries", (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.tap("Book anyway");
  await app.sees("We can't reach the server");
  await app.fill({ Adults: "28" });
  await app.tap("Save booking");
  await app.statusReads("Confirmed");

  const { items } = await app.api.get("/admin/inquiries?q=ottavia");
  expect(items.map(({ guests, totalCents }) => [guests, totalCents])).toEqual([[28, 104_000]]);
  expect([await app.stored("plans"), await app.stored("contacts")]).toEqual([[], []]);
  await app.tap("Prep sheet");
  await app.sees("Guests 28");
  expect(await pdfText(await app.download("PDF to print"))).toContain("No sesame");
});

test("a change by phone takes in a revision that came while it was typed", async ({
  caterer: app,
  page,
  server,
}) => {
  const inquiry = await sendInquiry(server, needing("Vegan"));
  await app.api.post(`${inquiry.path}/confirm`);
  await page.goto(inquiry.path);
  await app.tap("Take a change by phone");
  await app.fill({ Children: "6", "Dietary needs": "" });
  await inquiry.revise({ adults: 90, ...needing("Vegan", "No nuts") });
  await app.tap("See what changed");
  await app.sees("Adults 60 → 90");
  await app.tap("Carry on from there");
  await app.tap("Save change");
  await app.sees("The booking stands unless you confirm");

  const { plan } = (await inquiry.history()).at(-1);
  expect([plan.adults, plan.children, (await inquiry.deal()).dietaryNeeds]).toEqual([
    90,
    6,
    ["No nuts"],
  ]);
});

test("a final count shows both totals, and takes four taps and one mail", async ({
  caterer: app,
  page,
  server,
}) => {
  const inquiry = await sendInquiry(server);
  await app.api.post(`${inquiry.path}/confirm`);
  const before = mailTo(server, CONTACT.email);
  await page.goto("/admin?section=inbox");

  const taps = await app.tapsTakenBy(async () => {
    await app.tap(/^Maria Rossi/);
    await app.tap("Final count");
    await app.tap("Adults", "textbox");
    await app.fill({ Adults: "66" });
    await app.sees(/Agreed total\s*\$2,265\.12.*New total\s*\$2,448\.07/);
    await app.tap("Confirm final count");
  });
  await app.sees("Final count saved.");
  expect(taps).toBe(4);
  expect((await inquiry.deal()).price.totalCents).toBe(244_807);
  expect(mailTo(server, CONTACT.email)).toEqual([...before, "We have your final count"]);
});

test("Book again starts a new deal from a past one", async ({ caterer: app, page }) => {
  await page.goto("/admin/inquiries/okafor");
  await app.tap("Book again");
  await app.pickDate(DAY);
  await app.tap("Save inquiry");
  await app.statusReads("New");
  const { items } = await app.api.get("/admin/inquiries?q=okafor");
  expect(items.map(({ stage, guests }) => [stage, guests])).toEqual([
    ["new", 140],
    ["booked", 140],
  ]);
});

test("with no email, a count from Today claims no mail, and the deal can be erased", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin");
  await app.tap("Take count: Pia Marchetti");
  await app.sees("They have no email, so no mail goes.");
  await app.tap("Confirm final count");
  await expect(app.control("Take count: Pia Marchetti")).toBeHidden();
  await app.sees("Final count saved.");

  await app.api.post("/admin/inquiries/marchetti/cancel");
  await page.goto("/admin/inquiries/marchetti");
  await app.tap("Erase them");
  await app.tap("Erase");
  await expect(page.getByRole("searchbox")).toBeVisible();
  expect((await app.api.get("/admin/inquiries?q=marchetti")).items).toEqual([]);
});
