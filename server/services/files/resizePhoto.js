import sharp from "sharp";

const MAX_PIXELS = 60_000_000;

// These hold for the whole process, so they are set once and never while a photo is being read.
sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`) });

export const resizePhoto = (bytes, size) =>
  // Some phones write JPEGs that draw a warning, yet decode whole.
  sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: "error" })
    .resize(size)
    .webp({ quality: 78 })
    .toBuffer();
