import { deviceDump } from "../support/deviceDump.js";
import { YEAR } from "../support/examples.js";
import { TOUR, openScreen } from "../support/screenTour.js";
import { test } from "./fixtures.js";

test.use({ serviceWorkers: "block" });

const NONNA = {
  id: "nonna",
  label: "Nonna's birthday",
  month: 3,
  day: 14,
  year: null,
  annual: true,
};

test("a screen whose data couldn't be refreshed says so, until it can be", async ({
  caterer: app,
  page,
  context,
}) => {
  const names = ["home", "partner", "inbox", "calendar", "dishes", "prep-sheet", "feed"];
  const screens = Object.values(TOUR).flat();
  for (const [name, address, text] of screens.filter(([one]) => names.includes(one))) {
    await test.step(name, async () => {
      await openScreen(page, address, text);
      await context.route("**/api/**", (route) => route.abort());
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await app.sees("This may be out of date");
      await context.unrouteAll();
      await app.tap("Try again");
      await app.doesNotSee("This may be out of date");
    });
  }
});

test("Home notices a new day", async ({ app, page }) => {
  await app.startWith(deviceDump({ dates: [{ ...NONNA, reminderDaysBefore: 1 }] }));
  await page.clock.install({ time: `${YEAR}-03-13T23:58+13:00` });
  await page.goto("/");
  await app.sees("Tomorrow");
  await page.clock.fastForward("03:00");
  await app.sees("Today");
});
