// Sentry is large, so a browser fetches it only when there is a crash to report.
export function createCrashReports(dsn) {
  let isEnabled = false;
  let starting;

  async function report(error) {
    if (!isEnabled || !error) return;
    // Failing to fetch the reporter is the one error with nowhere to go.
    starting ??= import("./sentry.js").then(
      ({ startSentry }) => startSentry(dsn, () => isEnabled),
      () => (starting = null),
    );
    (await starting)?.(error);
  }

  window.addEventListener("error", (event) => report(event.error));
  window.addEventListener("unhandledrejection", (event) => report(event.reason));

  return {
    isAvailable: Boolean(dsn),
    setEnabled(wanted) {
      isEnabled = Boolean(dsn) && wanted;
    },
    report,
  };
}
