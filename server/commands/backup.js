import { SetupError } from "../errors.js";
import { createLog } from "../log.js";
import { createBackups } from "../services/operations/backups.js";
import { openExisting, runCommand } from "./runCommand.js";

await runCommand(async (config) => {
  const repo = openExisting(config.dataDir);
  const backups = createBackups({ config, repo, log: createLog("silent") });
  const { folder, lost = [], problem } = await backups.backUpNow();
  const result = folder ? `Backed up to ${folder}` : `No backup was made in ${config.backupDir}`;
  if (problem) throw new SetupError([result, problem, ...lost].join("\n"));
  return result;
});
