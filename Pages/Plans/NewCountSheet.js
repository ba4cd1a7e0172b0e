import { waitingChange } from "@fornovia/domain/deals/deal.js";
import { Notice } from "../../Components/Notice.js";
import { GuestCountSheet } from "../../Components/plan/GuestCountSheet.js";
import { useStores } from "../../context/AppContext.js";

export function NewCountSheet({ dossier: { plan, deal, overview }, onClose }) {
  const { sending } = useStores();
  const hint = [
    waitingChange(deal) && "This adds to the change that you have already asked for.",
    "Your booking changes once we confirm it.",
    overview.hasUnsentEdits && "Your other edits stay unsent.",
  ];
  return (
    <GuestCountSheet
      deal={deal}
      hint={deal.booking && hint.filter(Boolean).join(" ")}
      obstacle={!deal.booking && <Notice tone="tomato" text="This is no longer booked." />}
      saveLabel="Send new count"
      save={(version) => sending.submitCount(plan.id, version)}
      onClose={onClose}
    />
  );
}
