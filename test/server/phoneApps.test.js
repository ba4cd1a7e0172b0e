import assert from "node:assert/strict";
import { after, test } from "node:test";
import { loadServerConfig } from "../../server/config.js";
import { startRealServer } from "../support/realServer.js";

const fingerprint = (pair) => Array(32).fill(pair).join(":");
const APPLE = "/.well-known/apple-app-site-association";
const ANDROID = "/.well-known/assetlinks.json";

const plain = await startRealServer({ fill: null });
const published = await startRealServer({
  env: {
    APP_ID: "test.rosso.events",
    APPLE_TEAM_ID: "TEAMID0000",
    ANDROID_FINGERPRINTS: `${fingerprint("ab")}, ${fingerprint("01")}`,
    BACKUPS_KEPT: "30",
  },
});
after(() => Promise.all([plain.stop(), published.stop()]));

// Neither Apple nor Google follows a redirect.
const get = (server, path) => fetch(server.url + path, { redirect: "manual" });

async function association(path) {
  const reply = await get(published, path);
  assert.match(reply.headers.get("content-type"), /^application\/json/);
  return reply.json();
}

test("an iPhone opens the app for the links in our mail, and for nothing else", async () => {
  const [{ appIDs, components }] = (await association(APPLE)).applinks.details;
  const opensApp = (path) =>
    components.some((pattern) => new RegExp(`^${pattern["/"].replace("*", ".*")}$`).test(path));
  const mailed = ["/open", "/account", "/admin", "/admin/inquiries/1"];
  const others = ["/", "/privacy-policy", "/api/admin/export", "/api/calendar/feed.ics"];
  assert.deepEqual(appIDs, ["TEAMID0000.test.rosso.events"]);
  assert.deepEqual([...mailed, ...others].filter(opensApp), mailed);
});

test("Android is told the app's id and each key that signs it", async () => {
  assert.deepEqual(await association(ANDROID), [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "test.rosso.events",
        sha256_cert_fingerprints: [fingerprint("AB"), fingerprint("01")],
      },
    },
  ]);
});

test("without the app's ids neither file exists, and a malformed id is named", async () => {
  for (const path of [APPLE, ANDROID]) assert.equal((await get(plain, path)).status, 404);
  for (const name of ["APP_ID", "APPLE_TEAM_ID", "ANDROID_FINGERPRINTS"]) {
    assert.throws(
      () => loadServerConfig({ ...plain.env, [name]: "AB:CD" }),
      new RegExp(`${name} must be`),
    );
  }
});

test("the privacy policy speaks for this business and this server's settings", async () => {
  const policyOf = async (server) => (await get(server, "/privacy-policy")).text();
  const admin = await published.signIn();
  await admin.patch("/admin/settings", {
    businessName: "<Rosso> & Figli",
    businessEmail: "ciao@rosso.test",
  });

  const policy = await policyOf(published);
  assert.match(policy, /Reach &lt;Rosso&gt; &amp; Figli at ciao@rosso\.test/);
  assert.match(policy, /last 30 backups/);
  assert.doesNotMatch(policy, /<Rosso>/);
  assert.doesNotMatch(await policyOf(plain), /null|undefined/);
});
