import cors from "cors";
import express from "express";
import { loadServerConfig } from "../server/config.js";
import { startServer } from "../server/start.js";
import { LOGINS } from "./logins.js";
import { startMailCatcher } from "./mailCatcher.js";

const DELAY_MS = 4000;
const MAIL_SHOWN = 30;

const refuse = (status, code, message) => (response) =>
  response.status(status).json({ error: { code, message } });

const MODES = {
  normal: (_response, next) => next(),
  delay: (_response, next) => setTimeout(next, DELAY_MS),
  fail: refuse(500, "server_error", "The dev server is set to fail."),
  unauthorized: refuse(401, "signed_out", "The dev server is set to answer 401."),
};

function devRoutes(catcher) {
  const state = { mode: "normal", crashes: [] };
  return express()
    .use(cors())
    .get("/dev/state", (_request, response) => {
      response.json({
        ...state,
        mail: catcher.mail
          .slice(-MAIL_SHOWN)
          .reverse()
          .map(({ id, to, subject, text }) => ({ id, to, subject, text })),
      });
    })
    .get("/dev/mail/:id", (request, response) => {
      response.send(catcher.mail.find(({ id }) => id === request.params.id)?.html);
    })
    .put("/dev/mode/:mode", (request, response) => {
      if (Object.hasOwn(MODES, request.params.mode)) state.mode = request.params.mode;
      response.sendStatus(204);
    })
    .post(
      "/dev/api/1/envelope",
      express.text({ type: () => true, limit: "1mb" }),
      (request, response) => {
        state.crashes.unshift(request.body);
        response.json({});
      },
    )
    .use("/api", (request, response, next) => {
      // Only a call that carries a token can be told that it is no good.
      const isSpared = state.mode === "unauthorized" && !request.get("Authorization");
      MODES[isSpared ? "normal" : state.mode](response, next);
    });
}

/** The real server, with its mail going to a catcher, behind switches that make it misbehave. */
export async function startFakeServer(env, onMail) {
  const catcher = await startMailCatcher({ onMail });
  const config = loadServerConfig({
    SMTP_URL: catcher.url,
    MAIL_FROM: "Fornovia <hello@fornovia.test>",
    CATERER_EMAIL: LOGINS.caterer,
    BACKUPS_KEPT: "0",
    LOG_LEVEL: "warn",
    ...env,
  });
  const server = await startServer(config, {
    decorate: (handler) =>
      devRoutes(catcher).use((request, response) => handler(request, response)),
  });
  return { port: server.port, mail: catcher.mail, stop: () => server.stop().then(catcher.stop) };
}
