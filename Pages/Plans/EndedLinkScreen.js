import { EmptyState } from "../../Components/EmptyState.js";
import { Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Screen } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { ContactButtons } from "../../Components/plan/ContactButtons.js";
import { useSaved } from "../../hooks/useSaved.js";
import { PlanChores } from "./PlanChores.js";
import { Unsent } from "./Unsent.js";

export const GET_A_NEW_LINK =
  "Use the link in our latest mail, or ask whoever shared the plan for a new one.";

export function DeadLink({ title, hint }) {
  return (
    <EmptyState icon="link-variant-off" title={title} hint={hint}>
      <Row wrap>
        <ContactButtons mail={{ subject: "A link to my plan" }} />
      </Row>
    </EmptyState>
  );
}

/** Nothing of the deal, only the guest's own words that never went. */
export function EndedLinkScreen({ dossier }) {
  const { plan, commands } = dossier;
  const typed = useSaved((state) => state.conversations[plan.id]?.typed);
  return (
    <Screen title="Plan">
      <DeadLink title="This link has ended" hint={GET_A_NEW_LINK} />
      {commands.map((command) => (
        <Unsent key={command.id} command={command} dossier={dossier} />
      ))}
      {typed ? (
        <Notice tone="muted" title="You were writing" detail={<Text selectable>“{typed}”</Text>} />
      ) : null}
      <PlanChores plan={plan} />
    </Screen>
  );
}
