import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startRealServer } from "../support/realServer.js";

const server = await startRealServer();
const admin = await server.signIn();
after(server.stop);

const search = (q, cursor = "") =>
  admin.get(`/admin/tax-rates?${new URLSearchParams({ q, cursor })}`);
const zipsFound = async (q) => (await search(q)).items.map(({ zip }) => zip);
const importRows = (rows) => admin.upload("/admin/tax-rates/import", `ZIP,Rate,Name\n${rows}`);

async function taxAt(zip) {
  const place = await server.api.post("/address-check", { address: { zip } });
  return `${place.taxRate} ${place.taxJurisdiction}`;
}

test("the table is searched by the start of a ZIP or part of a name, a page at a time", async () => {
  await importRows("30301...30360,8.9%,Atlanta\n30060,6%,Marietta (Cobb)\n31303,7%,100% Coast");
  assert.deepEqual(await zipsFound(" cobb "), ["30060"]);
  assert.deepEqual(await zipsFound("%"), ["31303"]);
  const first = await search("303");
  const second = await search("303", first.nextCursor);
  assert.deepEqual(
    [first.count, first.items.length, second.items.length, second.nextCursor],
    [62, 50, 10, null],
  );
});

test("a row can be corrected, added and deleted, and guests are priced by it at once", async () => {
  await importRows("30060,6%,Marietta");
  await admin.patch("/admin/tax-rates/30060", { rate: 0.07, startedFrom: { rate: 0.06 } });
  assert.equal(await taxAt("30060"), "0.07 Marietta");
  await assert.rejects(
    admin.patch("/admin/tax-rates/30060", { rate: 0.08, startedFrom: { rate: 0.06 } }),
    { status: 409, conflicts: { rate: 0.07 } },
  );
  await assert.rejects(admin.patch("/admin/tax-rates/30060", { rate: 7 }), { status: 400 });

  const athens = { zip: "30601", rate: 0.08, jurisdiction: "Athens" };
  for (const row of [athens, athens]) await admin.post("/admin/tax-rates", row);
  await assert.rejects(admin.post("/admin/tax-rates", { ...athens, rate: 0.07 }), /already in/);
  assert.equal(await taxAt("30601"), "0.08 Athens");

  await admin.delete("/admin/tax-rates/30060");
  assert.equal(await taxAt("30060"), "0.04 Georgia state rate");
});

test("clearing the table leaves no row or date behind", async () => {
  await importRows("30000...31999,7%,Somewhere");
  await admin.delete("/admin/tax-rates");
  assert.deepEqual(await search(""), { items: [], nextCursor: null, count: 0, date: null });
  assert.deepEqual(server.query("SELECT * FROM taxRates"), []);
});

test("the settings hold the whole table, unless they are asked for without it", async () => {
  await importRows("30000...31999,7%,Somewhere");
  const { businessName, taxRates } = await admin.get("/admin/settings");
  assert.deepEqual(
    [businessName, new Set(taxRates.map(({ zip }) => zip)).size],
    ["Fornovia", 2000],
  );
  assert.equal((await admin.get("/admin/settings?without=taxRates")).taxRates, undefined);

  for (const rows of [taxRates.slice(0, 2), []]) {
    assert.deepEqual((await admin.patch("/admin/settings", { taxRates: rows })).taxRates, rows);
    assert.equal(server.query("SELECT * FROM taxRates").length, rows.length);
  }
});

test("of two imports at once, one stands whole", async () => {
  await Promise.all([importRows("30000...31999,7%,One"), importRows("31000...32999,8%,Other")]);
  assert.deepEqual(server.query("SELECT count(*) AS zips FROM taxRates GROUP BY jurisdiction"), [
    { zips: 2000 },
  ]);
});
