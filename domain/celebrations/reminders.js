// Reminders follow the device's own clock, unlike an event's times.
import { formatCount, formatDay } from "../format.js";
import { addDays, joinDay, splitDay } from "../time/calendarDay.js";
import { byWhatComesNext, countdown, upcomingOccurrences } from "./celebrations.js";

const REMINDER_HOUR = 9;
const YEARS_AHEAD = 3;
// iOS keeps only 64 scheduled notifications.
const MAX_SCHEDULED = 60;

export const LEAD_DAYS = [0, 1, 3, 7, 14, 30, 60, 90];
const USUAL_LEAD_DAYS = 7;

export const describeLead = (days) =>
  days === 0 ? "On the day" : `${formatCount(days, "day")} before`;

export const describeLeadOf = ({ reminderDaysBefore }) =>
  `Reminder: ${describeLead(reminderDaysBefore).toLowerCase()}`;

export const deviceDay = (now) =>
  joinDay({ year: now.getFullYear(), month: now.getMonth() + 1, day: now.getDate() });

const hasReminder = ({ reminderDaysBefore }) => reminderDaysBefore !== null;

function reminderFor(date, occurrence) {
  const remindOn = addDays(occurrence, -date.reminderDaysBefore);
  const { year, month, day } = splitDay(remindOn);
  return {
    id: `${date.id}/${occurrence}`,
    date: new Date(year, month - 1, day, REMINDER_HOUR),
    text: `${date.label} is ${countdown(occurrence, remindOn).toLowerCase()}.`,
  };
}

export const dateIdOf = (reminderId) => reminderId.split("/")[0];

/** The soonest `{id, date, text}` reminders. They reach years ahead, in case the app stays closed. */
export const plannedReminders = (dates, now) =>
  dates
    .filter(hasReminder)
    .flatMap((date) =>
      upcomingOccurrences(date, deviceDay(now), YEARS_AHEAD).map((day) => reminderFor(date, day)),
    )
    .filter(({ date }) => date > now)
    .sort((one, other) => one.date - other.date)
    .slice(0, MAX_SCHEDULED);

/** Says when a date from `byWhatComesNext` reminds, which for a near one may be next year or never. */
export function describeReminder(date, now) {
  const [first] = plannedReminders([date], now);
  if (!first) return "Reminder time has passed";
  return first.id === reminderFor(date, date.next).id
    ? describeLeadOf(date)
    : `Next reminder: ${formatDay(deviceDay(first.date))}`;
}

/** The dates whose lead time has begun. */
export const dueDates = (dates, today) =>
  byWhatComesNext(dates.filter(hasReminder), today).filter(
    ({ next, reminderDaysBefore }) => next && addDays(next, -reminderDaysBefore) <= today,
  );

export const EVERY_YEAR = "FREQ=YEARLY";
export const END_OF_FEBRUARY = "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1";

/** A date from `byWhatComesNext` as an event for `calendarText`, with an alarm. */
export function reminderEvent({ id, label, next, annual, month, day, reminderDaysBefore }) {
  return {
    id,
    title: label,
    date: next,
    repeatRule: annual && (month === 2 && day === 29 ? END_OF_FEBRUARY : EVERY_YEAR),
    alarmHoursBefore: (reminderDaysBefore ?? USUAL_LEAD_DAYS) * 24 - REMINDER_HOUR,
  };
}
