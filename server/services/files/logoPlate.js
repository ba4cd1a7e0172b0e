// A logo may be white, black or both, so it is set on a plate that it shows against. It then reads
// anywhere: on paper, over a photo, and in a mail program that turns its colors around.
import { fromPixels, refuse, toPixels } from "./pixels.js";

const WHITE = { r: 255, g: 255, b: 255 };
const TOMATO = { r: 184, g: 35, b: 47 };
export const EMBER = { r: 26, g: 13, b: 12 };
const STONE = { r: 166, g: 157, b: 150 };
export const CLEAR = { ...WHITE, alpha: 0 };

// What WCAG asks of a graphic.
const ENOUGH_CONTRAST = 3;

const colorAt = ({ data }, at) => ({ r: data[at], g: data[at + 1], b: data[at + 2] });

const light = (channel) => (channel / 255) ** 2.2;
const luminance = ({ r, g, b }) => 0.2126 * light(r) + 0.7152 * light(g) + 0.0722 * light(b);

function contrast(...colors) {
  const [one, other] = colors.map((color) => luminance(color) + 0.05);
  return Math.max(one / other, other / one);
}

/** The colors that meet the ground. What lies inside them reads the same on any. */
function outlineOf(logo) {
  const isInk = (at) => logo.data[at + 3] >= 128;
  const steps = [4, -4, logo.info.width * 4, logo.info.width * -4];
  const outline = [];
  for (let at = 0; at < logo.data.length; at += 4) {
    if (isInk(at) && !steps.every((step) => isInk(at + step))) outline.push(colorAt(logo, at));
  }
  return outline;
}

/** The plate's color, and whether the logo also reads without one, on the app's red and black. */
function chooseGround(logo) {
  const outline = outlineOf(logo);
  if (outline.length === 0) refuse("That picture is empty, or too faint to see.");
  const shareSeenOn = (ground) =>
    outline.filter((color) => contrast(color, ground) >= ENOUGH_CONTRAST).length / outline.length;
  const readsOn = (ground) => shareSeenOn(ground) > 0.9;
  return {
    ground: [WHITE, TOMATO, EMBER].find(readsOn) ?? STONE,
    readsOnHero: [TOMATO, EMBER].every(readsOn),
  };
}

function roundCorners(plate, radius) {
  const { width, height } = plate.info;
  const past = (at, side) => Math.max(0, radius - at - 0.5, at + 0.5 - (side - radius));
  for (let at = 0; at < width * height; at++) {
    const distance = Math.hypot(past(at % width, width), past(Math.floor(at / width), height));
    plate.data[at * 4 + 3] = 255 * Math.min(1, Math.max(0, radius - distance + 0.5));
  }
  return plate;
}

/** The logo without its margins, on its `plate` of the color `ground`, and as the hero shows it. */
export async function mountLogo(upload, size) {
  const fitted = (pixels) =>
    toPixels(
      fromPixels(pixels)
        .resize({ ...size, fit: "inside" })
        .ensureAlpha(),
    );
  const { isOpaque } = await fromPixels(upload).stats();
  const background = isOpaque ? colorAt(upload, 0) : CLEAR;
  // Trimming needs three pixels each way.
  const framed = await toPixels(fromPixels(upload).extend({ top: 2, left: 2, background }));
  const logo = await fitted(await toPixels(fromPixels(framed).trim({ background, lineArt: true })));
  const { ground, readsOnHero } = isOpaque ? { ground: background } : chooseGround(logo);

  const margin = Math.round((logo.info.width + logo.info.height * 4) / 36);
  const sides = { top: margin, right: margin, bottom: margin, left: margin };
  const flat = fromPixels(logo).flatten({ background: ground });
  const plate = await toPixels(flat.extend({ ...sides, background: ground }).ensureAlpha());
  return { ground, plate: roundCorners(plate, margin), onHero: readsOnHero ? logo : plate };
}
