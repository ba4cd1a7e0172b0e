import { formatRate } from "@fornovia/domain/format.js";
import { stateName } from "@fornovia/domain/people/address.js";
import { travelAndTaxFor } from "@fornovia/domain/prices/pricing.js";
import { travelRow } from "@fornovia/domain/prices/quoteRows.js";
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

/** What an address check means in money. A deal's `terms` hold for an `address` in their ZIP. */
export function PlaceNotice({ place, settings, address, terms }) {
  if (place.zipState) return <WrongState {...place} />;
  const charges = travelAndTaxFor(address, place, { settings, terms });
  const { taxRate, taxJurisdiction, taxEstimated, outsideArea } = charges;
  const { amount, detail } = travelRow(charges);
  const travel = [amount, detail].filter(Boolean).join(", ");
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
