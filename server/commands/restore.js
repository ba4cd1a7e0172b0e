import { SetupError } from "../errors.js";
import { listBackups, withBackupsLocked } from "../services/operations/backupFolders.js";
import { claimDataDir } from "../services/operations/dataFolder.js";
import { restore } from "../services/operations/restore.js";
import { runCommand } from "./runCommand.js";

const USAGE = "Usage: npm run restore -- <backup folder> [--replace] [--skip-damaged]";
const FLAGS = ["--replace", "--skip-damaged"];

await runCommand(async (config, words) => {
  const [replace, skipDamaged] = FLAGS.map((flag) => words.includes(flag));
  const [backup, ...unknown] = words.filter((word) => !FLAGS.includes(word));
  if (!backup || unknown.length > 0) {
    const folders = listBackups(config.backupDir).map(({ folder }) => folder);
    throw new SetupError([USAGE, ...folders].join("\n"));
  }

  const release = await claimDataDir(config.dataDir);
  const { skipped, setAside } = await withBackupsLocked(config, () =>
    restore(backup, config.dataDir, { replace, skipDamaged }),
  ).finally(release);
  return [
    `Restored into ${config.dataDir}`,
    ...skipped.map((file) => `Left out ${file}`),
    ...(setAside ? [`What it replaced is in ${setAside}. Delete that once all is well.`] : []),
  ].join("\n");
});
