import { describeBackups } from "@fornovia/domain/backups.js";
import { ifThereIsRoom } from "../../fullDisk.js";

/** Mails the caterers about a failure of the backups, once for as long as it stays the same. */
export async function mailBackupFailure({ config, repo, live, backups, mailer, mailQueue }) {
  if (!backups.hasUnmailedFailure()) return;
  live.tellCaterers();
  const { title: subject, lines } = describeBackups(backups.status());
  const body = [...lines, `${config.publicUrl}/admin`].join("\n\n");
  const caterers = repo.accounts.catererEmails();

  const isQueued = ifThereIsRoom(() =>
    repo.transaction(() => {
      for (const recipient of caterers) {
        mailQueue.add({ audience: "caterer", recipient, replyTo: recipient, subject, body });
      }
    }),
  );
  // The likeliest failure is a full disk, where nothing can be queued.
  if (!isQueued) await mailer.send({ to: caterers, subject, text: body });
  if (backups.hasUnmailedFailure()) backups.noteFailureMailed();
}
