import { backUp } from "../services/backups.js";
import { openExisting, runCommand } from "./runCommand.js";

await runCommand(
  async (config) => `Backed up to ${await backUp(openExisting(config.dataDir), config)}`,
);
