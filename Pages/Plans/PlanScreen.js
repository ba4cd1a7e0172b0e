import { planStanding } from "@fornovia/domain/deals/planStatus.js";
import { describeVenue } from "@fornovia/domain/plans/summaries.js";
import { AddToCalendar } from "../../Components/AddToCalendar.js";
import { Button } from "../../Components/Button.js";
import { Column, Row, Section } from "../../Components/Layout.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { EstimateCard } from "../../Components/plan/EstimateCard.js";
import { PlanFacts } from "../../Components/plan/PlanFacts.js";
import { PlanBadges } from "../../Components/plan/PlanRow.js";
import { ShareEstimate } from "../../Components/plan/ShareEstimate.js";
import { useSaved } from "../../hooks/useSaved.js";
import { hasUnsentEdits, selectSubmissions } from "../../stores/selectors.js";
import { BuilderScreen } from "../Builder/BuilderScreen.js";
import { PlanHistory } from "./PlanHistory.js";
import { LatestNews, UnsentEdits } from "./PlanNews.js";
import { usePlanActions } from "./usePlanActions.js";

export function PlanScreen({ plan, navigation }) {
  const submissions = useSaved((state) => selectSubmissions(state, plan.id));
  const { duplicate, remove, dialog } = usePlanActions(plan.id);
  // A plan that was never sent has nothing to show but its steps.
  if (submissions.length === 0) return <BuilderScreen plan={plan} navigation={navigation} />;

  const standing = planStanding(submissions);
  const { snapshot, estimate, seenTotalCents } = standing.current;
  const booked = standing.booking?.snapshot.plan;
  const isEdited = hasUnsentEdits(plan, submissions);
  const edit = () => navigation.navigate("Builder", { planId: plan.id });

  const footer = (
    <Row>
      <Button kind="outline" label="Duplicate" onPress={duplicate} />
      <Button grow label="Revise inquiry" onPress={edit} />
    </Row>
  );

  return (
    <Screen
      title="Your plan"
      footer={footer}
      action={<ShareEstimate plan={snapshot.plan} estimate={estimate} />}
    >
      <Column gap="sm">
        <Text kind="title" level={2}>
          {snapshot.plan.title}
        </Text>
        <Row wrap gap="xs" role="group" aria-label="Status">
          <PlanBadges {...standing} hasUnsentEdits={isEdited} />
        </Row>
      </Column>
      <LatestNews latest={submissions.at(-1)} standing={standing} onEdit={edit} />
      {booked && <AddToCalendar event={{ ...booked, id: plan.id, venue: describeVenue(booked) }} />}
      {isEdited && <UnsentEdits planId={plan.id} onEdit={edit} />}
      <PlanFacts plan={snapshot.plan} />
      <Section title="Estimate">
        <EstimateCard estimate={estimate} seenTotalCents={seenTotalCents} />
      </Section>
      <PlanHistory submissions={submissions} />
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
