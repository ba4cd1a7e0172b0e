import { randomUUID } from "node:crypto";
import { badInput } from "../errors.js";
import { photoUrlOf } from "./uploads.js";

const LONGEST_SIDE = 960;
const MAX_PIXELS = 60_000_000;
const READERS = [
  "VipsForeignLoadJpegBuffer",
  "VipsForeignLoadPngBuffer",
  "VipsForeignLoadWebpBuffer",
];

/** Stores a photo upright, resized and without its metadata, and returns its address. */
export async function storePhoto(uploads, bytes) {
  // Loaded on first use: most days nobody uploads a photo, and it is large.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: READERS });

  let photo;
  try {
    photo = await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: "inside", withoutEnlargement: true })
      .webp({ quality: 78 })
      .toBuffer();
  } catch {
    throw badInput({ file: "Choose a JPEG, PNG or WebP photo of up to 60 megapixels." });
  }
  const name = `${randomUUID()}.webp`;
  uploads.store(name, photo);
  return photoUrlOf(name);
}
