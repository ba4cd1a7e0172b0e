// A PDF takes no WebP, and must stay small enough to mail.
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { fromPixels, readPixels } from "../../files/pixels.js";
import { INK } from "../../ink.js";

/** Maps each `file` to its copy in `folder`. Only a logo has clear parts, and edges that JPEG would blur. */
export async function shrinkPictures(wanted, folder) {
  const pictures = new Map();
  for (const { file, side, isLogo } of wanted) {
    // A damaged picture is left out, as a lost one is, so that the proposal can still go.
    const pixels = await readPixels(file, side).catch(() => null);
    if (!pixels) continue;
    const picture = fromPixels(pixels);
    if (isLogo) picture.png();
    else picture.flatten({ background: INK.cream }).jpeg({ quality: 76 });
    pictures.set(file, path.join(folder, path.parse(file).name));
    await writeFile(pictures.get(file), await picture.toBuffer());
  }
  return pictures;
}
