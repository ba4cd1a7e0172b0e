import { useNavigation } from "@react-navigation/native";
import { useDialog } from "../../Components/Dialog.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useSaved } from "../../hooks/useSaved.js";
import { selectDossier } from "../../stores/selectors.js";

function consequencesFor({ plan, deal, commands, send }) {
  const doubt = commands.some(({ mayHaveArrived }) => mayHaveArrived)
    ? ", though it may already have arrived"
    : "";
  return [
    commands.length > 0 && `Its unsent ${send ? "inquiry" : "reply"} is cancelled${doubt}.`,
    deal?.canAct && "What you have already sent stays with the caterer.",
    deal && plan.isLinked && "Its link opens it again.",
  ].filter(Boolean);
}

/** There is no `duplicate` for a plan that is only being looked at: its copy would stay behind. */
export function usePlanActions(planId) {
  const { plans } = useStores();
  const dossier = useSaved((state) => selectDossier(state, planId));
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  function duplicate() {
    navigation.navigate("Builder", { planId: plans.duplicate(planId) });
    toast("Copied. Choose a date for this one.");
  }

  async function remove(beforeRemoving) {
    const [verb, done] = dossier.plan.isLinked ? ["Remove", "removed"] : ["Delete", "deleted"];
    const text = ["This removes the plan from this device.", ...consequencesFor(dossier)].join(" ");
    if (!(await ask({ title: `${verb} this plan?`, text, yes: verb }))) return;
    beforeRemoving?.();
    plans.remove(planId);
    toast(`Plan ${done}.`);
  }

  const isOwn = dossier && !dossier.isReadOnly && !dossier.plan.isVisit;
  return { duplicate: isOwn ? duplicate : undefined, remove, dialog };
}
