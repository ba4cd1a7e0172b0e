import { quoteOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { preferencesWith } from "@fornovia/domain/deals/dietaryNeeds.js";
import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { useState } from "react";
import { AddToCalendar } from "../../Components/AddToCalendar.js";
import { Button } from "../../Components/Button.js";
import { Column, Row, Section } from "../../Components/Layout.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { GuestCountSheet } from "../../Components/plan/GuestCountSheet.js";
import { PlanFacts } from "../../Components/plan/PlanFacts.js";
import { PlanBadges } from "../../Components/plan/PlanRow.js";
import { QuoteCard, TotalBanner } from "../../Components/plan/QuoteCard.js";
import { SharePrice } from "../../Components/plan/SharePrice.js";
import { useStores } from "../../context/AppContext.js";
import { useSaved } from "../../hooks/useSaved.js";
import { selectDossier } from "../../stores/selectors.js";
import { BuilderScreen } from "../Builder/BuilderScreen.js";
import { stepAtFault } from "../Builder/steps.js";
import { PlanHistory } from "./PlanHistory.js";
import { LatestNews } from "./PlanNews.js";
import { PlanNotices } from "./PlanNotices.js";
import { WaitingChange } from "./WaitingChange.js";
import { usePlanActions } from "./usePlanActions.js";

/** The version to show, with its price: the booking, or else the latest that was sent. */
function versionShown({ deal, send }) {
  if (send && !deal?.booking) return { plan: send.body.plan, quote: send.body.estimate };
  if (!deal) return null;
  const { plan, seenTotalCents } = shownInquiry(deal);
  const preferences = preferencesWith(deal.dietaryNeeds, plan);
  return { plan, preferences, seenTotalCents, ...(!deal.isFromFormat1 && quoteOf(deal)) };
}

export function PlanScreen(props) {
  const { plan, navigation } = props;
  const { plans, sending } = useStores();
  const [isCounting, setIsCounting] = useState(false);
  const dossier = useSaved((state) => selectDossier(state, plan.id));
  const { duplicate, remove, dialog } = usePlanActions(plan.id);
  // A plan that was never sent has nothing to show but its steps.
  if (dossier.status === "draft") return <BuilderScreen {...props} />;

  const { deal, overview } = dossier;
  const shown = versionShown(dossier);

  function edit() {
    const fields = dossier.send?.failure?.fields;
    if (fields) plans.update(plan.id, { step: stepAtFault(fields) });
    navigation.navigate("Builder", { planId: plan.id });
  }

  const footer = (
    <Row>
      <Button kind="outline" label="Duplicate" onPress={duplicate} />
      <Button grow label="Revise inquiry" onPress={edit} />
    </Row>
  );

  return (
    <Screen title="Your plan" footer={footer} action={shown?.quote && <SharePrice {...shown} />}>
      <Column gap="sm">
        <Text kind="title" level={2}>
          {overview.title}
        </Text>
        <Row wrap gap="xs" role="group" aria-label="Status">
          <PlanBadges {...overview} />
          {deal?.reference && (
            <Text kind="small" tone="muted" selectable>
              Reference {deal.reference}
            </Text>
          )}
        </Row>
      </Column>
      <LatestNews dossier={dossier} onEdit={edit} />
      <PlanNotices dossier={dossier} onEdit={edit} />
      {overview.hasWaitingChange && <WaitingChange dossier={dossier} />}
      {deal?.booking && (
        <AddToCalendar event={{ ...shown.plan, id: plan.id, venue: describeVenue(shown.plan) }} />
      )}
      {deal?.booking && !deal.isFromFormat1 && !dossier.send && (
        <Button kind="outline" label="Update guest count" onPress={() => setIsCounting(true)} />
      )}
      {isCounting && deal && (
        <GuestCountSheet
          deal={deal}
          saveLabel="Send new count"
          save={(version) => sending.submitCount(plan.id, version)}
          onClose={() => setIsCounting(false)}
        />
      )}
      {shown && (
        <>
          <PlanFacts plan={shown.plan} preferences={shown.preferences} />
          <Section title="Price">
            {shown.quote ? <QuoteCard {...shown} /> : <TotalBanner price={deal.price} />}
          </Section>
          <PlanHistory dossier={dossier} />
        </>
      )}
      <Button
        kind="quiet"
        icon="trash-can-outline"
        label="Delete plan"
        onPress={() => remove(navigation.goBack)}
      />
      {dialog}
    </Screen>
  );
}
