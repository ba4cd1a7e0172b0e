import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_COLLEAGUES } from "@fornovia/domain/limits.js";
import { LOGINS } from "../../dev/logins.js";
import { sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const email = "luca@fornovia.test";

async function withColleague(t) {
  const server = await serverFor(t);
  const admin = await server.signIn();
  await admin.post("/admin/colleagues", { email: " Luca@Fornovia.test" });
  return { server, admin, luca: await server.signIn(email) };
}

test("a colleague is welcomed once, and then has Admin and its mail", async (t) => {
  const { server, admin, luca } = await withColleague(t);
  await admin.post("/admin/colleagues", { email });
  await assert.rejects(admin.post("/admin/colleagues", { email: "luca" }), { status: 400 });
  assert.deepEqual(
    (await luca.get("/admin/colleagues")).map((colleague) => colleague.email),
    [LOGINS.caterer, email],
  );

  await sendInquiry(server);
  await server.mailTo(email, /New inquiry/);
  assert.equal(server.mail.filter(({ subject }) => /can now use Admin/.test(subject)).length, 1);
});

test("a removed colleague loses Admin at once, with the mail that was waiting for them", async (t) => {
  const { server, admin, luca } = await withColleague(t);
  await server.mailTo(email, /can now use Admin/);
  await server.stopMail();
  await sendInquiry(server);
  await admin.post("/admin/colleagues/remove", { email });
  await admin.post("/admin/colleagues/remove", { email });
  await sendInquiry(server);

  await assert.rejects(luca.get("/admin/inquiries"), { status: 403 });
  assert.deepEqual(
    server.query("SELECT DISTINCT recipient FROM mail WHERE subject LIKE 'New inquiry%'"),
    [{ recipient: LOGINS.caterer }],
  );
});

test("the last caterer stays, even when two remove each other", async (t) => {
  const { server, admin, luca } = await withColleague(t);
  const replies = await Promise.all([
    admin.call("POST", "/admin/colleagues/remove", { email }),
    luca.call("POST", "/admin/colleagues/remove", { email: LOGINS.caterer }),
  ]);
  const last = replies[0].status === 204 ? admin : luca;
  await assert.rejects(last.post("/admin/colleagues/remove", { email: last.user.email }), {
    status: 409,
    code: "last_caterer",
  });
  assert.equal(server.query("SELECT 1 FROM users WHERE role = 'caterer'").length, 1);
});

test("colleagues have a limit", async (t) => {
  const { admin } = await withColleague(t);
  const add = (number) => admin.post("/admin/colleagues", { email: `cook${number}@fornovia.test` });
  for (let number = 3; number <= MAX_COLLEAGUES; number++) await add(number);
  await assert.rejects(add(0), { status: 409, code: "too_many" });
});
