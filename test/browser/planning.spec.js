import { formatDay } from "@fornovia/domain/format.js";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { DAY, YEAR } from "../support/examples.js";
import { expect, test } from "./fixtures.js";

test("a fresh install has no plans, and a new one shows as a draft", async ({ app, page }) => {
  await page.goto("/plans");
  await app.sees("No plans yet");
  await app.tap("Create a plan");
  await app.choose("Private party");
  await app.sees("Choose a date.");
  await page.reload();
  await expect(app.control("Private party", "radio")).toBeChecked();
  await page.goBack();
  await expect(app.control(/^Private party/)).toContainText("Draft");
});

for (const timezoneId of ["America/Los_Angeles", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a guest plans, prices and sends an inquiry", async ({ app, page, server }) => {
      await page.goto("/");
      await app.planWedding();
      await app.sees("Estimated total $2,265.12");
      await app.sees("not a quote");
      await app.tap("Send inquiry");
      await app.statusReads("Submitted");
      await app.sees(`June 12, ${YEAR}`);
      const [stored] = server.query(
        "SELECT plan, seenTotalCents FROM inquiries ORDER BY sequence DESC",
      );
      expect(JSON.parse(stored.plan)).toMatchObject({
        date: DAY,
        startTime: "17:00",
        address: { zip: "30308" },
      });
      expect(stored.seenTotalCents).toBeNull();
      await app.tap("Go back");
      await expect(app.control(/^Wedding at Quince Hall/)).toContainText("Submitted");
    });
  });
}

test("too few guests disable Continue and name the minimum", async ({ app }) => {
  await app.openDraft("edit", { step: 2 });
  await app.fill({ Adults: "30" });
  await app.sees("Festa has a minimum of 40 guests.");
  await expect(app.control("Continue")).toBeDisabled();
  await app.doesNotSee("Choose another package");

  await app.openDraft("edit", { step: 2, packageId: "gran-festa" });
  await app.tap("Choose another package");
  await expect(app.control(/^Gran Festa.*minimum of 75/, "radio")).toBeDisabled();
});

test("indoors, gas is disabled with its reason, and is pointed out rather than dropped", async ({
  app,
}) => {
  await app.openDraft("edit", { step: 1 });
  await app.choose("Indoors");
  await app.sees("Choose another setup in step 5");
  await app.tap(/^Step 5/);
  await expect(app.control(/^Outdoor gas.*outdoor events only/, "radio")).toBeDisabled();
  await expect(app.control("Continue")).toBeDisabled();
  await app.sees("venue approval");
});

test("another package points out the dishes it strands", async ({ app }) => {
  await app.openDraft("edit", { step: 3, dishIds: ["margherita", "tiramisu"] });
  await app.tap("Change package");
  await app.choose(/^Classico/);
  await app.sees("Classico doesn't include: Tiramisù.");
  await app.tap("Remove it");
  await app.sees("Dishes: 1 of 4");
});

test("on a laptop, the price's lines follow each choice, and a draft's key isn't sent", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const check = page.waitForRequest(/availability/);
  await app.openDraft("edit");
  expect((await check).headers()).not.toHaveProperty("x-plan-key");
  await app.tap(/^Step 3/);
  await app.fill({ Adults: "70" });
  await expect(page.getByRole("complementary")).toContainText(/70 × \$28\.00.*\$2,570\.04/);
});

test("sixty miles at 50¢ past the first twenty shows the $25 minimum", async ({ app, server }) => {
  const sixtyMilesSouth = { lat: 33.7718 - 60 / 69.094, lng: -84.3757 };
  await (
    await server.signIn()
  ).patch("/admin/settings", {
    baseLatLng: sixtyMilesSouth,
    roadFactor: 1,
    freeMiles: 20,
    centsPerMile: 50,
    minTravelCents: 2500,
  });
  await app.openDraft("estimate");
  await app.sees(/Travel\s*about 60 miles\s*\$25\.00/);
});

test("a reserved time can still be sent, and one tap takes a free one", async ({ app, server }) => {
  await (
    await server.signIn()
  ).post("/admin/windows", { start: `${DAY}T17:00`, end: `${DAY}T21:00` });
  await app.openDraft("estimate", { startTime: "20:00", endTime: "23:00" });
  await app.sees("Overlaps reserved time");
  await expect(app.control("Send inquiry")).toBeEnabled();
  await app.tap(`${formatDay(`${YEAR}-06-19`)}, 8:00 PM`);
  await app.sees(/^Available$/);
  await app.sees(`June 19, ${YEAR}`);
});

