import assert from "node:assert/strict";
import { once } from "node:events";
import { renameSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { basename } from "node:path";
import { after, test } from "node:test";
import { keyInDealLink } from "@fornovia/domain/deals/links.js";
import { ownLineFor } from "@fornovia/domain/prices/proposalLines.js";
import { ADD_ONS, seedExtras } from "../../dev/sample/extras.js";
import { seedBusiness } from "../../dev/sample/seed.js";
import { CONTACT, DETAILS_TOTAL_CENTS, needing, sendInquiry } from "../support/examples.js";
import { pdfPages, pdfText, piecesOn, readPages } from "../support/pdfText.js";
import { drawn, filled, giveOwnLook } from "../support/pictures.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({
  fill: (services) => [seedBusiness, seedExtras].forEach((seed) => seed(services)),
});
const admin = await server.signIn();
after(server.stop);

test("a proposal is linked, attached and prints names as they are", async () => {
  const contact = { ...CONTACT, name: "Zoë Nguyễn", email: "nguyen@example.test" };
  const { path } = await sendInquiry(server, { title: "<b>Ours</b> (at last) \\" }, { contact });
  assert.equal((await admin.post(`${path}/proposal`, {})).totalCents, DETAILS_TOTAL_CENTS);
  assert.equal((await admin.get(path)).status, "proposal_sent");

  const [{ content }] = (await server.mailTo(contact.email, /Your proposal/)).attachments;
  const text = await pdfText(content);
  for (const part of ["Fornovia", "Zoë Nguyễn", "<b>Ours</b> (at last) \\", "Total $2,265.12"]) {
    assert.ok(text.includes(part), part);
  }
  const customer = await server.signIn(contact.email);
  const [{ fileUrl }] = await customer.get("/me/documents");
  assert.deepEqual(await customer.get(fileUrl.replace("/api", "")), content);
});

test("a proposal says what was sold as it was priced, with each reason, and holds no key", async () => {
  const contact = { ...CONTACT, email: "piazza@example.test" };
  const plan = { packageId: "piazza", addOns: [{ id: "gelato-cart" }] };
  const first = await sendInquiry(server, { ...plan, ...needing("No nuts", "Vegan") }, { contact });
  const { path } = await first.revise(needing("No nuts"), { contact });
  await admin.patch("/admin/packages/piazza", { name: "New", maxDishes: 2, includedHours: 1 });
  const wings = ownLineFor(ADD_ONS.find(({ id }) => id === "wings"));
  const lines = [...(await admin.get(path)).estimate.lines, wings];
  await admin.post(`${path}/proposal`, { lines, note: "With love.", terms: "Half is due first." });

  const mail = await server.mailTo(contact.email, /Your proposal/);
  const [{ content }] = mail.attachments;
  const text = await pdfText(content);
  for (const part of [
    "With love.",
    "Piazza Your choice of up to 6 dishes from our pizza, salads and appetizers.",
    "It includes our staff and 2 hours of service.",
    "Margherita San Marzano tomato",
    "Gelato cart Three flavors and their toppings, scooped to order. Vegetarian, Contains nuts",
    "Tray of wings Forty, roasted",
    "Dietary needs noted No nuts",
    "Extra hours 2 × $200.00. Piazza includes 2 hours.",
    "Half is due first. This proposal is valid until",
    "What happens next",
    `Reference ${(await first.deal()).reference}`,
  ]) {
    assert.ok(text.includes(part), part);
  }
  assert.doesNotMatch(text, /Vegan|http/);
  assert.ok(!content.includes(keyInDealLink(mail.text)) && !content.includes("/URI"));
});

