import { bookedInquiry, waitingChange } from "@fornovia/domain/deals/deal.js";
import { nextStepOf } from "@fornovia/domain/deals/nextStep.js";
import { useNavigation } from "@react-navigation/native";
import { useSheet } from "../../hooks/useSheet.js";
import { useToday } from "../../hooks/useToday.js";
import { NewCountSheet } from "./NewCountSheet.js";
import { RequestSheet } from "./RequestSheet.js";
import { usePlanActions } from "./usePlanActions.js";

/**
 * What a guest can do about a deal, as the props of buttons by name, and the `sheet` that is open.
 * An action is falsy while the deal doesn't allow it.
 */
export function useDealActions(dossier) {
  const { plan, deal, decision } = dossier;
  const navigation = useNavigation();
  const { duplicate, dialog } = usePlanActions(plan.id);
  const { open, sheet } = useSheet({ dossier });
  const today = useToday();

  const asking = (label, name) => ({ label, onPress: () => open(RequestSheet, { name }) });
  const going = (label, screen, params) => ({
    label,
    onPress: () => navigation.navigate(screen, { planId: plan.id, ...params }, { pop: true }),
  });
  const isPast = deal?.booking && bookedInquiry(deal).plan.date < today;
  // Only one decision is on its way at a time.
  const canDecide = deal?.canAct && !deal.closedReason && !decision;
  const canChangeBooking = canDecide && deal.booking && !isPast;

  return {
    actions: {
      write: going("Send a message", "Messages"),
      reply: going("Write your reply", "Messages"),
      readProposal: going("Read the proposal", "YourProposal", {
        version: deal?.proposal?.version,
      }),
      renew:
        canDecide &&
        nextStepOf(deal, today) !== "askedAgain" &&
        asking("Ask for a new one", "renew"),
      // Revising an event that has been held would move it, at its old prices.
      revise: (!isPast || waitingChange(deal)) && going("Revise inquiry", "Builder"),
      planAgain: duplicate && { label: "Plan it again", onPress: () => duplicate() },
      // Until it has connected, an upgraded device doesn't know the terms to price a count on.
      count: canChangeBooking &&
        !deal.isFromFormat1 && { label: "Update guest count", onPress: () => open(NewCountSheet) },
      withdrawInquiry: canDecide && !deal.booking && asking("Withdraw inquiry", "withdrawInquiry"),
      withdrawChange: canDecide && asking("Withdraw change", "withdrawChange"),
      askToCancel: canChangeBooking && asking("Ask to cancel", "askToCancel"),
    },
    sheet: dialog ?? (deal && sheet),
  };
}
