import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { choicesUnder } from "@fornovia/domain/prices/ruleExample.js";
import { Button } from "../../../Components/Button.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { Card, Column, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Text } from "../../../Components/Text.js";
import { PriceRow, TotalBanner } from "../../../Components/plan/QuoteCard.js";
import { useToday } from "../../../hooks/useToday.js";
import { useTypedCounts } from "../../../hooks/useTypedCounts.js";
import { TrialFields } from "./TrialFields.js";
import { useTrial } from "./useTrial.js";

const PRICED_FACTS = /^(adults|children|addOns|serviceOptions)/;

const note = (text) => (
  <Text kind="small" tone="muted">
    {text}
  </Text>
);

/** Whether the total counts the record that is being edited. */
function EditNote({ edit: { list, id, record, problem }, trial: { plan, review, onChange } }) {
  const today = useToday();
  if (!record) return note(`What you typed isn't counted yet. ${problem}`);
  if (list !== "priceRules" || review.estimate.prices.rules.some((rule) => rule.id === id)) {
    return note("Counts what you typed, saved or not.");
  }
  if (!record.active) return note("This rule is off, so it isn't counted.");

  const choices = choicesUnder(record, plan, { ...review.priceList.data, today });
  return (
    <Row spread>
      {note("This rule doesn't apply to this event.")}
      {choices && <Button kind="quiet" label="Try one it fits" onPress={() => onChange(choices)} />}
    </Row>
  );
}

function Outcome({ edit, trial, problem }) {
  return (
    <Column gap="sm" grow>
      {problem ? (
        <Notice tone="crust" title="A guest would be told" text={problem} />
      ) : (
        <>
          {edit && <EditNote edit={edit} trial={trial} />}
          <TotalBanner price={trial.review.estimate} />
        </>
      )}
    </Column>
  );
}

/** What a guest would be quoted for any day and party. `Shell` takes what a Sheet does. */
export function Trial({ Shell, edit, ...shell }) {
  const trial = useTrial(edit);
  const counts = useTypedCounts();
  const { priceList, estimate, problems } = trial.review;
  if (!estimate) {
    return (
      <Shell {...shell}>
        {priceList.data ? (
          <EmptyState
            icon="tag-outline"
            title="No package yet"
            hint="Give one a price, and try it here."
          />
        ) : (
          <Awaiting source={priceList} />
        )}
      </Shell>
    );
  }

  const [, problem] =
    Object.entries({ ...problems, ...counts.problems }).find(([path]) => PRICED_FACTS.test(path)) ??
    [];
  return (
    <Shell {...shell} footer={<Outcome edit={edit} trial={trial} problem={problem} />}>
      <TrialFields {...trial} counts={counts} />
      {!problem && (
        <Card gap="sm">
          {quoteRows(estimate).map((row, at) => (
            <PriceRow key={at} {...row} />
          ))}
        </Card>
      )}
    </Shell>
  );
}
