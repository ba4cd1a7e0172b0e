import { SetupError } from "../errors.js";
import { restore } from "../services/operations/backups.js";
import { runCommand } from "./runCommand.js";

await runCommand(async ({ dataDir }, [backup]) => {
  if (!backup) throw new SetupError("Usage: npm run restore -- <backup folder>");
  await restore(backup, dataDir);
  return `Restored into ${dataDir}`;
});
