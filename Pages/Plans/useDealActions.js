import { waitingChange } from "@fornovia/domain/deals/deal.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { GuestCountSheet } from "../../Components/plan/GuestCountSheet.js";
import { useStores } from "../../context/AppContext.js";
import { RequestSheet } from "./RequestSheet.js";
import { usePlanActions } from "./usePlanActions.js";

function NewCount({ dossier: { plan, deal, overview }, onClose }) {
  const { sending } = useStores();
  const hint = [
    waitingChange(deal) && "This adds to the change that you have already asked for.",
    "Your booking changes once we confirm it.",
    overview.hasUnsentEdits && "Your other edits stay unsent.",
  ];
  return (
    <GuestCountSheet
      deal={deal}
      hint={hint.filter(Boolean).join(" ")}
      saveLabel="Send new count"
      save={(version) => sending.submitCount(plan.id, version)}
      onClose={onClose}
    />
  );
}

/** What a guest can do about a deal, as the props of buttons by name, and the `sheet` that is open. */
export function useDealActions(dossier) {
  const { plan, deal } = dossier;
  const navigation = useNavigation();
  const { duplicate } = usePlanActions(plan.id);
  const [sheetName, setSheetName] = useState(null);

  const opening = (name) => () => setSheetName(name);
  const going = (screen, params) => () =>
    navigation.navigate(screen, { planId: plan.id, ...params });
  const version = deal?.proposal?.version;
  const OpenSheet = sheetName === "count" ? NewCount : RequestSheet;

  return {
    actions: {
      write: { label: "Send a message", onPress: going("Messages") },
      reply: { label: "Write your reply", onPress: going("Messages") },
      readProposal: { label: "Read the proposal", onPress: going("YourProposal", { version }) },
      renew: { label: "Ask for a new one", onPress: opening("renew") },
      // Until it has connected, an upgraded device doesn't know the terms to price a count on.
      count: !deal?.isFromFormat1 && { label: "Update guest count", onPress: opening("count") },
      planAgain: duplicate && { label: "Plan it again", onPress: duplicate },
      withdrawInquiry: { label: "Withdraw inquiry", onPress: opening("withdrawInquiry") },
      withdrawChange: { label: "Withdraw change", onPress: opening("withdrawChange") },
      askToCancel: { label: "Ask to cancel", onPress: opening("askToCancel") },
    },
    sheet: sheetName && deal && (
      <OpenSheet name={sheetName} dossier={dossier} onClose={() => setSheetName(null)} />
    ),
  };
}
