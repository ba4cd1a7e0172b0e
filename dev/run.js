// `npm run dev`: the fake server, the mail catcher and the app, until Ctrl-C.
import { once } from "node:events";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { startExpo } from "../scripts/expo.js";
import { DEV_DATA_DIR } from "./dataDir.js";
import { expoCommand } from "./expoCommand.js";
import { startFakeServer } from "./fakeServer.js";
import { LOGINS } from "./logins.js";
import { seedSample } from "./sample/seed.js";

const { values: options } = parseArgs({
  options: {
    lan: { type: "boolean" },
    port: { type: "string", default: "8081" },
    "api-port": { type: "string", default: "3000" },
  },
});

function fail(message) {
  console.error(message);
  process.exit(1);
}

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
const host = options.lan
  ? (lanAddress() ?? fail("This computer isn't on a network."))
  : "localhost";
const appUrl = `http://${host}:${options.port}`;

if (!existsSync(DEV_DATA_DIR)) {
  console.log("Filling the dev database with sample data...");
  await seedSample(DEV_DATA_DIR);
}

const server = await startFakeServer(
  {
    HOST: options.lan ? "0.0.0.0" : "127.0.0.1",
    PORT: options["api-port"],
    DATA_DIR: DEV_DATA_DIR,
    PUBLIC_URL: appUrl,
  },
  ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
).catch(({ message }) => fail(message));
const apiUrl = `http://${options.lan ? host : "127.0.0.1"}:${server.port}/api`;

const { args, env } = expoCommand({ ...options, host, apiUrl });
const expo = startExpo(args, { env, stdio: ["ignore", "inherit", "inherit"] });
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => expo.kill());

const forPhones = `
  In Expo Go, open exp://${host}:${options.port}
  On an iPhone, first sign in to Expo Go and to \`npx expo login\` with the same account.`;
console.log(`
  Fornovia is at ${appUrl}${options.lan ? forPhones : ""}
  Its API is at ${apiUrl}
  Test logins: ${Object.values(LOGINS).join(" and ")}. Their codes show here and in the dev drawer.
`);

const [exitCode] = await once(expo, "exit");
await server.stop();
process.exit(exitCode ?? 0);
