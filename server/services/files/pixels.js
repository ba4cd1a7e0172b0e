import sharp from "sharp";
import { badInput } from "../../apiError.js";
import { sizeProblem } from "./photoLimits.js";

// These hold for the whole process, so they are set once and never while a photo is being read.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}`) });

// Some phones write JPEGs that draw a warning, yet decode whole. `sizeProblem` limits the pixels.
const open = (source) =>
  sharp(source, { autoOrient: true, failOn: "error", limitInputPixels: false });

export function refuse(message) {
  throw badInput({ file: message });
}

/** Ends one round of sharp's steps, which it takes in an order of its own. */
export const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });

export const fromPixels = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

/** An upload's pixels, upright, and shrunk to fit a square with this side. */
export async function readPixels(fileOrBytes, side) {
  const header = await open(fileOrBytes)
    .metadata()
    .catch(() => refuse("Choose a JPEG, PNG or WebP photo."));
  const problem = sizeProblem(header);
  if (problem) refuse(problem);

  return toPixels(
    open(fileOrBytes).resize(side, side, { fit: "inside", withoutEnlargement: true }),
  ).catch(() => refuse("That photo is damaged or incomplete."));
}
