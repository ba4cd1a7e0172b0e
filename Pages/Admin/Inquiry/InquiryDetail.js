import { baselineFor, versionName } from "@fornovia/domain/deals/changes.js";
import { findInquiry, quoteOf } from "@fornovia/domain/deals/deal.js";
import { preferencesWith } from "@fornovia/domain/deals/dietaryNeeds.js";
import { formatInstant } from "@fornovia/domain/format.js";
import { Button } from "../../../Components/Button.js";
import { Column, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { ChangeList } from "../../../Components/plan/ChangeList.js";
import { PlanFacts } from "../../../Components/plan/PlanFacts.js";
import { QuoteCard } from "../../../Components/plan/QuoteCard.js";
import { ClashNotice } from "./ClashNotice.js";
import { ContactCard } from "./ContactCard.js";
import { Conversation } from "./Conversation.js";
import { DietaryNeeds } from "./DietaryNeeds.js";
import { MailProblems } from "./MailProblems.js";
import { Paperwork } from "./Paperwork.js";
import { PrivateNotes } from "./PrivateNotes.js";
import { VersionBadge, VersionNotices, Versions } from "./Versions.js";

function Changes({ inquiry: { id, deal, booked, changes }, onOpen }) {
  const baseline = baselineFor(deal, findInquiry(deal, id));
  if (!baseline || booked) return null;
  return (
    <Section
      title="What changed"
      hint={baseline.booked && "Compared with the booking."}
      action={<Button kind="quiet" label="See it before" onPress={() => onOpen(baseline.id)} />}
    >
      <ChangeList changes={changes} />
    </Section>
  );
}

export function InquiryDetail({ inquiry, action, onOpen }) {
  const { deal, plan, createdAt } = inquiry;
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
          <VersionBadge deal={deal} version={inquiry} />
          <Text kind="small" tone="muted" selectable>
            {deal.reference} · {versionName(inquiry)} · {formatInstant(createdAt)}
          </Text>
        </Row>
        <VersionNotices inquiry={inquiry} onOpen={onOpen} />
        <ClashNotice clashes={inquiry.clashes} />
        <MailProblems problems={inquiry.mailProblems} />
      </Column>
      <Changes inquiry={inquiry} onOpen={onOpen} />
      <ContactCard inquiry={inquiry} />
      <Conversation key={deal.id} inquiry={inquiry} />
      <DietaryNeeds inquiry={inquiry} />
      <PlanFacts plan={plan} preferences={preferencesWith([], plan)} />
      <Section title="Price">
        <QuoteCard {...quoteOf(deal, inquiry)} seenTotalCents={inquiry.seenTotalCents} />
      </Section>
      <PrivateNotes inquiry={inquiry} />
      <Paperwork inquiry={inquiry} />
      <Versions inquiry={inquiry} onOpen={onOpen} />
    </>
  );
}
