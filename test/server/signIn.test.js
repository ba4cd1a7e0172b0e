import assert from "node:assert/strict";
import { after, test } from "node:test";
import { secretInSignInLink } from "@fornovia/domain/people/signIn.js";
import { LOGINS } from "../../dev/logins.js";
import { startRealServer } from "../support/realServer.js";
import { routesOfServer } from "../support/routes.js";
import { runCommand } from "../support/runCommand.js";

const server = await startRealServer();
const { api } = server;
const admin = await server.signIn();
after(server.stop);

async function codeFor(email) {
  assert.equal((await api.call("POST", "/auth/request-code", { email })).status, 204);
  return server.latestCode(email.trim().toLowerCase());
}
const verify = (email, code) => api.post("/auth/verify", { email, code });
const open = (url) => api.post("/auth/verify", { link: secretInSignInLink(url) });
const WRONG = { status: 401, message: /wrong, used or expired/ };

test("a mailed code signs in once, whatever the address's case", async () => {
  const code = await codeFor(" Once@Example.TEST ");
  const tries = await Promise.allSettled([1, 2, 3].map(() => verify("ONCE@example.test", code)));
  const [{ value: user }, ...others] = tries.filter(({ status }) => status === "fulfilled");
  assert.deepEqual(
    [user.email, user.role, user.token.length, others],
    ["once@example.test", "customer", 43, []],
  );
  assert.ok(!JSON.stringify(server.query("SELECT * FROM sessions")).includes(user.token));
  await assert.rejects(verify("once@example.test", code), WRONG);
  await assert.rejects(verify("stranger@example.test", code), WRONG);
  assert.deepEqual(server.query("SELECT 1 FROM mail WHERE subject LIKE '%code%'"), []);
});

test("a code and a link expire after ten minutes, and an unused token after two weeks", async () => {
  const customer = await server.signIn("late@example.test");
  const code = await codeFor("late@example.test");
  const age = (table, ms) =>
    server.query(
      `UPDATE ${table} SET expiresAt = expiresAt - ? WHERE email = 'late@example.test'`,
      ms,
    );
  age("signInCodes", 10 * 60_000);
  age("signInLinks", 10 * 60_000);
  age("sessions", 14 * 86_400_000);
  await assert.rejects(verify("late@example.test", code), WRONG);
  await assert.rejects(open(await server.latestLink("late@example.test")), WRONG);
  await assert.rejects(customer.get("/me"), { status: 401 });
});

test("a token in regular use lasts 30 days and no longer", async () => {
  const customer = await server.signIn("regular@example.test");
  const statuses = [];
  for (let week = 1; week <= 5; week++) {
    server.query(
      "UPDATE sessions SET startedAt = startedAt - @ms, expiresAt = expiresAt - @ms WHERE email = @email",
      { ms: 7 * 86_400_000, email: customer.user.email },
    );
    statuses.push((await customer.call("GET", "/me")).status);
  }
  assert.deepEqual(statuses, [200, 200, 200, 200, 401]);
});

test("five wrong tries spend the code, and a new code doesn't reset the count for an hour", async () => {
  const email = "guess@example.test";
  const first = await codeFor(email);
  for (let tries = 0; tries < 5; tries++) await assert.rejects(verify(email, `x${tries}`), WRONG);
  await assert.rejects(verify(email, first), WRONG);
  const second = await codeFor(email);
  await assert.rejects(verify(email, second), { status: 429 });
  server.query("UPDATE signInTries SET expiresAt = expiresAt - 3600000");
  assert.equal((await verify(email, second)).email, email);
});

test("the same wrong code counts once, and guesses sent together count each", async () => {
  const statusesOf = async (email, guesses) =>
    (
      await Promise.all(guesses.map((guess) => verify(email, guess).catch(({ status }) => status)))
    ).sort();

  const code = await codeFor("same@example.test");
  assert.deepEqual(await statusesOf("same@example.test", [..."aaaabbcd"]), Array(8).fill(401));
  assert.equal((await verify("same@example.test", code)).role, "customer");

  await codeFor("rush@example.test");
  await statusesOf("rush@example.test", [..."abcdefghijkl"]);
  assert.equal(
    server.query("SELECT 1 FROM signInTries WHERE email = 'rush@example.test'").length,
    5,
  );
});

