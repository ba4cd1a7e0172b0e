import { isRunningInExpoGo } from "expo";

const RETRY_MS = 3000;
const MAX_RETRIES = 3;

export function createWatchLink() {
  // Expo Go lacks the native module, and the library throws as soon as it is loaded there.
  if (isRunningInExpoGo()) return null;
  const { updateApplicationContext, watchEvents } = require("react-native-watch-connectivity");

  let context = null;
  let retries = 0;
  const push = () => context && updateApplicationContext(context);

  // Sending fails until the session has activated, and while the watch lacks the app.
  watchEvents.addListener(
    "application-context-error",
    () => retries++ < MAX_RETRIES && setTimeout(push, RETRY_MS),
  );
  watchEvents.addListener("installed", push);

  return {
    send(summary) {
      context = { summary: JSON.stringify(summary) };
      retries = 0;
      push();
    },
  };
}
