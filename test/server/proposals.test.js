import assert from "node:assert/strict";
import { renameSync } from "node:fs";
import { after, test } from "node:test";
import { CONTACT, DETAILS_TOTAL_CENTS, sendInquiry } from "../support/examples.js";
import { pdfPages, pdfText } from "../support/pdfText.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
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
