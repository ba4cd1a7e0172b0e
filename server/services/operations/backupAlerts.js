import { ifThereIsRoom } from "../../fullDisk.js";

/** Mails the caterers about a failure of the backups, once for as long as it stays the same. */
export async function mailBackupFailure({ repo, live, backups, notices }) {
  if (!backups.hasUnmailedFailure()) return;
  live.tellCaterers();
  const alert = notices.backupAlert(backups.status());

  const isQueued = ifThereIsRoom(() => repo.transaction(() => notices.toCaterers(alert)));
  // The likeliest failure is a full disk, where nothing can be queued.
  if (!isQueued) await notices.sendNow(repo.accounts.catererEmails(), alert);
  if (backups.hasUnmailedFailure()) backups.noteFailureMailed();
}
