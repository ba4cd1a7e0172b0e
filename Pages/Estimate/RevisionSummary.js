import { currentProposal, proposalState } from "@fornovia/domain/deals/deal.js";
import { planChanges } from "@fornovia/domain/plans/planChanges.js";
import { Notice } from "../../Components/Notice.js";
import { ChangeList } from "../../Components/plan/ChangeList.js";
import { TotalsCompared } from "../../Components/plan/TotalsCompared.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useToday } from "../../hooks/useToday.js";
import { selectDossier } from "../../stores/selectors.js";
import { versionShown } from "../Plans/versionShown.js";

const REPLACES = {
  open: "Sending this replaces your open proposal, so you can no longer say yes to it.",
  accepted: "Sending this replaces the proposal that you said yes to, and your yes with it.",
};

/** What sending a revision changes: in the plan, in its price, and for a proposal that stands. */
export function RevisionSummary({ plan, review: { snapshot, estimate, priceList } }) {
  const dossier = useSaved((state) => selectDossier(state, plan.id));
  const today = useToday();
  const { deal, decision, overview } = dossier;
  const sent = versionShown(dossier);
  if (!sent || !estimate) return null;

  const proposal = overview.hasUnsentEdits && deal && currentProposal(deal);
  const isYesOnItsWay = decision?.type === "accept";
  const warning =
    proposal && REPLACES[isYesOnItsWay ? "accepted" : proposalState(deal, proposal, today)];
  // A need that the deal gained by phone is in the base, and is no change of the guest's.
  const { sharedPreferences } = plan.base;
  const changes = planChanges({ ...sent.plan, sharedPreferences }, snapshot);
  return (
    <>
      {warning && <Notice tone="crust" text={warning} />}
      {changes.length > 0 && (
        <ChangeList changes={changes}>
          <TotalsCompared
            price={sent.price}
            detail={deal?.booking ? "As booked" : "Until now"}
            newPrice={estimate}
          />
        </ChangeList>
      )}
      {priceList.data.terms && (
        <Notice text="This is priced on the terms we gave you. Only what you newly choose takes today's price." />
      )}
    </>
  );
}
