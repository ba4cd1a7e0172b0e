import { YEAR, changeByPhone, sendInquiry } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("a proposal's draft outlives a revision that arrives while it is written", async ({
  caterer: app,
  page,
  server,
}) => {
  const inquiry = await sendInquiry(server);
  await page.goto(`${inquiry.path}/proposal`);
  await app.tap("Add a discount");
  await app.fill({ "Amount off": "10%" });
  await app.tap("Save");
  await app.tap("Add a line");
  await app.fill({ Description: "Gratuity", "Price each": "18%" });
  await app.tap("Save");
  await app.sees("18% of $2,080.00");

  await inquiry.revise({ adults: 80 });
  await app.sees("Adults 60 → 80");
  await app.tap("Send proposal");
  await app.sees("This plan has been revised since");
  await app.tap("Use my draft for the new plan");
  await app.sees("10% off $2,640.00");
  await app.tap("Send proposal");
  await app.statusReads("Proposal sent");
  expect((await inquiry.deal()).price).toMatchObject({ basis: "proposal", totalCents: 310_496 });
});

test("a booked plan is revised on its terms, and shows the change beside the booking", async ({
  caterer: app,
}) => {
  await app.openDraft("edit", { step: 6 });
  await app.tap("Add an allergy or need");
  await app.fill({ "What is it?": "Sesame allergy" });
  await app.tap("Share with this inquiry");
  await app.tap("Continue");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");

  const [inquiry] = (await app.api.get("/admin/inquiries?q=rossi")).items;
  const { path } = await changeByPhone(app.api, inquiry, { adults: 62 });
  await app.api.post(`${path}/proposal`, { travelCents: null });
  await app.sees("Before travel");
  await app.api.post(`${path}/confirm`);
  await app.api.patch("/admin/packages/festa", { pricePerGuestCents: 9900, active: false });
  await app.statusReads("Confirmed");

  await app.tap("Revise inquiry");
  await app.pickDate(`${YEAR}-06-20`);
  await app.tap(/^Step 3/);
  await app.fill({ Children: "2" });
  await app.tap("See estimate");
  await app.sees("Partial total $2,356.60");
  await app.sees(/Children 0 → 2.*\$2,326\.10As booked.*\$30\.50 more/);
  await app.fill({ Phone: "404 555 0111" });
  await app.tap("Edit");
  await app.tap("See estimate");
  await expect(app.control("Phone", "textbox")).toHaveValue("404 555 0111");
  await app.tap("Send inquiry");
  await app.statusReads("Revised");
  for (const text of [
    /Booked for \w+, Jun 12, \d+, 62 adultsPartial total\$2,356\.60/,
    "Agreed total before travel $2,326.10",
    `June 12, ${YEAR}`,
    "Sesame allergy",
  ]) {
    await app.sees(text);
  }
});
