import { HOUR_MS } from "@fornovia/domain/time/durations.js";
import { mailBackupFailure } from "./backupAlerts.js";

const CHORES = {
  erasures: ({ erasure }) => erasure.finish(),
  signIns: ({ repo }) => repo.accounts.removeExpired(),
  backup: ({ backups }) => backups.backUpIfDue(),
  backupAlert: mailBackupFailure,
  // After the backup, which so keeps a copy of what this removes.
  uploads: ({ uploads }) => uploads.removeUnclaimed(),
};

/** Does the chores now and every hour. Returns its stop. */
export function startHousekeeping(services) {
  async function doChores() {
    for (const [chore, run] of Object.entries(CHORES)) {
      try {
        await run(services);
      } catch (error) {
        services.log.error({ error, chore }, "Housekeeping failed");
      }
    }
  }

  let round = doChores();
  const timer = setInterval(() => (round = round.then(doChores)), HOUR_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
