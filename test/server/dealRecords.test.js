import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { eventTimesOf } from "@fornovia/domain/time/eventTime.js";
import { filesIn } from "../../scripts/filesIn.js";
import { CONTACT, DAY, YEAR, changeByPhone, needing, sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({ env: { BACKUPS_KEPT: "0" } });
const admin = await server.signIn();
after(server.stop);

const BOOKED = { status: 409, code: "booked" };

const from = (email, more) => ({ contact: { ...CONTACT, email, ...more } });
const inquiryFrom = (email = `${randomUUID()}@example.test`, plan) =>
  sendInquiry(server, plan, from(email));
const confirm = ({ path }) => admin.post(`${path}/confirm`, { force: true });
const erase = (email) => admin.post("/admin/customers/erase", { email });
const filesWith = (pattern) =>
  filesIn(server.dataDir).filter((file) => pattern.test(readFileSync(file, "latin1")));
const subjectsTo = (email) =>
  server
    .query("SELECT subject FROM mail WHERE recipient = ?", email)
    .map(({ subject }) => subject.split(":")[0]);
const eventsOf = async (email) =>
  (await admin.get("/admin/events")).filter(({ customerEmail }) => customerEmail === email);

test("a dietary need is on the prep sheet at once, and stays until the caterer removes it", async () => {
  const inquiry = await sendInquiry(server);
  await confirm(inquiry);
  const needs = async () => (await admin.get(`${inquiry.path}/prep-sheet`)).dietaryNeeds;

  await changeByPhone(admin, inquiry, needing("Celiac"));
  const revision = await inquiry.revise(needing("Nut allergy"));
  await confirm(await changeByPhone(admin, revision, { adults: 62 }));
  assert.deepEqual(await needs(), ["Celiac", "Nut allergy"]);

  await revision.revise(needing());
  assert.deepEqual(await needs(), ["Celiac", "Nut allergy (guest asked to remove)"]);
  assert.deepEqual((await inquiry.deal()).needsTakenOut, ["Nut allergy"]);
  await revision.revise({ adults: 65 });
  assert.deepEqual(await needs(), ["Celiac", "Nut allergy"], "The latest version lists it");
  await admin.post(`${inquiry.path}/dietary-needs/remove`, { text: "Nut allergy" });
  await revision.revise({ adults: 70 });
  assert.deepEqual(await needs(), ["Celiac"]);
});

test("erasing a planner takes only their details from a couple's booking", async () => {
  const inquiry = await inquiryFrom("couple@example.test");
  await admin.post(`${inquiry.path}/proposal`);
  const planner = from("wilhelmina@example.test", {
    name: "Wilhelmina Planner",
    phone: "404 555 0177",
  });
  await confirm(await inquiry.revise({ adults: 70 }, planner));
  await inquiry.act("messages", { text: "Its mail is from the planner by name." });
  const { plans, named } = await admin.post("/admin/customers/count", planner.contact);
  assert.deepEqual([plans, named.mentions.map(({ name }) => name)], [0, ["Wilhelmina Planner"]]);

  await erase(planner.contact.email);
  const { deal, documents } = await admin.get(inquiry.path);
  assert.deepEqual(
    [deal.stage, deal.contact.name, deal.inquiries.length, documents.length],
    ["booked", CONTACT.name, 2, 1],
  );
  assert.deepEqual(filesWith(/wilhelmina|555 ?0177/i), []);
  await assert.rejects(erase("couple@example.test"), BOOKED);
});

test("a corrected address stays corrected, and can then be found and erased", async () => {
  const inquiry = await inquiryFrom("mistyped@example.test");
  await server.mailTo("mistyped@example.test", /We have your inquiry/);
  await admin.put(`${inquiry.path}/email`, { email: "right@example.test", resend: true });
  const { path } = await inquiry.revise({ adults: 70 }, from("mistyped@example.test"));
  assert.deepEqual(
    [
      (await inquiry.deal()).email,
      (await admin.get(path)).hasOtherEmail,
      subjectsTo("right@example.test"),
    ],
    ["right@example.test", false, ["We have your inquiry", "We have your revision"]],
  );

  assert.equal(
    (await admin.post("/admin/customers/count", { email: "mistyped@example.test" })).contacts,
    1,
  );
  await erase("mistyped@example.test");
  assert.deepEqual([filesWith(/mistyped@/), (await inquiry.history()).length], [[], 2]);
});

test("a guest moves their own address until something is at stake, and then asks", async () => {
  const inquiry = await inquiryFrom("first@example.test");
  const revision = await inquiry.revise({}, from("second@example.test"));
  assert.deepEqual(subjectsTo("second@example.test"), ["We have your revision"]);
  await admin.post(`${revision.path}/proposal`);
  await revision.revise({}, from("third@example.test"));
  const { email, requestedEmail } = await inquiry.deal();
  assert.deepEqual(
    [email, requestedEmail, subjectsTo("third@example.test")],
    ["second@example.test", "third@example.test", []],
  );
  const { hasOtherEmail, documents } = await admin.put(`${inquiry.path}/email`, {
    email: requestedEmail,
  });
  assert.deepEqual([hasOtherEmail, documents[0].customerEmail], [false, requestedEmail]);
});

test("an edited reserved time stays until the event moves, and always covers it", async () => {
  const inquiry = await inquiryFrom();
  await confirm(inquiry);
  const { id } = (await admin.get("/admin/windows")).find(
    ({ inquiryId }) => inquiryId === inquiry.id,
  );
  const path = `/admin/windows/${id}`;
  await assert.rejects(
    admin.patch(path, { start: `${YEAR}-06-10T12:00`, end: `${YEAR}-06-10T22:00` }),
    BOOKED,
  );
  const edited = await admin.patch(path, { start: `${DAY}T12:00`, note: "Side gate" });

  await admin.post(`${(await inquiry.revise({ adults: 70 })).path}/confirm`);
  const { start, note } = await admin.get(path);
  assert.deepEqual([start, note], [edited.start, "Side gate"]);
  await confirm(await inquiry.revise({ startTime: "18:00" }));
  assert.equal((await admin.get(path)).start, `${DAY}T20:30:00.000Z`);
});

for (const isForInquiry of [true, false]) {
  test(`an event linked ${isForInquiry ? "from the inquiry" : "by hand"} becomes the booking's one event`, async () => {
    const [customerEmail, email] = [0, 1].map(() => `${randomUUID()}@example.test`);
    const inquiry = await inquiryFrom(customerEmail);
    const link = {
      customerEmail,
      title: "Party",
      date: DAY,
      ...(isForInquiry && { inquiryId: inquiry.id, date: `${YEAR}-06-01` }),
    };
    const path = `/admin/events/${(await admin.post("/admin/events", link)).id}`;
    await confirm(inquiry);
    await assert.rejects(admin.patch(path, { venue: "Elsewhere" }), BOOKED);
    await admin.put(`${inquiry.path}/email`, { email });
    await admin.post(`${inquiry.path}/cancel`);
    await assert.rejects(admin.patch(path, { status: "confirmed" }), BOOKED);
    assert.deepEqual(
      [
        await eventsOf(customerEmail),
        (await eventsOf(email)).map(({ title, date, status }) => [title, date, status]),
      ],
      [[], [["Maria's wedding", DAY, "cancelled"]]],
    );
  });
}

test("every message stays on the timeline, and mail says only what happened", async () => {
  const inquiry = await inquiryFrom("timeline@example.test");
  for (const [status, message] of [
    ["new", "Is there parking?"],
    ["new", "Is there parking?"],
    ["proposal_sent", ""],
    ["new", "And power?"],
    ["declined", ""],
    ["new", ""],
  ]) {
    await admin.patch(inquiry.path, { status, message });
  }
  await inquiry.revise({ adults: 61 }, from("timeline@example.test"));
  assert.deepEqual(subjectsTo("timeline@example.test").slice(1, -1), [
    "A message about your event",
    "A message about your event",
    "About your inquiry",
    "Your inquiry is open again",
  ]);
  assert.deepEqual(
    (await inquiry.deal()).timeline.slice(1).map(({ actor, text }) => `${actor}: ${text}`),
    [
      "caterer: Is there parking?",
      "caterer: Marked as proposal sent",
      "caterer: Marked as new",
      "caterer: And power?",
      "caterer: Inquiry declined",
      "caterer: Inquiry reopened",
      "guest: Revision\nAdults 60 → 61\nTotal $2,265.12 → $2,295.61",
    ],
  );
});

test("each suggested free time can be booked, with the drive to its venue", async () => {
  const date = `${YEAR}-09-15`;
  await confirm(await inquiryFrom(undefined, { date, startTime: "19:00" }));
  const address = { street: "1 Broad Street", city: "Athens", state: "GA", zip: "30601" };
  const { alternatives } = await server.api.get(
    `/availability?start=${date}T18:00&end=${date}T20:00&zip=30601`,
  );
  assert.equal(alternatives.length, 4);
  for (const span of alternatives) {
    const { path } = await inquiryFrom(undefined, { ...eventTimesOf(span), address });
    assert.equal((await admin.post(`${path}/confirm`)).booked, true);
  }
});

test("a time that has passed isn't available, and can't be asked for", async () => {
  const [start, end] = [-2, 60].map((minutes) =>
    new Date(Date.now() + minutes * 60_000).toISOString(),
  );
  const { available, hasPassed } = await server.api.get(`/availability?start=${start}&end=${end}`);
  assert.deepEqual([available, hasPassed], [false, true]);
  await assert.rejects(sendInquiry(server, eventTimesOf({ start, end })), {
    status: 400,
    message: /has passed|today or a later/,
  });
});

test("a private note saved against a newer one is refused, with the other's text", async () => {
  const { path } = await inquiryFrom();
  const save = (notes) => admin.put(`${path}/notes`, { notes, startedFrom: { notes: "" } });
  await save("Call Tuesday");
  await assert.rejects(save("Wants a tasting"), {
    status: 409,
    conflicts: { notes: "Call Tuesday" },
  });
});
