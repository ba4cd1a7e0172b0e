import { MAX_PHOTO_BYTES, fileTooLarge } from "@fornovia/domain/limits.js";
import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { useServices } from "../context/AppContext.js";
import { Refusal } from "../utils/refusal.js";

const MAX_FILE_NAME_LENGTH = 60;

function within(limitBytes, file) {
  if (file?.size > limitBytes) throw new Refusal(fileTooLarge(limitBytes));
  return file;
}

/** Picking gives null when cancelled, and refuses a file over its limit before it is read. */
export function useFiles() {
  const { files } = useServices();
  const share = (title, extension, type, content) =>
    files.share({
      name: `${[...title].slice(0, MAX_FILE_NAME_LENGTH).join("")}.${extension}`,
      type,
      content,
    });

  return {
    shareLabel: files.shareLabel,
    pick: async (accepted, limitBytes) => within(limitBytes, await files.pick(accepted)),
    pickPhoto: async () => within(MAX_PHOTO_BYTES, await files.pickPhoto()),
    sharePdf: (title, bytes) => share(title, "pdf", "application/pdf", bytes),
    shareCsv: (title, bytes) => share(title, "csv", "text/csv", bytes),
    shareEvent: (event) =>
      share(
        event.title,
        "ics",
        "text/calendar",
        calendarText([event], { now: new Date().toISOString() }),
      ),
  };
}