test("a link signs in once, and its secret is neither stored nor logged", async () => {
  await codeFor("link@example.test");
  const url = await server.latestLink("link@example.test");
  const [address, secret] = url.split("#");
  assert.deepEqual([address, secret.length], [`${server.url}/account`, 43]);
  assert.ok(!JSON.stringify(server.query("SELECT * FROM signInLinks")).includes(secret));
  await assert.rejects(open(url.slice(0, -1)), WRONG);
  await assert.rejects(api.post("/auth/verify", { link: [secret] }), { status: 400 });

  const wrapped = `https://filter.test/?url=${encodeURIComponent(url)}&id=7`;
  const { email, role, token } = await open(wrapped);
  assert.deepEqual([email, role, token.length], ["link@example.test", "customer", 43]);
  await assert.rejects(open(url), WRONG);
  assert.ok(!server.log.includes(secret));
});

test("a stranger who uses up an address's tries and codes can't keep its owner out", async () => {
  const email = "besieged@example.test";
  await codeFor(email);
  const ownLink = await server.latestLink(email);
  for (const guess of "abcde") await assert.rejects(verify(email, guess), WRONG);
  for (let codes = 1; codes < 5; codes++) await codeFor(email);

  await assert.rejects(api.post("/auth/request-code", { email }), {
    status: 429,
    code: "already_mailed",
  });
  await assert.rejects(verify(email, await server.latestCode(email)), {
    status: 429,
    message: /use the link/,
  });
  assert.equal((await open(ownLink)).email, email);
  assert.equal((await open(await server.latestLink(email))).email, email);
});

test("codes that couldn't be mailed don't stop the next one", async () => {
  const email = "unlucky@example.test";
  await server.stopMail();
  for (let codes = 0; codes < 6; codes++) {
    await assert.rejects(api.post("/auth/request-code", { email }), { status: 503 });
  }
  await server.startMail();
  assert.equal((await verify(email, await codeFor(email))).email, email);
});

test("signing out ends one session, or all of them", async () => {
  const sessions = [];
  for (let count = 0; count < 3; count++) sessions.push(await server.signIn("many@example.test"));
  const statuses = () =>
    Promise.all(sessions.map(async (session) => (await session.call("GET", "/me")).status));
  await sessions[0].post("/auth/sign-out");
  assert.deepEqual(await statuses(), [401, 200, 200]);
  assert.deepEqual(
    (await sessions[1].get("/me/sessions")).map(({ isCurrent }) => isCurrent),
    [true, false],
  );
  await sessions[1].post("/auth/sign-out", { everywhere: true });
  assert.deepEqual(await statuses(), [401, 401, 401]);
});

test("every admin route answers 401 with no token and 403 to a customer", async () => {
  const customer = await server.signIn("curious@example.test");
  const routes = (await routesOfServer()).filter(({ path }) => path.includes("admin"));
  assert.ok(routes.length > 50);
  for (const { method, path } of routes) {
    assert.equal((await api.call(method, path)).status, 401, `${method} ${path}`);
    assert.equal((await customer.call(method, path)).status, 403, `${method} ${path}`);
    assert.equal((await api.call(method, path.toUpperCase())).status, 401, `${method} ${path}`);
  }
});

test("the operator grants and revokes the role, with effect on a token in use", async () => {
  const helper = await server.signIn("helper@example.test");
  await runCommand(server, "account", "grant", "Helper@example.test");
  assert.equal((await helper.call("GET", "/admin/overview")).status, 200);
  await runCommand(server, "account", "revoke", "helper@example.test");
  await assert.rejects(helper.get("/admin/overview"), { status: 403 });
  await runCommand(server, "account", "sign-out", "helper@example.test");
  await assert.rejects(helper.get("/me"), { status: 401 });
  await assert.rejects(runCommand(server, "account", "revoke", LOGINS.caterer), /only caterer/);
});

test("deleting an account tells the caterer and keeps their records, and the last caterer stays", async () => {
  const email = "leaving@example.test";
  const event = await admin.post("/admin/events", {
    customerEmail: email,
    title: "Party",
    date: "2027-06-12",
  });
  const customer = await server.signIn(email);
  await customer.delete("/me");
  await assert.rejects(customer.get("/me/events"), { status: 401 });
  assert.match((await server.mailTo(LOGINS.caterer, /deleted their account/)).text, /leaving@/);
  assert.deepEqual(await admin.get(`/admin/events/${event.id}`), event);
  await assert.rejects(admin.delete("/me"), { status: 409, code: "last_caterer" });
});

test("the operator can sign everyone out", async () => {
  await runCommand(server, "account", "sign-out-everyone");
  await assert.rejects(admin.get("/me"), { status: 401 });
});
