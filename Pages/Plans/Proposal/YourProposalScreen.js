import { isMessage } from "@fornovia/domain/deals/conversation.js";
import { findInquiry, proposalState } from "@fornovia/domain/deals/deal.js";
import { proposalChanges } from "@fornovia/domain/deals/proposalChanges.js";
import { formatLongDay } from "@fornovia/domain/format.js";
import { planRows } from "@fornovia/domain/plans/summaries.js";
import { Button } from "../../../Components/Button.js";
import { DetailRows } from "../../../Components/DetailRows.js";
import { Card, Column, Grid, Section } from "../../../Components/Layout.js";
import { Screen } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { QuoteCard } from "../../../Components/plan/QuoteCard.js";
import { useToday } from "../../../hooks/useToday.js";
import { MessagesRow } from "../DealRows.js";
import { useMarkRead } from "../useMarkRead.js";
import { ProposalActions } from "./ProposalActions.js";
import { Changes, Cover, Note, PicturedMenu } from "./ProposalParts.js";
import { ProposalStanding } from "./ProposalStanding.js";

/** One version of a proposal. It never turns into another while it is being read. */
export function YourProposalScreen({ dossier, proposal, navigation, route }) {
  const { deal, unread } = dossier;
  const { id, version, note, quote, terms, validUntil } = proposal;
  const { plan } = findInquiry(deal, proposal.inquiryId);
  const state = proposalState(deal, proposal, useToday());
  const changes = proposalChanges(deal, proposal);
  const needs = { label: "Dietary needs", value: deal.dietaryNeeds.join(", "), isStrong: true };
  useMarkRead(
    dossier.plan.id,
    unread.filter(({ proposalId }) => proposalId === id),
  );

  return (
    <Screen
      title={deal.proposals.length > 1 ? `Proposal ${version}` : "Your proposal"}
      width="page"
      action={
        <Button
          kind="quiet"
          icon="file-document-outline"
          label="PDF"
          onPress={() => navigation.navigate("ProposalDocument", route.params)}
        />
      }
      footer={<ProposalActions dossier={dossier} proposal={proposal} plan={plan} state={state} />}
    >
      <Grid least={420} gap="lg">
        <Column gap="lg">
          <Column gap="sm">
            <ProposalStanding dossier={dossier} proposal={proposal} state={state} />
            <Cover proposal={proposal} plan={plan} state={state} />
            {unread.some(isMessage) && <MessagesRow dossier={dossier} />}
            {note !== "" && <Note text={note} />}
          </Column>
          {changes && <Changes changes={changes} version={version} />}
          <PicturedMenu plan={plan} />
        </Column>
        <Column gap="lg">
          <Section title="The event">
            <DetailRows
              rows={[
                ...planRows(plan, { without: ["Package", "Dishes"] }),
                ...(needs.value ? [needs] : []),
              ]}
            />
          </Section>
          <Section title="Price">
            <QuoteCard quote={quote} basis="proposal" />
          </Section>
          <Section title="Terms">
            <Card gap="sm">
              {terms ? <Text selectable>{terms}</Text> : null}
              <Text kind="small" tone="muted">
                Valid until {formatLongDay(validUntil)}. Saying yes signs, pays and reserves
                nothing. We confirm the booking afterwards.
              </Text>
            </Card>
          </Section>
        </Column>
      </Grid>
    </Screen>
  );
}
