import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const EXPO = fileURLToPath(import.meta.resolve("expo/bin/cli"));
const NO_INTERNET = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

export const startExpo = (args, { env, ...options } = {}) =>
  spawn(process.execPath, [EXPO, ...args], {
    stdio: "inherit",
    env: { ...process.env, ...NO_INTERNET, ...env },
    ...options,
  });

export async function runExpo(args, options) {
  const [code] = await once(startExpo(args, options), "exit");
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed.`);
}
