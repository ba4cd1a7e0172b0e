import { useServices } from "../context/AppContext.js";
import { Refusal } from "../utils/refusal.js";
import { useDenialToast } from "./useDenialToast.js";

/** Offers an event, shaped as for `calendarText`, to the person's own calendar. */
export function useAddToCalendar() {
  const { calendar } = useServices();
  const showDenial = useDenialToast();

  return async (event) => {
    const problem = await calendar.add(event);
    if (problem === "denied") showDenial("To add it, allow Fornovia to use your calendar.");
    if (problem === "noApp") throw new Refusal("This device has no calendar app to add it to.");
  };
}
