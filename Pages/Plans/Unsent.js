import { Button } from "../../Components/Button.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { useStores } from "../../context/AppContext.js";
import { useToast } from "../../context/ToastContext.js";
import { mayStillGo } from "../../stores/selectors.js";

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

/** A command that waits in the outbox, failed or was refused. `onEdit` opens a failed version. */
export function Unsent({ command, dossier, onEdit }) {
  const { type, state, body } = command;
  const isFailed = state === "failed";
  return (
    <Notice
      {...(isFailed ? { tone: "tomato" } : { tone: "crust", icon: "clock-outline" })}
      title={TITLES[type][isFailed ? "failed" : "pending"]}
      text={reasonUnsent(command, dossier)}
      detail={body.text ? <Text selectable>“{body.text}”</Text> : null}
    >
      {!dossier.isReadOnly && (
        <UnsentActions command={command}>
          {isFailed && type === "send" && <Button kind="outline" label="Edit" onPress={onEdit} />}
        </UnsentActions>
      )}
    </Notice>
  );
}
