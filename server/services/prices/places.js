import { HOME_STATE } from "@fornovia/domain/people/address.js";
import { roadMiles } from "@fornovia/domain/prices/distance.js";
import { unknownPlace } from "@fornovia/domain/prices/pricing.js";
import { findZipCentre } from "./zipCentres.js";

/** A ZIP from another state than the one given is a typo in one of them, so it isn't placed. */
export function locate({ zip, state }) {
  const centre = findZipCentre(zip);
  return centre && (!state || centre.state === state) ? centre : null;
}

export const createPlaces = ({ repo }) => ({
  check(address) {
    const settings = repo.settings.read();
    const centre = locate(address);
    const tax = repo.taxRates.find(address.zip);
    const state = address.state ?? centre?.state ?? null;
    return {
      ...unknownPlace(settings),
      ...(centre &&
        settings.baseLatLng && {
          distanceMiles: roadMiles(settings.baseLatLng, centre, settings.roadFactor),
        }),
      ...(tax && { taxRate: tax.rate, taxJurisdiction: tax.jurisdiction, taxEstimated: false }),
      outsideArea: state !== null && state !== HOME_STATE,
      city: centre?.city ?? null,
      state,
    };
  },
});
