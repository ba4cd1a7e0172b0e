import { contactSchema } from "@fornovia/domain/people/contact.js";
import { BOOKINGS_ARE_UNAFFECTED, NOTHING_IS_RESERVED } from "@fornovia/domain/plans/summaries.js";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { Button } from "../../Components/Button.js";
import { Card, Column, Grid, Row, Section } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { FormFields, FormProblem } from "../../Components/form/FormFields.js";
import { Availability } from "../../Components/plan/Availability.js";
import { PlanFacts } from "../../Components/plan/PlanFacts.js";
import { QuoteCard } from "../../Components/plan/QuoteCard.js";
import { SharePrice } from "../../Components/plan/SharePrice.js";
import { CONTACT_FIELDS } from "../../constants/contactFields.js";
import { useForm } from "../../hooks/useForm.js";
import { problemsByStep } from "../Builder/steps.js";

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
export function EstimateReview({
  plan,
  review,
  contact,
  isRevision,
  onChange,
  onContactTyped,
  onEdit,
  onSend,
  onSent,
}) {
  const { snapshot, estimate } = review;
  const problems = problemsByStep(review.problems);
  const stepAtFault = problems.findIndex(Boolean);
  const form = useForm({
    fields: CONTACT_FIELDS,
    initial: contact,
    schema: contactSchema,
    save: onSend,
    onSaved: onSent,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onContactTyped({ ...values }),
      }),
    [subscribe, onContactTyped],
  );

  const footer = (
    <>
      <FormProblem form={form} />
      <Recipient form={form} />
      <Row>
        <Button kind="outline" label="Edit" onPress={() => onEdit(Math.max(0, stepAtFault))} />
        <Button
          grow
          icon="send-outline"
          label="Send inquiry"
          disabled={stepAtFault >= 0}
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
          text={problems[stepAtFault]}
        />
      )}
      <Grid least={400} gap="lg">
        <Column>
          {!problems[0] && <Availability plan={plan} onMove={onChange} />}
          {Object.values(review.warnings).map((warning) => (
            <Notice key={warning} tone="crust" text={warning} />
          ))}
          {review.priceList.data.terms && (
            <Notice text="This is priced on the terms we gave you. Only what you newly choose takes today's price." />
          )}
          {estimate && <QuoteCard quote={estimate} />}
        </Column>
        <Column gap="lg">
          <Section
            title="Contact details"
            hint={isRevision ? BOOKINGS_ARE_UNAFFECTED : NOTHING_IS_RESERVED}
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
