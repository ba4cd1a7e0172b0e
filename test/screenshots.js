// `npm run screenshots` remakes the pictures in the docs, from the builds that `npm test` leaves.
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { SAMPLE_DATA } from "./support/builds.js";
import { launchOptions } from "./support/chromium.js";
import { startRealServer } from "./support/realServer.js";
import { asStorageState, openScreen, prepareTour } from "./support/screenTour.js";

const GAP = 24;

const PICTURES = {
  guest: {
    viewport: { width: 390, height: 800 },
    shots: [
      ["home", "light"],
      ["menu", "light"],
      ["builder-4", "dark"],
      ["estimate", "light"],
    ],
  },
  caterer: { viewport: { width: 1280, height: 800 }, shots: [["inbox-split", "light"]] },
};

const server = await startRealServer({ copyOf: SAMPLE_DATA });
const browser = await chromium.launch(launchOptions);

for (const [role, { viewport, shots }] of Object.entries(PICTURES)) {
  const { screens, storage } = await prepareTour(server, role);
  const page = await browser.newPage({
    viewport,
    baseURL: server.url,
    storageState: asStorageState(server, storage),
  });
  const layers = [];
  for (const [wanted, colorScheme] of shots) {
    const [, address, text] = screens.find(([name]) => name === wanted);
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await openScreen(page, address, text);
    layers.push({
      input: await page.screenshot(),
      top: 0,
      left: layers.length * (viewport.width + GAP),
    });
  }
  const create = {
    width: shots.length * (viewport.width + GAP) - GAP,
    height: viewport.height,
    channels: 4,
    background: "transparent",
  };
  await sharp({ create }).composite(layers).webp({ quality: 90 }).toFile(`docs/${role}.webp`);
}

await Promise.all([browser.close(), server.stop()]);
