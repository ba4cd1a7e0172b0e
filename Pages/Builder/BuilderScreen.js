import { changedPlan, newPlan } from "@fornovia/domain/plans/plan.js";
import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { MissingPlanScreen } from "../../Components/plan/NoPlans.js";
import { useStores } from "../../context/AppContext.js";
import { useSaved } from "../../hooks/useSaved.js";
import { NEW_PLAN } from "../../hooks/useStartPlan.js";
import { useSteady } from "../../hooks/useSteady.js";
import { selectDossier } from "../../stores/selectors.js";
import { PlanWizard } from "./PlanWizard.js";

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
    <PlanWizard
      plan={plan}
      onChange={change}
      onFinish={() => navigation.navigate("Estimate", { planId })}
    />
  );
}
