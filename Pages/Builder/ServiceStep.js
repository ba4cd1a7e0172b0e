import { formatCount, formatPrice } from "@fornovia/domain/format.js";
import { PAYMENT_PREFS } from "@fornovia/domain/labels.js";
import { suggestStaff } from "@fornovia/domain/plans/plan.js";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { Card, Row } from "../../Components/Layout.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { Labelled } from "../../Components/form/Labelled.js";
import { Stepper } from "../../Components/form/Stepper.js";
import { TextField } from "../../Components/form/TextField.js";
import { Toggle } from "../../Components/form/Toggle.js";

const HOURS = "serviceOptions.staffHours";

export function ServiceStep({ plan, review: { priceList, problems, snapshot }, counts, onChange }) {
  const settings = priceList.data?.settings;
  const suggestion = suggestStaff(plan);
  const { staffHours, disposables } = snapshot.serviceOptions;
  const changeService = (changes) =>
    onChange({ serviceOptions: { ...plan.serviceOptions, ...changes } });

  function takeSuggestion() {
    counts.forget(HOURS);
    changeService({ staffHours: null });
  }

  return (
    <ScrollingBody>
      <Card>
        <Labelled error={problems[HOURS]}>
          <Stepper
            label="Staff hours"
            hint={settings && `${formatPrice(settings.staffHourlyCents)} an hour`}
            {...counts.field(HOURS, staffHours, (hours) => changeService({ staffHours: hours }))}
          />
          <Row wrap spread>
            <Text kind="small" tone="muted">
              We suggest {suggestion.staff} staff × {formatCount(suggestion.hours, "hour")}.
            </Text>
            {(staffHours !== suggestion.staffHours || counts.problems[HOURS]) && (
              <Button kind="quiet" label="Use that" onPress={takeSuggestion} />
            )}
          </Row>
        </Labelled>
        <Toggle
          label="Plates and utensils"
          hint={settings && `${formatPrice(settings.disposablesCentsPerGuest)} a guest`}
          value={disposables}
          onChange={(wanted) => changeService({ disposables: wanted })}
        />
      </Card>
      <Labelled
        label="How would you like to pay?"
        hint="Only a preference. Nothing is charged here."
      >
        <Chips
          label="Payment preference"
          options={PAYMENT_PREFS}
          value={plan.paymentPref}
          onChange={(paymentPref) => onChange({ paymentPref })}
        />
      </Labelled>
      <TextField
        multiline
        label="Notes (optional)"
        placeholder="Parking, timing, a dish you'd love to see"
        value={plan.notes}
        error={problems.notes}
        onChange={(notes) => onChange({ notes })}
      />
    </ScrollingBody>
  );
}
