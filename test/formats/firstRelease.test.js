// What the first release's bookings, revisions and outbox mean after an upgrade.
import assert from "node:assert/strict";
import { cpSync, rmSync } from "node:fs";
import { test } from "node:test";
import Database from "better-sqlite3";
import { databaseFile, openDatabase } from "../../server/database/open.js";
import { selectPlanOverviews } from "../../stores/selectors.js";
import { dossierOf, send } from "../support/deviceActions.js";
import { eventually } from "../support/eventually.js";
import { fakeDevice, memoryStorage, runningDevice } from "../support/fakeDevice.js";
import { pdfText } from "../support/pdfText.js";
import { scratchFolder, serverFor } from "../support/realServer.js";
import { RELEASES, savedBy } from "./releases.js";

const RELEASE = "1.0.0-bookings";
const DATA = `${RELEASES}/${RELEASE}/data`;

// Each plan's title, chip, guests and price, and whether it has unsent edits.
const PLANS = [
  ["Cancelled", "Declined", 70, "estimate 257004", false],
  ["Confirmed", "Confirmed", 120, "booking 409464", false],
  ["Corrected", "Submitted", 60, "estimate 226512", true],
  ["Declined", "Confirmed", 60, "booking 226512", false],
  ["Pending", "Pending", 80, "estimate 226512", false],
  ["Refused", "Not sent", 5, "estimate 226512", false],
  ["Waiting", "Revised", 66, "booking 268330", false],
];

const dossiersOf = (device) =>
  Object.fromEntries(
    selectPlanOverviews(device.saved.getState()).map(({ id, title }) => [
      title,
      dossierOf(device, id),
    ]),
  );

const plansOn = (device) =>
  Object.entries(dossiersOf(device))
    .map(
      ([
        title,
        {
          overview,
          deal: { price },
        },
      ]) => [
        title,
        overview.label,
        overview.guests,
        `${price.basis} ${price.totalCents}`,
        overview.hasUnsentEdits,
      ],
    )
    .sort();

async function opened(options) {
  const device = fakeDevice({}, options);
  await device.load();
  return device;
}

test("an old device opens offline, however early its upgrade is cut short", async () => {
  for (let room = 0; room < 35; room++) {
    const disk = savedBy(RELEASE, "device");
    const storage = memoryStorage(disk);
    let writes = 0;
    const write = (...entry) =>
      writes++ < room ? storage.write(...entry) : Promise.reject(new Error("Full"));
    assert.deepEqual(plansOn(await opened({ storage: { ...storage, write } })), PLANS);
    if (room === 0) assert.deepEqual(disk, savedBy(RELEASE, "device"));

    assert.deepEqual(plansOn(await opened({ disk })), PLANS);
    assert.doesNotMatch(Object.values(disk).join(), /"format":1/);
  }
});

test("old deals get their terms, needs and timeline, and a pending send arrives once", async (t) => {
  const server = await serverFor(t, { copyOf: DATA });
  const [device, otherTab] = await Promise.all(
    [0, 1].map(() => runningDevice(t, server, { disk: savedBy(RELEASE, "device") })),
  );
  await Promise.all([device.sending.flush(), otherTab.sending.flush(), device.following.refresh()]);
  const { Cancelled, Confirmed, Corrected, Declined, Pending, Waiting } = dossiersOf(device);
  assert.deepEqual(
    [
      Pending.deal.inquiries.map(({ plan }) => plan.adults),
      [Waiting, Declined, Confirmed].map(({ deal }) => deal.booking.quote.totalCents),
      [Waiting, Confirmed].map(({ deal }) => deal.dietaryNeeds),
      [Corrected.plan.children, Corrected.plan.contact.email, Cancelled.deal.closedReason],
    ],
    [
      [60, 80],
      [268_330, 226_512, 409_464],
      [["Nut allergy"], ["Celiac"]],
      [3, "corrected@example.test", "cancelled"],
    ],
  );
  const titlesOf = ({ deal }) => deal.timeline.map(({ text }) => text.split("\n")[0]).join(" / ");
  assert.deepEqual([Declined, Cancelled].map(titlesOf), [
    "Original inquiry / Booking confirmed / Revision / Proposal 1 / Change declined / The hall holds 100.",
    "Original inquiry / Booking confirmed / Revision / Booking cancelled / So sorry.",
  ]);

  await send(device, Waiting.plan.id, { adults: 62 });
  await device.sending.flush();
  const { lines } = dossiersOf(device).Waiting.deal.inquiries.at(-1).estimate;
  assert.deepEqual(
    lines.map(({ kind, totalCents }) => `${kind} ${totalCents / 100}`),
    ["package 1736", "package 84", "staff 350", "own 450", "own -100"],
  );
});

test("an old inquiry takes a proposal of today's kind", async (t) => {
  const server = await serverFor(t, { copyOf: DATA });
  const [{ id }] = server.query("SELECT id FROM inquiries WHERE plan ->> 'title' = 'Pending'");
  const admin = await server.signIn();
  assert.match(
    await pdfText(await admin.post(`/admin/inquiries/${id}/proposal/preview`, {})),
    /Total \$2,265\.12 .*Festa Your choice of up to 7 dishes .*Margherita/,
  );
});

function copyOfData(t) {
  const folder = scratchFolder();
  t.after(() => rmSync(folder, { recursive: true }));
  cpSync(DATA, folder, { recursive: true });
  return folder;
}

test("mail that was still queued goes as it was written, with its attachment", async (t) => {
  const folder = copyOfData(t);
  const db = new Database(databaseFile(folder));
  const queued = db
    .prepare("UPDATE mail SET state = 'queued' WHERE attachmentName IS NOT NULL RETURNING *")
    .all();
  db.close();
  assert.ok(queued.length > 0);

  const server = await serverFor(t, { copyOf: folder });
  for (const { id, body, attachmentName } of queued) {
    const { text, html, attachments } = await eventually(() =>
      server.mail.find((mail) => mail.id.includes(id)),
    );
    assert.deepEqual([text.trim(), attachments[0].filename], [body, attachmentName]);
    assert.ok(html.includes(body.replaceAll("\n", "<br>")));
  }
});

test("a migration that fails leaves the database as it was", (t) => {
  const folder = copyOfData(t);
  function contentsAfter(sql) {
    const db = new Database(databaseFile(folder)).exec(sql);
    const contents = db.serialize();
    db.close();
    return contents;
  }
  const before = contentsAfter("UPDATE proposals SET draft = 'damaged'");
  assert.throws(() => openDatabase(folder), /couldn't be upgraded, and is as it was/);
  assert.ok(contentsAfter("").equals(before));
});

test("Today has each of the first release's unanswered inquiries, as a row or an old lead", async (t) => {
  const admin = await (await serverFor(t, { copyOf: DATA })).signIn();
  const { today, counts } = await admin.get("/admin/overview");
  const old = await admin.get("/admin/inquiries?task=old");
  const found = [...today.items, ...old.items].filter(({ status }) => status === "new");
  assert.ok(counts.new > 0);
  assert.equal(found.length, counts.new);
});
