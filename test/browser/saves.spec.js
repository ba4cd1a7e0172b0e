import { LOGINS } from "../../dev/logins.js";
import { adminForms } from "../support/adminForms.js";
import { expect, test } from "./fixtures.js";

test.use({ serviceWorkers: "block" });

/** The server gets the request. Playwright's own routes would pass an upload on without its file. */
async function loseNextReply(page, urlPattern) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Fetch.enable", { patterns: [{ urlPattern, requestStage: "Response" }] });
  browser.once("Fetch.requestPaused", async ({ requestId }) => {
    await browser.send("Fetch.failRequest", { requestId, errorReason: "ConnectionReset" });
    await browser.send("Fetch.disable");
  });
}

/** Another value that is as good as this one, be it a number, a name, an email or an address. */
function varied(value) {
  if (value.street) return { ...value, street: varied(value.street) };
  return Number.isNaN(Number(value)) ? `x${value}` : Number(value) * 2;
}

test("every form that is saved against a newer change asks which value to keep", async ({
  caterer: app,
  page,
}) => {
  const field = page.getByRole("textbox").first();
  async function changeItFirst(route) {
    const { startedFrom, ...mine } = route.request().postDataJSON();
    const [name] = Object.keys(startedFrom);
    await app.api.patch(route.request().url().split("/api")[1], { [name]: varied(mine[name]) });
    await route.continue();
  }

  for (const address of await adminForms(app.api)) {
    await test.step(address, async () => {
      await page.goto(address, { waitUntil: "networkidle" });
      const typed = String(varied(await field.inputValue()));
      await field.fill(typed);
      await page.route("**/api/admin/**", changeItFirst, { times: 1 });
      await app.tap("Save");
      await app.sees("Saved now");
      await expect(field).toHaveValue(typed);
      await app.tap("Keep mine");
      await app.tap("Save");
      await app.sees("Saved.");
    });
  }
});

test("a save leaves the other fields alone, and two texts can both be kept", async ({
  caterer: app,
  page,
}) => {
  const path = "/admin/packages/festa";
  await app.api.patch(path, { description: "Pizza" });
  await page.goto(path);
  await app.fill({ Name: "Gran Festa", Description: "Pizza\nGelato", "Most dishes": "9" });
  await app.api.patch(path, {
    pricePerGuestCents: 3100,
    description: "Pizza\nSalad",
    maxDishes: 8,
  });
  await app.tap("Save");
  await app.sees("Choose what to keep for: Description, Most dishes");
  await app.sees(/^Pizza\sSalad$/);
  await app.tap("Keep both");
  await app.tap("Use the saved one");
  await app.tap("Save");
  await app.sees("Saved.");
  expect(await app.api.get(path)).toMatchObject({
    name: "Gran Festa",
    pricePerGuestCents: 3100,
    description: "Pizza\nSalad\nGelato",
    maxDishes: 8,
  });
});

test("Save waits for a photo that is still on its way", async ({ caterer: app, page }) => {
  const upload = new Promise((resolve) => page.route("**/api/admin/photos", resolve));
  const before = await app.api.get("/admin/menu/diavola");
  await page.goto("/admin/menu/diavola");
  await app.pickFile("Change photo", "public/icon.png");
  const route = await upload;
  await app.tap("Save");
  await expect(app.control("Save")).toHaveAttribute("aria-busy", "true");
  await route.continue();
  await app.sees("Saved.");
  expect((await app.api.get("/admin/menu/diavola")).photoUrl).not.toBe(before.photoUrl);
});

for (const [address, opener, field] of [
  ["/admin/packages", /^Festa/, "Description"],
  ["/admin/inquiries/holloway", "Edit notes", "Notes"],
]) {
  test(`a session that ends while ${field} is edited keeps what was typed`, async ({
    caterer: app,
    page,
    server,
  }) => {
    await page.goto(address);
    await app.tap(opener);
    await app.fill({ [field]: "Typed before the session ended" });
    await app.api.post("/auth/sign-out");
    await app.tap("Save");
    await app.sees("Sign in again to save what you entered.");
    await app.signIn(server, LOGINS.caterer);
    await app.doesNotSee("Check your mail");
    await expect(app.control(field, "textbox")).toHaveValue("Typed before the session ended");
    const path = new URL(page.url()).pathname;
    await app.tap("Save");
    const api = await server.signIn();
    await expect.poll(async () => JSON.stringify(await api.get(path))).toContain("Typed before");
  });
}

test("a document that is corrected after a lost reply is saved and mailed once", async ({
  caterer: app,
  page,
  server,
}) => {
  await page.goto("/admin/documents/new?inquiry=park");
  await app.fill({ Title: "Depsoit" });
  await app.choose("Invoice");
  await app.pickFile("Choose a PDF", Buffer.from("%PDF-1.7"));
  await loseNextReply(page, "*/api/admin/documents");
  await app.tap("Save");
  await app.sees("We can't reach the server");
  await app.fill({ Title: "Deposit" });
  await app.tap("Save");
  await app.sees("Saved.");
  expect(
    server.query(
      "SELECT title, subject FROM documents JOIN mail ON documentId = documents.id WHERE title LIKE 'Dep__it'",
    ),
  ).toEqual([{ title: "Deposit", subject: "A new document for you: Depsoit" }]);
});
