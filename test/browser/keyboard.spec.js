import { LOGINS } from "../../dev/logins.js";
import { TOUR } from "../support/screenTour.js";
import { expect, test } from "./fixtures.js";

function keyboardOf(app) {
  const { page } = app;
  async function reach(name, role) {
    const control = app.control(name, role);
    await expect(control).toBeEnabled();
    for (let presses = 0; presses < 80; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press("Tab");
    }
    throw new Error(`Tab never reached ${name}.`);
  }
  const press = (name, role) =>
    reach(name, role).then(() => page.keyboard.press(role ? "Space" : "Enter"));
  const type = (name, text) => reach(name, "textbox").then(() => page.keyboard.type(text));

  return { press, type };
}

/** Runs in the page: notes the controls that it offers, and those that Tab reaches and shows. */
function watchFocus() {
  const CONTROLS =
    "a, button, input, select, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]";
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  // Tab scrolls a strip by itself, so its arrows are only for a mouse.
  const isOffered = (element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.matches(":disabled, [aria-disabled=true], [aria-label^='Scroll ']");
  const offered = new Set();
  const reached = [];
  let first;

  return function look() {
    const { activeElement: focused } = document;
    if (focused === first) {
      return { reached, missed: [...offered].filter((name) => !reached.includes(name)) };
    }
    first ??= focused;
    const controls = [...document.querySelectorAll(CONTROLS)].filter(isOffered);
    controls.forEach((control) => offered.add(nameOf(control)));
    const { top, bottom } = focused.getBoundingClientRect();
    const showsFocus =
      getComputedStyle(focused).outlineStyle !== "none" && bottom > 0 && top < innerHeight;
    if (controls.includes(focused) && showsFocus) reached.push(nameOf(focused));
  };
}

/** Presses the key until the focus has gone all the way round. */
async function tabThrough(page, key = "Tab") {
  const look = await page.evaluateHandle(watchFocus);
  for (let presses = 0; presses < 400; presses++) {
    await page.keyboard.press(key);
    // A list draws its next rows once the focus has scrolled it.
    await page.evaluate(async () => {
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    });
    const walk = await look.evaluate((run) => run());
    if (walk) return walk;
  }
  throw new Error(`Tab is trapped at ${page.url()}.`);
}

for (const role of Object.keys(TOUR)) {
  test(`Tab reaches every control on every ${role} screen`, async ({ app, page, server }) => {
    test.slow();
    await app.visitEveryScreen(server, role, async (name) => {
      const { reached, missed } = await tabThrough(page);
      expect.soft(missed, name).toEqual([]);
      expect.soft(reached, name).not.toEqual([]);
    });
  });
}

test("Tab goes down and up a long list in order", async ({ caterer, page }) => {
  const dishes = await caterer.api.get("/admin/menu");
  const rows = dishes.map(({ name }) => expect.stringContaining(name));
  const controls = ["Go back", "Search menu", ...rows, "Reorder", "Add dish"];
  await page.goto("/admin/menu");
  await caterer.sees(dishes[0].name);
  expect((await tabThrough(page)).reached).toEqual(controls);
  expect((await tabThrough(page, "Shift+Tab")).reached).toEqual(controls.toReversed());
});

test("a guest can plan and send by keyboard alone", async ({ app, page }) => {
  const { press, type } = keyboardOf(app);
  await page.goto("/");
  await press("Plan an event");
  await press("Wedding", "radio");
  await press(/^Date/);
  await press("Next year");
  await press(/ 5, 20/);
  await press("Continue");
  await press("Venue not chosen yet", "switch");
  await press("Continue");
  await type("Adults", "50");
  await press("Continue");
  await press(/^Classico/, "radio");
  await press(/^Diavola/, "checkbox");
  await press("Continue");
  await press(/^Pizza truck/, "radio");
  await press("See estimate");
  await type("Name", "Maria");
  await type("Email", "maria@example.test");
  await type("Phone", "4045550188");
  await press("Send inquiry");
  await app.statusReads("Submitted");
});

test("a customer and the caterer can work by keyboard alone", async ({ app, page, server }) => {
  const { press, type } = keyboardOf(app);
  async function signIn(email) {
    await type("Email", `${email}\n`);
    await type("Six-digit code", await server.latestCode(email));
  }

  await page.goto("/account");
  await signIn(LOGINS.customer);
  await press(/^Proposal 1/);
  await app.sees(/^Page 1\./);
  await press("Go back");
  await press("Sign out");

  await signIn(LOGINS.caterer);
  await press(/^Open Admin/);
  await press("Answer: Priya Desai");
  await press("Proposal");
  await press("Send proposal");
  await press("Confirm");
  await press("Confirm booking");
  await app.statusReads("Confirmed");
});

test("a control's label can't be selected, and a screen keeps no caret once left", async ({
  app,
  page,
}) => {
  const selection = () => page.evaluate(() => document.getSelection().type);
  const search = app.control("Search the menu", "searchbox");
  await page.goto("/menu");
  await app.control("Salads", "tab").dblclick();
  expect(await selection()).toBe("None");

  await search.pressSequentially("bas");
  await app.control("Plans", "tab").click();
  await expect.poll(selection).toBe("None");

  await page.goBack();
  await search.click();
  await page.keyboard.type("il");
  await expect(search).toHaveValue("basil");
});
