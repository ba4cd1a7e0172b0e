import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { EmptyState } from "../../../Components/EmptyState.js";
import { Card, Column } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Awaiting } from "../../../Components/Remote.js";
import { Text } from "../../../Components/Text.js";
import { PriceRow, TotalBanner } from "../../../Components/plan/QuoteCard.js";
import { useTypedCounts } from "../../../hooks/useTypedCounts.js";
import { TrialFields } from "./TrialFields.js";
import { useTrial } from "./useTrial.js";

const PRICED_FACTS = /^(adults|children|addOns|serviceOptions)/;

function editNote({ list, id, record, problem }, estimate) {
  if (!record) return `What you typed isn't counted yet. ${problem}`;
  const isLeftOut = list === "priceRules" && !estimate.prices.rules.some((rule) => rule.id === id);
  return isLeftOut
    ? "This rule doesn't apply to this event."
    : "Counts what you typed, saved or not.";
}

function Outcome({ edit, estimate, problem }) {
  return (
    <Column gap="sm" grow>
      {problem ? (
        <Notice tone="crust" title="A guest would be told" text={problem} />
      ) : (
        <>
          {edit && (
            <Text kind="small" tone="muted">
              {editNote(edit, estimate)}
            </Text>
          )}
          <TotalBanner price={estimate} />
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
    <Shell {...shell} footer={<Outcome edit={edit} estimate={estimate} problem={problem} />}>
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
