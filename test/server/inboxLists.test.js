import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { seedBusiness } from "../../dev/sample/seed.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { dayIn, noonIn } from "../support/deskInProcess.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, DAY, sendInquiry, someInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const idsOf = (lines) => lines.map(({ id }) => id);

/** Few enough different values that ties fall across the ends of pages. */
function seedLeads(services) {
  const random = seededRandom("sorts");
  seedBusiness(services);
  services.repo.transaction(() => {
    for (let count = 0; count < 95; count++) {
      const request = someInquiry(
        { date: dayIn(random.pick([-9, -2, 0, 40])), adults: random.pick([50, 60, 400]) },
        { contact: { ...CONTACT, name: random.pick(["Zed", "Émile", "ada"]) } },
      );
      services.inquiries.receive(request, { ...request, now: noonIn(-20) });
    }
  });
}

test("each sort pages through every deal once, in its order", async (t) => {
  const admin = await (await serverFor(t, { fill: seedLeads })).signIn();
  const ranks = {
    newest: (line) => -line.latestSequence,
    oldest: (line) => line.latestSequence,
    event: (line) => [0, 40, -2, -9].map(dayIn).indexOf(line.date),
    price: (line) => -line.totalCents,
    name: (line) => ["ada", "Émile", "Zed"].indexOf(line.name),
  };
  for (const [sort, rankOf] of Object.entries(ranks)) {
    const lines = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await admin.get(`/admin/inquiries?sort=${sort}&cursor=${cursor}`);
      lines.push(...page.items);
      cursor = page.nextCursor;
    }
    const sorted = lines.toSorted((one, other) => rankOf(one) - rankOf(other));
    assert.deepEqual([idsOf(lines), lines.length], [[...new Set(idsOf(sorted))], 95], sort);
    assert.deepEqual((await admin.get(`/admin/inquiry-ids?sort=${sort}`)).ids, idsOf(lines));
  }
  for (const query of ["sort=size", "stage=won", "task=any", "cursor=12", "cursor=W3t9LDFd"]) {
    await assert.rejects(admin.get(`/admin/inquiries?${query}`), { status: 400 });
  }
});

test("a booking keeps its figures while a change waits, and shows under both stages", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const booking = await sendInquiry(server);
  await admin.post(`${booking.path}/confirm`);
  await booking.revise({ adults: 90 });
  for (const stage of ["booked", "new"]) {
    const { items, counts, stageCounts } = await admin.get(`/admin/inquiries?stage=${stage}`);
    const [{ guests, basis, change }] = items;
    assert.deepEqual(
      [guests, basis, change.guests, change.basis, stageCounts[stage], counts.confirmed],
      [60, "booking", 90, "estimate", 1, 0],
    );
  }
});

test("many leads close at once with no mail, junk leaves the figures, and undo puts all back", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const send = (days) => sendInquiry(server, { date: dayIn(days) });
  const all = [await send(20), await send(21), await send(22), await send(23), await send(24)];
  const [plain, proposed, booked, revised, junk] = all;
  await admin.post(`${proposed.path}/proposal`);
  await admin.post(`${proposed.path}/hold`, { until: noonIn(1) });
  const tasting = { customerEmail: CONTACT.email, title: "Tasting", date: DAY };
  await admin.post("/admin/events", { ...tasting, inquiryId: proposed.id });
  await plain.act("messages", { text: "Hello?" });
  await admin.post(`${booked.path}/confirm`);
  await revised.revise({ adults: 70 });
  await admin.post(`${junk.path}/close`, { reason: "junk" });

  const everything = async () => ({
    ...(await admin.get("/admin/overview")),
    backups: null,
    inbox: await admin.get("/admin/inquiries"),
    events: await admin.get("/admin/events"),
    mail: server.query("SELECT id FROM mail"),
  });
  const before = await everything();
  const request = { ids: [...idsOf(all), "erased"], reason: "junk", requestId: randomUUID() };
  const outcome = await admin.post("/admin/inquiries/close", request);
  assert.deepEqual(outcome, {
    closed: [plain.id, proposed.id],
    booked: [booked.id],
    revised: [revised.id],
    alreadyClosed: [junk.id],
  });
  assert.deepEqual(await admin.post("/admin/inquiries/close", request), outcome);
  const { counts, stageCounts, months, inbox } = await everything();
  assert.deepEqual(
    [counts.declined, stageCounts.junk, months[5].inquiries, inbox.items.length],
    [0, 3, 2, 2],
  );

  await admin.post("/admin/inquiries/undo-close", { ids: outcome.closed });
  assert.deepEqual(await everything(), before);
  await assert.rejects(
    admin.post("/admin/inquiries/close", { ids: Array(501).fill("a"), reason: "lost" }),
    /up to 500/,
  );
});

test("the bounced receipt of an inquiry leaves Today with it, once it is junk", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const { path } = await sendInquiry(server, {}, { contact: { ...CONTACT, email: "a@b.invalid" } });
  const stuck = async () => (await admin.get("/admin/overview")).mailProblems.length;
  await eventually(stuck);
  await admin.post(`${path}/close`, { reason: "junk" });
  assert.equal(await stuck(), 0);
});

test("a deal lists the customer's others: by address, or by phone where there is none", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const from = (changes) => ({ contact: { ...CONTACT, ...changes } });
  const first = await sendInquiry(server, { date: dayIn(10) });
  const again = await sendInquiry(server, { date: dayIn(20) }, from({ phone: "770 555 0100" }));
  const sharesPhone = await sendInquiry(server, { date: dayIn(30) }, from({ email: "b@b.test" }));
  const byPhone = await admin.post(
    "/admin/inquiries",
    someInquiry({ date: dayIn(40) }, from({ email: "", phone: "+1 404.555.0188" })),
  );
  const othersOf = async ({ id }) => idsOf((await admin.get(`/admin/inquiries/${id}`)).otherDeals);
  assert.deepEqual(await othersOf(first), [byPhone.id, again.id]);
  assert.deepEqual(await othersOf(byPhone), [sharesPhone.id, first.id]);
});

test("the calendar gets a few of each day's open leads, and their count", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  for (let count = 0; count < 6; count++) await sendInquiry(server);
  await admin.post(`${(await sendInquiry(server)).path}/close`, { reason: "lost" });
  const proposed = await sendInquiry(server);
  await admin.patch(proposed.path, { status: "proposal_sent" });
  const [{ date, count, leads }] = await admin.get(`/admin/leads?month=${DAY.slice(0, 7)}`);
  assert.deepEqual([date, count, leads.length, leads[0].id], [DAY, 7, 5, proposed.id]);
});
