import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

const EXPO = fileURLToPath(import.meta.resolve("expo/bin/cli"));
const NO_INTERNET = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
// .env holds a phone build's settings, and must not point the web app or a test at that server.
const NO_PHONE_SETTINGS = { EXPO_NO_DOTENV: "1" };

export const TREE_SHAKING = {
  EXPO_UNSTABLE_TREE_SHAKING: "1",
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
};

export const startExpo = (args, { env, ...options } = {}) =>
  spawn(process.execPath, [EXPO, ...args], {
    stdio: "inherit",
    env: { ...process.env, ...NO_INTERNET, ...NO_PHONE_SETTINGS, ...env },
    ...options,
  });

export async function runExpo(args, options) {
  const [code] = await once(startExpo(args, options), "exit");
  if (code !== 0) throw new Error(`expo ${args.join(" ")} failed.`);
}
