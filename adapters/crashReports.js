import { startSentry } from "./sentry.js";

export function createCrashReports(dsn) {
  let isEnabled = false;
  let capture;

  return {
    isAvailable: Boolean(dsn),
    setEnabled(wanted) {
      isEnabled = Boolean(dsn) && wanted;
      if (isEnabled) capture ??= startSentry(dsn, () => isEnabled);
    },
    report: (error) => capture?.(error),
  };
}
