import { SHARED_KINDS } from "@fornovia/domain/labels.js";
import { planRows, sharedRows } from "@fornovia/domain/plans/summaries.js";
import { memo } from "react";
import { DetailRows } from "../DetailRows.js";
import { Section } from "../Layout.js";

/** Dietary needs come first, and in bold. */
export function SharedPreferences({ sharedPreferences }) {
  return (
    <DetailRows
      rows={sharedRows({ sharedPreferences }).map((row) => ({
        ...row,
        isStrong: row.label === SHARED_KINDS.dietary,
      }))}
    />
  );
}

export const PlanFacts = memo(function PlanFacts({
  plan,
  preferences = plan.sharedPreferences,
  without,
}) {
  return (
    <>
      <Section title="The event">
        <DetailRows rows={planRows(plan, { without })} />
      </Section>
      {preferences.length > 0 && (
        <Section title="Shared preferences">
          <SharedPreferences sharedPreferences={preferences} />
        </Section>
      )}
    </>
  );
});
