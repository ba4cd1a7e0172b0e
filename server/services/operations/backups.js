import { formatCount } from "@fornovia/domain/format.js";
import { SetupError } from "../../errors.js";
import { ifThereIsRoom, isDiskFull } from "../../fullDisk.js";
import { listBackups, retireOldBackups, withBackupsLocked } from "./backupFolders.js";
import { makeBackup } from "./makeBackup.js";

const now = () => new Date().toISOString();

const lostUploads = (count) =>
  new SetupError(
    `The server has lost ${formatCount(count, "uploaded file")}, which only older backups can hold.`,
  );

function causeOf(error) {
  if (error instanceof SetupError) return error.message;
  if (isDiskFull(error)) return "The disk is full, or can't be written to.";
  if (/^SQLITE_CORRUPT/.test(error.code)) return "The database is damaged.";
  return `A file or folder couldn't be used (${error.code ?? error.name}).`;
}

export function createBackups(services) {
  const { config, log, repo } = services;
  let unsavedFailure = null;

  const lastBackupAt = () => listBackups(config.backupDir).findLast(({ at }) => at <= now())?.at;

  function currentFailure() {
    const failure = unsavedFailure ?? repo.storage.backupFailure();
    return failure && failure.at >= (lastBackupAt() ?? "") ? failure : null;
  }

  function saveFailure(failure) {
    unsavedFailure = ifThereIsRoom(() => repo.storage.saveBackupFailure(failure)) ? null : failure;
  }

  function noteProblem(problem, earlier) {
    const isMailed = problem === earlier?.problem && earlier.isMailed;
    saveFailure({ problem, since: earlier?.since ?? now(), at: now(), isMailed });
  }

  /** Gives the new `folder` and the uploads that are `lost` to it, a `problem`, or both. */
  async function backUpIf(isWanted) {
    const earlier = currentFailure();
    let outcome = {};
    try {
      await withBackupsLocked(config, async () => {
        if (isWanted()) outcome = await makeBackup(services);
        await retireOldBackups(config);
      });
      if (outcome.folder) log.info(outcome, "Backed up");
      if (outcome.lost?.length > 0) throw lostUploads(outcome.lost.length);
    } catch (error) {
      log.error({ error }, "A backup failed");
      outcome.problem = causeOf(error);
      noteProblem(outcome.problem, earlier);
    }
    return outcome;
  }

  const isDaily = config.backupsKept > 0;
  const isDue = () => isDaily && !lastBackupAt()?.startsWith(now().slice(0, 10));

  return {
    backUpNow: () => backUpIf(() => true),
    backUpIfDue: () => backUpIf(isDue),

    /** Reads one row and one folder's names, so any screen may ask. */
    status() {
      const failure = currentFailure();
      return {
        isDaily,
        lastBackupAt: lastBackupAt() ?? null,
        failure: failure && { problem: failure.problem, since: failure.since },
      };
    },
    hasUnmailedFailure: () => currentFailure()?.isMailed === false,
    noteFailureMailed: () => saveFailure({ ...currentFailure(), isMailed: true }),
  };
}
