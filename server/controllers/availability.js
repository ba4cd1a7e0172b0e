import { currentInquiry } from "@fornovia/domain/deals/deal.js";
import { zipSchema } from "@fornovia/domain/people/address.js";
import { shape } from "@fornovia/domain/validation.js";
import * as v from "valibot";
import { parse } from "../errors.js";
import { spanInQuery } from "./http.js";

const placeSchema = shape({ zip: v.optional(zipSchema) });

/** The calendar's answer to a query. The drive is to its `zip`, or else to the deal's venue. */
export function availabilityFor({ repo, calendar, places }, request, { dealId, asReserved }) {
  const { zip } = parse(placeSchema, request.query);
  const known = dealId && currentInquiry(repo.deals.find(dealId)).estimate;
  const distanceMiles = (zip ? places.check({ zip }) : known)?.distanceMiles ?? null;
  return calendar.availability(spanInQuery(request), { dealId, distanceMiles, asReserved });
}
