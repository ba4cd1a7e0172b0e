import { baselineFor, versionName } from "@fornovia/domain/deals/changes.js";
import { findInquiry, quoteOf } from "@fornovia/domain/deals/deal.js";
import { preferencesWith } from "@fornovia/domain/deals/dietaryNeeds.js";
import { formatInstant } from "@fornovia/domain/format.js";
import { useState } from "react";
import { Badge } from "../../../Components/Badge.js";
import { Button, IconButton } from "../../../Components/Button.js";
import { Column, Row, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { ChangeList } from "../../../Components/plan/ChangeList.js";
import { PlanFacts } from "../../../Components/plan/PlanFacts.js";
import { QuoteCard } from "../../../Components/plan/QuoteCard.js";
import { callPhone } from "../../../utils/contactLinks.js";
import { AddressRequest } from "./AddressRequest.js";
import { BookingChecklist } from "./BookingChecklist.js";
import { ClashNotice } from "./ClashNotice.js";
import { ContactCard } from "./ContactCard.js";
import { Conversation } from "./Conversation.js";
import { DietaryNeeds } from "./DietaryNeeds.js";
import { Glance } from "./Glance.js";
import { MailProblems } from "./MailProblems.js";
import { OtherEvents } from "./OtherEvents.js";
import { Paperwork } from "./Paperwork.js";
import { PrivateNotes } from "./PrivateNotes.js";
import { VersionNotices } from "./VersionNotices.js";
import { VersionBadge, Versions } from "./Versions.js";

const AT_A_GLANCE = ["Date", "Time", "Venue", "Guests", "Package"];

function Changes({ inquiry: { id, deal, booked, changes }, onOpen }) {
  const baseline = baselineFor(deal, findInquiry(deal, id));
  if (!baseline || booked || deal.closedReason) return null;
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

function Heading({ inquiry, action }) {
  const { deal, plan, createdAt } = inquiry;
  return (
    <Column gap="xs">
      <Row top>
        <Column gap="none" grow>
          <Text kind="title" level={2}>
            {deal.contact.name}
          </Text>
          <Text kind="strong">{plan.title}</Text>
        </Column>
        {deal.contact.phone !== "" && (
          <IconButton
            label={`Call ${deal.contact.name}`}
            icon="phone-outline"
            tone="basil"
            onPress={() => callPhone(deal.contact.phone)}
          />
        )}
        {action}
      </Row>
      <Row wrap role="group" aria-label="Status">
        <VersionBadge deal={deal} version={inquiry} />
        {deal.unreadCount > 0 && <Badge isLoud label={`${deal.unreadCount} unread`} />}
        <Text kind="small" tone="muted" selectable>
          {deal.reference} · {versionName(inquiry)} · {formatInstant(createdAt)}
        </Text>
      </Row>
    </Column>
  );
}

/** With `hasRoom`, what was asked for stands beside what has happened since. */
export function InquiryDetail({ inquiry, hasRoom, action, onOpen }) {
  const { deal, plan } = inquiry;
  const [openedUnread] = useState(deal.unreadCount > 0);
  const news = (
    <>
      <VersionNotices inquiry={inquiry} onOpen={onOpen} />
      <ClashNotice clashes={deal.closedReason ? [] : inquiry.clashes} />
      <MailProblems problems={inquiry.mailProblems} />
      <AddressRequest inquiry={inquiry} />
    </>
  );
  const changes = <Changes inquiry={inquiry} onOpen={onOpen} />;
  const glance = <Glance inquiry={inquiry} onOpen={onOpen} />;
  const conversation = <Conversation key={deal.id} inquiry={inquiry} />;
  const checklist = <BookingChecklist inquiry={inquiry} />;
  const details = (
    <>
      <DietaryNeeds inquiry={inquiry} />
      <PlanFacts plan={plan} preferences={preferencesWith([], plan)} without={AT_A_GLANCE} />
      <Section title="Price">
        <QuoteCard {...quoteOf(deal, inquiry)} seenTotalCents={inquiry.seenTotalCents} />
      </Section>
    </>
  );
  const records = (
    <>
      <ContactCard inquiry={inquiry} />
      <PrivateNotes inquiry={inquiry} />
      <Paperwork inquiry={inquiry} />
      <Versions inquiry={inquiry} onOpen={onOpen} />
      <OtherEvents inquiry={inquiry} onOpen={onOpen} />
    </>
  );

  return (
    <Column>
      <Heading inquiry={inquiry} action={action} />
      {hasRoom ? (
        <Row top gap="md">
          <Column grow>
            {glance}
            {changes}
            {checklist}
            {details}
          </Column>
          <Column grow>
            {news}
            {conversation}
            {records}
          </Column>
        </Row>
      ) : (
        <Column>
          {openedUnread && conversation}
          {news}
          {changes}
          {glance}
          {checklist}
          {!openedUnread && conversation}
          {details}
          {records}
        </Column>
      )}
    </Column>
  );
}
