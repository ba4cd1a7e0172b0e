import { backUp } from "../services/operations/backups.js";
import { openExisting, runCommand } from "./runCommand.js";

await runCommand(
  async (config) => `Backed up to ${await backUp(openExisting(config.dataDir), config)}`,
);
