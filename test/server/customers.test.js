import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { thumbnailOf } from "@fornovia/domain/catalog/photos.js";
import sharp from "sharp";
import { filesIn } from "../../scripts/filesIn.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry } from "../support/examples.js";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer({ env: { BACKUPS_KEPT: "0" } });
const admin = await server.signIn();
after(server.stop);

const PDF = "%PDF-1.7\n%%EOF";
const linkDocument = (customerEmail, content = PDF, more) =>
  admin.upload("/admin/documents", content, {
    customerEmail,
    title: "Zoë's invoice",
    kind: "invoice",
    ...more,
  });

test("a document goes only to its owner or a caterer, and never as a page", async () => {
  const { fileUrl, title } = await linkDocument("Owner@Example.test");
  const [owner, other] = [
    await server.signIn("owner@example.test"),
    await server.signIn("other@example.test"),
  ];
  const replies = await Promise.all(
    [owner, admin, other, server.api].map((client) =>
      client.call("GET", fileUrl.replace("/api", "")),
    ),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 404, 401],
  );
  assert.deepEqual(
    ["content-type", "cache-control", "x-content-type-options"].map((name) =>
      replies[0].headers.get(name),
    ),
    ["application/pdf", "no-store", "nosniff"],
  );
  assert.deepEqual(
    [title, (await owner.get("/me/documents")).length, await other.get("/me/documents")],
    ["Zoë's invoice", 1, []],
  );
  await server.mailTo("owner@example.test", /A new document/);
});

test("an upload is judged by its content", async () => {
  await assert.rejects(linkDocument(CONTACT.email, "<html>%PDF-1.7"), {
    status: 400,
    message: /isn't a PDF/,
  });
  await assert.rejects(
    admin.upload("/admin/photos", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    { status: 400 },
  );
  await assert.rejects(admin.post("/admin/photos", {}), { status: 400, message: "Choose a file." });
});

test("a photo is turned upright, resized and stripped of its metadata", async () => {
  const original = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: "red" },
  })
    .withMetadata({ orientation: 6, exif: { IFD0: { Artist: "Maria" } } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await admin.upload("/admin/photos", original);
  const { format, width, height, exif } = await sharp(
    await server.api.get(photoUrl.replace("/api", "")),
  ).metadata();
  assert.deepEqual([format, width, height, exif], ["webp", 640, 960, undefined]);
  const thumbnail = await server.api.get(thumbnailOf(photoUrl).replace("/api", ""));
  assert.equal((await sharp(thumbnail).metadata()).width, 320);
});

test("photos uploaded at the same time don't disturb each other", async () => {
  const uploads = Array.from({ length: 30 }, () =>
    admin.upload("/admin/photos", readFileSync("public/icon.png")),
  );
  assert.equal(new Set((await Promise.all(uploads)).map(({ photoUrl }) => photoUrl)).size, 30);
});

test("a document can't be linked to another customer's event, and follows its own", async () => {
  const event = await admin.post("/admin/events", {
    customerEmail: "typo@example.test",
    title: "Party",
    date: "2027-06-12",
  });
  await assert.rejects(linkDocument(CONTACT.email, PDF, { linkedEventId: event.id }), {
    status: 400,
  });
  const { id } = await linkDocument("typo@example.test", PDF, { linkedEventId: event.id });
  await admin.patch(`/admin/events/${event.id}`, { customerEmail: "right@example.test" });
  assert.equal((await admin.get(`/admin/documents/${id}`)).customerEmail, "right@example.test");
});

test("refused mail shows on its inquiry, and correcting the address moves everything", async () => {
  const { path } = await sendInquiry(
    server,
    {},
    { contact: { ...CONTACT, email: "ada@exmaple.invalid" } },
  );
  await admin.post(`${path}/proposal`, {});
  await admin.post(`${path}/confirm`, { force: true });
  await eventually(async () => (await admin.get(path)).mailProblems.length === 3);

  await admin.put(`${path}/email`, { email: "Ada@example.test" });
  await server.mailTo("ada@example.test", /is confirmed/);
  const ada = await server.signIn("ada@example.test");
  assert.deepEqual(
    [(await ada.get("/me/events")).length, (await ada.get("/me/documents")).length],
    [1, 1],
  );
  const { mailProblems, contact } = await admin.get(path);
  assert.deepEqual([mailProblems, contact.email], [[], "ada@exmaple.invalid"]);
});

test("erasing a customer leaves no trace of them on disk, and the others whole", async () => {
  const contact = { name: "Ottilie Vanish", email: "vanish@example.test", phone: "404 555 0199" };
  const { path, history } = await sendInquiry(server, { title: "Vanish party" }, { contact });
  const kept = await sendInquiry(server);
  await admin.post(`${path}/confirm`, { force: true });
  await admin.post(`${path}/cancel`);
  await linkDocument(contact.email, `${PDF} Vanish`);
  await server.signIn(contact.email);
  await server.api.post("/auth/request-code", contact);
  const { plans, events, documents, accounts, named } = await admin.post(
    "/admin/customers/count",
    contact,
  );
  assert.deepEqual(
    [plans, events, documents, accounts, named.deals[0].title],
    [1, 1, 1, 1, "Vanish party"],
  );

  await admin.post("/admin/customers/erase", { email: "VANISH@example.test" });
  assert.deepEqual(
    filesIn(server.dataDir).filter((file) => /vanish/i.test(readFileSync(file, "latin1"))),
    [],
  );
  assert.deepEqual([await history(), (await kept.history()).length], [[], 1]);
});

test("a tax file replaces the table whole, or not at all", async () => {
  const rateIn = async (zip) =>
    (await server.api.post("/address-check", { address: { zip } })).taxRate;
  await assert.rejects(admin.upload("/admin/tax-rates/import", "ZIP,Rate\n30308,5%\n30060,x"), {
    status: 400,
    message: /^Row 3/,
  });
  assert.equal((await admin.upload("/admin/tax-rates/preview", "ZIP,Rate\n30308,5%")).count, 1);
  assert.deepEqual([await rateIn("30308"), await rateIn("30060")], [0.089, 0.06]);
  assert.deepEqual(await admin.upload("/admin/tax-rates/import", "ZIP,Rate\n30308,5%"), {
    imported: 1,
  });
  assert.deepEqual([await rateIn("30308"), await rateIn("30060")], [0.05, 0.04]);
});
