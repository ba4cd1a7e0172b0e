import { formatCount } from "@fornovia/domain/format.js";
import { PARTNER_KINDS } from "@fornovia/domain/labels.js";

export const describePartner = ({ kind, city, capacity }) =>
  [PARTNER_KINDS[kind], city, capacity && `up to ${formatCount(capacity, "guest")}`]
    .filter(Boolean)
    .join(" · ");
