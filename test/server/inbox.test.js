import assert from "node:assert/strict";
import { test } from "node:test";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import Papa from "papaparse";
import { io } from "socket.io-client";
import { eventually } from "../support/eventually.js";
import {
  CONTACT,
  DETAILS_TOTAL_CENTS,
  YEAR,
  needing,
  sendInquiry,
  someInquiry,
} from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

test("the inbox has one row a plan, in pages, by status and by search", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const first = await sendInquiry(server, {}, { contact: { ...CONTACT, name: "Zoë Nguyễn 100%" } });
  for (let count = 0; count < 34; count++) await sendInquiry(server);
  const revision = await first.revise({ adults: 90 });
  const { changes } = await admin.patch(revision.path, { status: "reviewing" });
  assert.deepEqual(changes[0], { label: "Adults", from: "60", to: "90" });

  const page = await admin.get("/admin/inquiries");
  const rest = await admin.get(`/admin/inquiries?cursor=${page.nextCursor}`);
  assert.equal(new Set([...page.items, ...rest.items].map(({ id }) => id)).size, 35);
  assert.deepEqual(
    [page.items[0].id, rest.items.length, rest.nextCursor, page.counts.new, page.counts.reviewing],
    [revision.id, 5, null, 34, 1],
  );
  for (const query of ["status=reviewing", "q=NGUYEN+zoe", "q=%25"]) {
    assert.deepEqual(
      (await admin.get(`/admin/inquiries?${query}`)).items.map(({ id }) => id),
      [revision.id],
    );
  }
});

test("search finds a deal by its phone, name, date or reference, however they are typed", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const contact = { ...CONTACT, name: "Đặng Søren", phone: "+1 (770) 555.0130" };
  const { id, deal } = await sendInquiry(server, { date: `${YEAR}-01-30` }, { contact });
  await sendInquiry(server, { date: `${YEAR}-01-03`, title: "30 years" });
  await sendInquiry(server, { date: `${YEAR}-11-30` });
  for (const query of [
    ...["770-555-0130", "17705550130", "(770) 555 0130", "555-0130", "dang", "soren ĐẶNG"],
    ...["Jan 30", "1/30", `01/30/${YEAR}`, `january 30th, ${YEAR}`, "30 Jan", `${YEAR}-01-30`],
    ...["dang 1/30", `#${(await deal()).reference}`],
  ]) {
    const { items } = await admin.get(`/admin/inquiries?q=${encodeURIComponent(query)}`);
    assert.deepEqual(
      items.map((item) => item.id),
      [id],
      query,
    );
  }
});

test("the overview counts who waits, what is coming, and each month's value", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const waiting = await sendInquiry(server);
  const booked = await sendInquiry(server, { date: easternDay(Date.now() + 86_400_000) });
  const total = async (figure) =>
    (await admin.get("/admin/overview")).months.reduce((sum, month) => sum + month[figure], 0);

  await admin.post(`${booked.path}/confirm`, {});
  const overview = await admin.get("/admin/overview");
  assert.deepEqual(
    [overview.waiting, overview.upcoming].flat().map(({ id }) => id),
    [waiting.id, booked.id],
  );
  assert.deepEqual(
    [await total("inquiries"), await total("bookedCents")],
    [2, DETAILS_TOTAL_CENTS],
  );

  await admin.post(`${booked.path}/cancel`, {});
  assert.equal(await total("bookedCents"), 0);
});

test("a change taken by phone is a revision that the guest's key sees", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const first = await sendInquiry(server);
  await admin.post("/admin/inquiries", someInquiry({ adults: 75 }, { revisionOf: first.id }));
  assert.deepEqual(
    (await first.history()).map(({ source, plan }) => `${source} ${plan.adults}`),
    ["guest 60", "caterer 75"],
  );
});

test("the export opens in Excel with a guest's text as text", async (t) => {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const contact = { name: "=1+1", email: CONTACT.email, phone: "14045550123" };
  await sendInquiry(
    server,
    { venueName: '@Zoë\'s "Hall", East', notes: "-1\n+2", ...needing("Celiac") },
    { contact },
  );
  const text = String(await admin.get("/admin/inquiries.csv"));
  const [row, ...others] = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  assert.deepEqual([text[0], others], ["\uFEFF", []]);
  assert.deepEqual(
    [row.Name, row.Phone, row["Venue name"], row.Notes, row["Estimate total"]],
    ["'=1+1", "(404) 555-0123", "'@Zoë's \"Hall\", East", "'-1\n+2", "2265.12"],
  );
  assert.deepEqual(
    [row.Stage, row.Price, row["Price basis"], row.Dishes.split(",")[0], row["Dietary needs"]],
    ["New", "2265.12", "Estimate", "Margherita", "Celiac"],
  );
});

test("a socket hears only what its token or plan key may read", async (t) => {
  const server = await serverFor(t);
  const [admin, leaver, customer] = [
    await server.signIn(),
    await server.signIn(),
    await server.signIn(CONTACT.email),
  ];
  const [mine, theirs] = [await sendInquiry(server), await sendInquiry(server)];

  async function listen(token, planKeys) {
    const socket = io(server.url, {
      auth: { token },
      transports: ["websocket"],
      forceNew: true,
      reconnection: false,
    });
    const heard = [];
    socket.onAny((event) => heard.push(event));
    // The answer comes after anything sent to this socket before it.
    const heardSoFar = () => socket.emitWithAck("follow", planKeys).then(() => heard);
    await heardSoFar();
    return heardSoFar;
  }
  const listeners = await Promise.all([
    listen(admin.user.token, []),
    listen(null, [mine.request.planKey]),
    listen(leaver.user.token, []),
    listen(customer.user.token, [theirs.request.planKey]),
    listen({}, ["signed-in", 7]),
  ]);

  await leaver.post("/auth/sign-out");
  await admin.patch(mine.path, { status: "reviewing" });
  await eventually(async () => (await listeners[0]()).length > 0);
  assert.deepEqual(await Promise.all(listeners.map((heardSoFar) => heardSoFar())), [
    ["admin:changed"],
    ["plan:changed"],
    [],
    [],
    [],
  ]);
});
