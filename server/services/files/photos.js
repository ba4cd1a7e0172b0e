import { randomUUID } from "node:crypto";
import path from "node:path";
import { thumbnailOf } from "@fornovia/domain/catalog/photos.js";
import { badInput } from "../../errors.js";
import { photoUrlOf } from "./uploads.js";

const PHOTO = { width: 960, height: 960, fit: "inside", withoutEnlargement: true };
const THUMBNAIL = { width: 320, height: 320, fit: "cover" };

/** Stores a photo upright, resized and without its metadata, and returns its address. */
export async function storePhoto(uploads, bytes, id = randomUUID()) {
  // Loaded on first use: most days nobody uploads a photo, and it is large.
  const { resizePhoto } = await import("./resizePhoto.js");
  let photo;
  try {
    photo = await resizePhoto(bytes, PHOTO);
  } catch {
    throw badInput({ file: "Choose a JPEG, PNG or WebP photo of up to 60 megapixels." });
  }
  const photoUrl = photoUrlOf(id);
  uploads.store(path.basename(thumbnailOf(photoUrl)), await resizePhoto(photo, THUMBNAIL));
  uploads.store(path.basename(photoUrl), photo);
  return photoUrl;
}
