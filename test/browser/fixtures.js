import { cpSync, rmSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { startFakeServer } from "../../dev/fakeServer.js";
import { DEV_BUILD, SAMPLE_DATA } from "../support/builds.js";
import { freePort } from "../support/freePort.js";
import { scratchFolder, startRealServer } from "../support/realServer.js";
import { drive } from "./driver.js";

// The browser itself logs every refused or failed request, which many tests cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection|Refused to execute script)/;

function collectErrors(context, errors) {
  context.on("weberror", (failure) => errors.push(failure.error().message));
  context.on(
    "console",
    (message) =>
      message.type() === "error" &&
      !NETWORK_NOISE.test(message.text()) &&
      errors.push(message.text()),
  );
}

/** Runs the release build on the real server, and fails on any error that the page logs. */
export const test = base.extend({
  serverOptions: [{ copyOf: SAMPLE_DATA }, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startRealServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async pageErrors({ context }, provide) {
    const errors = [];
    collectErrors(context, errors);
    await provide(errors);
    expect(errors).toEqual([]);
  },

  app: ({ page, pageErrors }, provide) => provide({ ...drive(page), pageErrors }),

  /** Each call gives the app in another browser, which shares nothing with the first. */
  async anotherDevice({ browser, pageErrors }, provide) {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return drive(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  async caterer({ app, server }, provide) {
    const api = await server.signIn();
    await app.startWith({ "fornovia.session": JSON.stringify(api.user) });
    await provide({ ...app, api });
  },
});

/** Runs the dev entry, with its stand-ins, on the fake server. */
export const devTest = test.extend({
  async server({ serverOptions }, provide) {
    const dataDir = scratchFolder();
    cpSync(serverOptions.copyOf, dataDir, { recursive: true });
    const port = String(await freePort());
    const url = `http://127.0.0.1:${port}`;
    const server = await startFakeServer({
      PORT: port,
      PUBLIC_URL: url,
      DATA_DIR: dataDir,
      WEB_DIR: DEV_BUILD,
    });
    await provide({ url });
    await server.stop();
    rmSync(dataDir, { recursive: true });
  },
});

export { expect };
