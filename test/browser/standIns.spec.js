import { formatDay } from "@fornovia/domain/format.js";
import { DAY } from "../support/examples.js";
import { expect, devTest as test } from "./fixtures.js";

async function inDrawer(app, panel, work) {
  await app.tap("Open the dev drawer");
  await app.tap(panel, "tab");
  await work();
  if (await app.page.getByRole("dialog").isVisible()) await app.page.keyboard.press("Escape");
}

test("the drawer opens the sample's deals as their guests, and the watch follows", async ({
  app,
  page,
}) => {
  await page.goto("/plans");
  await app.tap("Open the dev drawer");
  await app.tap("Guests", "tab");
  await app.tap("Add them all");
  await app.sees("Added to Plans");
  await inDrawer(app, "Watch", () =>
    expect(page.getByRole("dialog")).toContainText("Proposal sent"),
  );
});

test("March 14 with a week's notice is scheduled for March 7, once permission is given", async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime("2031-01-10T00:00:00Z");
  await page.goto("/celebrations");
  await inDrawer(app, "Reminders", () => app.tap("Deny permission", "switch"));
  await app.tap("Add a date");
  await app.fill({ "What are you celebrating?": "Pi Day", Day: "31" });
  await app.select("Month", "April");
  await app.tap("Save");
  await app.sees("April has only 30 days.");
  await app.select("Month", "March");
  await app.fill({ Day: "14" });
  await app.select("Remind me", "7 days before");
  await app.tap("Save");

  await app.sees("reminders stay off");
  await app.tap("Reminders", "switch");
  await app.sees("Open settings");
  await expect(app.control("Reminders", "switch")).not.toBeChecked();

  await inDrawer(app, "Reminders", () => app.tap("Deny permission", "switch"));
  await app.tap("Reminders", "switch");
  await page.goto("/");
  await inDrawer(app, "Reminders", () => app.tap("Pi Day is in 7 days. Fri, Mar 7, 2031, 9:00 AM"));
  await app.sees("Your reminder");
});

test("the watch shows a submitted plan's type, date and status", async ({ app }) => {
  await app.openDraft("estimate");
  await app.tap("Send inquiry");
  await inDrawer(app, "Watch", () =>
    expect(app.control("Watch face", "group")).toHaveText(`Wedding${formatDay(DAY)}Submitted`),
  );
});

test("a failing server leaves a send Not sent until Retry, and a 401 signs out", async ({
  app,
  page,
}) => {
  const setMode = (mode) =>
    inDrawer(app, "Server", () =>
      app.choose(mode).then(() => expect(app.control(mode, "radio")).toBeChecked()),
    );
  await app.openDraft("estimate");
  await app.sees("8.9%, Atlanta");
  await setMode("Fail");
  await app.tap("Send inquiry");
  await app.statusReads("Not sent");
  await app.sees("The dev server is set to fail.");
  await setMode("Normal");
  await app.tap("Retry");
  await app.statusReads("Submitted");

  await inDrawer(app, "Server", () =>
    app.tap("Sign in as caterer").then(() => app.doesNotSee(/^Test logins/)),
  );
  await setMode("Answer 401");
  await page.goto("/admin");
  await app.sees("You were signed out");
});

test("a crash report holds nothing personal, and can be turned off", async ({
  app,
  page,
  request,
}) => {
  const reports = async () => (await (await request.get("/dev/state")).json()).crashes;
  const hasLoadedSentry = () =>
    page.evaluate(() => performance.getEntries().some(({ name }) => name.includes("sentry")));
  const crashQuotingStorage = (kind) =>
    page.evaluate(
      (name) =>
        void setTimeout(() =>
          reportError(new window[name](JSON.stringify({ ...sessionStorage, ...localStorage }))),
        ),
      kind,
    );

  await app.openDraft("estimate", { notes: "Celiac" });
  await inDrawer(app, "Server", () =>
    app.tap("Sign in as customer").then(() => app.doesNotSee(/^Test logins/)),
  );
  await page.goto("/privacy");
  await app.sees("Send crash reports");
  expect(await hasLoadedSentry()).toBe(false);
  await crashQuotingStorage("RangeError");
  await expect.poll(reports).toHaveLength(1);

  await app.tap("Send crash reports", "switch");
  await crashQuotingStorage("SyntaxError");
  await expect.poll(() => app.pageErrors.length).toBe(2);
  await app.tap("Send crash reports", "switch");
  await crashQuotingStorage("URIError");
  await expect
    .poll(async () => (await reports()).join().match(/(Range|Syntax|URI)Error/g))
    .toEqual(["URIError", "RangeError"]);
  expect((await reports()).join()).not.toMatch(
    /Maria|example\.test|555-0188|Quince|Celiac|draft-key|token/,
  );
  expect(app.pageErrors.splice(0)[0]).toMatch(/token.*draft-key/);
});
