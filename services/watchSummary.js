import { formatDay } from "@fornovia/domain/format.js";
import { EVENT_TYPES } from "@fornovia/domain/labels.js";
import { STATUS_TONES } from "../constants/looks.js";

const MAX_CARDS = 5;

/** What the watch shows, in ready-made words. A title could name someone, so it is left out. */
export const watchSummary = (planOverviews) => ({
  cards: planOverviews
    .filter(({ status }) => status !== "ended")
    .slice(0, MAX_CARDS)
    .map(({ id, eventType, date, status, label }) => ({
      id,
      eventType: EVENT_TYPES[eventType] ?? "Event",
      date: date ? formatDay(date) : "No date yet",
      status: label,
      tone: STATUS_TONES[status],
    })),
});
