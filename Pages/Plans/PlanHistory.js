import { PLAN_STATUSES, submissionStatus } from "@fornovia/domain/deals/planStatus.js";
import { formatInstant, formatMoney } from "@fornovia/domain/format.js";
import { formatChange, planChanges } from "@fornovia/domain/plans/planChanges.js";
import { versionName } from "@fornovia/domain/plans/summaries.js";
import { Badge } from "../../Components/Badge.js";
import { Card, Row, Section } from "../../Components/Layout.js";
import { Text } from "../../Components/Text.js";

function Entry({ submission, previous }) {
  const { kind, source, sentAt, createdAt, estimate, snapshot, remoteInquiryId } = submission;
  const status = submissionStatus(submission);
  const changes = previous ? planChanges(previous.snapshot.plan, snapshot.plan) : [];
  return (
    <Card gap="xs" role="article">
      <Row spread>
        <Text kind="strong">{versionName({ isRevision: kind === "revision", source })}</Text>
        <Badge status={status} label={PLAN_STATUSES[status]} />
      </Row>
      <Text kind="small" tone="muted">
        {formatInstant(sentAt ?? createdAt)} · {formatMoney(estimate.totalCents)}
      </Text>
      {changes.map((change) => (
        <Text key={change.label} kind="small">
          {formatChange(change)}
        </Text>
      ))}
      {remoteInquiryId && (
        <Text kind="small" tone="muted" selectable>
          Inquiry {remoteInquiryId}
        </Text>
      )}
    </Card>
  );
}

export function PlanHistory({ submissions }) {
  return (
    <Section title="History">
      {submissions
        .map((submission, at) => (
          <Entry key={submission.id} submission={submission} previous={submissions[at - 1]} />
        ))
        .reverse()}
    </Section>
  );
}
