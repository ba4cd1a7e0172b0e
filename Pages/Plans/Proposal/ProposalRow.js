import { proposalState } from "@fornovia/domain/deals/deal.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../../Components/Badge.js";
import { ListRow } from "../../../Components/ListRow.js";
import { ProposalBadge } from "../../../Components/plan/ProposalBadge.js";
import { useToday } from "../../../hooks/useToday.js";

export function ProposalRow({ dossier: { plan, deal, unread }, proposal }) {
  const navigation = useNavigation();
  const { id, version, quote } = proposal;
  return (
    <ListRow
      icon="file-document-outline"
      tone="crust"
      title={`Proposal ${version}`}
      detail={describePrice({ ...quote, basis: "proposal" })}
      onPress={() =>
        navigation.navigate("YourProposal", { planId: plan.id, version }, { pop: true })
      }
    >
      <ProposalBadge state={proposalState(deal, proposal, useToday())} />
      {unread.some(({ proposalId }) => proposalId === id) && <Badge isLoud label="Unread" />}
    </ListRow>
  );
}
