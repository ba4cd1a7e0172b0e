import { changedPlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { useNavigation, useRoute } from "@react-navigation/native";
import { memo, useState } from "react";
import { IconButton } from "../../Components/Button.js";
import { BackHeader } from "../../Components/Header.js";
import { Text } from "../../Components/Text.js";
import { MissingPlanScreen } from "../../Components/plan/NoPlans.js";
import { useStores } from "../../context/AppContext.js";
import { useOwnPlanReview } from "../../hooks/usePlanReview.js";
import { useSaved, useSavedWhileShown } from "../../hooks/useSaved.js";
import { NEW_PLAN } from "../../hooks/useStartPlan.js";
import { useSteady } from "../../hooks/useSteady.js";
import { selectDossier } from "../../stores/selectors.js";
import { PlanWizard } from "./PlanWizard.js";

const BuilderHeader = memo(function BuilderHeader({ planId, step, onChange }) {
  const navigation = useNavigation();
  const isRevision = useSavedWhileShown((state) =>
    Boolean(selectDossier(state, planId)?.plan.base),
  );
  const isSaving = useSavedWhileShown((state) => !state.problem);
  const action = (
    <>
      {planId && isSaving && (
        <Text kind="caption" tone="muted">
          Saved
        </Text>
      )}
      <IconButton label="Close the plan" icon="close" onPress={navigation.goBack} />
    </>
  );
  return (
    <BackHeader
      title={isRevision ? "Revise your plan" : "Plan your event"}
      action={action}
      onBack={step > 0 ? () => onChange({ step: step - 1 }) : navigation.goBack}
    />
  );
});

function Builder({ plan, onChange, onFinish }) {
  const review = useOwnPlanReview(plan);
  return (
    <PlanWizard
      header={<BuilderHeader planId={plan.id} step={plan.step} onChange={onChange} />}
      plan={plan}
      review={review}
      onChange={onChange}
      onFinish={onFinish}
    />
  );
}

/** A new plan is saved with its first choice, so that one which is only looked at leaves no draft. */
export function BuilderScreen({ navigation }) {
  const { plans } = useStores();
  const { planId } = useRoute().params;
  const [blank, setBlank] = useState(() => newPlan({}));
  const plan = useSaved((state) =>
    planId === NEW_PLAN ? blank : selectDossier(state, planId)?.plan,
  );

  const change = useSteady((changes) => {
    if (plan !== blank) plans.update(planId, changes);
    else if ("step" in changes) setBlank(changedPlan(blank, changes));
    else navigation.setParams({ planId: plans.create(changedPlan(blank, changes)) });
  });

  if (!plan) return <MissingPlanScreen />;
  return (
    <Builder
      plan={plan}
      onChange={change}
      onFinish={() => navigation.navigate("Estimate", { planId })}
    />
  );
}
