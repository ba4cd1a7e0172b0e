import { useNavigation } from "@react-navigation/native";
import { useDialog } from "../../Components/Dialog.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useSaved } from "../../hooks/useSaved.js";
import { selectDossier } from "../../stores/selectors.js";

const COPY_A_VISIT = {
  title: "Save a copy in this browser?",
  text: "This plan is open in this tab only, but its copy stays until you delete it.",
  yes: "Save a copy",
};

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

/**
 * `duplicate` and `remove` each take a function to call once it is sure that they go ahead.
 * A link that can only view has no `duplicate`.
 */
export function usePlanActions(planId) {
  const { plans } = useStores();
  const dossier = useSaved((state) => selectDossier(state, planId));
  const navigation = useNavigation();
  const toast = useToast();
  const { dialog, ask } = useDialog();

  const [removalVerb, done] = dossier?.plan.isLinked
    ? ["Remove", "removed"]
    : ["Delete", "deleted"];

  async function duplicate(onGoingAhead) {
    if (dossier.plan.isVisit && !(await ask(COPY_A_VISIT))) return;
    onGoingAhead?.();
    navigation.navigate("Builder", { planId: plans.duplicate(planId) });
    toast("Copied. Choose a date for this one.");
  }

  async function remove(onGoingAhead) {
    const text = ["This removes the plan from this device.", ...consequencesFor(dossier)].join(" ");
    if (!(await ask({ title: `${removalVerb} this plan?`, text, yes: removalVerb }))) return;
    onGoingAhead?.();
    plans.remove(planId);
    toast(`Plan ${done}.`);
  }

  return { duplicate: dossier?.isReadOnly ? undefined : duplicate, remove, removalVerb, dialog };
}
