// How large a photo may be depends on its kind. A phone's JPEG shrinks as it is read, a PNG is read
// some two thousand rows at a time, and the others must be unpacked whole. These limits keep each
// within the same memory, which `npm run bench` measures.
import { formatNumber } from "@fornovia/domain/format.js";

const MAX_SIDE = 30_000;

function limitsOf({ format, isProgressive, chromaSubsampling, depth }) {
  if (format === "webp") return { kind: "a WebP", megapixels: 13 };
  if (format === "jpeg") {
    if (!isProgressive) return { kind: "a JPEG", megapixels: 60 };
    return chromaSubsampling === "4:2:0"
      ? { kind: "a progressive JPEG", megapixels: 13 }
      : { kind: "a progressive 4:4:4 or CMYK JPEG", megapixels: 9 };
  }
  if (depth === "ushort") {
    return isProgressive
      ? { kind: "an interlaced 16-bit PNG", megapixels: 4, width: 4100 }
      : { kind: "a 16-bit PNG", megapixels: 60, width: 4100 };
  }
  return isProgressive
    ? { kind: "an interlaced PNG", megapixels: 9, width: 4100 }
    : { kind: "a PNG", megapixels: 60, width: 8200 };
}

/** Why a photo with this header is too large, or null. */
export function sizeProblem(header) {
  const { kind, megapixels, width = MAX_SIDE } = limitsOf(header);
  const pastLimit = (limit) =>
    `That photo is larger than the limit for ${kind}, ${limit}. Save a smaller copy, and choose that.`;
  if (header.width * header.height > megapixels * 1e6) return pastLimit(`${megapixels} megapixels`);
  return header.width > width ? pastLimit(`${formatNumber(width)} pixels wide`) : null;
}
