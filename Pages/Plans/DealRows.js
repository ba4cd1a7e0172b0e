import { isMessage, messagesOf } from "@fornovia/domain/deals/conversation.js";
import { useNavigation } from "@react-navigation/native";
import { Column, Row } from "../../Components/Layout.js";
import { ListRow } from "../../Components/ListRow.js";
import { ContactButtons } from "../../Components/plan/ContactButtons.js";
import { UnreadBadge } from "../../Components/plan/PlanRow.js";
import { useSession } from "../../hooks/useSession.js";
import { ProposalRow } from "./Proposal/ProposalRow.js";

export function MessagesRow({ dossier: { plan, deal, unread } }) {
  const navigation = useNavigation();
  const last = messagesOf(deal).at(-1);
  const unreadCount = unread.filter(isMessage).length;
  return (
    <ListRow
      icon="message-text-outline"
      title="Messages"
      detail={
        last
          ? `${last.actor === "guest" ? "You: " : ""}${last.text.replace(/\n+/g, " ")}`
          : "Ask us anything about your event"
      }
      detailLines={3}
      onPress={() => navigation.navigate("Messages", { planId: plan.id })}
    >
      {unreadCount > 0 && <UnreadBadge count={unreadCount} />}
    </ListRow>
  );
}

function DocumentsRow({ email }) {
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <ListRow
      icon="folder-lock-outline"
      tone="sky"
      title="Your documents"
      detail={
        user?.email === email
          ? "Invoices and contracts are in your account"
          : `Sign in as ${email} for invoices and contracts`
      }
      onPress={() => navigation.navigate("Account")}
    />
  );
}

/** The ways into a deal: its messages, its proposals and documents, and a call or a mail. */
export function DealRows({ dossier, children }) {
  const { deal, overview } = dossier;
  const { booking, email, proposals, reference } = deal;
  const current = proposals.filter(({ id }) =>
    [deal.proposal.id, booking?.proposalId].includes(id),
  );
  const subject = overview.title + (reference ? ` (reference ${reference})` : "");
  return (
    <Column gap="sm">
      <MessagesRow dossier={dossier} />
      {current.reverse().map((proposal) => (
        <ProposalRow key={proposal.id} dossier={dossier} proposal={proposal} />
      ))}
      {booking && email !== "" && <DocumentsRow email={email} />}
      {children}
      <Row wrap>
        <ContactButtons mail={{ subject }} />
      </Row>
    </Column>
  );
}
