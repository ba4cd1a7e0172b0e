import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DEFAULT_SETTINGS } from "@fornovia/domain/catalog/settings.js";
import { seedActivity } from "../../dev/sample/activity.js";
import { seedBusiness } from "../../dev/sample/seed.js";
import { serverFor, startRealServer } from "../support/realServer.js";
import { routesOfServer } from "../support/routes.js";

const server = await startRealServer({
  async fill(services) {
    seedBusiness(services);
    await seedActivity(services);
  },
});
after(server.stop);
const admin = await server.signIn();
const routes = await routesOfServer();
const pathsFor = (verb) => routes.filter(({ method }) => method === verb).map(({ path }) => path);

const LISTS = pathsFor("PATCH")
  .filter((path) => path.endsWith("/:id") && pathsFor("DELETE").includes(path))
  .map((path) => path.replace("/:id", ""));

async function assertEditsAreGuarded(path) {
  const before = await admin.get(path);
  const field = ["name", "title", "note", "businessName"].find((name) => name in before);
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
