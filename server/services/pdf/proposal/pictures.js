// A PDF takes no WebP, and must stay small enough to mail. This is a job of its own, so that the
// image library's memory doesn't add to that of the fonts.
import { heavyJob } from "../../heavyJobs/heavyJob.js";
import { INK } from "../../ink.js";
import { isLongMenu } from "./menu.js";

/** Each is `{file, side}`. Only a logo has clear parts, and edges that JPEG would blur. */
export async function shrinkForPrint(wanted) {
  const { fromPixels, readPixels } = await import("../../files/pixels.js");
  const pictures = new Map();
  for (const { file, side, isLogo } of wanted) {
    // A damaged picture is left out, as a lost one is, so that the proposal can still go.
    const pixels = await readPixels(file, side).catch(() => null);
    if (!pixels) continue;
    const picture = fromPixels(pixels);
    if (isLogo) picture.png();
    else picture.flatten({ background: INK.cream }).jpeg({ quality: 76 });
    pictures.set(file, await picture.toBuffer());
  }
  return pictures;
}

const shrink = heavyJob(import.meta.url, "shrinkForPrint");

/** The bytes of each of a proposal's pictures, by its file. */
export async function picturesFor({ business, menu }) {
  const wanted = [
    { file: business.logoFile, side: 640, isLogo: true },
    { file: business.photoFile, side: 1920 },
    ...menu.map(({ photoFile }) => ({ file: photoFile, side: isLongMenu(menu) ? 300 : 600 })),
  ].filter(({ file }) => file);
  return wanted.length > 0 ? shrink(wanted) : new Map();
}
