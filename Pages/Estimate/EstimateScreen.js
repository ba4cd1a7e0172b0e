import { BOOKINGS_ARE_UNAFFECTED, NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";
import { useWatch } from "react-hook-form";
import { Button } from "../../Components/Button.js";
import { Card, Column, Grid, Row, Section } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { AwaitingScreen } from "../../Components/Remote.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { FormFields, FormProblem } from "../../Components/form/FormFields.js";
import { AskUsDirectly } from "../../Components/plan/AskUsDirectly.js";
import { Availability } from "../../Components/plan/Availability.js";
import { PlanFacts } from "../../Components/plan/PlanFacts.js";
import { QuoteCard } from "../../Components/plan/QuoteCard.js";
import { SharePrice } from "../../Components/plan/SharePrice.js";
import { useStores } from "../../context/AppContext.js";
import { useOwnPlanReview } from "../../hooks/usePlanReview.js";
import { obstaclesToPrice } from "../Builder/steps.js";
import { RevisionSummary } from "./RevisionSummary.js";
import { useInquiryForm } from "./useInquiryForm.js";

function Recipient({ form }) {
  const email = useWatch({ control: form.control, name: "email" }).trim();
  return (
    email !== "" && (
      <Text kind="small" tone="muted">
        The receipt goes to {email}
      </Text>
    )
  );
}

/** The last look before sending: every line of the price, the plan, and who is asking. */
export function EstimateScreen({ plan, navigation }) {
  const { plans } = useStores();
  const review = useOwnPlanReview(plan);
  const form = useInquiryForm(plan, review);
  if (!review.priceList.data) return <AwaitingScreen title="Estimate" source={review.priceList} />;

  const { snapshot, estimate } = review;
  const obstacles = obstaclesToPrice(plan, review.problems);
  const stepAtFault = obstacles.findIndex(Boolean);
  const hasDate = plan.date !== "";
  const canSend = hasDate && stepAtFault < 0;
  const change = (changes) => plans.update(plan.id, changes);

  function edit(step) {
    change({ step });
    navigation.popTo("Builder", { planId: plan.id });
  }

  const footer = (
    <>
      <FormProblem form={form} />
      {canSend && <Recipient form={form} />}
      <Row>
        <Button kind="outline" label="Edit" onPress={() => edit(Math.max(0, stepAtFault))} />
        <Button
          grow
          icon="send-outline"
          label="Send inquiry"
          disabled={!canSend}
          onPress={form.submit}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title="Estimate"
      width="page"
      footer={footer}
      action={estimate && <SharePrice plan={snapshot} quote={estimate} />}
    >
      <Text kind="title" level={2}>
        {snapshot.title}
      </Text>
      {stepAtFault >= 0 && (
        <Notice
          tone="tomato"
          title={`Step ${stepAtFault + 1} needs another look`}
          text={obstacles[stepAtFault]}
        />
      )}
      <Grid least={400} gap="lg">
        <Column>
          {!hasDate && (
            <AskUsDirectly reason="noDate" plan={snapshot}>
              <Button grow kind="outline" label="Choose a date" onPress={() => edit(0)} />
            </AskUsDirectly>
          )}
          {plan.base && <RevisionSummary plan={plan} review={review} />}
          {hasDate && !obstacles[0] && <Availability plan={plan} onMove={change} />}
          {Object.values(review.warnings).map((warning) => (
            <Notice key={warning} tone="crust" text={warning} />
          ))}
          {estimate && <QuoteCard quote={estimate} />}
        </Column>
        <Column gap="lg">
          <Section
            title="Contact details"
            hint={plan.base ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED}
          >
            <Card>
              <FormFields form={form} />
            </Card>
          </Section>
          <PlanFacts plan={snapshot} />
        </Column>
      </Grid>
    </Screen>
  );
}
