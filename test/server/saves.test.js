import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { seedActivity } from "../../dev/sample/activity.js";
import { seedBusiness } from "../../dev/sample/seed.js";
import { seedWords } from "../../dev/sample/words.js";
import { DAY, someInquiry } from "../support/examples.js";
import { serverFor, startRealServer } from "../support/realServer.js";
import { routesOfServer } from "../support/routes.js";

const server = await startRealServer({
  async fill(services) {
    seedBusiness(services);
    seedWords(services);
    await seedActivity(services);
  },
});
after(server.stop);
const admin = await server.signIn();
const routes = await routesOfServer();
const pathsFor = (verb) => routes.filter(({ method }) => method === verb).map(({ path }) => path);

const LISTS = pathsFor("PATCH")
  .filter((path) => path.endsWith("/:id") && pathsFor("DELETE").includes(path))
  .map((path) => path.replace("/:id", ""))
  .filter((path) => path !== "/admin/inquiries");

async function assertEditsAreGuarded(path) {
  const before = await admin.get(path);
  const field = ["name", "title", "note", "question", "businessName"].find(
    (name) => name in before,
  );
  const edit = (text, from) => admin.patch(path, { [field]: text, startedFrom: { [field]: from } });

  await edit("Theirs", before[field]);
  await edit("Theirs", before[field]);
  await assert.rejects(edit("Mine", before[field]), {
    status: 409,
    code: "changed",
    conflicts: { [field]: "Theirs" },
  });
  assert.deepEqual(await admin.get(path), { ...before, [field]: "Theirs" });
  assert.equal((await edit("Mine", "Theirs"))[field], "Mine");
  assert.deepEqual(await admin.patch(path, { [field]: before[field] }), before);
  await assert.rejects(admin.patch(path, { startedFrom: "then" }), { status: 400 });
}

test("no edit of a record or of the settings undoes a change that it didn't start from", async () => {
  assert.ok(LISTS.length >= 6);
  for (const list of LISTS) {
    const { id } = (await admin.get(list)).find(({ inquiryId }) => !inquiryId);
    await assertEditsAreGuarded(`${list}/${id}`);
  }
  await assertEditsAreGuarded("/admin/settings");
});

test("a default that was reviewed and left as it is ticks the checklist", async (t) => {
  const fresh = await (await serverFor(t, { fill: null })).signIn();
  const { centsPerMile } = await fresh.patch("/admin/settings", { reviewed: ["centsPerMile"] });
  const { checklist } = await fresh.get("/admin/overview");
  assert.equal(centsPerMile, DEFAULT_SETTINGS.centsPerMile);
  assert.deepEqual([checklist.travel, checklist.service], [true, false]);
});

const PDF = "%PDF-1.7\n1 0 obj";
const INVOICE = { customerEmail: "ada@example.test", title: "Invoice", kind: "invoice" };

// A link is made when its mail goes or it is asked for, and one that nobody got opens nothing.
const COUNTS = server
  .query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'links'")
  .map(({ name }) => `(SELECT count(*) FROM ${name}) AS ${name}`);
const countRows = () => server.query(`SELECT ${COUNTS}`);

/** A request that this route takes, about a deal of its own that has a proposal. */
async function requestFor(route, day) {
  const requestId = randomUUID();
  if (route === "/admin/documents") {
    return () => admin.upload(route, PDF, { ...INVOICE, requestId });
  }
  if (LISTS.includes(route)) {
    const [{ inquiryId, ...record }] = await admin.get(route);
    return () => admin.post(route, { ...record, requestId });
  }
  const body = {
    ...someInquiry(),
    requestId,
    text: "Hello",
    reason: "lost",
    until: `${DAY}T12:00`,
    canAct: true,
    zip: "39999",
    rate: 0.08,
    jurisdiction: "Atlanta",
  };
  if (!route.includes(":id")) return () => admin.post(route, body);

  const request = someInquiry({ date: addDays(DAY, day) });
  const { id } = await admin.post(
    route.startsWith("/admin") ? "/admin/inquiries" : "/inquiries",
    request,
  );
  const path = `/admin/inquiries/${id}`;
  await admin.post(`${path}/proposal`, {});
  const { proposal } = (await admin.get(path)).deal;
  const proposalId = route.endsWith("accept") ? proposal.id : requestId;
  return () =>
    admin.post(
      route.replace(":id", id),
      { ...body, proposalId },
      { "X-Plan-Key": request.planKey },
    );
}

test("every POST that adds something adds nothing when it is repeated", async () => {
  const creates = [];
  for (const [at, route] of pathsFor("POST").entries()) {
    if (route.startsWith("/auth")) continue;
    const send = await requestFor(route, at);
    const before = countRows();
    await send().catch(({ status }) => assert.ok(status < 500, route));
    const once = countRows();
    if (isDeepStrictEqual(once, before)) continue;
    await send().catch((error) => assert.fail(`${route}: ${error.message}`));
    assert.deepEqual(countRows(), once, route);
    creates.push(route);
  }
  assert.deepEqual(
    LISTS.filter((list) => !creates.includes(list)),
    [],
  );
  assert.ok(creates.length >= LISTS.length + 8);
});

test("a document that is sent again with another file takes the first one's place", async () => {
  const fields = { ...INVOICE, title: "Corrected", requestId: randomUUID() };
  await admin.upload("/admin/documents", PDF, fields);
  const { id } = await admin.upload("/admin/documents", `${PDF} right`, fields);
  await admin.upload("/admin/documents", `${PDF} right`, fields);
  const kept = (await admin.get("/admin/documents")).filter(({ title }) => title === "Corrected");
  assert.deepEqual(
    kept.map((document) => document.id),
    [id],
  );
  assert.equal(String(await admin.get(`/documents/${id}/file`)), `${PDF} right`);
});

test("a document that is given another address is mailed there, once", async () => {
  const fields = { ...INVOICE, customerEmail: "typo@example.test" };
  const { id } = await admin.upload("/admin/documents", PDF, fields);
  await server.mailTo("typo@example.test", /A new document/);
  const move = () => admin.patch(`/admin/documents/${id}`, { customerEmail: "right@example.test" });
  await move().then(move);
  await server.mailTo("right@example.test", /A new document for you: Invoice/);
  assert.equal(server.query("SELECT 1 FROM mail WHERE recipient = 'right@example.test'").length, 1);
});
