import { END_OF_FEBRUARY, EVERY_YEAR } from "@fornovia/domain/celebrations/reminders.js";
import { splitDay } from "@fornovia/domain/time/calendarDay.js";
import { EASTERN } from "@fornovia/domain/time/easternTime.js";
// The newer API opens the editor only from a calendar, which takes a permission to get.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";

const RECURRENCE_RULES = {
  [EVERY_YEAR]: { frequency: "yearly" },
  [END_OF_FEBRUARY]: { frequency: "yearly", monthsOfTheYear: [2], daysOfTheMonth: [-1] },
};

function timesOf({ date, span }) {
  if (span) {
    return { startDate: new Date(span.start), endDate: new Date(span.end), timeZone: EASTERN };
  }
  // Calendar apps read an all-day event's time as local or as UTC. Noon is the same day in both.
  const { year, month, day } = splitDay(date);
  const noon = new Date(year, month - 1, day, 12);
  return { startDate: noon, endDate: noon, allDay: true };
}

const editorFields = ({ title, location, repeatRule, alarmHoursBefore, ...event }) => ({
  title,
  ...timesOf(event),
  ...(location && { location }),
  ...(repeatRule && { recurrenceRule: RECURRENCE_RULES[repeatRule] }),
  ...(alarmHoursBefore && { alarms: [{ relativeOffset: -60 * alarmHoursBefore }] }),
});

const needsPermission = () => Platform.OS === "ios" && parseInt(Platform.Version) < 17;

export const calendar = {
  /**
   * Opens the system's editor on an event shaped as for `calendarText`. If it can't, it resolves
   * to why: "denied" or "noApp".
   */
  async add(event) {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) return "denied";
    try {
      await createEventInCalendarAsync(editorFields(event));
    } catch (error) {
      if (error.message.includes("ActivityNotFoundException")) return "noApp";
      throw error;
    }
  },
};
