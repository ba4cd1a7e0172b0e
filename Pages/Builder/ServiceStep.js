import { PAYMENT_PREFS } from "@fornovia/domain/labels.js";
import { Chips } from "../../Components/Chips.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Labelled } from "../../Components/form/Labelled.js";
import { TextField } from "../../Components/form/TextField.js";
import { AddOnChooser } from "../../Components/plan/AddOnChooser.js";
import { ServiceChoices } from "./ServiceChoices.js";

export function PaymentField({ plan, onChange }) {
  return (
    <Labelled label="How would you like to pay?" hint="Only a preference. Nothing is charged here.">
      <Chips
        label="Payment preference"
        options={PAYMENT_PREFS}
        value={plan.paymentPref}
        onChange={(paymentPref) => onChange({ paymentPref })}
      />
    </Labelled>
  );
}

export function ServiceStep(step) {
  const { plan, review, onChange } = step;
  return (
    <ScrollingBody>
      <ServiceChoices {...step} />
      <AddOnChooser {...step} />
      <PaymentField {...step} />
      <TextField
        multiline
        label="Notes (optional)"
        placeholder="Parking, timing, a dish you'd love to see"
        value={plan.notes}
        error={review.problems.notes}
        onChange={(notes) => onChange({ notes })}
      />
    </ScrollingBody>
  );
}
