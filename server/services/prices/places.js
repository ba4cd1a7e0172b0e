import { HOME_STATE, stateName } from "@fornovia/domain/people/address.js";
import { roadMiles } from "@fornovia/domain/prices/distance.js";
import { unknownPlace } from "@fornovia/domain/prices/pricing.js";
import { findZipCentre } from "./zipCentres.js";

/** A ZIP from another state than the one given is a typo in one of them, so it isn't placed. */
export function locate({ zip, state }) {
  const centre = findZipCentre(zip);
  return centre && (!state || centre.state === state) ? centre : null;
}

const isOutside = (state) => Boolean(state) && state !== HOME_STATE;

export const createPlaces = ({ repo }) => ({
  check(address) {
    const settings = repo.settings.read();
    const centre = locate(address);
    const tax = repo.taxRates.find(address.zip);
    const zipState = findZipCentre(address.zip)?.state;
    const state = address.state ?? zipState ?? null;
    const otherState = [zipState, state].find(isOutside);
    return {
      ...unknownPlace(settings),
      ...(centre &&
        settings.baseLatLng && {
          distanceMiles: roadMiles(settings.baseLatLng, centre, settings.roadFactor),
        }),
      ...(otherState && { taxJurisdiction: `${stateName(otherState)} rate to be confirmed` }),
      ...(tax && { taxRate: tax.rate, taxJurisdiction: tax.jurisdiction, taxEstimated: false }),
      outsideArea: isOutside(state),
      city: centre?.city ?? null,
      state,
      ...(zipState && zipState !== state && { zipState }),
    };
  },
});
