import { execFile } from "node:child_process";
import { promisify } from "node:util";

export const runNode = async (args, env) =>
  (await promisify(execFile)(process.execPath, args, { env })).stdout.trim();

/** Runs one of the operator's commands with a server's settings, and gives what it printed. */
export const runCommand = ({ env }, name, ...args) =>
  runNode([`server/commands/${name}.js`, ...args], env);
