import { MAX_PHOTO_BYTES, fileTooLarge } from "@fornovia/domain/limits.js";
import { useServices } from "../context/AppContext.js";
import { Refusal } from "../utils/refusal.js";

function within(limitBytes, file) {
  if (file?.size > limitBytes) throw new Refusal(fileTooLarge(limitBytes));
  return file;
}

/** Picking gives null when cancelled, and refuses a file over its limit before it is read. */
export function useFiles() {
  const { files } = useServices();
  const share = (title, extension, type, content) =>
    files.share({ title, extension, type, content });

  return {
    shareLabel: files.shareLabel,
    pick: async (accepted, limitBytes) => within(limitBytes, await files.pick(accepted)),
    pickPhoto: async () => within(MAX_PHOTO_BYTES, await files.pickPhoto()),
    sharePdf: (title, bytes) => share(title, "pdf", "application/pdf", bytes),
    shareCsv: (title, bytes) => share(title, "csv", "text/csv", bytes),
    sharePng: (title, bytes) => share(title, "png", "image/png", bytes),
    shareSvg: (title, text) => share(title, "svg", "image/svg+xml", text),
  };
}
