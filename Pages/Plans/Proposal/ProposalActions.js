import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Grid, Row } from "../../../Components/Layout.js";
import { useDealActions } from "../useDealActions.js";
import { YesSheet } from "./YesSheet.js";

/** The proposal's footer. */
export function ProposalActions({ dossier, proposal, plan, state }) {
  const { deal, decision } = dossier;
  const { actions, sheet } = useDealActions(dossier);
  const [isAccepting, setIsAccepting] = useState(false);
  const hasNewer = proposal.id !== deal.proposal.id;
  const takesYes = state === "open" && !decision;

  const mainAction = [
    takesYes && { label: "I'd like to book", onPress: () => setIsAccepting(true) },
    state === "expired" && actions.renew,
    hasNewer && { ...actions.readProposal, label: `Read proposal ${deal.proposal.version}` },
  ].find(Boolean);

  return (
    <>
      <Grid least={300} gap="xs">
        {mainAction && <Button {...mainAction} />}
        <Row>
          <Button grow kind="quiet" {...actions.write} label="Ask a question" />
          {actions.revise && <Button grow kind="quiet" {...actions.revise} label="Make a change" />}
        </Row>
      </Grid>
      {takesYes && isAccepting && (
        <YesSheet
          dossier={dossier}
          proposal={proposal}
          plan={plan}
          onClose={() => setIsAccepting(false)}
        />
      )}
      {sheet}
    </>
  );
}
