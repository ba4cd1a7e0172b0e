import { useNavigation } from "@react-navigation/native";
import { useDialog } from "../../Components/Dialog.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { selectDossier } from "../../stores/selectors.js";

function consequencesFor({ deal, commands, send }) {
  const doubt = commands.some(({ mayHaveArrived }) => mayHaveArrived)
    ? ", though it may already have arrived"
    : "";
  return [
    commands.length > 0 && `Its unsent ${send ? "inquiry" : "reply"} is cancelled${doubt}.`,
    deal && "What you have already sent stays with the caterer.",
  ].filter(Boolean);
}

export function usePlanActions(planId) {
  const { plans, saved } = useStores();
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  function duplicate() {
    navigation.navigate("Builder", { planId: plans.duplicate(planId) });
    toast("Copied. Choose a date for this one.");
  }

  async function remove(beforeRemoving) {
    const text = [
      "This removes the plan from this device.",
      ...consequencesFor(selectDossier(saved.getState(), planId)),
    ].join(" ");
    if (!(await ask({ title: "Delete this plan?", text, yes: "Delete" }))) return;
    beforeRemoving?.();
    plans.remove(planId);
    toast("Plan deleted.");
  }

  return { duplicate, remove, dialog };
}
