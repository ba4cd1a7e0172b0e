import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

const scriptOf = (name) => `server/commands/${name}.js`;

export const runNode = async (args, env) =>
  (await promisify(execFile)(process.execPath, args, { env })).stdout.trim();

/** Runs one of the operator's commands with a server's settings, and gives what it printed. */
export const runCommand = ({ env }, name, ...args) => runNode([scriptOf(name), ...args], env);

/** Gives the new backup's folder. */
export const backUp = async (server) =>
  (await runCommand(server, "backup")).replace("Backed up to ", "");

/** Starts a command, and kills it at `moment` unless it has ended by then. */
export async function killCommand({ env }, moment, name, ...args) {
  const child = spawn(process.execPath, [scriptOf(name), ...args], { env, stdio: "ignore" });
  const exit = once(child, "exit");
  await Promise.race([moment, exit]);
  child.kill("SIGKILL");
  await exit;
}
