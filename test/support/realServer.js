import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import Database from "better-sqlite3";
import { LOGINS } from "../../dev/logins.js";
import { startMailCatcher } from "../../dev/mailCatcher.js";
import { fillDataDir, seedBusiness } from "../../dev/sample/seed.js";
import { databaseFile } from "../../server/database/open.js";
import { apiClient } from "./apiClient.js";
import { eventually } from "./eventually.js";
import { freePort } from "./freePort.js";

export const START = JSON.parse(readFileSync("package.json")).scripts.start;

export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), "fornovia-"));

/**
 * Runs what `npm start` runs, in its own process, with its mail going to a real SMTP catcher.
 * Its data is a copy of `copyOf`, or what `fill` puts in. With `fill: null` it starts empty.
 */
export async function startRealServer({
  fill = seedBusiness,
  copyOf,
  env: extraEnv,
  command,
  obstructMail,
} = {}) {
  const folder = scratchFolder();
  const dataDir = path.join(folder, "data");
  if (copyOf) cpSync(copyOf, dataDir, { recursive: true });
  else if (fill) await fillDataDir(dataDir, fill);

  const mail = [];
  const startSmtp = (port) =>
    startMailCatcher({ port, obstruct: obstructMail, onMail: (message) => mail.push(message) });
  let catcher = await startSmtp();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    PORT: String(port),
    DATA_DIR: dataDir,
    SMTP_URL: catcher.url,
    MAIL_FROM: "Fornovia <hello@fornovia.test>",
    CATERER_EMAIL: LOGINS.caterer,
    PUBLIC_URL: url,
    ...extraEnv,
  };
  let child;
  let exit;

  const server = {
    url,
    env,
    folder,
    dataDir,
    mail,
    log: "",
    api: apiClient(url),
    pid: () => child.pid,

    async start(line = START) {
      child = spawn(line, { env, shell: true });
      exit = once(child, "close");
      const isListening = new Promise((resolve) => {
        for (const stream of [child.stdout, child.stderr]) {
          stream.on("data", (text) => {
            server.log += text;
            if (text.includes("Fornovia is listening")) resolve(true);
          });
        }
      });
      if (!(await Promise.race([isListening, exit.then(() => false)]))) throw new Error(server.log);
    },

    /** Resolves to the exit code. */
    async signal(name) {
      child.kill(name);
      return (await exit)[0];
    },

    /** A long run would fill the memory with these. */
    forgetMailAndLog: () => ([mail.length, catcher.mail.length, server.log] = [0, 0, ""]),

    stopMail: () => catcher.stop(),
    async startMail() {
      catcher = await startSmtp(catcher.port);
    },

    mailTo: (to, subject) =>
      eventually(() =>
        mail.findLast((message) => message.to === to && subject.test(message.subject)),
      ),
    latestCode: async (email) => (await server.mailTo(email, /sign-in code/)).subject.slice(0, 6),
    latestLink: async (email) =>
      (await server.mailTo(email, /sign-in code/)).text.match(/http\S+/)[0],

    async signIn(email = LOGINS.caterer) {
      await server.api.post("/auth/request-code", { email });
      const user = await server.api.post("/auth/verify", {
        email,
        code: await server.latestCode(email),
      });
      return { ...apiClient(url, { Authorization: `Bearer ${user.token}` }), user };
    },

    query(sql, ...values) {
      const db = new Database(databaseFile(dataDir));
      try {
        const statement = db.prepare(sql);
        return statement.reader ? statement.all(...values) : statement.run(...values);
      } finally {
        db.close();
      }
    },

    async stop() {
      await server.signal("SIGTERM");
      await catcher.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  await server.start(command);
  return server;
}

/** A server for one test, stopped when the test ends. */
export async function serverFor(test, options) {
  const server = await startRealServer(options);
  test.after(server.stop);
  return server;
}
