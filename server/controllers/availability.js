import { currentInquiry } from "@fornovia/domain/deals/deal.js";
import { SETUPS } from "@fornovia/domain/labels.js";
import { zipSchema } from "@fornovia/domain/people/address.js";
import { oneOf, shape } from "@fornovia/domain/validation.js";
import * as v from "valibot";
import { parse } from "../errors.js";
import { spanInQuery } from "./http.js";

const eventSchema = shape({
  zip: v.optional(zipSchema),
  setup: v.optional(oneOf(SETUPS, "Choose a cooking setup.")),
});

/** The calendar's answer to a query. Without a `zip` or a `setup`, it goes by the deal's. */
export function availabilityFor({ repo, calendar, places }, request, { dealId, asReserved }) {
  const known = dealId && currentInquiry(repo.deals.find(dealId));
  const { zip, setup = known?.plan.setup } = parse(eventSchema, request.query);
  const distanceMiles = (zip ? places.check({ zip }) : known?.estimate)?.distanceMiles ?? null;
  return calendar.availability(spanInQuery(request), { dealId, distanceMiles, setup, asReserved });
}
