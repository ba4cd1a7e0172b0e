import { formatDay, formatGuests } from "@fornovia/domain/format.js";
import { describePrice } from "@fornovia/domain/prices/quoteRows.js";
import { useNavigation } from "@react-navigation/native";
import { Button } from "../../Components/Button.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { mayStillGo } from "../../stores/selectors.js";
import { stepAtFault } from "../Builder/steps.js";

const TITLES = {
  send: { pending: "Waiting to send", failed: "This wasn't sent" },
  message: { pending: "Your message is waiting to send", failed: "Your message wasn't sent" },
  accept: { pending: "Your yes is waiting to send", failed: "Your yes didn't go through" },
  withdraw: {
    pending: "Your withdrawal is waiting to send",
    failed: "Your withdrawal didn't go through",
  },
};

/** Why one of a plan's commands is still in the outbox. */
export function reasonUnsent(command, { plan, commands }) {
  if (command.state === "failed") return command.failure.message;
  const ahead = commands.slice(0, commands.indexOf(command));
  if (ahead.some(({ failure }) => failure?.isTemporary)) {
    return "It goes once the one before it is sent, or taken back.";
  }
  return plan.isVisit
    ? "It goes by itself once you are connected. Leave this tab open until then."
    : "It is saved on this device, and goes by itself when the app is open and connected.";
}

/** Retry, where that can help, and taking the command back. */
export function UnsentActions({ command, kind, children }) {
  const { following, sending } = useStores();
  const toast = useToast();
  const { id, type, state, mayHaveArrived } = command;
  const isSettled = !mayStillGo(command) && (type === "accept" || type === "withdraw");

  async function drop() {
    await sending.drop(command);
    if (!mayHaveArrived || state === "failed") return;
    toast("It won't be sent again, though it may already have reached us.");
    following.refresh();
  }

  return (
    <>
      {state === "failed" && !isSettled && (
        <Button kind={kind} label="Retry" onPress={() => sending.retry(id)} />
      )}
      {children}
      <Button
        kind={kind ?? "outline"}
        label={isSettled ? "Dismiss" : "Don't send"}
        onPress={drop}
      />
    </>
  );
}

function EditFailedVersion({ command: { planId, failure } }) {
  const { plans } = useStores();
  const navigation = useNavigation();

  function edit() {
    if (failure.fields) plans.update(planId, { step: stepAtFault(failure.fields) });
    navigation.navigate("Builder", { planId });
  }

  return <Button kind="outline" label="Edit" onPress={edit} />;
}

/** Enough of a command to tell it from another that waits. */
function Contents({ plan, estimate, text }) {
  if (!plan) return text ? <Text selectable>“{text}”</Text> : null;
  return (
    <Text kind="label">
      {formatDay(plan.date)}, {formatGuests(plan)}
      {"\n"}
      {describePrice(estimate)}
    </Text>
  );
}

/** A command that waits in the outbox, failed or was refused. */
export function Unsent({ command, dossier }) {
  const { type, state, body } = command;
  const isFailed = state === "failed";
  return (
    <Notice
      {...(isFailed ? { tone: "tomato" } : { tone: "crust", icon: "clock-outline" })}
      title={TITLES[type][isFailed ? "failed" : "pending"]}
      text={reasonUnsent(command, dossier)}
      detail={<Contents {...body} />}
    >
      {!dossier.isReadOnly && (
        <UnsentActions command={command}>
          {isFailed && type === "send" && <EditFailedVersion command={command} />}
        </UnsentActions>
      )}
    </Notice>
  );
}
