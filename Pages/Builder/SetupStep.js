import { SETUPS } from "@fornovia/domain/labels.js";
import { setupProblem } from "@fornovia/domain/plans/planChecks.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Column } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { SETUP_ICONS } from "../../constants/looks.js";

const DETAILS = {
  electric: "Countertop ovens with no flame, indoors or out. They need power nearby.",
  gas: "Portable flame ovens under a canopy, where guests can watch.",
  truck: "The whole kitchen on wheels. It needs level ground and room to drive in.",
};

export function SetupStep({ plan, review: { warnings }, onChange }) {
  return (
    <ScrollingBody>
      <Column gap="sm" role="radiogroup" aria-label="Cooking setup">
        {Object.entries(SETUPS).map(([setup, title]) => (
          <ChoiceCard
            key={setup}
            title={title}
            detail={DETAILS[setup]}
            icon={SETUP_ICONS[setup]}
            problem={setupProblem(plan, setup)}
            isOn={plan.setup === setup}
            onPress={() => onChange({ setup })}
          />
        ))}
      </Column>
      {warnings.setup && <Notice tone="crust" text={warnings.setup} />}
      <Notice text="Every setup is subject to venue approval and suitable access." />
    </ScrollingBody>
  );
}
