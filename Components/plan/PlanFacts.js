import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { planRows, sharedRows } from "@fornovia/domain/plans/summaries.js";
import { memo } from "react";
import { DetailRows } from "../DetailRows.js";
import { Section } from "../Layout.js";

/** Dietary needs come first, and in bold. */
export function SharedPreferences({ plan }) {
  return (
    <DetailRows
      rows={sharedRows(plan).map((row) => ({
        ...row,
        isStrong: row.label === SHARED_KINDS.dietary,
      }))}
    />
  );
}

export const PlanFacts = memo(function PlanFacts({ plan }) {
  return (
    <>
      <Section title="The event">
        <DetailRows rows={planRows(plan)} />
      </Section>
      {plan.sharedPreferences.length > 0 && (
        <Section title="Shared preferences">
          <SharedPreferences plan={plan} />
        </Section>
      )}
    </>
  );
});
