import { formatCount, formatPrice } from "@fornovia/domain/format.js";
import { suggestStaff } from "@fornovia/domain/plans/plan.js";
import { Button } from "../../Components/Button.js";
import { Icon } from "../../Components/Icon.js";
import { Card, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { TitleAndHint } from "../../Components/TitleAndHint.js";
import { Labelled } from "../../Components/form/Labelled.js";
import { Stepper } from "../../Components/form/Stepper.js";
import { Toggle } from "../../Components/form/Toggle.js";

const HOURS = "serviceOptions.staffHours";

const rateHint = (cents, unit) => (cents === 0 ? "No charge" : `${formatPrice(cents)} ${unit}`);

function IncludedStaff({ packageName }) {
  return (
    <Row>
      <TitleAndHint
        grow
        title="Staff included"
        hint={`The price of ${packageName} covers our crew.`}
      />
      <Icon name="check-circle" tone="basil" />
    </Row>
  );
}

function StaffHours({ review: { priceList, problems, snapshot, warnings }, counts, onHours }) {
  const settings = priceList.data?.settings;
  const suggestion = suggestStaff(snapshot);
  const { staffHours } = snapshot.serviceOptions;

  function takeSuggestion() {
    counts.forget(HOURS);
    onHours(null);
  }

  return (
    <Labelled error={problems[HOURS]}>
      <Stepper
        label="Staff hours"
        hint={settings && rateHint(settings.staffHourlyCents, "an hour")}
        {...counts.field(HOURS, staffHours, onHours)}
      />
      <Row wrap spread>
        <Text kind="small" tone="muted">
          We suggest {suggestion.staff} staff × {formatCount(suggestion.hours, "hour")}.
        </Text>
        {(staffHours !== suggestion.staffHours || counts.problems[HOURS]) && (
          <Button kind="quiet" label="Use that" onPress={takeSuggestion} />
        )}
      </Row>
      {warnings.staff && <Notice tone="crust" text={warnings.staff} />}
    </Labelled>
  );
}

export function ServiceChoices({ plan, review, counts, onChange }) {
  const { priceList, problems, snapshot } = review;
  const settings = priceList.data?.settings;
  const changeService = (changes) =>
    onChange({ serviceOptions: { ...plan.serviceOptions, ...changes } });
  // Hours that were mistyped under another package must still be put right.
  const asksForHours = !snapshot.staffIncluded || problems[HOURS] || counts.problems[HOURS];

  return (
    <Card>
      {asksForHours ? (
        <StaffHours
          review={review}
          counts={counts}
          onHours={(staffHours) => changeService({ staffHours })}
        />
      ) : (
        <IncludedStaff packageName={snapshot.packageName} />
      )}
      <Toggle
        label="Plates and utensils"
        hint={settings && rateHint(settings.disposablesCentsPerGuest, "a guest")}
        value={snapshot.serviceOptions.disposables}
        onChange={(disposables) => changeService({ disposables })}
      />
    </Card>
  );
}
