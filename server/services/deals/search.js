// The inbox finds a deal whose text holds every word of a query.
import { referenceOf } from "@fornovia/domain/deals/deal.js";
import { MONTH_NAMES, formatMonth } from "@fornovia/domain/format.js";
import { twoDigits } from "@fornovia/domain/time/calendarDay.js";
import anyAscii from "any-ascii";
import { phoneDigits } from "../people/phones.js";

const MONTHS = MONTH_NAMES.map((name) => name.toLowerCase());
const MONTH = `(?<month>${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join("|")}|sept)\\.?`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? (?<year>20\d\d))?`;
const DATES = [
  `${MONTH} ${DAY}${YEAR}`,
  `${DAY} ${MONTH}${YEAR}`,
  String.raw`(?<month>\d\d?)[/-](?<day>\d\d?)(?:[/-](?<year>(?:20)?\d\d))?`,
].map((pattern) => new RegExp(String.raw`(?<!\S)${pattern}(?!\S)`, "g"));
const PHONE = /(?<!\S)(?!20\d\d-\d\d(?:-\d\d)?(?!\S))[+(]*\d[\d ().-]{5,}\d(?!\S)/g;

export const folded = (text) => anyAscii(text).toLowerCase();

/** As much of an ISO day as was typed: "-01-30" with no year. */
function asIsoDay({ year, month, day }) {
  const number = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  return `${year?.padStart(4, "20") ?? ""}-${twoDigits(number)}-${twoDigits(day)}`;
}

/** A date or a phone number is one word, however it is written. */
export const searchWordsOf = (query) =>
  DATES.reduce(
    (text, pattern) => text.replace(pattern, (...match) => `\n${asIsoDay(match.at(-1))}\n`),
    folded(query),
  )
    .replace(PHONE, phoneDigits)
    .split(/[\s#]+/)
    .filter(Boolean);

const termsOf = ({ contact, plan }) => [
  contact.name,
  contact.email,
  contact.phone.replace(/\D/g, ""),
  plan.title,
  plan.venueName,
  plan.address?.city,
  plan.date,
  formatMonth(plan.date),
];

export const searchTextOf = (deal) =>
  folded(
    [...new Set([referenceOf(deal), deal.email, ...deal.inquiries.flatMap(termsOf)])].join(" "),
  );
