import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { versionName } from "@fornovia/domain/deals/changes.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { Section } from "../../Components/Layout.js";
import { Timeline } from "../../Components/plan/Timeline.js";
import { useCatalog } from "../../hooks/useCatalog.js";

const STATES = { pending: "Waiting to send", failed: "Not sent" };

/** The deal's timeline, and after it what is still in the outbox. */
export function PlanHistory({ dossier: { deal, commands } }) {
  const { businessName } = useCatalog("settings").data ?? DEFAULT_SETTINGS;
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
        entries={[...(deal?.timeline ?? []), ...unsent]}
        names={{ guest: "You", caterer: businessName }}
      />
    </Section>
  );
}
