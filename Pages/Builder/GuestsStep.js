import { guestCount } from "@fornovia/domain/plans/plan.js";
import { packageProblem, partyProblem } from "@fornovia/domain/plans/planChecks.js";
import { Button } from "../../Components/Button.js";
import { Card } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Stepper } from "../../Components/form/Stepper.js";
import { AskUsDirectly } from "../../Components/plan/AskUsDirectly.js";

export function GuestsStep({
  plan,
  review: { problems, warnings, chosenPackage, priceList, snapshot },
  counts,
  onChange,
}) {
  const hasProblem = guestCount(plan) > 0 && problems.adults && !counts.problems.adults;
  const suitsNone = partyProblem(plan, priceList.data?.packages ?? []);
  const suitsAnother = !suitsNone && chosenPackage && packageProblem(plan, chosenPackage);
  return (
    <ScrollingBody>
      <Card gap="lg">
        <Stepper
          label="Adults"
          hint="A close guess is fine"
          step={5}
          {...counts.field("adults", plan.adults, (adults) => onChange({ adults }))}
        />
        <Stepper
          label="Children"
          hint="Half price"
          {...counts.field("children", plan.children, (children) => onChange({ children }))}
        />
      </Card>
      {hasProblem && (
        <Notice tone="tomato" text={problems.adults}>
          {suitsAnother && (
            <Button
              kind="outline"
              label="Choose another package"
              onPress={() => onChange({ step: plan.step + 1 })}
            />
          )}
        </Notice>
      )}
      {hasProblem && suitsNone && <AskUsDirectly reason="partySize" plan={snapshot} />}
      {warnings.guests && <Notice tone="crust" text={warnings.guests} />}
    </ScrollingBody>
  );
}
