import { formatCount, formatDay } from "@fornovia/domain/format.js";

export const describeTaxTable = ({ count, date }) =>
  formatCount(count, "ZIP code") + (date ? `, as of ${formatDay(date)}` : "");
