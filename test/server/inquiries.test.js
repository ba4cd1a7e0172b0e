import assert from "node:assert/strict";
import { after, test } from "node:test";
import * as fc from "fast-check";
import { LOGINS } from "../../dev/logins.js";
import {
  CONTACT,
  DAY,
  DETAILS_TOTAL_CENTS,
  sendInquiry,
  someInquiry,
} from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const { api } = server;
const admin = await server.signIn();
after(server.stop);

test("the server prices an inquiry itself, and keeps the total the guest saw", async () => {
  const { estimate, seenTotalCents, status, path } = await sendInquiry(server, {
    estimate: { totalCents: 100 },
    packageName: "Free",
  });
  assert.deepEqual(
    [status, estimate.totalCents, seenTotalCents],
    ["new", DETAILS_TOTAL_CENTS, 100],
  );
  const stored = await admin.get(path);
  assert.deepEqual(
    [stored.seenTotalCents, stored.plan.packageName, stored.plan.dishes[0].name],
    [100, "Festa", "Margherita"],
  );
});

test("twenty racing retries make one inquiry, and one mail for each side", async () => {
  const request = someInquiry();
  const replies = await Promise.all(
    Array.from({ length: 20 }, () => api.call("POST", "/inquiries", request)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(19).fill(200), 201]);
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  assert.equal(
    server.query(
      "SELECT 1 FROM inquiries JOIN mail USING (dealId) WHERE submissionId = ?",
      request.submissionId,
    ).length,
    2,
  );
});

test("retiring a package changes no inquiry, and a retry still gets its first answer", async () => {
  const { id: packageId } = await admin.post("/admin/packages", {
    name: "Brief",
    pricePerGuestCents: 1000,
    minGuests: 1,
    maxDishes: 2,
    includedCategories: ["pizza", "salad"],
  });
  const first = await sendInquiry(server, { packageId });
  const before = await admin.get(first.path);
  await admin.patch(`/admin/packages/${packageId}`, { active: false, name: "Renamed" });
  assert.deepEqual(await admin.get(first.path), before);
  assert.equal((await api.post("/inquiries", first.request)).id, first.id);
  await assert.rejects(sendInquiry(server, { packageId }), {
    status: 400,
    message: /no longer offered/,
  });
});

test("a bad plan is refused in the app's own words, and leaves nothing behind", async () => {
  const dealsBefore = server.query("SELECT id FROM deals");
  await assert.rejects(sendInquiry(server, { adults: 30 }), {
    status: 400,
    fields: { "plan.adults": "Festa has a minimum of 40 guests." },
  });
  await assert.rejects(sendInquiry(server, {}, { planKey: "short" }), {
    status: 400,
    message: /32 to 128/,
  });
  assert.deepEqual(server.query("SELECT id FROM deals"), dealsBefore);
});

test("no value in any field makes the server fail", async () => {
  const { plan, ...outer } = someInquiry();
  const fields = fc.constantFrom(
    ...Object.keys({ ...outer, ...plan }),
    "plan",
    "estimate",
    "sharedPreferences",
  );
  for (const [field, value] of fc.sample(fc.tuple(fields, fc.jsonValue()), {
    seed: 7,
    numRuns: 120,
  })) {
    const request =
      field in someInquiry()
        ? someInquiry({}, { [field]: value })
        : someInquiry({ [field]: value });
    const { status, body } = await api.call("POST", "/inquiries", request, {
      "X-Forwarded-For": "127.0.0.9",
    });
    assert.ok(
      status === 201 || (status < 500 && !/Invalid|undefined/.test(body.error.message)),
      `${field}: ${body.error?.message}`,
    );
  }
});

test("a later inquiry under a known key is a revision, and no other key can revise it", async () => {
  const first = await sendInquiry(server);
  assert.equal((await first.revise({ adults: 90 }, { revisionOf: null })).revisionOf, first.id);
  assert.equal((await admin.get(first.path)).plan.adults, 60);
  await assert.rejects(sendInquiry(server, {}, { revisionOf: first.id }), {
    status: 404,
    code: "no_parent",
  });
});

