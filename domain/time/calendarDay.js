// Days are "YYYY-MM-DD" and months "YYYY-MM". The sums run in UTC, so no device zone shifts them.
import { DAY_MS } from "./durations.js";

export const twoDigits = (number) => String(number).padStart(2, "0");

const isLeapYear = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

export function daysInMonth(year, month) {
  if (month === 2) return isLeapYear(year) ? 29 : 28;
  return [4, 6, 9, 11].includes(month) ? 30 : 31;
}

export const isRealDay = ({ year, month, day }) =>
  month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);

export const joinDay = ({ year, month, day }) =>
  `${String(year).padStart(4, "0")}-${twoDigits(month)}-${twoDigits(day)}`;

export function splitDay(date) {
  const [year, month, day] = date.split("-").map(Number);
  return { year, month, day };
}

export const isDay = (text) => /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && isRealDay(splitDay(text));

function utcMidnight(date) {
  const { year, month, day } = splitDay(date);
  return Date.UTC(year, month - 1, day);
}

export const addDays = (date, days) =>
  new Date(utcMidnight(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

/** Sunday is 0. */
export const weekdayOf = (date) => new Date(utcMidnight(date)).getUTCDay();

export const monthOf = (date) => date.slice(0, 7);

export function addMonths(yearMonth, months) {
  const { year, month } = splitDay(yearMonth);
  return monthOf(new Date(Date.UTC(year, month - 1 + months)).toISOString());
}
