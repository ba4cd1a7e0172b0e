import { currentInquiry, currentProposal, priceOf, stepOf } from "@fornovia/domain/deals/deal.js";
import { holdOf } from "@fornovia/domain/deals/holds.js";
import { formatDay, formatGuests, formatMoney, formatTimeRange } from "@fornovia/domain/format.js";
import { describeVenue } from "@fornovia/domain/plans/facts.js";
import { totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import {
  PLAN_HAS_MOVED,
  describeHeldUntil,
  describeWindow,
} from "@fornovia/domain/time/windows.js";
import { Button } from "../../../Components/Button.js";
import { Icon } from "../../../Components/Icon.js";
import { Card, Column, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useToday } from "../../../hooks/useToday.js";
import { FinalCountSheet } from "../Call/FinalCountSheet.js";
import { HoldSheet } from "./HoldSheet.js";
import { NudgeSheet } from "./NudgeSheet.js";
import { CancelSheet, CloseSheet } from "./StageSheets.js";

// Heads may be counted on the day, and reported after it.
const LATE_COUNT_DAYS = 7;

function Fact({ icon, tone, children }) {
  return (
    <Row top>
      <Icon name={icon} tone={tone ?? "muted"} size={19} />
      <Text kind="small" tone={tone} selectable grow>
        {children}
      </Text>
    </Row>
  );
}

function Validity({ proposal: { version, validUntil, acceptedAt }, today }) {
  const hasExpired = !acceptedAt && validUntil < today;
  const validity = `${hasExpired ? "expired after" : "is valid until"} ${formatDay(validUntil)}`;
  return (
    <Fact icon="file-document-outline" tone={hasExpired ? "crust" : undefined}>
      Proposal {version} {acceptedAt ? "is accepted" : validity}
    </Fact>
  );
}

function HoldNotice({ inquiry: { id, deal }, hold: { until, hasMoved }, onChange }) {
  const { adminApi } = useServices();
  const held = describeWindow(deal.reservation);
  return (
    <Notice
      tone="crust"
      icon="calendar-lock-outline"
      title={describeHeldUntil(until)}
      text={hasMoved ? `${PLAN_HAS_MOVED} You still hold ${held}.` : held}
    >
      <Button kind="outline" label={hasMoved ? "Move it" : "Extend"} onPress={onChange} />
      <Button kind="quiet" label="Release" onPress={() => adminApi.releaseHold(id)} />
    </Notice>
  );
}

/** The price and the event in a few lines, with what keeps a lead moving. */
export function Glance({ inquiry, onOpen }) {
  const { deal, plan } = inquiry;
  const { sheet, open } = useSheet({ inquiry, onOpen });
  const today = useToday();
  const price = priceOf(deal, inquiry);
  const isCurrent = currentInquiry(deal).id === inquiry.id;
  const isLead = isCurrent && !deal.booking && !deal.closedReason;
  const proposal = isCurrent && currentProposal(deal);
  const hold = isLead && holdOf(deal);
  const actions = [
    isLead && !hold && plan.date >= today && ["Hold this date", HoldSheet],
    isCurrent && stepOf(deal) === "proposed" && ["Nudge", NudgeSheet],
    isLead && ["Close lead", CloseSheet],
    inquiry.booked &&
      today <= addDays(plan.date, LATE_COUNT_DAYS) && ["Final count", FinalCountSheet],
    inquiry.booked && ["Cancel booking", CancelSheet],
  ].filter(Boolean);

  return (
    <Column gap="sm">
      <Card gap="sm" role="region" aria-label="At a glance">
        <Column gap="none">
          <Text kind="label" tone="muted">
            {totalLabel(price)}
          </Text>
          <Text kind="total">{formatMoney(price.totalCents)}</Text>
        </Column>
        <Fact icon="calendar-blank-outline">
          {formatDay(plan.date)}, {formatTimeRange(plan)}
        </Fact>
        <Fact icon="map-marker-outline">{describeVenue(plan)}</Fact>
        <Fact icon="account-group-outline">
          {formatGuests(plan)} · {plan.packageName}
        </Fact>
        {proposal && <Validity proposal={proposal} today={today} />}
      </Card>
      {hold && <HoldNotice inquiry={inquiry} hold={hold} onChange={() => open(HoldSheet)} />}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(([label, Sheet]) => (
            <Button key={label} grow kind="outline" label={label} onPress={() => open(Sheet)} />
          ))}
        </Row>
      )}
      {sheet}
    </Column>
  );
}
