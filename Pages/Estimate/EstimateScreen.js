import { useState } from "react";
import { AwaitingScreen } from "../../Components/Remote.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useSharedPreferences } from "../../hooks/useCelebrations.js";
import { usePlanReview } from "../../hooks/usePlanReview.js";
import { selectSubmissions } from "../../stores/selectors.js";
import { feelSuccess } from "../../utils/haptics.js";
import { EstimateReview } from "./EstimateReview.js";

export function EstimateScreen({ plan, navigation }) {
  const { personal, plans, saved, sending } = useStores();
  const review = usePlanReview(plan, useSharedPreferences(plan));
  const [latest] = useState(() => selectSubmissions(saved.getState(), plan.id).at(-1));
  const toast = useToast();
  const params = { planId: plan.id };
  if (!review.priceList.data) return <AwaitingScreen title="Estimate" source={review.priceList} />;

  function edit(step) {
    plans.update(plan.id, { step });
    navigation.popTo("Builder", params);
  }

  function showPlan(isNew) {
    if (isNew) feelSuccess();
    else toast("Nothing has changed since you sent this.");
    // Back from the sent plan leads out of the steps, not into them.
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name: "Plan", params }],
    });
    plans.update(plan.id, { step: 0 });
  }

  return (
    <EstimateReview
      plan={plan}
      review={review}
      contact={latest?.snapshot.contact ?? saved.getState().contacts.own}
      isRevision={Boolean(latest)}
      onChange={(changes) => plans.update(plan.id, changes)}
      onContactTyped={personal.saveContact}
      onEdit={edit}
      onSend={(contact) =>
        sending.submit(plan, { contact, plan: review.snapshot }, review.estimate)
      }
      onSent={showPlan}
    />
  );
}
