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
