import { captureException, init } from "@sentry/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";

const SAFE_PARTS = [
  "event_id",
  "timestamp",
  "level",
  "platform",
  "release",
  "environment",
  "sdk",
  "debug_meta",
];

const placeInCode = ({ filename, function: name, lineno, colno, in_app }) => ({
  filename: filename?.split(/[?#]/)[0],
  function: name,
  lineno,
  colno,
  in_app,
});

// Any message could quote what someone typed, so a report is rebuilt from a list of safe parts.
const withoutPersonalData = ({ exception, ...event }) => ({
  ...Object.fromEntries(SAFE_PARTS.map((part) => [part, event[part]])),
  contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
  exception: {
    values: exception.values.map(({ type, mechanism, stacktrace }) => ({
      type,
      mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      stacktrace: stacktrace && { frames: stacktrace.frames?.map(placeInCode) },
    })),
  },
});

/** Starts Sentry, and returns the function that reports an error. */
export function startSentry(dsn, isEnabled) {
  init({
    dsn,
    release: Constants.expoConfig.extra.release,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // The native layer sends crashes and freezes itself, past the scrubbing and the person's choice.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => name !== "Breadcrumbs"),
    beforeSend: (event) => (isEnabled() && event.exception ? withoutPersonalData(event) : null),
  });
  return captureException;
}
