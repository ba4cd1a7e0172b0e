import { versionName } from "@fornovia/domain/deals/changes.js";
import { isMessage } from "@fornovia/domain/deals/conversation.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { Section } from "../../Components/Layout.js";
import { Timeline } from "../../Components/plan/Timeline.js";
import { useBusiness } from "../../hooks/useBusiness.js";

const STATES = { pending: "Waiting to send", failed: "Not sent" };

/** The deal's timeline without its messages, and after it the versions in the outbox. */
export function PlanHistory({ dossier: { deal, commands } }) {
  const { businessName } = useBusiness();
  const happenings = deal?.timeline.filter((entry) => !isMessage(entry)) ?? [];
  const unsent = commands
    .filter(({ type }) => type === "send")
    .map(({ state, body }, at) => ({
      kind: "inquiry",
      text: `${versionName({ revisionOf: deal || at > 0 })}\n${describePrice(body.estimate)}`,
      note: STATES[state],
    }));
  return (
    <Section title="History">
      <Timeline
        entries={[...happenings, ...unsent]}
        names={{ guest: "You", caterer: businessName }}
      />
    </Section>
  );
}
