import { mkdir, mkdtemp, rm } from "node:fs/promises";
import path from "node:path";
import { finished } from "node:stream";
import { promisify } from "node:util";
import { MAX_JSON_BYTES, fileTooLarge } from "@fornovia/domain/limits.js";
import multer from "multer";
import { ApiError, badInput } from "../errors.js";
import { flush } from "../services/operations/disk.js";

/**
 * Streams a multipart form's one `file` to `request.file.path`, so that its size costs no memory.
 * The file's folder is the request's own, and goes when the request ends.
 */
export function readUpload(limitBytes) {
  const limits = { fileSize: limitBytes, files: 1, fields: 10, fieldSize: MAX_JSON_BYTES };
  const tooLarge = () => new ApiError(413, "too_large", fileTooLarge(limitBytes));

  return async (request, response, next) => {
    if (request.get("Content-Length") > limitBytes + MAX_JSON_BYTES) throw tooLarge();
    const { incomingDir, log } = request.app.locals;
    await mkdir(incomingDir, { recursive: true });
    const dest = await mkdtemp(incomingDir + path.sep);
    finished(response, () =>
      rm(dest, { recursive: true, maxRetries: 3 }).catch((error) =>
        log.warn({ error }, "An upload's folder stays until the next start"),
      ),
    );

    try {
      await promisify(multer({ dest, limits }).single("file"))(request, response);
    } catch (error) {
      if (error.code === "LIMIT_FILE_SIZE") throw tooLarge();
      // A failure of our own disk is not the sender's fault.
      throw error.syscall ? error : badInput({ file: "That upload couldn't be read." });
    }
    if (!request.file) throw badInput({ file: "Choose a file." });
    // A document is then stored just by moving its file.
    await flush(request.file.path);
    next();
  };
}
