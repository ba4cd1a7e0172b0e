import { AxeBuilder } from "@axe-core/playwright";
import { TOUR, enlargeText } from "../support/screenTour.js";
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
        await app.visitEveryScreen(server, role, async (name) => {
          await page.waitForLoadState("networkidle");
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
        });
      });
    }
  });
}
