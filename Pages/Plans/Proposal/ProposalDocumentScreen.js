import { AwaitingScreen } from "../../../Components/Remote.js";
import { useServices } from "../../../context/AppContext.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { DocumentFrame } from "../../Account/DocumentScreen.js";

/** A proposal's PDF, which the plan's key opens with no sign-in. */
export function ProposalDocumentScreen({ dossier: { plan, overview }, proposal }) {
  const { guestApi } = useServices();
  const file = useRemoteOnce(guestApi.proposalFileQuery(proposal, plan.planKey));
  const title = `Proposal ${proposal.version}: ${overview.title}`;
  return file.data ? (
    <DocumentFrame title={title} bytes={file.data} />
  ) : (
    <AwaitingScreen title={title} source={file} />
  );
}
