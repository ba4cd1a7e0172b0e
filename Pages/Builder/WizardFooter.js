import { formatMoney } from "@fornovia/domain/format.js";
import { packagesFor } from "@fornovia/domain/plans/planChecks.js";
import { lowestOf } from "@fornovia/domain/prices/lowestPrice.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { Button } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";
import { STEPS, obstaclesToPrice, problemsByStep } from "./steps.js";

/** The total so far. Before a package is chosen, it is the least that these guests could pay. */
function runningTotal(plan, { estimate, priceList, priceWith, problems }) {
  if (problems.adults) return null;
  if (estimate) return estimate;
  const suitable = packagesFor(plan, priceList.data?.packages ?? []);
  return lowestOf(suitable.map(({ id }) => priceWith({ packageId: id })));
}

/** `typos` are the problems of counts that were typed, and never reached the plan. */
export function WizardFooter({ plan, review, typos, onGoTo, onFinish }) {
  const total = Object.keys(typos).length === 0 && runningTotal(plan, review);
  const isLast = plan.step === STEPS.length - 1;
  const problems = { ...review.problems, ...typos };
  const obstacles = obstaclesToPrice(plan, problems);
  const firstAtFault = obstacles.findIndex(Boolean);
  // The dots can skip a step, so the last one answers for all of them.
  const missing = isLast ? obstacles[firstAtFault] : problemsByStep(problems)[plan.step];

  return (
    <>
      {missing && (
        <Row spread>
          <Text role="status" kind="label" tone="crust">
            {missing}
          </Text>
          {isLast && firstAtFault !== plan.step && (
            <Button
              kind="quiet"
              label={`Go to step ${firstAtFault + 1}`}
              onPress={() => onGoTo(firstAtFault)}
            />
          )}
        </Row>
      )}
      {total && (
        <Row spread>
          <Text kind="caption" tone="muted">
            {totalLabel(total)} <Text kind="figure">{formatMoney(total.totalCents)}</Text>
          </Text>
          {firstAtFault < 0 && !isLast && (
            <Button kind="quiet" label="See estimate" onPress={onFinish} />
          )}
        </Row>
      )}
      <Row>
        {plan.step > 0 && (
          <Button kind="outline" label="Back" onPress={() => onGoTo(plan.step - 1)} />
        )}
        <Button
          grow
          label="Continue"
          disabled={Boolean(missing)}
          onPress={isLast ? onFinish : () => onGoTo(plan.step + 1)}
        />
      </Row>
    </>
  );
}
