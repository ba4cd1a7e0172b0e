import path from "node:path";
import { DEFAULT_APP_ID } from "@fornovia/domain/appLinks.js";
import { emailSchema } from "@fornovia/domain/people/contact.js";
import * as v from "valibot";
import { SetupError } from "./errors.js";

const text = v.string();
const wholeNumber = (most) => v.pipe(text, v.digits(), v.transform(Number), v.maxValue(most));
const url = (start) => v.pipe(text, v.regex(start), v.url());
const folder = v.pipe(
  text,
  v.transform((name) => path.resolve(name)),
);
const sender = v.pipe(text, v.regex(/^([^<>]*<[^<>\s@]+@[^<>\s@]+>|[^<>\s@]+@[^<>\s@]+)$/));
const fingerprints = v.pipe(
  text,
  v.transform((list) => list.toUpperCase().split(/[\s,]+/)),
  v.array(v.pipe(text, v.regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/))),
);

// Each setting's schema, what it must be, and its default if it has one.
const SETTINGS = {
  HOST: [text, "an address to listen on", "127.0.0.1"],
  PORT: [wholeNumber(65535), "a port number", 3000],
  DATA_DIR: [folder, "the folder for the database and uploads"],
  SMTP_URL: [url(/^smtps?:\/\/./), "a mail server such as smtp://127.0.0.1:2525"],
  MAIL_FROM: [sender, "a sender such as Fornovia <hello@example.com>"],
  PUBLIC_URL: [url(/^https?:\/\//), "the app's address, such as https://example.com"],
  CATERER_EMAIL: [emailSchema, "one email address", null],
  TRUST_PROXY: [wholeNumber(10), "the number of reverse proxies", null],
  BACKUP_DIR: [folder, "the folder for backups", null],
  BACKUPS_KEPT: [wholeNumber(3650), "the number of daily backups to keep", 14],
  WEB_DIR: [folder, "the folder of the built web app", path.join(import.meta.dirname, "../dist")],
  SENTRY_DSN: [url(/^https?:\/\//), "the Sentry address that the app was built with", null],
  APP_ID: [
    v.pipe(text, v.regex(/^[\w-]+(\.[\w-]+)+$/)),
    "the phone app's id, such as com.example.events",
    DEFAULT_APP_ID,
  ],
  APPLE_TEAM_ID: [v.pipe(text, v.regex(/^[A-Z\d]{10}$/)), "ten capitals and digits", null],
  ANDROID_FINGERPRINTS: [fingerprints, "SHA-256 fingerprints, with commas between them", null],
  LOG_LEVEL: [
    v.picklist(["info", "warn", "error", "silent"]),
    "info, warn, error or silent",
    "info",
  ],
};

function read(env, name) {
  const [schema, expected, fallback] = SETTINGS[name];
  const given = env[name]?.trim();
  if (!given && fallback !== undefined) return fallback;
  if (!given) throw new SetupError(`${name} is missing. Set it to ${expected}.`);
  const result = v.safeParse(schema, given);
  if (!result.success) throw new SetupError(`${name} must be ${expected}.`);
  return result.output;
}

/** All that the operator's commands need. */
export function loadStorageConfig(env) {
  const dataDir = read(env, "DATA_DIR");
  return {
    dataDir,
    backupDir: read(env, "BACKUP_DIR") ?? path.join(dataDir, "backups"),
    backupsKept: read(env, "BACKUPS_KEPT"),
  };
}

export const loadServerConfig = (env) => ({
  host: read(env, "HOST"),
  port: read(env, "PORT"),
  ...loadStorageConfig(env),
  smtpUrl: read(env, "SMTP_URL"),
  mailFrom: read(env, "MAIL_FROM"),
  publicUrl: new URL(read(env, "PUBLIC_URL")).origin,
  catererEmail: read(env, "CATERER_EMAIL"),
  trustedProxies: read(env, "TRUST_PROXY"),
  webDir: read(env, "WEB_DIR"),
  sentryDsn: read(env, "SENTRY_DSN"),
  appId: read(env, "APP_ID"),
  appleTeamId: read(env, "APPLE_TEAM_ID"),
  androidFingerprints: read(env, "ANDROID_FINGERPRINTS"),
  logLevel: read(env, "LOG_LEVEL"),
});
