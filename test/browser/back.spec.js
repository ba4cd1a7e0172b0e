import { STACK } from "../../Pages/Navigation/routes.js";
import { deviceDump, somePlan } from "../support/deviceDump.js";
import { CONTACT } from "../support/examples.js";
import { TOUR } from "../support/screenTour.js";
import { expect, test } from "./fixtures.js";

async function openFromPlans(app, changes) {
  await app.startWith(deviceDump({ plans: [somePlan("draft", changes)], contacts: [CONTACT] }));
  await app.page.goto("/plans");
  await app.tap(/^Maria's wedding/);
}

for (const role of Object.keys(TOUR)) {
  test(`every ${role} screen, opened by its address, leads Back to its own tab`, async ({
    app,
    page,
    server,
  }) => {
    const isPushed = async () => (await page.title()).replace(/ ·.*| /g, "") in STACK;
    await app.visitEveryScreen(server, role, async (name) => {
      const [, first] = new URL(page.url()).pathname.split("/");
      if (!(await isPushed()) || /^builder-[2-7]|estimate/.test(name)) return;
      while (await isPushed()) {
        const title = await page.title();
        await app.control("Go back").press("Enter");
        await expect(page).not.toHaveTitle(title);
      }
      const tab =
        { admin: "admin", plans: "plans", open: "plans", partners: "partners" }[first] ?? "more";
      await expect(page, name).toHaveURL(({ pathname }) => pathname === `/${tab}`);
    });
  });
}

test("Back goes one step in the Builder, also after a reload, and closes a sheet first", async ({
  app,
  page,
}) => {
  await openFromPlans(app, { step: 3 });
  await app.sees("Dishes: 2");
  await page.goBack();
  await app.sees("Half price");
  await page.reload();
  await app.sees("Half price");
  await page.goBack();
  await app.sees("Street address");
  await app.tap("Go back");
  await app.tap(/^Date:/);
  await app.sees("Next month");
  await page.goBack();
  await app.doesNotSee("Next month");
  await expect(page).toHaveURL("/plans/draft/edit");
  await page.goBack();
  await app.sees("Draft");
  await page.goForward();
  await app.sees("Name this plan");
});

test("Back goes one step in a Builder that was opened by its address", async ({ app, page }) => {
  await app.openDraft("edit");
  await app.tap("Continue");
  await app.sees("Street address");
  await page.goBack();
  await app.sees("Name this plan");
  await page.goBack();
  await app.sees("Draft");
});

test("Forward retraces each Back", async ({ app, page }) => {
  await page.goto("/");
  await app.tap("More", "tab");
  await app.tap(/^Privacy/);
  for (const [move, words] of [
    ["goBack", "Call us"],
    ["goBack", "From our kitchen"],
    ["goForward", "Call us"],
    ["goForward", "Saved on this device"],
  ]) {
    await page[move]();
    await app.sees(words);
  }
});

test("Back never reopens the Builder after a send, though the Estimate was reloaded", async ({
  app,
  page,
}) => {
  await openFromPlans(app, { venueName: "The Glass Fig", adults: 90 });
  await app.tap("See estimate");
  await app.sees("The Glass Fig holds up to 70 guests.");
  await app.sees("The Glass Fig doesn't allow the cooking setup");
  await page.reload();
  await app.tap("Send inquiry");
  await app.statusReads("Submitted");
  await expect(page).toHaveURL("/plans/draft");
  await page.goBack();
  await expect(app.control(/^Maria's wedding/)).toContainText("Submitted");
  await expect(page).toHaveURL("/plans");
});

test("after a reload, Back still asks about an edit, and Save returns to the list", async ({
  caterer: app,
  page,
}) => {
  await page.goto("/admin?section=manage");
  await app.tap(/^Packages/);
  await app.tap(/^Festa/);
  await page.reload();
  await app.fill({ "Price per guest": "29.50" });
  await page.goBack();
  await app.tap("Keep editing");
  await expect(page).toHaveURL("/admin/packages/festa");
  await app.tap("Save");
  await app.sees("$29.50 a guest");
  await expect(page).toHaveURL("/admin/packages");
  await page.goBack();
  await app.sees("What guests see");
});

test("a fragment that is added to the address leaves the screen as it is", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.tap("Menu", "tab");
  await app.search("basil");
  await page.goto("/menu#anything");
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("basil");
});

test("a new plan that is only looked at leaves no draft", async ({ app, page }) => {
  await page.goto("/");
  await app.tap("Plan an event");
  await app.tap(/^Step 3/);
  await app.tap("Close the plan");
  await app.sees("No plans yet");
  await app.tap("Plan an event");
  await app.control(/^Name this plan/, "textbox").pressSequentially("Ada's party");
  await expect.poll(() => app.stored("plans")).toMatchObject([{ title: "Ada's party" }]);
});

test("a search, a month and the place in a list are still there after a reload and Back", async ({
  caterer: app,
  page,
}) => {
  async function visitAndReturn(row) {
    await app.tap(row);
    await page.reload();
    await app.tap("Go back");
  }
  await page.goto("/admin?section=inbox");
  await app.search("holloway");
  await app.tap("Calendar", "tab");
  await app.tap("Next year");
  const month = await page.getByText(/^All of/).textContent();
  await visitAndReturn("Reserve a time");
  await app.sees(month);
  await app.tap("Inbox", "tab");
  await expect(page.getByRole("searchbox")).toHaveValue("holloway");

  await page.goto("/admin/menu");
  await app.control(/^Margherita/).hover();
  await page.mouse.wheel(0, 1200);
  await visitAndReturn(/^Arancini/);
  await expect(app.control(/^Arancini/)).toBeInViewport();
});

test("on a wide screen, Back closes the inquiry beside the inbox", async ({
  caterer: app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto("/admin?section=inbox");
  await app.tap(/^Marcus Holloway/);
  await app.sees("Close the inquiry");
  await page.goBack();
  await app.doesNotSee("Close the inquiry");
  await expect(page).toHaveURL("/admin?section=inbox");
});
