import assert from "node:assert/strict";
import { test } from "node:test";
import ICAL from "ical.js";
import { CONTACT, DAY, YEAR, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

async function withBooking(t, planChanges) {
  const server = await serverFor(t);
  const admin = await server.signIn();
  const inquiry = await sendInquiry(server, planChanges);
  await admin.post(`${inquiry.path}/confirm`, {});
  const isFree = async (headers) =>
    (await server.api.get(`/availability?start=${DAY}T17:00&end=${DAY}T21:00`, headers)).available;
  return { server, admin, inquiry, isFree };
}

test("confirming twice makes one padded window, one event and one mail", async (t) => {
  const { server, admin, inquiry, isFree } = await withBooking(t);
  await Promise.all([
    admin.post(`${inquiry.path}/confirm`),
    admin.patch(inquiry.path, { status: "confirmed" }),
  ]);

  assert.deepEqual(
    (await admin.get("/admin/windows")).map(({ start, end }) => [start, end]),
    [[`${DAY}T19:30:00.000Z`, `${YEAR}-06-13T01:30:00.000Z`]],
  );
  assert.deepEqual(
    (await (await server.signIn(CONTACT.email)).get("/me/events")).map(({ date }) => date),
    [DAY],
  );
  assert.equal(server.query("SELECT 1 FROM mail WHERE subject LIKE '%is confirmed%'").length, 1);
  assert.deepEqual(
    [await isFree(), await isFree({ "X-Plan-Key": inquiry.request.planKey })],
    [false, true],
  );
});

test("a clash in the set-up time is put to the caterer, and changes nothing until forced", async (t) => {
  const { server, admin } = await withBooking(t);
  const { path } = await sendInquiry(server, { startTime: "22:30", endTime: "00:30" });
  await assert.rejects(admin.post(`${path}/confirm`, {}), { status: 409, code: "clash" });
  await assert.rejects(admin.patch(path, { status: "confirmed" }), { status: 409 });
  const { status, clashes } = await admin.get(path);
  assert.deepEqual([status, clashes.length], ["new", 1]);
  assert.equal((await admin.post(`${path}/confirm`, { force: true })).booked, true);
});

test("a revision changes a booking only when it is confirmed, and never clashes with it", async (t) => {
  const { admin, inquiry } = await withBooking(t);
  const windows = await admin.get("/admin/windows");
  const guestsOnSheet = async () =>
    (await admin.get(`${inquiry.path}/prep-sheet`)).figures[2].value;

  await admin.patch((await inquiry.revise({ adults: 200 })).path, { status: "declined" });
  assert.deepEqual([await admin.get("/admin/windows"), await guestsOnSheet()], [windows, "60"]);
  assert.deepEqual(
    (await admin.get("/admin/inquiries")).items.map(({ id, status }) => [id, status]),
    [[inquiry.id, "confirmed"]],
  );

  await admin.post(
    `${(await inquiry.revise({ adults: 90, startTime: "18:00" })).path}/confirm`,
    {},
  );
  assert.deepEqual(
    (await admin.get("/admin/windows")).map(({ start }) => start),
    [`${DAY}T20:30:00.000Z`],
  );
  assert.deepEqual(
    (await admin.get("/admin/events")).map(({ startTime }) => startTime),
    ["18:00"],
  );
  assert.equal(await guestsOnSheet(), "90");
});

test("only Cancel booking undoes a booking", async (t) => {
  const { server, admin, inquiry, isFree } = await withBooking(t);
  const [[window], [event]] = await Promise.all([
    admin.get("/admin/windows"),
    admin.get("/admin/events"),
  ]);
  const BOOKED = { status: 409, code: "booked" };
  await assert.rejects(admin.patch(inquiry.path, { status: "declined" }), BOOKED);
  await assert.rejects(admin.delete(`/admin/windows/${window.id}`), BOOKED);
  await assert.rejects(admin.delete(`/admin/events/${event.id}`), BOOKED);
  await assert.rejects(admin.patch(`/admin/events/${event.id}`, { status: "cancelled" }), BOOKED);
  await admin.patch(`/admin/windows/${window.id}`, { start: `${DAY}T12:00` });
  assert.deepEqual(await admin.get("/admin/events"), [event]);

  await inquiry.revise({ adults: 70 });
  await admin.post(`${inquiry.path}/cancel`, { message: "So sorry." });
  assert.deepEqual(
    (await inquiry.history()).map(({ status, booked }) => `${status} ${booked}`),
    ["declined false", "declined false"],
  );
  assert.deepEqual(
    [await isFree(), (await admin.get("/admin/events"))[0].status],
    [true, "cancelled"],
  );
  assert.match((await server.mailTo(CONTACT.email, /cancelled/)).text, /So sorry/);
});

test("more capacity frees a time, and a closure never does", async (t) => {
  const { admin, isFree } = await withBooking(t);
  await admin.patch("/admin/settings", { concurrentEvents: 3 });
  assert.equal(await isFree(), true);
  await admin.post("/admin/windows", {
    start: `${YEAR}-05-01T00:00`,
    end: `${YEAR}-08-01T00:00`,
    closure: true,
  });
  assert.equal(await isFree(), false);
});

test("the feed has the right instants on both sides of a clock change, at a secret address", async (t) => {
  const title = "Zoë, Luca; END:VEVENT \\n";
  const { server, admin } = await withBooking(t, { date: `${YEAR}-03-01`, title });
  await admin.post(`${(await sendInquiry(server, { date: `${YEAR}-03-20` })).path}/confirm`, {});
  const { url } = await admin.post("/admin/calendar-feed");

  const events = new ICAL.Component(ICAL.parse(await (await fetch(url)).text()))
    .getAllSubcomponents("vevent")
    .map((event) => new ICAL.Event(event));
  assert.deepEqual(
    events.map(({ startDate, endDate }) =>
      [startDate, endDate].map((time) => time.toJSDate().toISOString()),
    ),
    [
      [`${YEAR}-03-01T20:30:00.000Z`, `${YEAR}-03-02T02:30:00.000Z`],
      [`${YEAR}-03-20T19:30:00.000Z`, `${YEAR}-03-21T01:30:00.000Z`],
    ],
  );
  assert.equal(events[0].summary, `Maria Rossi: ${title}`);

  const replaced = await admin.post("/admin/calendar-feed");
  assert.deepEqual([(await fetch(url)).status, (await fetch(replaced.url)).status], [404, 200]);
  await server.signal("SIGTERM");
  assert.ok(!server.log.includes(url.slice(-30, -4)));
});
