import assert from "node:assert/strict";
import { test } from "node:test";
import { calendarOf } from "../support/calendars.js";
import { DAY, YEAR, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const eventOn = (day, title, ...more) => [
  `UID:${title}`,
  `SUMMARY:${title}`,
  `DTSTART:${YEAR}06${day}T170000`,
  "DURATION:PT4H",
  ...more,
];
const WEDDING = eventOn(12, "Wedding");
const GALA = eventOn(19, "Gala");

async function catererFor(t) {
  const server = await serverFor(t);
  const admin = await server.signIn();
  return {
    server,
    admin,
    send: (file, fields) => admin.upload("/admin/windows/import", file, fields),
    preview: async (file) => (await admin.upload("/admin/windows/preview", file)).events,
    reserved: async () =>
      (await admin.get("/admin/windows")).map(({ note, start }) => `${note} ${start.slice(8, 10)}`),
  };
}

test("an import reserves each time once, however often and at once it is sent", async (t) => {
  const { server, send, reserved } = await catererFor(t);
  const file = calendarOf(WEDDING, GALA);
  const replies = await Promise.all([send(file), send(file)]);
  assert.equal(replies[0].imported + replies[1].imported, 2);
  assert.deepEqual(await send(file), { imported: 0 });
  assert.deepEqual(await send(file.replaceAll("UID:", "UID:new-")), { imported: 0 });
  assert.deepEqual(await reserved(), ["Wedding 12", "Gala 19"]);
  const { available } = await server.api.get(`/availability?start=${DAY}T20:00&end=${DAY}T23:00`);
  assert.equal(available, false);
});

test("a preview changes nothing, and only what is chosen from it comes in", async (t) => {
  const { send, preview, reserved } = await catererFor(t);
  const file = calendarOf(GALA, WEDDING, eventOn(31, "Picnic"));
  const events = await preview(file);
  assert.deepEqual(
    events.map(({ title, adds, problem }) => [title, problem ?? adds]),
    [
      ["Picnic", "has a date that can't be read"],
      ["Wedding", 1],
      ["Gala", 1],
    ],
  );
  await assert.rejects(send(file), { status: 400, message: /^The event "Picnic" has a date/ });
  assert.deepEqual(await reserved(), []);
  assert.deepEqual(await send(file, { only: events[2].id }), { imported: 1 });
  assert.deepEqual(await reserved(), ["Gala 19"]);
});

test("a later export moves and frees its own times, but not one that was edited here", async (t) => {
  const { admin, send, preview, reserved } = await catererFor(t);
  const first = calendarOf(WEDDING, GALA, eventOn(26, "Picnic"));
  await send(first);
  const picnic = (await admin.get("/admin/windows")).at(-1);
  await admin.patch(`/admin/windows/${picnic.id}`, { start: `${YEAR}-06-25T12:00` });
  assert.deepEqual(await send(first), { imported: 0 });

  const later = calendarOf(
    eventOn(13, "Wedding"),
    eventOn(19, "Gala", "STATUS:CANCELLED"),
    eventOn(26, "Picnic", "STATUS:CANCELLED"),
  );
  assert.deepEqual(
    (await preview(later)).map(({ title, adds, releases }) => `${title} +${adds} -${releases}`),
    ["Wedding +1 -1", "Gala +0 -1"],
  );
  await send(later);
  assert.deepEqual(await reserved(), ["Wedding 13", "Picnic 25"]);
});

test("our own feed doubles nothing, and an event on a booking's time is pointed out", async (t) => {
  const { server, admin, send, preview, reserved } = await catererFor(t);
  await admin.post(`${(await sendInquiry(server)).path}/confirm`, {});
  await send(calendarOf(GALA));
  const { url } = await admin.post("/admin/calendar-feed");
  const feed = await (await fetch(url)).text();
  const [booking] = await admin.get("/admin/windows");
  await admin.patch(`/admin/windows/${booking.id}`, { note: "Maria" });

  assert.deepEqual(await send(feed), { imported: 0 });
  assert.deepEqual(await reserved(), ["Maria 12", "Gala 19"]);
  assert.equal((await preview(calendarOf(WEDDING)))[0].overlapsWith, "Maria");
});

test("a file that can't be imported is refused with its cause", async (t) => {
  const { send, reserved } = await catererFor(t);
  const daily = (uid) => [`UID:${uid}`, "DTSTART:20200101", "RRULE:FREQ=DAILY"];
  const cases = [
    [calendarOf(), /nothing ahead/],
    [calendarOf(["DTSTART:20200101"], [...GALA, "STATUS:CANCELLED"]), /nothing ahead/],
    [calendarOf(...[..."abcdefg"].map(daily)), /limit of 5,000 times/],
    [calendarOf(...Array(50_001).fill(["DTSTART:20200101"])), /limit of 50,000 events/],
    [calendarOf(WEDDING, GALA).slice(0, -40), /incomplete/],
    ["PK\x03\x04", /isn't a calendar file.*unpack it/],
    ["", /isn't a calendar file/],
  ];
  for (const [file, message] of cases) await assert.rejects(send(file), { status: 400, message });
  assert.deepEqual(await reserved(), []);
});
