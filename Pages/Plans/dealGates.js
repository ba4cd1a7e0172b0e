// What a plan's screens need of its deal. Without it, they show the plan, which says why.
import { useSaved } from "../../hooks/useSaved.js";
import { selectDossier } from "../../stores/selectors.js";
import { withPlan } from "../Navigation/gates.js";
import { PlanScreen } from "./PlanScreen.js";

const ThePlan = withPlan(PlanScreen);

/** A link that has ended, or can only view, edits nothing. */
export const unlessReadOnly = (Inner) =>
  function EditingGate(props) {
    const { planId } = props.route.params;
    const isReadOnly = useSaved((state) => Boolean(selectDossier(state, planId)?.isReadOnly));
    return isReadOnly ? <ThePlan {...props} /> : <Inner {...props} />;
  };

export const withDeal = (Inner) =>
  function DealGate(props) {
    const { planId } = props.route.params;
    const dossier = useSaved((state) => selectDossier(state, planId));
    if (!dossier?.deal?.canAct) return <ThePlan {...props} />;
    return <Inner key={planId} dossier={dossier} {...props} />;
  };

export const withProposal = (Inner) =>
  withDeal(function ProposalGate(props) {
    const wanted = Number(props.route.params.version);
    const proposal = props.dossier.deal.proposals.find(({ version }) => version === wanted);
    if (!proposal) return <ThePlan {...props} />;
    return <Inner key={proposal.id} proposal={proposal} {...props} />;
  });
