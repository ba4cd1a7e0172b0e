import { adminForms } from "../support/adminForms.js";
import { expect, test } from "./fixtures.js";

// What each kind of number field must refuse, and the cause that it must give.
const REFUSALS = [
  ['[inputmode=numeric]:not([aria-label*="code"])', { 7.5: /whole/, "60-70": /whole/ }],
  ['[inputmode=decimal]:has(+ :text-is("$"))', { "10%": /percentage/, "$0.655": /whole cents/ }],
  ['[inputmode=decimal]:has(+ :text-is("%"))', { 0.04: /Did you mean 4%/ }],
  ["[inputmode=decimal]:only-child", { "60-70": /a number/ }],
];

/** Types the wrong things into every number field on show, and gives the labels of those fields. */
async function mistypeNumbers(app) {
  const labels = [];
  for (const [selector, causes] of REFUSALS) {
    for (const field of await app.page.locator(selector).visible().all()) {
      const error = field.locator("xpath=ancestor::*[*[@role='alert']][1]/*[@role='alert']");
      for (const [text, cause] of Object.entries(causes)) {
        await field.fill(text);
        if (labels.length === 0 && (await app.control("Save").isVisible())) await app.tap("Save");
        await expect(error).toHaveText(cause);
        await expect(field).toHaveValue(text);
        labels.push(await field.getAttribute("aria-label"));
      }
    }
  }
  return labels;
}

test("every number field of a guest refuses what it can't read, and stops Continue", async ({
  app,
  server,
}) => {
  const tried = [];
  await app.visitEveryScreen(server, "guest", async (name) => {
    const labels = await mistypeNumbers(app);
    tried.push(...labels);
    if (labels.length === 0 || !name.startsWith("builder")) return;
    await expect(app.control("Continue")).toBeDisabled();
    await app.tap(/^Step 7/);
    await expect(app.control("Continue")).toBeDisabled();
  });
  expect(tried).toEqual(expect.arrayContaining(["Guests", "Adults", "Children", "Staff hours"]));
});

test("every number field of the caterer does too, and a doubtful rate is settled in one tap", async ({
  caterer: app,
  page,
}) => {
  const tried = [];
  for (const address of await adminForms(app.api)) {
    await page.goto(address);
    await app.control("Save").waitFor();
    tried.push(...(await mistypeNumbers(app)));
  }
  expect(tried).toEqual(
    expect.arrayContaining(["Most dishes", "Price per guest", "State base rate", "Free miles"]),
  );

  await page.goto("/admin/settings/tax");
  await app.fill({ "State base rate": "0.05" });
  await app.tap("Save");
  await app.tap("5%");
  await app.tap("Save");
  await app.sees("Saved.");
  expect((await app.api.get("/settings")).stateBaseRate).toBe(0.05);
});
