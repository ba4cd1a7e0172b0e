// How the inbox can be filtered and sorted.
import { CLOSED_REASONS, STAGES } from "../labels.js";

/** Junk is kept apart from the other closed deals, since it counts in no figure. */
export const INBOX_STAGES = { ...STAGES, junk: CLOSED_REASONS.junk };

export const INBOX_SORTS = {
  newest: "Newest first",
  oldest: "Oldest first",
  event: "Next event first",
  price: "Highest price first",
  name: "By name",
};

export const MAX_DEALS_AT_ONCE = 500;
