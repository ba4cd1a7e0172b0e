import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput } from "../../errors.js";
import { locate } from "./places.js";

function placeBase(baseAddress) {
  const centre = locate(baseAddress);
  if (!centre) throw badInput({ "baseAddress.zip": "We can't find that ZIP code in that state." });
  return { lat: centre.lat, lng: centre.lng };
}

export const createSettings = ({ repo }) => ({
  /** A setting that is `reviewed` keeps its value, which is the caterer's own from then on. */
  update: ({ taxRates, reviewed = [], ...changes }) =>
    repo.transaction(() => {
      if (taxRates) {
        const edition = repo.taxRates.newEdition();
        edition.add(taxRates);
        edition.putInUse();
      }
      const current = repo.settings.read();
      repo.settings.update({
        ...Object.fromEntries(reviewed.map((name) => [name, current[name]])),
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
