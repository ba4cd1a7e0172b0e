import { formatCount, formatMoney, formatRate } from "@fornovia/domain/format.js";
import { stateName } from "@fornovia/domain/people/address.js";
import { travelFee } from "@fornovia/domain/prices/pricing.js";
import { Notice } from "../Notice.js";

function WrongState({ state, zipState }) {
  return (
    <Notice
      tone="crust"
      title={`That ZIP is in ${stateName(zipState)}`}
      text={`You chose ${stateName(state)}. Correct the ZIP code or the state, and we can work out travel and tax.`}
    />
  );
}

/** What an address check means in money. */
export function PlaceNotice({ place, settings }) {
  if (place.zipState) return <WrongState {...place} />;
  const { distanceMiles, taxRate, taxJurisdiction, taxEstimated, outsideArea } = place;
  const travel =
    distanceMiles === null
      ? "To be confirmed"
      : `${formatMoney(travelFee(distanceMiles, settings))}, about ${formatCount(distanceMiles, "mile")}`;
  const tax = `${formatRate(taxRate)}, ${taxEstimated ? "estimated" : taxJurisdiction}`;
  return (
    <Notice
      tone={outsideArea ? "crust" : "sky"}
      icon="map-marker-outline"
      title={outsideArea && "Outside usual area"}
      text={`Travel: ${travel}\nSales tax: ${tax}`}
    />
  );
}
