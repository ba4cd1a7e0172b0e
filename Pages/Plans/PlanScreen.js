import { nextStepOf } from "@fornovia/domain/deals/nextStep.js";
import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { useEffect, useRef } from "react";
import { AddToCalendar } from "../../Components/AddToCalendar.js";
import { Button } from "../../Components/Button.js";
import { Column, Grid, Row, Section } from "../../Components/Layout.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { PlanFacts } from "../../Components/plan/PlanFacts.js";
import { PlanBadges } from "../../Components/plan/PlanRow.js";
import { QuoteCard, TotalBanner } from "../../Components/plan/QuoteCard.js";
import { SharePrice } from "../../Components/plan/SharePrice.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useSaved } from "../../hooks/useSaved.js";
import { useToday } from "../../hooks/useToday.js";
import { selectDossier } from "../../stores/selectors.js";
import { BuilderScreen } from "../Builder/BuilderScreen.js";
import { DealRows } from "./DealRows.js";
import { EndedLinkScreen } from "./EndedLinkScreen.js";
import { NextStep } from "./NextStep.js";
import { PlanChores } from "./PlanChores.js";
import { PlanHistory } from "./PlanHistory.js";
import { PlanNotices, VisitNotice } from "./PlanNotices.js";
import { SharePlan } from "./SharePlan.js";
import { Unsent } from "./Unsent.js";
import { WaitingChange } from "./WaitingChange.js";
import { NEXT_STEPS } from "./nextStepWords.js";
import { useDealActions } from "./useDealActions.js";
import { versionShown } from "./versionShown.js";

function Heading({ dossier: { deal, overview } }) {
  return (
    <Column gap="sm">
      <Text kind="title" level={2}>
        {overview.title}
      </Text>
      <Row wrap role="group" aria-label="Status">
        <PlanBadges {...overview} />
        {deal?.reference && (
          <Text kind="small" tone="muted" selectable>
            Reference {deal.reference}
          </Text>
        )}
      </Row>
    </Column>
  );
}

/** A withdrawal is made at the foot of the screen, and what comes of it shows at the top. */
function useTopAfter(commandId) {
  const scroller = useRef(null);
  useEffect(() => {
    if (commandId) scroller.current.scrollTo({ y: 0, animated: false });
  }, [commandId]);
  return scroller;
}

function SentPlan({ dossier }) {
  const { plan, deal, commands, decision, isReadOnly, overview } = dossier;
  const { actions, sheet } = useDealActions(dossier);
  const today = useToday();
  const isWide = useIsWide();
  const scroller = useTopAfter(decision?.id);
  const shown = versionShown(dossier);
  // While a decision is on its way, what comes next isn't known.
  const step = deal && !decision && NEXT_STEPS[nextStepOf(deal, today)](deal);
  const mainAction = actions[step?.action];
  const { count, revise, withdrawChange } = actions;
  const callOff = actions.withdrawInquiry || actions.askToCancel;
  const history = shown && !isReadOnly && <PlanHistory dossier={dossier} />;

  const share = deal ? <SharePlan planId={plan.id} shown={shown} /> : <SharePrice {...shown} />;
  const footer = (
    <Row wrap>
      {revise && <Button grow kind={mainAction ? "outline" : "primary"} {...revise} />}
      {mainAction && <Button grow {...mainAction} />}
    </Row>
  );

  return (
    <Screen
      title={isReadOnly ? "Shared plan" : "Your plan"}
      width="page"
      scroller={scroller}
      footer={!isReadOnly && footer}
      action={!isReadOnly && shown && share}
    >
      <Heading dossier={dossier} />
      <Grid least={420} gap="lg">
        <Column gap="lg">
          <Column gap="sm">
            {commands.map((command) => (
              <Unsent key={command.id} command={command} dossier={dossier} />
            ))}
            {step && <NextStep deal={deal} step={step} />}
            <PlanNotices dossier={dossier} />
          </Column>
          {overview.hasWaitingChange && (
            <WaitingChange dossier={dossier}>
              {withdrawChange && <Button kind="outline" {...withdrawChange} />}
            </WaitingChange>
          )}
          {deal?.canAct && (
            <DealRows dossier={dossier}>
              {count && count !== mainAction && (
                <Button kind="outline" icon="account-group-outline" {...count} />
              )}
            </DealRows>
          )}
          {plan.isVisit && <VisitNotice planId={plan.id} />}
          {isWide && history}
        </Column>
        {shown && (
          <Column gap="lg">
            <PlanFacts plan={shown.plan} preferences={shown.preferences} />
            {deal?.booking && shown.plan.date >= today && (
              <AddToCalendar
                event={{ ...shown.plan, id: plan.id, venue: describeVenue(shown.plan) }}
              />
            )}
            <Section title="Price">
              {shown.quote ? <QuoteCard {...shown} /> : <TotalBanner price={deal.price} />}
            </Section>
            {!isWide && history}
          </Column>
        )}
      </Grid>
      <PlanChores plan={plan}>
        {callOff && <Button kind="quiet" icon="cancel" {...callOff} />}
      </PlanChores>
      {sheet}
    </Screen>
  );
}

export function PlanScreen(props) {
  const dossier = useSaved((state) => selectDossier(state, props.plan.id));
  if (dossier.hasEnded) return <EndedLinkScreen dossier={dossier} />;
  // A plan that was never sent has nothing to show but its steps.
  if (dossier.status === "draft") return <BuilderScreen {...props} />;
  return <SentPlan dossier={dossier} />;
}
