import { randomUUID } from "node:crypto";
import path from "node:path";
import { thumbnailOf } from "@fornovia/domain/photos.js";
import { badInput } from "../errors.js";
import { photoUrlOf } from "./uploads.js";

const PHOTO = { width: 960, height: 960, fit: "inside", withoutEnlargement: true };
const THUMBNAIL = { width: 320, height: 320, fit: "cover" };
const MAX_PIXELS = 60_000_000;
const READERS = [
  "VipsForeignLoadJpegBuffer",
  "VipsForeignLoadPngBuffer",
  "VipsForeignLoadWebpBuffer",
];

/** Stores a photo upright, resized and without its metadata, and returns its address. */
export async function storePhoto(uploads, bytes, id = randomUUID()) {
  // Loaded on first use: most days nobody uploads a photo, and it is large.
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: READERS });

  const resized = (input, size) =>
    sharp(input, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(size)
      .webp({ quality: 78 })
      .toBuffer();
  let photo;
  try {
    photo = await resized(bytes, PHOTO);
  } catch {
    throw badInput({ file: "Choose a JPEG, PNG or WebP photo of up to 60 megapixels." });
  }
  const photoUrl = photoUrlOf(id);
  uploads.store(path.basename(thumbnailOf(photoUrl)), await resized(photo, THUMBNAIL));
  uploads.store(path.basename(photoUrl), photo);
  return photoUrl;
}
