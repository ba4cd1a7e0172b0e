import { deviceDump, somePlan } from "../support/deviceDump.js";
import { CONTACT } from "../support/examples.js";
import { drive } from "./driver.js";
import { expect, test } from "./fixtures.js";

const adultsSent = (server) =>
  server
    .query(
      "SELECT plan ->> 'adults' AS adults FROM inquiries WHERE contact ->> 'email' = ?",
      CONTACT.email,
    )
    .map(({ adults }) => adults);

test("a send made offline survives a reload and a week, and arrives once on reconnect", async ({
  app,
  page,
  context,
  server,
}) => {
  await app.openDraft("estimate");
  await app.sees("8.9%, Atlanta");
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await server.signal("SIGTERM");
  await page.reload();
  await app.sees("Unknown offline");
  await app.sees("Estimated total $2,265.12");
  await app.tap("Send inquiry");
  await app.statusReads("Pending");

  await page.clock.setSystemTime(Date.now() + 7 * 86_400_000);
  await page.goto("/menu");
  await app.sees("Last updated");
  await app.sees("Margherita");
  await page.goto("/plans/draft");
  await app.statusReads("Pending");

  await server.start();
  await context.setOffline(false);
  await app.statusReads("Submitted");
  await app.sees(/Reference [\dA-F]{6}/);
  expect(adultsSent(server)).toEqual([60]);
});

test.describe("with requests intercepted", () => {
  test.use({ serviceWorkers: "block" });

  test("a menu that was never loaded asks to connect", async ({ app, page }) => {
    await page.route("**/api/**", (route) => route.abort());
    await page.goto("/menu");
    await app.sees("Connect to load the menu");
    await page.unrouteAll();
    await app.tap("Try again");
    await app.sees("Margherita");
  });

  test("an address that can't be checked never shows another's fee", async ({ app, page }) => {
    await app.openDraft("edit", { step: 1 });
    await app.sees("Estimated total");
    await page.route("**/api/**", (route) => route.abort());
    await app.fill({ "ZIP code": "31401" });
    await app.tap("See estimate");
    await app.sees(/Travel\s*To be confirmed/);
  });

  test("a calendar check that the server fails says so, and can be tried again", async ({
    app,
    page,
  }) => {
    await page.route("**/api/availability**", (route) => route.fulfill({ status: 500 }));
    await app.openDraft("edit");
    await app.sees("The calendar couldn't be checked");
    await page.unrouteAll();
    await app.tap("Try again");
    await app.sees(/^Available$/);
  });

  test("partners show offline though they were never opened", async ({ app, page }) => {
    await page.goto("/");
    await expect
      .poll(() => page.evaluate(() => "fornovia:cache:partners" in localStorage))
      .toBe(true);
    await page.route("**/api/**", (route) => route.abort());
    await page.goto("/partners");
    await app.sees("Backlot Nine");
    await app.sees("Last updated");
  });

  test("a lost reply doesn't double the inquiry", async ({ app, page, server }) => {
    await page.route("**/api/inquiries**", (route) => route.fetch().then(() => route.abort()));
    await page.route("**/api/inquiries/follow", (route) => route.abort());
    await app.openDraft("estimate");
    await app.tap("Send inquiry");
    await expect.poll(() => adultsSent(server)).toEqual([60]);
    await app.statusReads("Pending");
    await app.tap("Delete plan");
    await app.sees("it may already have arrived");
    await page.unrouteAll({ behavior: "wait" });
    await page.reload();
    await app.statusReads("Submitted");
    expect(adultsSent(server)).toEqual([60]);
  });

  test("a Wi-Fi sign-in page is not taken for the server", async ({ app, page, server }) => {
    await app.openDraft("estimate");
    await app.sees("8.9%, Atlanta");
    await page.route("**/api/**", (route) =>
      route.fulfill({ contentType: "text/html", body: "<h1>Welcome</h1>" }),
    );
    await page.reload();
    await app.sees("Unknown offline");
    await Promise.all([page.waitForResponse("**/api/inquiries"), app.tap("Send inquiry")]);
    await app.statusReads("Pending");
    await page.unrouteAll();
    await app.statusReads("Submitted");
    expect(adultsSent(server)).toEqual([60]);
  });

  test("a tab left open over a new release asks to reload, and loses nothing", async ({
    app,
    page,
  }) => {
    await app.startWith(deviceDump({ plans: [somePlan("kept")] }));
    await page.route("**/screens-*.js", (route) =>
      route.continue({ url: route.request().url().replace("screens-", "replaced-") }),
    );
    await page.goto("/");
    await app.tap("Plans", "tab");
    await app.sees("may have been updated");
    expect(app.pageErrors.pop()).toMatch(/^AsyncRequireError/);
    await page.unrouteAll();
    await app.tap("Reload");
    await app.sees("Maria's wedding");
  });
});

test("two tabs see each other's edits, and sending from both makes one inquiry", async ({
  app,
  page,
  context,
  server,
}) => {
  await app.openDraft("edit", { step: 2 });
  const other = drive(await context.newPage());
  await other.page.goto("/plans/draft/estimate");
  await other.sees("60 adults");
  await app.fill({ Adults: "70" });
  await other.sees("70 adults");
  await page.goto("/plans/draft/estimate");
  await app.sees("8.9%, Atlanta");

  await Promise.all([app, other].map((tab) => tab.tap("Send inquiry")));
  await Promise.all([app, other].map((tab) => tab.statusReads("Submitted")));
  expect(adultsSent(server)).toEqual([70]);
});

test("full or damaged storage is shown, and nothing typed is lost", async ({ app, page }) => {
  await app.startWith({ "fornovia:plans:torn": "{" });
  await app.openDraft("edit", { step: 5 });
  await app.sees("Estimated total");
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? "") + "x".repeat(size);
      } catch {
        // Too much: half as much is tried next.
      }
    }
  });
  await app.fill({ "Notes (optional)": "Park behind the hall" });
  await app.sees("Your latest changes aren't saved");
  await page.evaluate(() => localStorage.removeItem("filler"));
  await app.tap("Try again");
  await app.doesNotSee("Your latest changes aren't saved");
  await page.reload();
  await expect(app.control("Notes (optional)", "textbox")).toHaveValue("Park behind the hall");
  await page.goto("/plans");
  await app.sees("1 saved record couldn't be opened");
});
