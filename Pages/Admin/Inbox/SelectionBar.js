import { MAX_DEALS_AT_ONCE } from "@fornovia/domain/deals/inbox.js";
import { formatCount } from "@fornovia/domain/format.js";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Footer } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useRequestId } from "../../../hooks/useRequestId.js";

const inquiries = (ids) => formatCount(ids.length, "inquiry", "inquiries");

const SKIPPED = {
  booked: "booked",
  revised: "revised since you chose",
  alreadyClosed: "closed already",
};

// A second try, after a lost reply, finds that they are all back already.
function describeRestored(restored, ids) {
  if (restored.length === 0) return "None of these is lost or junk now.";
  const others = restored.length < ids.length ? " The others weren't lost or junk." : "";
  return `${inquiries(restored)} restored.${others}`;
}

function useRestore(onDone) {
  const { adminApi } = useServices();
  const toast = useToast();
  return async (ids) => {
    const { restored } = await adminApi.undoClose(ids);
    toast(describeRestored(restored, ids));
    onDone();
  };
}

/** What can be done with the `chosen` rows. `onDone` gets the outcome of a closing. */
export function SelectionBar({ filter, chosen, onChoose, onDone }) {
  const { adminApi } = useServices();
  const toast = useToast();
  const idOf = useRequestId();
  const restore = useRestore(onDone);
  const disabled = chosen.length === 0;

  async function chooseAll() {
    const { ids, hasMore } = await adminApi.inboxIds(filter);
    if (hasMore) toast(`Selected the first ${MAX_DEALS_AT_ONCE}, which is the most at a time.`);
    onChoose(ids);
  }

  const closer = (reason) => async () => {
    const request = { ids: chosen, reason };
    onDone({ reason, ...(await adminApi.closeLeads({ ...request, requestId: idOf(request) })) });
  };

  return (
    <Footer>
      <Row wrap spread>
        <Text kind="strong" role="status">
          {chosen.length} selected
        </Text>
        <Button kind="quiet" label="Select all" onPress={chooseAll} />
      </Row>
      <Row wrap>
        {["closed", "junk"].includes(filter.stage) ? (
          <Button
            grow
            kind="outline"
            label="Restore"
            disabled={disabled}
            onPress={() => restore(chosen)}
          />
        ) : (
          <Button
            grow
            kind="outline"
            label="Mark as lost"
            disabled={disabled}
            onPress={closer("lost")}
          />
        )}
        {filter.stage !== "junk" && (
          <Button
            grow
            kind="outline"
            label="Mark as junk"
            disabled={disabled}
            onPress={closer("junk")}
          />
        )}
      </Row>
    </Footer>
  );
}

/** Says what a closing did and what it skipped, and stays until it is undone or dismissed. */
export function ClosingOutcome({ outcome, onDone }) {
  const restore = useRestore(onDone);
  const { reason, closed } = outcome;
  const skipped = Object.entries(SKIPPED)
    .filter(([name]) => outcome[name].length > 0)
    .map(([name, cause]) => `Skipped ${inquiries(outcome[name])}: ${cause}.`);
  return (
    <Footer>
      <Notice
        tone={skipped.length > 0 ? "crust" : "basil"}
        title={`${inquiries(closed)} marked as ${reason}`}
        text={["No mail went.", ...skipped].join(" ")}
      >
        {closed.length > 0 && (
          <Button kind="outline" label="Undo" onPress={() => restore(closed)} />
        )}
        <Button kind="quiet" label="Dismiss" onPress={onDone} />
      </Notice>
    </Footer>
  );
}
