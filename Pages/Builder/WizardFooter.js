import { formatMoney } from "@fornovia/domain/format.js";
import { packagesFor } from "@fornovia/domain/plans/planChecks.js";
import { lowestOf } from "@fornovia/domain/prices/lowestPrice.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { Button } from "../../Components/Button.js";
import { Row } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";

/** The total so far. Before a package is chosen, it is the least that these guests could pay. */
function runningTotal(plan, { estimate, priceList, priceWith, problems }) {
  if (problems.adults) return null;
  if (estimate) return estimate;
  const suitable = packagesFor(plan, priceList.data?.packages ?? []);
  return lowestOf(suitable.map(({ id }) => priceWith({ packageId: id })));
}

export function WizardFooter({ plan, review, problems, hasTypo, onGoTo, onContinue, onFinish }) {
  const total = !hasTypo && runningTotal(plan, review);
  const isLast = plan.step === problems.length - 1;
  const firstAtFault = problems.findIndex(Boolean);
  // The dots can skip a step, so the last one answers for all of them.
  const missing = problems[isLast ? firstAtFault : plan.step];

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
          <Text tone="muted">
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
        <Button grow label="Continue" disabled={Boolean(missing)} onPress={onContinue} />
      </Row>
    </>
  );
}
