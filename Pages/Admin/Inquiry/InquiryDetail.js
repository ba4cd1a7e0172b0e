import { formatInstant } from "@fornovia/domain/format.js";
import { INQUIRY_STATUSES } from "@fornovia/domain/labels.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { versionName } from "@fornovia/domain/plans/summaries.js";
import { Badge } from "../../../Components/Badge.js";
import { Button } from "../../../Components/Button.js";
import { Card, Column, Row, Section } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { StaleNotice } from "../../../Components/Remote.js";
import { Text } from "../../../Components/Text.js";
import { EstimateCard } from "../../../Components/plan/EstimateCard.js";
import { PlanFacts } from "../../../Components/plan/PlanFacts.js";
import { ClashNotice } from "./ClashNotice.js";
import { ContactCard } from "./ContactCard.js";
import { Paperwork, PrivateNotes, StatusHistory, Versions } from "./InquiryRecords.js";
import { MailProblems } from "./MailProblems.js";

/** How this inquiry stands among the plan's others. */
function Standing({ inquiry: { id, booked, bookedInquiryId, currentInquiryId }, onOpen }) {
  if (id !== currentInquiryId && currentInquiryId !== bookedInquiryId) {
    return (
      <Notice
        tone="crust"
        text={
          booked
            ? "A revision of this booking is waiting for your answer."
            : "This plan has been revised since."
        }
      >
        <Button kind="outline" label="Open the revision" onPress={() => onOpen(currentInquiryId)} />
      </Notice>
    );
  }
  if (!bookedInquiryId || booked) return null;
  return (
    <Notice
      tone="basil"
      text="Another version of this plan is booked. That booking stands unless you confirm this one."
    >
      <Button kind="outline" label="Open the booking" onPress={() => onOpen(bookedInquiryId)} />
    </Notice>
  );
}

function Changes({ inquiry: { changes, revisionOf }, onOpen }) {
  return (
    <Section
      title="What changed"
      action={<Button kind="quiet" label="See it before" onPress={() => onOpen(revisionOf)} />}
    >
      <Card gap="xs">
        {changes.map((change) => (
          <Text key={change.label} kind="strong">
            {formatChange(change)}
          </Text>
        ))}
        {changes.length === 0 && <Text tone="muted">Nothing in the plan itself.</Text>}
      </Card>
    </Section>
  );
}

export function InquiryDetail({ source, action, onOpen }) {
  const inquiry = source.data;
  const { plan, status, revisionOf, createdAt } = inquiry;
  return (
    <>
      <Column gap="sm">
        <Row top>
          <Text kind="title" level={2} grow>
            {plan.title}
          </Text>
          {action}
        </Row>
        <Row wrap role="group" aria-label="Status">
          <Badge status={status} label={INQUIRY_STATUSES[status]} />
          <Text kind="small" tone="muted">
            {versionName({ isRevision: Boolean(revisionOf), source: inquiry.source })} ·{" "}
            {formatInstant(createdAt)}
          </Text>
        </Row>
        <StaleNotice source={source} />
        <Standing inquiry={inquiry} onOpen={onOpen} />
        <ClashNotice clashes={inquiry.clashes} />
        <MailProblems problems={inquiry.mailProblems} />
      </Column>
      {revisionOf && <Changes inquiry={inquiry} onOpen={onOpen} />}
      <ContactCard inquiry={inquiry} />
      <PlanFacts plan={plan} />
      <Section title="Estimate">
        <EstimateCard estimate={inquiry.estimate} seenTotalCents={inquiry.seenTotalCents} />
      </Section>
      <PrivateNotes inquiry={inquiry} />
      <Paperwork inquiry={inquiry} />
      <Versions inquiry={inquiry} onOpen={onOpen} />
      <StatusHistory inquiry={inquiry} />
    </>
  );
}
