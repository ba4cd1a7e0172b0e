import { MAX_JSON_BYTES, fileTooLarge } from "@fornovia/domain/limits.js";
import multer from "multer";
import { ApiError, badInput } from "../errors.js";

/** Reads a multipart form with one `file` into `request.file.buffer`. */
export function readUpload(limitBytes) {
  const limits = { fileSize: limitBytes, files: 1, fields: 10, fieldSize: 2000 };
  const read = multer({ limits }).single("file");
  const tooLarge = () => new ApiError(413, "too_large", fileTooLarge(limitBytes));

  return (request, response, next) => {
    if (request.get("Content-Length") > limitBytes + MAX_JSON_BYTES) throw tooLarge();
    read(request, response, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE") next(tooLarge());
      else if (error) next(badInput({ file: "That upload couldn't be read." }));
      else next(request.file ? undefined : badInput({ file: "Choose a file." }));
    });
  };
}
