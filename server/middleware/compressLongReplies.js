import { constants } from "node:zlib";
import compression from "compression";

// A short reply gains less than compressing it costs, and Brotli's own 4 MB window swells memory.
export const compressLongReplies = compression({
  threshold: "16kb",
  brotli: { params: { [constants.BROTLI_PARAM_LGWIN]: 16 } },
});
