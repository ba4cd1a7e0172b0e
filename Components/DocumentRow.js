import { formatDay } from "@fornovia/domain/format.js";
import { DOCUMENT_KINDS } from "@fornovia/domain/labels.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { useNavigation } from "@react-navigation/native";
import { ListRow } from "./ListRow.js";
import { ProposalBadge } from "./plan/ProposalBadge.js";

export function DocumentRow({ document: { id, title, kind, createdAt, proposalState }, action }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="file-document-outline"
      tone="crust"
      title={title}
      detail={`${DOCUMENT_KINDS[kind]} · ${formatDay(easternDay(createdAt))}`}
      action={action}
      onPress={() => navigation.navigate("Document", { id })}
    >
      {proposalState && <ProposalBadge state={proposalState} />}
    </ListRow>
  );
}