test("only the plan's key reads an inquiry, and never its private notes", async () => {
  const { id, path, request } = await sendInquiry(server);
  await admin.put(`${path}/notes`, { notes: "Haggles" });
  const seen = await api.get(`/inquiries/${id}`, { "X-Plan-Key": request.planKey });
  assert.equal(seen.status, "new");
  assert.doesNotMatch(JSON.stringify(seen), /Haggles/);
  for (const headers of [{}, { "X-Plan-Key": (await sendInquiry(server)).request.planKey }]) {
    await assert.rejects(api.get(`/inquiries/${id}`, headers), { status: 404 });
  }
});

test("the receipt repeats no free text, and a name can't add a mail header", async () => {
  const contact = {
    ...CONTACT,
    email: "receipt@example.test",
    name: "SPAM\r\nBcc: other@example.test",
  };
  const address = { street: "SPAM", city: "SPAM", state: "GA", zip: "30308" };
  await sendInquiry(
    server,
    {
      title: "SPAM",
      venueName: "SPAM",
      notes: "SPAM",
      address,
      sharedPreferences: [{ kind: "food", text: "SPAM" }],
    },
    { contact },
  );
  const receipt = await server.mailTo(contact.email, /We have your inquiry/);
  assert.doesNotMatch(receipt.subject + receipt.text + receipt.html, /SPAM/);
  assert.match(receipt.text, /\$2,265\.12/);
  assert.equal(receipt.replyTo, "hello@fornovia.test");
  assert.equal((await server.mailTo(LOGINS.caterer, /from SPAM Bcc/)).replyTo, contact.email);
});

test("an address check places a ZIP, or says what it couldn't", async () => {
  const check = async (zip, state) => {
    const { distanceMiles, taxRate, taxEstimated, outsideArea } = await api.post("/address-check", {
      address: { zip, state },
    });
    return [
      distanceMiles && Math.round(distanceMiles / 10) * 10,
      taxRate,
      taxEstimated,
      outsideArea,
    ];
  };
  assert.deepEqual(await check("31401-2000", "georgia"), [260, 0.07, false, false]);
  assert.deepEqual(await check("37402", "TN"), [120, 0.04, true, true]);
  assert.deepEqual(await check("00000", "GA"), [null, 0.04, true, false]);
  assert.deepEqual(await check("94110", "GA"), [null, 0.04, true, false]);
  assert.equal(
    (await sendInquiry(server, { address: null, venueName: "" })).estimate.partial,
    true,
  );
});

test("availability hides a window's note, and takes wall times or instants", async () => {
  await admin.post("/admin/windows", {
    start: `${DAY}T17:00`,
    end: `${DAY}T21:00`,
    note: "Secret",
  });
  const ask = (start, end) => api.get(`/availability?start=${DAY}T${start}&end=${DAY}T${end}`);
  const busy = await ask("20:00", "23:00");
  assert.deepEqual([busy.available, busy.alternatives.length], [false, 4]);
  assert.doesNotMatch(JSON.stringify(busy), /Secret/);
  assert.deepEqual(await ask("21:00", "23:00"), { available: true, alternatives: [] });
  assert.equal((await ask("20:00+02:00", "23:00+02:00")).available, true);
  await assert.rejects(ask("21:00", "20:00"), { status: 400 });
});

test("the public lists have an ETag that follows edits, and settings hold nothing private", async () => {
  const etag = (await api.call("GET", "/menu")).headers.get("etag");
  assert.equal((await api.call("GET", "/menu", undefined, { "If-None-Match": etag })).status, 304);
  await admin.patch("/admin/menu/funghi", { active: false });
  assert.equal((await api.get("/menu", { "If-None-Match": etag })).length, 34);
  assert.doesNotMatch(
    JSON.stringify(await api.get("/settings")),
    /baseLatLng|baseAddress|taxRates/,
  );
});

test("the log holds no personal data", async () => {
  const { request } = await sendInquiry(server);
  await admin.get("/admin/inquiries?q=Rossi");
  await server.signal("SIGTERM");
  assert.match(server.log, /"route":"\/admin\/inquiries"/);
  for (const secret of [
    "Rossi",
    "example.test",
    "Quince",
    "555-01",
    request.planKey,
    admin.user.token,
  ]) {
    assert.ok(!server.log.includes(secret), secret);
  }
});