test("a proposal has the caterer's own pictures, and none that is damaged or kept elsewhere", async (t) => {
  let visits = 0;
  const elsewhere = createServer((socket) => (visits++, socket.destroy())).listen(0, "127.0.0.1");
  t.after(() => elsewhere.close());
  await once(elsewhere, "listening");

  const upload = async () =>
    (await admin.upload("/admin/photos", await drawn(1200, 800, filled("tan")))).photoUrl;
  const photos = {
    funghi: await upload(),
    diavola: await upload(),
    caprese: `https://127.0.0.1:${elsewhere.address().port}/salad.jpg`,
  };
  writeFileSync(`${server.dataDir}/uploads/${basename(photos.diavola)}`, "Damaged");
  for (const [id, photoUrl] of Object.entries(photos)) {
    await admin.patch(`/admin/menu/${id}`, { photoUrl });
  }
  await giveOwnLook(admin);
  t.after(() => admin.patch("/admin/settings", { logoUrl: null, heroPhotoUrl: null }));

  const { path } = await sendInquiry(server, { dishIds: Object.keys(photos) });
  const pdf = await admin.post(`${path}/proposal/preview`, {});
  const widths = [...pdf.toString("latin1").matchAll(/\/Width (\d+)/g)].map(([, width]) => width);
  // The hero, the logo with its mask, and one dish.
  assert.deepEqual([widths.sort(), visits], [["1920", "600", "640", "640"], 0]);
});

test("a new version keeps the old, a repeat sends nothing, and a booking stays confirmed", async () => {
  const { path } = await sendInquiry(server);
  await admin.post(`${path}/proposal`, {});
  await admin.post(`${path}/confirm`, {});
  const second = { proposalId: "second-version", travelCents: 5000 };
  await admin.post(`${path}/proposal`, second);
  await admin.post(`${path}/proposal`, second);
  const { status, proposals, documents } = await admin.get(path);
  assert.deepEqual(
    [status, documents.length, proposals.map(({ totalCents }) => totalCents - DETAILS_TOTAL_CENTS)],
    ["confirmed", 2, [0, 5000]],
  );
});

test("a long proposal runs over pages and loses no line, and a preview saves nothing", async () => {
  const { path } = await sendInquiry(server);
  const lines = Array.from({ length: 80 }, (_line, at) => ({
    label: `Course ${at} of the feast`,
    qty: 1,
    unitCents: 100,
  }));
  const pages = await pdfPages(await admin.post(`${path}/proposal/preview`, { lines }));
  assert.ok(
    pages.length >= 3 &&
      pages.every((page, at) => page.includes(`Page ${at + 1} of ${pages.length}`)),
  );
  assert.deepEqual(
    pages.join(" ").match(/Course \d+ of the feast/g),
    lines.map(({ label }) => label),
  );
  assert.deepEqual((await admin.get(path)).proposals, []);
});

test("when no PDF can be made or kept, the status stays and no mail goes", async () => {
  const { path } = await sendInquiry(server);
  const mailBefore = server.query("SELECT id FROM mail");
  await assert.rejects(
    admin.post(`${path}/proposal`, { lines: [{ label: "Off", qty: 1, unitCents: -1 }] }),
    { status: 400, message: /discount/ },
  );
  renameSync(`${server.dataDir}/uploads`, `${server.dataDir}/away`);
  await assert.rejects(admin.post(`${path}/proposal`, {}), {
    status: 500,
    message: "Something went wrong on our side. Try again.",
  });
  renameSync(`${server.dataDir}/away`, `${server.dataDir}/uploads`);
  assert.deepEqual(
    [(await admin.get(path)).status, server.query("SELECT id FROM mail")],
    ["new", mailBefore],
  );
});

test("a booking's prep sheet has its times, pizzas and dietary needs", async () => {
  const { path } = await sendInquiry(server, {
    children: 10,
    sharedPreferences: [{ kind: "dietary", text: "Nut allergy" }],
  });
  await assert.rejects(admin.get(`${path}/prep-sheet`), { status: 404 });
  await admin.post(`${path}/confirm`, { force: true });
  assert.match(
    await pdfText(await admin.get(`${path}/prep-sheet.pdf`)),
    /Nut allergy .*Arrive 3:30 PM Serve 5:00 PM Guests 70 Pizzas 54 .*7 Quince Street.*Margherita/,
  );
});

test("on a prep sheet, a right-to-left name leaves the phone number in its order", async () => {
  const { path } = await sendInquiry(server, {}, { contact: { ...CONTACT, name: "שרה" } });
  await admin.post(`${path}/confirm`, { force: true });
  const [pieces] = await readPages(await admin.get(`${path}/prep-sheet.pdf`), piecesOn);
  const [name, phone] = ["שרה", CONTACT.phone].map((part) =>
    pieces.find(({ text }) => text.includes(part)),
  );
  assert.ok(name.x < phone.x);
});
