import { calendarText } from "@fornovia/domain/time/calendarText.js";
import { files } from "./files";

// A page can't reach the device's calendar, so it hands over a file that any calendar opens.
export const calendar = {
  add: (event) =>
    files.share({
      title: event.title,
      extension: "ics",
      type: "text/calendar",
      content: calendarText([event], { now: new Date().toISOString() }),
    }),
};
