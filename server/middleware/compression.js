import { constants } from "node:zlib";
import compression from "compression";

// Brotli's own 4 MB window swells memory.
const compressFrom = (threshold) =>
  compression({ threshold, brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: 16 } } });

// A short reply gains less than compressing it costs.
export const compressLongReplies = compressFrom("16kb");

// A first visit asks for all of these at once, often on a weak signal.
export const compressPublicReplies = compressFrom("1kb");
