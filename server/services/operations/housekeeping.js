import { backUp, listBackups } from "./backups.js";

const HOUR_MS = 3_600_000;

/** Tidies up now and every hour, and makes the day's backup if there is none. Returns its stop. */
export function startHousekeeping(db, { config, log, repo, erasure, uploads }) {
  async function backUpDaily() {
    if (config.backupsKept === 0) return;
    const today = new Date().toISOString().slice(0, 10);
    if ((await listBackups(config.backupDir)).some((name) => name.startsWith(today))) return;
    log.info({ folder: await backUp(db, config) }, "Backed up");
  }

  async function doChores() {
    for (const chore of [
      erasure.finish,
      repo.accounts.removeExpired,
      uploads.removeUnclaimed,
      backUpDaily,
    ]) {
      try {
        await chore();
      } catch (error) {
        log.error({ error, chore: chore.name }, "Housekeeping failed");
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
