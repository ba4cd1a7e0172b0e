import { seenOf } from "@fornovia/domain/deals/calls.js";
import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { shownInquiry, standingProposal, waitingChange } from "@fornovia/domain/deals/deal.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { GuestCountSheet } from "../../../Components/plan/GuestCountSheet.js";
import { useToast } from "../../../context/ToastContext.js";
import { useToday } from "../../../hooks/useToday.js";
import { feelSuccess } from "../../../utils/haptics.js";
import { useCallSender } from "./useCallSender.js";

function hintFor(deal, today) {
  const proposal = standingProposal(deal);
  return [
    "This changes the booking at once.",
    proposal?.validUntil >= today &&
      `It takes the prices of proposal ${proposal.version}, which isn't confirmed yet.`,
    deal.email ? `One mail goes to ${deal.email}.` : "They have no email, so no mail goes.",
  ]
    .filter(Boolean)
    .join(" ");
}

function obstacleIn(deal, onOpen) {
  if (!deal.booking) return <Notice tone="tomato" text="This is no longer booked." />;
  const waiting = waitingChange(deal);
  return (
    waiting && (
      <Notice
        tone="crust"
        title="Answer the waiting change first"
        text={whatChanged(deal, waiting).map(formatChange).join("\n")}
      >
        <Button kind="outline" label="Open the change" onPress={() => onOpen(waiting.id)} />
      </Notice>
    )
  );
}

/** A booking's last head count. `onOpen` and `onSaved` get the id of the inquiry to look at next. */
export function FinalCountSheet({ inquiry: { deal }, onOpen, onSaved = onOpen, onClose }) {
  const sender = useCallSender();
  const toast = useToast();
  const today = useToday();
  const obstacle = obstacleIn(deal, (id) => {
    onClose();
    onOpen(id);
  });

  async function save(version) {
    const { id } = await sender.send({ ...version, isFinalCount: true, seen: seenOf(deal) });
    feelSuccess();
    toast("Final count saved.");
    onSaved(id);
  }

  return (
    <GuestCountSheet
      isCaterer
      deal={deal}
      from={shownInquiry(deal)}
      title={`Final count for ${deal.contact.name}`}
      hint={!obstacle && hintFor(deal, today)}
      obstacle={obstacle}
      saveLabel="Confirm final count"
      save={save}
      onClose={onClose}
    />
  );
}
