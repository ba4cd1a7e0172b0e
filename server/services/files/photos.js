import { randomUUID } from "node:crypto";
import path from "node:path";
import { thumbnailOf } from "@fornovia/domain/catalog/photos.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";
import { photoUrlOf } from "./uploads.js";

const PHOTO = { width: 960, height: 960, fit: "inside", withoutEnlargement: true };
const THUMBNAIL = { width: 320, height: 320, fit: "cover" };

const resizePhoto = heavyJob(import.meta.resolve("./resizePhoto.js"), "resizePhoto");

/** Stores a photo upright, resized and without its metadata, and returns its address. */
export async function storePhoto(uploads, fileOrBytes, id = randomUUID()) {
  const [photo, thumbnail] = await resizePhoto(fileOrBytes, [PHOTO, THUMBNAIL]);
  const photoUrl = photoUrlOf(id);
  uploads.store(path.basename(thumbnailOf(photoUrl)), thumbnail);
  uploads.store(path.basename(photoUrl), photo);
  return photoUrl;
}
