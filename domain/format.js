// How figures and dates read on a screen, in mail and on paper.
import { splitDay, twoDigits, weekdayOf } from "./time/calendarDay.js";
import { toWallTime } from "./time/easternTime.js";
import { endsNextDay } from "./time/eventTime.js";

export const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );
export const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");

export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ",");

/** "1 guest", "1,000 guests" */
export const formatCount = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "Fridays, Saturdays and Sundays" */
export const formatList = (texts, joiner = "and") =>
  [texts.slice(0, -1).join(", "), texts.at(-1)].filter(Boolean).join(` ${joiner} `);

export function formatMoney(cents) {
  const size = Math.abs(cents);
  return `${cents < 0 ? "-" : ""}$${formatNumber(Math.floor(size / 100))}.${twoDigits(size % 100)}`;
}

/** Without the cents when there are none: "$28", "$1.50" */
export const formatPrice = (cents) => formatMoney(cents).replace(/\.00$/, "");

export const formatRate = (rate) => `${Number((rate * 100).toFixed(4))}%`;

/** "March 14" */
export const formatMonthDay = ({ month, day }) => `${MONTH_NAMES[month - 1]} ${day}`;

/** "June 2027" */
export function formatMonth(yearMonth) {
  const { year, month } = splitDay(yearMonth);
  return `${MONTH_NAMES[month - 1]} ${year}`;
}

/** "Sat, Jun 12, 2027" */
export function formatDay(date) {
  const { year, month, day } = splitDay(date);
  const weekday = WEEKDAY_NAMES[weekdayOf(date)].slice(0, 3);
  return `${weekday}, ${MONTH_NAMES[month - 1].slice(0, 3)} ${day}, ${year}`;
}

/** "Saturday, June 12, 2027" */
export function formatLongDay(date) {
  const parts = splitDay(date);
  return `${WEEKDAY_NAMES[weekdayOf(date)]}, ${formatMonthDay(parts)}, ${parts.year}`;
}

/** "5:00 PM" */
export function formatTime(time) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? "AM" : "PM"}`;
}

/** "1:00 AM (next day)" */
export const formatEndTime = (times) =>
  `${formatTime(times.endTime)}${endsNextDay(times) ? " (next day)" : ""}`;

export const formatTimeRange = (times) =>
  `${formatTime(times.startTime)} – ${formatEndTime(times)}`;

/** In Eastern time: "Sat, Jun 12, 2027, 5:00 PM" */
export function formatInstant(instant) {
  const { date, time } = toWallTime(instant);
  return `${formatDay(date)}, ${formatTime(time)}`;
}

export const formatGuests = ({ adults, children }) =>
  formatCount(adults, "adult") +
  (children ? `, ${formatCount(children, "child", "children")}` : "");

export const formatAddress = ({ street, city, state, zip }) =>
  `${street}, ${city}, ${state} ${zip}`;
