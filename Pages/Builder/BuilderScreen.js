import { useCallback } from "react";
import { BackHeader } from "../../Components/Header.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";
import { useSharedPreferences } from "../../hooks/useCelebrations.js";
import { usePlanReview } from "../../hooks/usePlanReview.js";
import { useSavedWhileShown } from "../../hooks/useSaved.js";
import { selectSubmissions } from "../../stores/selectors.js";
import { PlanWizard } from "./PlanWizard.js";

const SAVED = (
  <Text kind="caption" tone="muted">
    Saved
  </Text>
);

export function BuilderScreen({ plan, navigation }) {
  const { plans } = useStores();
  const review = usePlanReview(plan, useSharedPreferences(plan));
  const isRevision = useSavedWhileShown((state) => selectSubmissions(state, plan.id).length > 0);
  const isSaving = useSavedWhileShown((state) => !state.problem);
  const change = useCallback((changes) => void plans.update(plan.id, changes), [plans, plan.id]);

  return (
    <PlanWizard
      header={
        <BackHeader
          title={isRevision ? "Revise your plan" : "Plan your event"}
          backLabel="Close the plan"
          backIcon="close"
          action={isSaving && SAVED}
        />
      }
      plan={plan}
      review={review}
      onChange={change}
      onFinish={() => navigation.navigate("Estimate", { planId: plan.id })}
    />
  );
}
