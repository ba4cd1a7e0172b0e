import { randomUUID } from "node:crypto";
import path from "node:path";
import { copiesFor } from "@fornovia/domain/catalog/photos.js";
import { heavyJob } from "../heavyJobs/heavyJob.js";

const makeCopies = heavyJob(import.meta.resolve("./pictureCopies.js"), "makeCopies");

/** Stores a picture upright, resized and without its metadata, and returns its address. */
const storing =
  (kind) =>
  async (uploads, fileOrBytes, id = randomUUID()) => {
    const urls = copiesFor(kind, id);
    for (const [copy, bytes] of Object.entries(await makeCopies(kind, fileOrBytes))) {
      await uploads.write(path.basename(urls[copy]), bytes);
    }
    return urls.full;
  };

export const storePhoto = storing("photo");
export const storeHeroPhoto = storing("hero");
export const storeLogo = storing("logo");
