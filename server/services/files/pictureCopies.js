import { ICON_SIZES, LINK_PREVIEW_SIZE, MAIL_LOGO_SIZE } from "@fornovia/domain/catalog/photos.js";
import { CLEAR, EMBER, mountLogo } from "./logoPlate.js";
import { fromPixels, readPixels } from "./pixels.js";

const WEBP = { quality: 78 };

async function photo(source) {
  const pixels = await readPixels(source, 960);
  return {
    full: fromPixels(pixels).webp(WEBP),
    small: fromPixels(pixels).resize(320, 320).webp(WEBP),
  };
}

async function hero(source) {
  const pixels = await readPixels(source, 1920);
  const cropped = (size) => fromPixels(pixels).flatten({ background: EMBER }).resize(size);
  return {
    full: cropped({ width: 1920, height: 800 }).webp(WEBP),
    small: cropped({ width: 840, height: 840 }).webp({ quality: 65 }),
    preview: cropped(LINK_PREVIEW_SIZE).jpeg(),
  };
}

async function logo(source) {
  const { plate, ground, onHero } = await mountLogo(await readPixels(source, 1400), {
    width: 900,
    height: 400,
  });

  /** The plate in the middle of more of its ground, within this share of each side. */
  function centred({ width, height }, share) {
    const [left, top] = [width, height].map((side) => Math.round((side * (1 - share)) / 2));
    return fromPixels(plate)
      .flatten({ background: ground })
      .resize(width - 2 * left, height - 2 * top, { fit: "contain", background: ground })
      .extend({ left, right: left, top, bottom: top, background: ground });
  }

  // Android may crop an icon to a circle of four fifths of its side.
  const { width, height } = plate.info;
  const inCircle = (0.84 * Math.max(width, height)) / Math.hypot(width, height);
  const icon = (side) => centred({ width: side, height: side }, inCircle).png();

  return {
    full: fromPixels(plate).png(),
    small: fromPixels(onHero).resize(720, 240, { fit: "inside" }).webp({ quality: 90 }),
    preview: centred(LINK_PREVIEW_SIZE, 0.7).jpeg({ quality: 90 }),
    mail: fromPixels(plate)
      .resize({ ...MAIL_LOGO_SIZE, fit: "contain", background: CLEAR })
      .png(),
    icon: icon(ICON_SIZES.icon),
    smallIcon: icon(ICON_SIZES.smallIcon),
  };
}

/** The bytes of each copy that is kept of this kind of picture. */
export async function makeCopies(kind, fileOrBytes) {
  const copies = await { photo, hero, logo }[kind](fileOrBytes);
  for (const [name, copy] of Object.entries(copies)) copies[name] = await copy.toBuffer();
  return copies;
}
