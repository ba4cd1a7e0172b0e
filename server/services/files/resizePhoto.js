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

function refuse(message) {
  throw badInput({ file: message });
}

/** A WebP for each size, largest first. Each is made from the one before. */
export async function resizePhoto(fileOrBytes, sizes) {
  const header = await open(fileOrBytes)
    .metadata()
    .catch(() => refuse("Choose a JPEG, PNG or WebP photo."));
  const problem = sizeProblem(header);
  if (problem) refuse(problem);

  const copies = [];
  for (const size of sizes) {
    const copy = open(copies.at(-1) ?? fileOrBytes)
      .resize(size)
      .webp({ quality: 78 });
    copies.push(await copy.toBuffer().catch(() => refuse("That photo is damaged or incomplete.")));
  }
  return copies;
}
