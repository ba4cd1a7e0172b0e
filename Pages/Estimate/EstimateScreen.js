import { AwaitingScreen } from "../../Components/Remote.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useOwnPlanReview } from "../../hooks/usePlanReview.js";
import { useSteady } from "../../hooks/useSteady.js";
import { feelSuccess } from "../../utils/haptics.js";
import { EstimateReview } from "./EstimateReview.js";

export function EstimateScreen({ plan, navigation }) {
  const { personal, plans, saved, sending } = useStores();
  const review = useOwnPlanReview(plan);
  // A plan that was sent has a contact of its own.
  const keepContact = useSteady((contact) =>
    plan.contact ? plans.update(plan.id, { contact }) : personal.saveContact(contact),
  );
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
      contact={plan.contact ?? saved.getState().contacts.own}
      isRevision={Boolean(plan.base)}
      onChange={(changes) => plans.update(plan.id, changes)}
      onContactTyped={keepContact}
      onEdit={edit}
      onSend={(contact) =>
        sending.submit(plan.id, { contact, plan: review.snapshot, estimate: review.estimate })
      }
      onSent={showPlan}
    />
  );
}
