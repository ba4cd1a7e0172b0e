import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  MAX_DOCUMENT_BYTES,
  MAX_PHOTO_BYTES,
  MAX_TAX_FILE_BYTES,
} from "@fornovia/domain/limits.js";
import { CONTACT, someInquiry } from "../support/examples.js";
import { serverFor, startRealServer } from "../support/realServer.js";

// Under this cap, a limit that was checked only after reading everything would kill the server.
const server = await startRealServer({ env: { NODE_OPTIONS: "--max-old-space-size=128" } });
const { api } = server;
const admin = await server.signIn();
after(server.stop);

const QUICKLY = { timeout: 30_000 };
const from = (client) => ({ "X-Forwarded-For": `127.0.1.${client}` });
const ADDRESS = { address: { zip: "30308" } };

async function countUntilRefused(send) {
  for (let count = 0; count < 2000; count++) {
    const { status, headers, body } = await send(count);
    if (status !== 429) continue;
    assert.ok(headers.get("retry-after") > 0);
    assert.match(body.error.message, /^Too many .+ Try again in/);
    return count;
  }
}

test("each upload past its limit is refused by name", QUICKLY, async () => {
  const limits = [
    ["photos", MAX_PHOTO_BYTES, /15 MB/],
    ["documents", MAX_DOCUMENT_BYTES, /25 MB/],
    ["tax-rates/import", MAX_TAX_FILE_BYTES, /10 MB/],
  ];
  for (const [route, limit, message] of limits) {
    for (const size of [limit + 1, limit * 3]) {
      await assert.rejects(admin.upload(`/admin/${route}`, Buffer.alloc(size)), {
        status: 413,
        message,
      });
    }
  }
});

test("a file right at its limit is taken", QUICKLY, async () => {
  const fields = { customerEmail: CONTACT.email, title: "Large", kind: "other" };
  assert.equal(
    (await admin.upload("/admin/documents", Buffer.alloc(MAX_DOCUMENT_BYTES, "%PDF-1.7"), fields))
      .title,
    "Large",
  );
  const rows = Array.from(
    { length: 90_000 },
    (_row, at) => `${10_000 + at},8.9%,${"Region ".repeat(15).trim()}`,
  );
  assert.deepEqual(
    await admin.upload(
      "/admin/tax-rates/import",
      `ZIP,Rate,Name\n${rows.join("\n")}`.padEnd(MAX_TAX_FILE_BYTES, "\n"),
    ),
    { imported: 90_000 },
  );
});

test("a large file of nothing useful is refused without using up memory", QUICKLY, async () => {
  for (const filler of [",", "\n", '"', "9", "a b "]) {
    await assert.rejects(
      admin.upload("/admin/tax-rates/import", "ZIP,Rate\n".padEnd(MAX_TAX_FILE_BYTES, filler)),
      { status: 400 },
    );
  }
});

test("every refusal has the one error shape, with no trace or SQL", QUICKLY, async () => {
  const cases = [
    [413, "POST", "/inquiries", someInquiry({ notes: "x".repeat(5_000_000) })],
    [400, "POST", "/inquiries", "{not json"],
    [400, "POST", "/inquiries"],
    [400, "POST", "/address-check", []],
    [400, "GET", "/availability?start[]=1"],
    [400, "GET", "/inquiries/%E0%A4%A"],
    [400, "GET", "/admin/inquiries?cursor=' OR 1"],
    [400, "PATCH", "/admin/settings", { stateBaseRate: 4 }],
    [404, "GET", "/photos/..%2Ffornovia.webp"],
    [404, "PATCH", "/admin/menu/gone", {}],
    [404, "DELETE", "/menu"],
  ];
  for (const [expected, ...request] of cases) {
    const { status, body } = await admin.call(...request);
    assert.equal(status, expected, request[1]);
    assert.match(`${body.error.code} ${body.error.message}`, /^[a-z_]+ .+\.$/);
    assert.doesNotMatch(JSON.stringify(body), /\.js|SQL|SELECT|Error:/);
  }
});

test("one client may send a whole party's inquiries, and past that can still retry", async () => {
  const first = someInquiry();
  const revision = (count) => someInquiry({}, { planKey: String(count % 20).padEnd(32, "-key") });
  assert.equal(
    await countUntilRefused((count) =>
      api.call("POST", "/inquiries", count ? revision(count) : first, from(1)),
    ),
    200,
  );
  assert.equal((await api.call("POST", "/inquiries", first, from(1))).status, 200);
  assert.equal((await api.call("POST", "/inquiries", someInquiry(), from(2))).status, 201);
  assert.equal((await api.call("GET", "/menu", undefined, from(1))).status, 200);
});

test("codes are limited for each address and for each client", async () => {
  assert.equal(
    await countUntilRefused((count) =>
      api.call("POST", "/auth/request-code", CONTACT, from(10 + count)),
    ),
    5,
  );
  assert.equal(
    await countUntilRefused(() => api.call("POST", "/auth/request-code", {}, from(3))),
    150,
  );
});

test("with no proxy, a client can't pose as many to pass the limit on address checks", async (t) => {
  const direct = await serverFor(t, { env: { TRUST_PROXY: "0" } });
  assert.equal(
    await countUntilRefused((count) =>
      direct.api.call("POST", "/address-check", ADDRESS, from(count % 200)),
    ),
    1500,
  );
});
