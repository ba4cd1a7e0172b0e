import { formatGuests, formatLongDay } from "@fornovia/domain/format.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Grid, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Sheet } from "../../../Components/Sheet.js";
import { Text } from "../../../Components/Text.js";
import { TotalBanner } from "../../../Components/plan/QuoteCard.js";
import { useStores } from "../../../context/AppContext.js";
import { useAction } from "../../../hooks/useAction.js";
import { feelSuccess } from "../../../utils/haptics.js";
import { useDealActions } from "../useDealActions.js";

const STATE_WORDS = {
  accepted: () => "You said yes to this proposal. It is our turn to confirm.",
  booked: () => "This is the proposal that you booked.",
  expired: ({ validUntil }) =>
    `This proposal has expired. It was valid until ${formatLongDay(validUntil)}.`,
  replaced: (_proposal, hasNewer) =>
    hasNewer
      ? "A newer proposal has replaced this one."
      : "The plan has changed since, so this proposal no longer applies.",
  closed: () => "This proposal is no longer open.",
};

const DECISION_WORDS = {
  send: "Your change hasn't reached us yet. Once it has, it replaces this proposal.",
  accept: "Your yes hasn't reached us yet.",
  withdraw: "Your withdrawal hasn't reached us yet.",
};

function YesSheet({ dossier, proposal, plan, onClose }) {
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

/** The proposal's footer: how it stands, and what can be done about it. */
export function ProposalActions({ dossier, proposal, plan, state }) {
  const { deal, decision } = dossier;
  const navigation = useNavigation();
  const { actions, sheet } = useDealActions(dossier);
  // By its id, so that the sheet is never about another proposal than the one it opened for.
  const [acceptingId, setAcceptingId] = useState(null);
  const hasNewer = proposal.id !== deal.proposal.id;
  const takesYes = state === "open" && !decision;
  const words = STATE_WORDS[state]?.(proposal, hasNewer) ?? DECISION_WORDS[decision?.type];
  const go = (screen) => () =>
    navigation.navigate(screen, { planId: dossier.plan.id }, { pop: true });

  const mainAction = [
    takesYes && { label: "I'd like to book", onPress: () => setAcceptingId(proposal.id) },
    state === "expired" && actions.renew,
    hasNewer && { ...actions.readProposal, label: `Read proposal ${deal.proposal.version}` },
  ].find(Boolean);

  return (
    <>
      {words && (
        <Text role="status" kind="label" tone="muted">
          {words}
        </Text>
      )}
      <Grid least={300}>
        {mainAction && <Button {...mainAction} />}
        <Row>
          <Button grow kind="outline" label="Ask a question" onPress={go("Messages")} />
          <Button grow kind="outline" label="Make a change" onPress={go("Builder")} />
        </Row>
      </Grid>
      {takesYes && acceptingId === proposal.id && (
        <YesSheet
          dossier={dossier}
          proposal={proposal}
          plan={plan}
          onClose={() => setAcceptingId(null)}
        />
      )}
      {sheet}
    </>
  );
}
