import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput } from "../../errors.js";
import { locate } from "./places.js";

function placeBase(baseAddress) {
  const centre = locate(baseAddress);
  if (!centre) throw badInput({ "baseAddress.zip": "We can't find that ZIP code in that state." });
  return { lat: centre.lat, lng: centre.lng };
}

export const createSettings = ({ repo }) => ({
  read: () => ({ ...repo.settings.read(), taxRates: repo.taxRates.list() }),

  update: ({ taxRates, ...changes }) =>
    repo.transaction(() => {
      if (taxRates) repo.taxRates.replace(taxRates);
      repo.settings.update({
        ...(taxRates && { taxTableDate: easternDay(Date.now()) }),
        ...(changes.baseLatLng && { baseAddress: null }),
        ...(changes.baseAddress && { baseLatLng: placeBase(changes.baseAddress) }),
        ...changes,
      });
    }),

  /** Which steps of setting up the business are done. */
  checklist() {
    const saved = repo.settings.saved();
    return {
      business: Boolean(saved.businessEmail || saved.businessPhone),
      base: Boolean(saved.baseLatLng),
      travel: "centsPerMile" in saved,
      tax: "stateBaseRate" in saved || repo.taxRates.hasAny(),
      service: "staffHourlyCents" in saved,
      menu: repo.menu.hasActive(),
      packages: repo.packages.hasActive(),
    };
  },
});
