import { formatPrice } from "@fornovia/domain/format.js";
import { SETUPS } from "@fornovia/domain/labels.js";
import { setupProblem } from "@fornovia/domain/plans/planChecks.js";
import { ruleSource } from "@fornovia/domain/prices/lines.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Column } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SETUP_ICONS } from "../../constants/looks.js";

const DETAILS = {
  electric: "Countertop ovens with no flame, indoors or out. They need power nearby.",
  gas: "Portable flame ovens under a canopy, where guests can watch.",
  truck: "The whole kitchen on wheels. It needs level ground and room to drive in.",
};

/** The lines of an estimate that are there because of its setup. */
function SetupCharges({ estimate: { lines, prices } }) {
  const sources = prices.rules.filter(({ setups }) => setups.length > 0).map(ruleSource);
  return lines
    .filter(({ source }) => sources.includes(source))
    .map(({ source, label, totalCents }) => (
      <Text key={source} kind="label" tone="tomato">
        {label}: {totalCents > 0 && "+"}
        {formatPrice(totalCents)}
      </Text>
    ));
}

export function SetupStep({ plan, review: { chosenPackage, priceWith, warnings }, onChange }) {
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
          >
            {chosenPackage && !setupProblem(plan, setup) && (
              <SetupCharges estimate={priceWith({ setup })} />
            )}
          </ChoiceCard>
        ))}
      </Column>
      {warnings.setup && <Notice tone="crust" text={warnings.setup} />}
      <Notice text="Every setup is subject to venue approval and suitable access." />
    </ScrollingBody>
  );
}