test("a contact's errors show beside its fields, which keep what was typed", async ({
  app,
  page,
}) => {
  await app.openDraft("estimate", { venuePending: true });
  await app.sees("Partial total");
  await app.fill({ Email: "maria@", Phone: "12" });
  await app.tap("Send inquiry");
  await expect(page.getByRole("alert")).toHaveText([/one email address/, /phone number/]);
  await expect(app.control("Email", "textbox")).toBeFocused();
  await page.reload();
  await expect(app.control("Email", "textbox")).toHaveValue("maria@");
});

test("a duplicate of a sent plan is a dateless draft with its own key", async ({ app, page }) => {
  await app.openDraft("estimate");
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
  await app.tap("Duplicate");
  await app.sees("Date: Choose a date");
  await page.goto("/plans");
  await expect(app.control(/No date yet/)).toContainText("Draft");
  expect(new Set((await app.stored("plans")).map(({ planKey }) => planKey)).size).toBe(2);
  expect(await app.stored("deals")).toHaveLength(1);
});

test("a plan is deleted by a swipe or from its menu, after asking", async ({ app, page }) => {
  await app.startWith(
    deviceDump({ plans: [somePlan("a", { title: "Swiped" }), somePlan("b", { title: "Tapped" })] }),
  );
  await page.goto("/plans");
  await app.control(/^Swiped/).hover();
  const { y } = await app.control(/^Swiped/).boundingBox();
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(60, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.tap("Delete");
  await app.sees("Delete this plan?");
  await app.tap("Delete");
  await app.doesNotSee("Swiped");

  await app.tap("More for Tapped");
  await app.tap(/^Delete Remove/);
  await app.tap("Delete");
  await app.sees("No plans yet");
});

test("two fields give a price, and one tap carries it into a plan", async ({ app, page }) => {
  await page.goto("/");
  await app.fill({ Guests: "60", "Event ZIP code": "30308" });
  await app.tap(/^Festa from \$2,265\.12/);
  await app.sees("From $2,265.12");
  expect(await app.stored("plans")).toMatchObject([
    { adults: 60, packageId: "festa", address: { city: "Atlanta", zip: "30308" } },
  ]);
});

test("the estimate is shared as tidy text", async ({ app, page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openDraft("estimate");
  await app.sees("8.9%, Atlanta");
  await app.tap("Share");
  await app.sees("Estimate copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    "Sales tax (8.9%, Atlanta): $185.12\nEstimated total: $2,265.12",
  );
});

test("the menu narrows by category, search and diet", async ({ app, page }) => {
  await page.goto("/menu");
  const showsOnly = (names) =>
    expect
      .poll(async () => (await page.getByRole("heading", { level: 2 }).allTextContents()).sort())
      .toEqual(names);
  await app.tap("Coffee", "tab");
  await showsOnly(["Affogato", "Cappuccino Cart", "Espresso Bar"]);
  await app.search("peach");
  await showsOnly(["Georgia Peach", "Sorbetto Trio"]);
  await app.tap("Dietary");
  await app.tap("Vegan", "checkbox");
  await showsOnly(["Sorbetto Trio"]);
  await app.search("add-ons");
  await showsOnly(["Limonata stand"]);
  await app.sees("$3.50 a guest");
});

test("a partner venue fills in the plan", async ({ app, page }) => {
  await page.goto("/partners");
  await app.sees("Backlot Nine");
  await app.choose("Decatur");
  await app.doesNotSee("Backlot Nine");
  await app.sees("Fiore Selvatico");
  await app.choose("Venue");
  await app.doesNotSee("Fiore Selvatico");
  await app.tap(/^The Glass Fig/);
  await app.tap("Use this venue");
  await app.tap(/^Step 3/);
  await app.fill({ Adults: "90" });
  await app.sees("The Glass Fig holds up to 70 guests.");
  expect(await app.stored("plans")).toMatchObject([
    { indoor: true, address: { street: "72 Orchard Court" } },
  ]);
});
