import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "@fornovia/domain/time/calendarDay.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { CONTACT, DETAILS_TOTAL_CENTS, changeByPhone, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const inDays = (days) => addDays(easternDay(Date.now()), days);
const EXTRAS = [
  { label: "Gelato cart", qty: 1, unitCents: 45_000 },
  { label: "Cannoli", unitCents: 300, perGuest: true },
  { label: "Early booking", rate: -0.1 },
];
const SUPERSEDED = { status: 409, code: "superseded" };

async function withInquiry(t, plan) {
  const server = await serverFor(t);
  const admin = await server.signIn();
  return {
    server,
    admin,
    inquiry: await sendInquiry(server, plan),
    propose: ({ path, estimate }, own = EXTRAS, more) =>
      admin.post(`${path}/proposal`, { lines: [...estimate.lines, ...own], ...more }),
    confirm: ({ path }) => admin.post(`${path}/confirm`),
    expireProposals: () =>
      server.query("UPDATE proposals SET draft = json_set(draft, '$.validUntil', ?)", inDays(-1)),
  };
}

test("four more guests join a booking on its terms, and the guest is mailed that total", async (t) => {
  const { server, inquiry, propose, confirm } = await withInquiry(t);
  assert.equal((await propose(inquiry)).totalCents, 265_607);
  await confirm(inquiry);
  const revision = await inquiry.revise({ adults: 64 });
  // (64 × ($28 + $3) + $400 + $450) × 0.9 × 1.089
  assert.equal(revision.estimate.totalCents, 277_760);
  assert.deepEqual((await inquiry.deal()).price, {
    basis: "booking",
    totalCents: 265_607,
    partial: false,
  });
  assert.match(
    (await server.mailTo(CONTACT.email, /We have your revision/)).text,
    /Estimated total with this change: \$2,777\.60\nAgreed total: \$2,656\.07/,
  );
  await confirm(revision);
  assert.match(
    (await server.mailTo(CONTACT.email, /change is confirmed/)).text,
    /Agreed total: \$2,777\.60/,
  );
});

test("a booking keeps its price, package and dishes when they rise or are retired", async (t) => {
  const tavolata = { packageId: "tavolata", adults: 70 };
  const { server, admin, inquiry, confirm } = await withInquiry(t, tavolata);
  await confirm(inquiry);
  await admin.patch("/admin/packages/tavolata", { pricePerGuestCents: 4200, minGuests: 70 });
  const byPhone = await changeByPhone(admin, inquiry, { ...tavolata, adults: 68 });
  await admin.delete("/admin/packages/tavolata");
  await admin.patch("/admin/menu/caesar", { active: false });
  const revision = await inquiry.revise({ adults: 72 });
  assert.deepEqual(
    [byPhone, revision].map(({ estimate }) => estimate.lines[0].unitCents),
    [3600, 3600],
  );
  await assert.rejects(sendInquiry(server), { message: /^Caesar.* is no longer on the menu/ });
});

test("the chart's booked value is the booking's own", async (t) => {
  const { admin, inquiry, propose, confirm } = await withInquiry(t, { date: inDays(30) });
  const bookedCents = async () =>
    (await admin.get("/admin/overview")).months.reduce((sum, month) => sum + month.bookedCents, 0);
  await propose(inquiry, []);
  await confirm(inquiry);

  const declined = await inquiry.revise({ adults: 200 });
  await propose(declined);
  assert.equal(await bookedCents(), DETAILS_TOTAL_CENTS);
  await admin.patch(declined.path, { status: "declined" });
  assert.equal(await bookedCents(), DETAILS_TOTAL_CENTS);

  const doubled = await inquiry.revise({ adults: 120 });
  await confirm(doubled);
  assert.equal(await bookedCents(), 409_464);
  await propose(doubled, [], { travelCents: 700 });
  assert.equal(await bookedCents(), 409_464);
  await confirm(doubled);
  assert.equal(await bookedCents(), 410_164);
});

test("what changed is measured from the booking, with the contact and the total", async (t) => {
  const { admin, inquiry, confirm } = await withInquiry(t, { adults: 120 });
  await confirm(inquiry);
  const larger = await inquiry.revise({ adults: 200 });
  const { path } = await larger.revise(
    { children: 1 },
    { contact: { ...CONTACT, phone: "404 555 0100" } },
  );
  assert.deepEqual((await admin.get(path)).changes.map(Object.values), [
    ["Adults", "120", "200"],
    ["Children", "0", "1"],
    ["Phone", CONTACT.phone, "404 555 0100"],
    ["Total", "$4,094.64", "$6,549.25"],
  ]);
});

test("a replaced inquiry takes no proposal or decline, but can be confirmed on purpose", async (t) => {
  const { admin, inquiry, propose, confirm } = await withInquiry(t);
  await inquiry.revise({ adults: 90 });
  const before = await admin.get(inquiry.path);
  await assert.rejects(propose(inquiry), SUPERSEDED);
  await assert.rejects(admin.patch(inquiry.path, { status: "declined" }), SUPERSEDED);
  await assert.rejects(
    admin.post(`${inquiry.path}/confirm`, { latestInquiryId: inquiry.id }),
    SUPERSEDED,
  );
  assert.deepEqual(await admin.get(inquiry.path), before);

  await confirm(inquiry);
  assert.deepEqual(
    (await inquiry.history()).map(({ status }) => status),
    ["confirmed", "declined"],
  );
});

test("a proposal is the terms until it expires or is turned down", async (t) => {
  const { admin, inquiry, propose, expireProposals } = await withInquiry(t);
  const { totalCents } = await propose(inquiry);
  const onTerms = await inquiry.revise({ notes: "Parking?" });
  expireProposals();
  const afterExpiry = await inquiry.revise();
  assert.match((await admin.get(inquiry.path)).warnings[0], /proposal has expired/);
  await propose(afterExpiry);
  await admin.patch(afterExpiry.path, { status: "declined" });
  assert.deepEqual(
    [onTerms, afterExpiry, await inquiry.revise()].map(({ estimate }) => estimate.totalCents),
    [totalCents, DETAILS_TOTAL_CENTS, DETAILS_TOTAL_CENTS],
  );
});

test("a proposal without travel says so, and none is valid past its event", async (t) => {
  const { server, inquiry, propose } = await withInquiry(t, { date: inDays(3) });
  await assert.rejects(propose(inquiry, [], { validUntil: inDays(4) }), {
    message: /after the event/,
  });
  await propose(inquiry, [], { travelCents: null });
  const { price, proposal } = await inquiry.deal();
  assert.deepEqual(
    [price.basis, price.partial, proposal.validUntil],
    ["proposal", true, inDays(3)],
  );
  assert.match((await server.mailTo(CONTACT.email, /Your proposal/)).text, /total before travel/);
});
