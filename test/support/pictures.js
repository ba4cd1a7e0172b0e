import sharp from "sharp";

/** A PNG of these SVG shapes, and clear wherever they aren't. */
export const drawn = (width, height, shapes = "") =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

export const filled = (color) => `<rect width="100%" height="100%" fill="${color}"/>`;

/** A row of blocks, one for each color, with wide margins around it. */
export const blocks = (...colors) =>
  colors
    .map(
      (color, at) =>
        `<rect x="${20 + at * 20}%" y="40%" width="15%" height="20%" fill="${color}"/>`,
    )
    .join("");

/** Uploads a logo and a hero photo, and saves them with these other settings. */
export async function giveOwnLook(admin, settings) {
  const upload = async (kind, picture) =>
    (await admin.upload(`/admin/photos/${kind}`, await picture)).photoUrl;
  return admin.patch("/admin/settings", {
    logoUrl: await upload("logo", drawn(400, 200, blocks("black", "green"))),
    heroPhotoUrl: await upload("hero", drawn(400, 300, filled("white"))),
    ...settings,
  });
}
