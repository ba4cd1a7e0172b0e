import { formatInstant } from "./format.js";

/** The state of the backups in words, for Admin and for the mail about a failure. */
export function describeBackups({ isDaily, lastBackupAt, failure }) {
  const last = lastBackupAt
    ? `Last backup: ${formatInstant(lastBackupAt)} Eastern.`
    : "There is no backup yet.";
  if (failure) {
    return {
      title: "Backups are failing",
      lines: [failure.problem, last, "Please tell whoever runs your server."],
    };
  }
  return { title: isDaily ? "Daily backups are on" : "Daily backups are off", lines: [last] };
}
