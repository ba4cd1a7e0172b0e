import { SATURDAY } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test.describe("on an empty server", () => {
  test.use({ serverOptions: { fill: null } });

  // The third published list, whose 150 guests for three hours come to $3,363 before 4% tax.
  test("a published price list is entered through the screens, and a guest who is offline gets its total", async ({
    caterer: app,
    page,
    anotherDevice,
  }) => {
    await page.goto("/admin?section=manage");
    await app.tap(/^Packages/);
    await app.tap("Add package");
    await app.fill({
      Name: "Standard",
      "Price per guest": "15",
      "Fewest guests": "1",
      "Most dishes": "5",
    });
    await app.tap("Pizza", "checkbox");
    await app.tap(/^Included hours and staff/);
    await app.tap("Staff included", "switch");
    await app.fill({ "Or each extra hour, per guest": "4" });
    await app.tap(/^Included hours and staff/);
    await app.tap("Save");
    await app.sees("Say how many hours are included");
    await app.fill({ "Hours included": "2" });
    await app.tap("Save");
    await app.sees("$15 a guest · from 1 guest");
    await app.tap("Go back");

    await app.tap(/^Price rules/);
    await app.tap("Add rule");
    await app.tap(/^Service charge/);
    await app.fill({ Name: "Gratuity" });
    await app.sees("Adds 18% to every event.");
    await app.tap("Save");
    await app.sees("Add rule");

    const guest = await anotherDevice();
    await guest.openDraft("edit", { step: 3, packageId: null, dishIds: [] });
    await guest.sees("Includes staff and 2 hours. Each extra hour is $4 a guest.");
    await guest.page.context().setOffline(true);
    await guest.choose(/^Standard/);
    await guest.tap(/^Step 1/);
    await guest.select("End time", "8:00 PM");
    await guest.tap(/^Step 3/);
    await guest.fill({ Adults: "150" });
    await guest.tap("See estimate");
    await guest.sees("18% of $2,850.00");
    await guest.sees("Partial total $3,497.52");

    // By the time it arrives, the device's prices are old.
    await guest.tap("Send inquiry");
    const [rule] = await app.api.get("/admin/price-rules");
    await app.api.patch(`/admin/price-rules/${rule.id}`, { rate: 0.2 });
    await guest.page.context().setOffline(false);
    await guest.statusReads("Submitted");
    await page.goto(`/admin/inquiries/${(await app.api.get("/admin/inquiries")).items[0].id}`);
    for (const side of [guest, app]) {
      await side.sees("The app showed $3,497.52");
      await side.sees("$3,556.80");
    }
  });
});

test("a rule reads back as it is typed, and can be tried before it is saved", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin/price-rules/new?template=weekend");
  await app.fill({ Amount: "2,000" });
  await app.tap("Friday", "checkbox");
  await app.tap("Classico", "checkbox");
  await app.sees("at least $2,000 for events on Saturdays and Sundays, with Classico.");
  await app.tap("Try a price");
  await app.pickDate(SATURDAY);
  await app.sees("$680 more food, or 30 more guests");
  await app.select("Package", "Festa");
  await app.sees("This rule doesn't apply to this event.");
  await app.tap("Try one it fits");
  await app.sees("$680 more food");
  await app.tap("Close");

  await app.choose("Percentage");
  await app.choose("Take it off");
  await app.fill({ Percentage: "5" });
  await app.sees("Takes 5% off events on Saturdays");
  await app.tap("Save");
  await app.sees("Saved.");
  expect((await app.api.get("/admin/price-rules")).at(-1)).toMatchObject({
    ...{ kind: "percent", rate: -0.05, amountCents: null },
    ...{ weekdays: [0, 6], from: null, startsFrom: null, packageIds: ["classico"] },
  });
});

test("packages are put in order by keyboard, while another device moves one too", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin/packages");
  await app.tap("Reorder");
  await app.control("Move Classico down").focus();
  await page.keyboard.press("Enter");
  await page.keyboard.press("Enter");
  await app.sees("Classico is number 3 of 5.");
  await expect(app.control("Move Classico down")).toBeFocused();
  await app.api.post("/admin/packages/gran-festa/move", { side: "before", neighborId: "tavolata" });
  await app.sees("4. Gran Festa");
  await expect
    .poll(async () => (await app.api.get("/packages")).map(({ id }) => id))
    .toEqual(["festa", "piazza", "classico", "gran-festa", "tavolata"]);
});
