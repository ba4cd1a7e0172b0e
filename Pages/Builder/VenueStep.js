import { VENUE_NOT_CHOSEN } from "@fornovia/domain/plans/facts.js";
import { venueChoices } from "@fornovia/domain/plans/plan.js";
import { useState } from "react";
import { Column } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { AddressFields } from "../../Components/form/AddressFields.js";
import { ChipsField } from "../../Components/form/ChipsField.js";
import { TextField } from "../../Components/form/TextField.js";
import { Toggle } from "../../Components/form/Toggle.js";
import { PlaceNotice } from "../../Components/plan/PlaceNotice.js";
import { VenuePicker } from "./VenuePicker.js";

const SETTINGS = { outdoors: "Outdoors", indoors: "Indoors" };

export function VenueFields({ plan, review: { problems, place, priceList, snapshot }, onChange }) {
  // A part's error waits until the person has left it, so it doesn't scold mid-word.
  const [partsLeft, setPartsLeft] = useState([]);
  const errors = Object.fromEntries(partsLeft.map((part) => [part, problems[`address.${part}`]]));

  return (
    <Column>
      <VenuePicker onPick={(partner) => onChange(venueChoices(partner))} />
      <TextField
        label="Venue name (optional)"
        autoCapitalize="words"
        value={plan.venueName}
        error={problems.venueName}
        onChange={(venueName) => onChange({ venueName })}
      />
      <AddressFields
        value={plan.address}
        errors={errors}
        onChange={(address) => onChange({ address })}
        onLeave={(part) => setPartsLeft([...partsLeft, part])}
      />
      {place && priceList.data && (
        <PlaceNotice place={place} address={snapshot.address} {...priceList.data} />
      )}
    </Column>
  );
}

export function SettingField({ plan, onChange }) {
  return (
    <ChipsField
      label="Where will we cook?"
      options={SETTINGS}
      value={plan.indoor ? "indoors" : "outdoors"}
      onChange={(setting) => onChange({ indoor: setting === "indoors" })}
    />
  );
}

export function VenueStep(props) {
  const { plan, review, onChange } = props;
  return (
    <ScrollingBody>
      <Toggle
        label={VENUE_NOT_CHOSEN}
        hint="Skip the address, and see a total without travel."
        value={plan.venuePending}
        onChange={(venuePending) => onChange({ venuePending })}
      />
      {!plan.venuePending && <VenueFields {...props} />}
      <SettingField {...props} />
      {plan.setup && review.problems.setup && (
        <Notice tone="crust" text={`${review.problems.setup} Choose another setup in step 5.`} />
      )}
      {review.warnings.guests && <Notice tone="crust" text={review.warnings.guests} />}
      {review.warnings.setup && <Notice tone="crust" text={review.warnings.setup} />}
    </ScrollingBody>
  );
}
