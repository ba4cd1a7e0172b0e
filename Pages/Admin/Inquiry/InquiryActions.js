import { canConfirm } from "@fornovia/domain/deals/commands/booking.js";
import {
  currentInquiry,
  currentProposal,
  isReplaced,
  stepOf,
} from "@fornovia/domain/deals/deal.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { useServices } from "../../../context/AppContext.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useToday } from "../../../hooks/useToday.js";
import { ConfirmSheet } from "./ConfirmSheet.js";
import { StatusSheet } from "./StageSheets.js";

/** The label of the button that takes a deal to its next stage. */
function nextStepOf(inquiry, today) {
  const { deal, booked, status } = inquiry;
  const step = stepOf(deal);
  if (booked) return step === "accepted" && canConfirm(deal, inquiry) ? "Confirm" : "Prep sheet";
  if (isReplaced(deal, inquiry)) return "Go to the latest";
  if (status === "declined") return deal.canUndoClose ? "Undo closing" : "Reopen";
  if (step === "proposed" && currentProposal(deal)?.validUntil < today) return "Proposal";
  // A booking's change is priced on the agreed terms, so it needs no proposal.
  return deal.booking || status === "proposal_sent" ? "Confirm" : "Proposal";
}

export function InquiryActions({ inquiry, onOpen }) {
  const { adminApi } = useServices();
  const navigation = useNavigation();
  const { sheet, open } = useSheet({ inquiry });
  const { id, deal, booked } = inquiry;
  const isInPlay = !isReplaced(deal, inquiry);
  const next = nextStepOf(inquiry, useToday());

  const actions = [
    next === "Reopen"
      ? { label: next, onPress: () => open(StatusSheet, { status: "reviewing" }) }
      : isInPlay && !booked && { label: "Status", onPress: () => open(StatusSheet) },
    !isInPlay && { label: next, onPress: () => onOpen(currentInquiry(deal).id) },
    isInPlay && { label: "Proposal", onPress: () => navigation.navigate("Proposal", { id }) },
    booked && { label: "Prep sheet", onPress: () => navigation.navigate("PrepSheet", { id }) },
    canConfirm(deal, inquiry) && { label: "Confirm", onPress: () => open(ConfirmSheet) },
    deal.canUndoClose && { label: "Undo closing", onPress: () => adminApi.undoClose([id]) },
  ]
    .filter(Boolean)
    .sort((one, other) => (one.label === next) - (other.label === next));

  return (
    <Row wrap>
      {actions.map(({ label, onPress }) => (
        <Button
          key={label}
          label={label}
          onPress={onPress}
          grow={label === next}
          kind={label === next ? "primary" : "outline"}
        />
      ))}
      {sheet}
    </Row>
  );
}
