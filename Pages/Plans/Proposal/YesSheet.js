import { formatGuests, formatLongDay } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Notice } from "../../../Components/Notice.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { TotalBanner } from "../../../Components/plan/QuoteCard.js";
import { useStores } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { feelSuccess } from "../../../utils/haptics.js";

export function YesSheet({ dossier, proposal, plan, onClose }) {
  const { sending } = useStores();
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const planId = dossier.plan.id;

  const { run: accept } = useAction(async () => {
    await sending.accept(planId, { proposalId: proposal.id });
    feelSuccess();
    onClose();
    navigation.popTo("Plan", { planId });
  }, setFailure);

  return (
    <Sheet
      title="Say yes to this proposal"
      onClose={onClose}
      notice={failure && <Notice tone="tomato" text={failure.message} />}
      footer={<Button grow label="Send my yes" onPress={accept} />}
    >
      <Text kind="strong">
        {formatLongDay(plan.date)}
        {"\n"}
        {formatGuests(plan)}
      </Text>
      <TotalBanner price={{ ...proposal.quote, basis: "proposal" }} />
      <Text tone="muted">
        This tells us that you want to go ahead. Nothing is signed, paid or reserved, and{" "}
        {dossier.deal.booking ? "your booking changes" : "the date is yours"} once we confirm it.
      </Text>
      {dossier.overview.hasUnsentEdits && (
        <Notice tone="crust" text="The edits that you haven't sent are no part of this proposal." />
      )}
    </Sheet>
  );
}
