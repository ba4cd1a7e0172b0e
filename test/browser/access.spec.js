import { AxeBuilder } from "@axe-core/playwright";
import { TOUR, enlargeText, prepareTour } from "../support/screenTour.js";
import { expect, test } from "./fixtures.js";

// Each theme and each width once. FULL_TOUR=1 tries all four pairs.
const LOOKS = [
  [320, "light"],
  [1280, "dark"],
  ...(process.env.FULL_TOUR
    ? [
        [320, "dark"],
        [1280, "light"],
      ]
    : []),
];

/** Runs in the page: what sticks out sideways, and controls too small for a thumb. */
function layoutFaults() {
  const inStrip = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || inStrip(element.parentElement));
  return [
    ...document.querySelectorAll("[dir=auto], input, select, button, [role=radio], [role=tab]"),
  ]
    .filter((element) => {
      const { right, width, height } = element.getBoundingClientRect();
      if (!element.checkVisibility({ visibilityProperty: true })) return false;
      return (
        (right > innerWidth && !inStrip(element)) ||
        (!element.matches("[dir=auto]") && Math.min(width, height) < 43)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [width, colorScheme] of LOOKS) {
  test.describe(`${width} wide, ${colorScheme}`, () => {
    test.use({ viewport: { width, height: 800 }, colorScheme, reducedMotion: "reduce" });

    for (const role of Object.keys(TOUR)) {
      test(`every ${role} screen fits and has no serious axe finding`, async ({
        app,
        page,
        server,
      }) => {
        test.slow();
        const { screens, storage } = await prepareTour(server, role);
        await app.startWith(storage);
        for (const [name, address, text] of screens) {
          await page.goto(address);
          await app.sees(text);
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          const serious = violations.filter(({ impact }) =>
            ["serious", "critical"].includes(impact),
          );
          expect
            .soft(
              serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
              name,
            )
            .toEqual([]);
          expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
          await page.evaluate(enlargeText);
          expect.soft(await page.evaluate(layoutFaults), `${name}, in large text`).toEqual([]);
        }
      });
    }
  });
}

test("a guest can plan and send by keyboard alone", async ({ app, page }) => {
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
