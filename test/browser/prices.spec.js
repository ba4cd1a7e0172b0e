import { SATURDAY, sendInquiry } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("a guest chooses add-ons, hears of one that was retired, and is warned about cutting staff", async ({
  app,
  page,
  server,
}) => {
  await app.openDraft("edit", { step: 5 });
  await app.tap(/^Gelato cart/, "checkbox");
  await app.sees("$6 a guest · $360 in all");
  await app.tap(/^Gluten-free pizza/, "checkbox");
  await app.fill({ "Gluten-free pizza": "" });
  await app.fill({ "Gluten-free pizza": "2.5" });
  await expect(app.control("Continue")).toBeDisabled();
  await app.fill({ "Gluten-free pizza": "4", "Staff hours": "6" });
  await app.sees("With 6 of the 10 staff hours we suggest");
  await app.sees("Estimated total $2,522.12");

  await (await server.signIn()).patch("/admin/add-ons/gelato-cart", { active: false });
  await page.reload();
  await app.sees("No longer offered: Gelato cart.");
  await expect(app.control("Continue")).toBeDisabled();
  await app.tap("Remove it");
  await app.tap("See estimate");
  await app.sees("4 × $9.00");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
  await app.sees("$2,130.08");
});

test("packages are compared by this party's totals, which say from until nothing can raise them", async ({
  app,
}) => {
  await app.openDraft("edit", {
    step: 3,
    date: SATURDAY,
    adults: 80,
    packageId: null,
    setup: null,
  });
  await app.sees("From $2,570.04");
  await expect(app.control(/^Gran Festa \$5,553\.90.*\$660 top-up/, "radio")).toBeVisible();
  await app.choose(/^Piazza from \$2,929\.41 \$1,750 for 50 guests, then \$18 each/);
  await app.tap("Continue");
  await app.choose(/^Pizza truck.*Truck fee: \+\$150/);
  await app.sees("Estimated total $3,092.76");
  await app.tap("Continue");
  await app.sees("Staff included");

  await app.tap(/^Step 3/);
  await app.fill({ Adults: "101" });
  await app.sees("Piazza is for up to 100 guests.");
  await expect(app.control("Continue")).toBeDisabled();
});

test("an add-on goes into a proposal with one tap", async ({ caterer: app, page, server }) => {
  const inquiry = await sendInquiry(server, { addOns: [{ id: "wings", qty: 2 }] });
  await page.goto(`${inquiry.path}/proposal`);
  await app.tap("Add Gelato cart, $6 a guest");
  await app.sees("60 × $6.00");
  await app.doesNotSee(/^Add (Gelato cart|Tray of wings)/);
  await app.tap("Send proposal");
  await app.sees("Proposal sent to");
  expect((await inquiry.deal()).proposal.quote.lines.at(-1)).toMatchObject({
    source: "addOn:gelato-cart",
    totalCents: 36_000,
  });
});
