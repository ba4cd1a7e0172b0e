import { TOUR } from "../support/screenTour.js";
import { expect, test } from "./fixtures.js";

/** Runs in the page: the last button on show that is tomato, like the page behind the app. */
function findMainButton() {
  const fillOf = (element) => getComputedStyle(element).backgroundColor;
  return [...document.querySelectorAll("button:enabled")].findLast(
    (button) => button.checkVisibility() && fillOf(button) === fillOf(document.body),
  );
}

/** Runs in the page: notes each tap that reaches anything of the app's. */
function countTaps() {
  window.taps = 0;
  const count = ({ target }) => target.closest("#root, [aria-modal]") && window.taps++;
  addEventListener("pointerdown", count, true);
}

for (const role of Object.keys(TOUR)) {
  test(`a double tap on the main button of any ${role} screen counts once`, async ({
    app,
    page,
    context,
    server,
  }) => {
    await context.grantPermissions(["clipboard-write"]);
    let tried = 0;
    await app.visitEveryScreen(server, role, async (name) => {
      const found = await page.evaluateHandle(findMainButton);
      if (!found.asElement()) return;
      await page.evaluate(countTaps);
      await found.dblclick();
      expect(await page.evaluate(() => window.taps), name).toBe(1);
      tried++;
    });
    expect(tried).toBeGreaterThanOrEqual(Math.floor(TOUR[role].length / 2));
  });
}

test("a double tap skips no step, and taps that are meant all count", async ({ app }) => {
  await app.openDraft("edit", { step: 2 });
  await app.control("More children").click({ clickCount: 3 });
  await expect(app.control("Children", "textbox")).toHaveValue("3");
  await app.control("Continue").dblclick();
  await app.sees("Dishes: 2");
  for (let step = 4; step < 7; step++) await app.tap("Continue");
  await app.sees("What will be sent");
  await app.control("Continue").dblclick();
  await app.sees("not a quote");
  await app.control("Send inquiry").dblclick();
  await app.sees("We have your inquiry");
});

test("a mouse reaches the chips that are past the edge", async ({ app, page }) => {
  await page.goto("/menu");
  const chip = app.control("Baked pasta", "tab");
  await app.sees("Margherita");
  await expect(chip).not.toBeInViewport({ ratio: 1 });
  await app.tap("Scroll right");
  await expect(chip).toBeInViewport({ ratio: 1 });
});
