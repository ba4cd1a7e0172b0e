import { giveOwnLook } from "../support/pictures.js";
import { expect, test } from "./fixtures.js";

const NAME = `Nonna's "Forno" </title><script>alert(1)</script> $& {{tagline}}`;

test.use({ serviceWorkers: "block" });

/** Opens Home with the app's code held back, and returns what lets it through. */
async function openWithoutApp(page) {
  const held = new Promise((resolve) => page.route("**/index-*.js", resolve, { times: 1 }));
  await page.goto("/", { waitUntil: "commit" });
  await expect(page.locator("#still > div")).toHaveCount(1);
  return async () => {
    await (await held).continue();
    await expect(page.locator("#still")).toHaveCount(0);
  };
}

const lookOf = (locator) =>
  locator.evaluate(async (element) => {
    const { color, backgroundColor, font } = getComputedStyle(element);
    await Promise.all([...document.fonts].map((face) => face.load()));
    return { color, backgroundColor, font, ...element.getBoundingClientRect().toJSON() };
  });

test("what is typed or tapped before the app has come isn't lost", async ({ app, page }) => {
  let letThrough = await openWithoutApp(page);
  await app.fill({ Guests: "60", "Event ZIP code": "303" });
  await letThrough();
  await page.keyboard.type("08");
  await expect(app.control("Event ZIP code", "textbox")).toHaveValue("30308");
  await app.sees("Food, staff, travel and tax");

  letThrough = await openWithoutApp(page);
  await app.tap("Menu", "tab");
  await app.tap("Plan an event");
  await letThrough();
  await app.sees("Rehearsal dinner");
  await page.goBack();
  await app.sees("What would it cost?");
});

test("Home looks the same before and after, in the theme that was chosen", async ({
  app,
  page,
  server,
}) => {
  const parts = [page.locator("h1"), app.control("Guests", "textbox"), app.control("More", "tab")];
  async function compare() {
    const letThrough = await openWithoutApp(page);
    const before = await Promise.all(parts.map(lookOf));
    await app.doesNotSee("No plans yet");
    await letThrough();
    expect(await Promise.all(parts.map(lookOf))).toEqual(before);
  }

  await compare();
  await app.tap("More", "tab");
  await app.choose("Dark");
  await page.setViewportSize({ width: 1280, height: 800 });
  await giveOwnLook(await server.signIn(), { headline: "Fire and flour" });
  parts.push(app.control("Fornovia", "img"));
  await compare();
});

test("the head and the manifest carry the caterer's words as text, and their pictures", async ({
  app,
  page,
  server,
}) => {
  async function published() {
    await page.goto("/");
    const tag = (name) => page.locator(`meta[property="og:${name}"]`).getAttribute("content");
    const { name, icons } = await (await page.request.get("/manifest.webmanifest")).json();
    const pictures = [await tag("image"), ...icons.map(({ src }) => src)];
    for (const url of pictures) await expect(await page.request.get(url)).toBeOK();
    return { name, title: await tag("title"), pictures: pictures.join(" ") };
  }

  expect((await published()).pictures).toBe(`${server.url}/preview.png /icon.png /icon-large.png`);
  await giveOwnLook(await server.signIn(), {
    businessName: NAME,
    headline: "<b>Fire</b>\n& flour",
  });
  expect(await published()).toEqual({
    name: NAME,
    title: `${NAME} · <b>Fire</b> & flour`,
    pictures: expect.stringMatching(/^http.*hero-preview.jpg .*icon-small.png .*\.icon.png$/),
  });
  await expect(page.locator("#root h1")).toHaveText("<b>Fire</b> & flour");
  await app.tap("Menu", "tab");
  await expect(page).toHaveTitle(`Menu · ${NAME}`);
});
