import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { describe, test } from "node:test";
import { LOGINS } from "../../dev/logins.js";
import { smtpReply, startMailCatcher } from "../../dev/mailCatcher.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { diagnose } from "../../server/services/mail/diagnose.js";
import { createMailer } from "../../server/services/mail/mailer.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, sendInquiry } from "../support/examples.js";
import { serverFor } from "../support/realServer.js";

const NEVER = new Promise(() => {});

const inquireAs = (server, email) => sendInquiry(server, {}, { contact: { ...CONTACT, email } });
const mailDocument = (admin, customerEmail, title) =>
  admin.upload("/admin/documents", "%PDF-1.7", { customerEmail, title, kind: "other" });
const titlesMailedTo = (server, email) =>
  server.mail.filter(({ to }) => to === email).map(({ subject }) => subject.split(" ").at(-1));
const stuckMail = async (admin) => (await admin.get("/admin/overview")).mailProblems;
const untilStuck = (admin, count) =>
  eventually(async () => {
    const stuck = await stuckMail(admin);
    return stuck.length === count && stuck;
  });

async function mailerFor(t, { publicUrl = "https://events.example.test", obstruct }) {
  const catcher = await startMailCatcher({ obstruct });
  t.after(catcher.stop);
  const config = { publicUrl, smtpUrl: catcher.url, mailFrom: "hello@fornovia.test" };
  const mailer = createMailer({ config });
  return { catcher, mailer, send: () => mailer.send({ to: CONTACT.email, text: "Ciao" }) };
}

describe("mail", { concurrency: 3 }, () => {
  test("we greet with our own name, and mark our mail as automatic", async (t) => {
    for (const [publicUrl, name] of [
      ["https://events.example.test", "events.example.test"],
      ["http://127.0.0.2:3000", "[127.0.0.2]"],
      ["http://[::1]:3000", "[ipv6:::1]"],
    ]) {
      const { catcher, send } = await mailerFor(t, { publicUrl });
      await send();
      const [{ greeting, headers }] = catcher.mail;
      assert.deepEqual([greeting, headers.get("auto-submitted")], [name, "auto-generated"]);
    }
  });

  test("each answer of a mail server is read as a refusal, a delay or an outage", async (t) => {
    const answers = [
      ["outage", "MAIL FROM", "530 5.7.0 Authentication required"],
      ["outage", "MAIL FROM", "553 Not allowed"],
      ["outage", "MAIL FROM", "451 4.3.0 Try later"],
      ["outage", "RCPT TO", "530 Log in first"],
      ["outage", "RCPT TO", "553 5.7.1 <a@b.test>: Sender address rejected: not owned by user"],
      ["outage", "RCPT TO", "554 5.7.1 <a@b.test>: Relay access denied"],
      ["outage", "RCPT TO", "550 Recipient address rejected: Email Sending Quota Exceeded"],
      ["outage", "DATA", "550 5.4.5 Daily user sending quota exceeded."],
      ["outage", "DATA", "554 Message rejected: Email address is not verified."],
      ["delay", "RCPT TO", "451 4.7.1 Greylisted"],
      ["delay", "DATA", "452 4.2.2 Mailbox full"],
      ["refusal", "RCPT TO", "550 <daily@relay.test> is unknown"],
      ["refusal", "RCPT TO", "550 5.1.1 User unknown in relay recipient table"],
      ["refusal", "RCPT TO", "553 5.1.3 Bad recipient address syntax"],
      ["refusal", "DATA", "552 5.3.4 Message too big"],
    ];
    const check = async ([expected, at, reply]) => {
      const { mailer, send } = await mailerFor(t, {
        obstruct: ({ command }) => command === at && Promise.reject(smtpReply(reply)),
      });
      const { kind, problem } = await send().catch((error) => diagnose(error, mailer));
      assert.deepEqual([kind, problem.split("It said: ")[1]], [expected, reply]);
    };
    await Promise.all(answers.map(check));
  });

  test("seeded delays and dropped connections leave each recipient's mail whole and in order", async (t) => {
    const random = seededRandom("mail");
    const recipients = ["a", "b", "c", "d", "e"].map((name) => `${name}@example.test`);
    const titles = ["First", "Second", "Third", "Fourth"];
    const faults = [
      () => Promise.reject(smtpReply("451 Try later")),
      (hangUp) => (hangUp(), NEVER),
      () => {},
    ];
    const planned = new Map(
      recipients.flatMap((to) => titles.map((title) => [`${to} ${title}`, random.pick(faults)])),
    );
    const server = await serverFor(t, {
      obstructMail({ to, subject, hangUp }) {
        const key = `${to} ${subject?.split(" ").at(-1)}`;
        const fault = planned.get(key);
        planned.delete(key);
        return fault?.(hangUp);
      },
    });
    const admin = await server.signIn();
    for (const title of titles) {
      await Promise.all(recipients.map((to) => mailDocument(admin, to, title)));
    }
    for (const to of recipients) {
      await server.mailTo(to, /Fourth/);
      assert.deepEqual(titlesMailedTo(server, to), titles);
    }
  });

  test("mail that hangs or drops its connection holds up nobody else's", async (t) => {
    let release;
    const hanging = new Promise((resolve) => (release = resolve));
    t.after(release);
    const server = await serverFor(t, {
      obstructMail({ to, hangUp }) {
        if (to?.startsWith("drops")) hangUp();
        return /^(drops|hangs)/.test(to) && hanging;
      },
    });
    const admin = await server.signIn();
    for (const name of ["drops", "hangs1", "hangs2", "hangs3", "fine"]) {
      await inquireAs(server, `${name}@example.test`);
    }
    await server.mailTo("fine@example.test", /inquiry/);
    const [{ recipient, problem }] = await untilStuck(admin, 1);
    assert.equal(recipient, "drops@example.test");
    assert.match(problem, /connection broke/);
  });

  test("a refusal of our account refuses no mail, and all of it goes afterwards", async (t) => {
    let isOverLimit = false;
    const server = await serverFor(t, {
      obstructMail: ({ command }) =>
        isOverLimit && command === "DATA" && Promise.reject(smtpReply("550 5.4.5 Limit reached")),
    });
    const admin = await server.signIn();
    isOverLimit = true;
    await sendInquiry(server);
    for (const { state, problem } of await untilStuck(admin, 2)) {
      assert.equal(state, "queued");
      assert.match(problem, /our account.*Limit reached/);
    }
    isOverLimit = false;
    await untilStuck(admin, 0);
    await server.mailTo(CONTACT.email, /inquiry/);
    await server.mailTo(LOGINS.caterer, /inquiry/);
  });

  test("the caterer can dismiss a delayed mail, and what waited behind it goes", async (t) => {
    const server = await serverFor(t, {
      obstructMail: ({ subject }) => /Stuck/.test(subject) && Promise.reject(smtpReply("451 No")),
    });
    const admin = await server.signIn();
    await mailDocument(admin, CONTACT.email, "Stuck");
    await mailDocument(admin, CONTACT.email, "Next");
    const [behind, first] = await untilStuck(admin, 2);
    assert.match(behind.problem, /waits for an earlier mail/);
    await admin.delete(`/admin/mail/${first.id}`);
    await server.mailTo(CONTACT.email, /Next/);
    assert.deepEqual(
      [titlesMailedTo(server, CONTACT.email), await stuckMail(admin)],
      [["Next"], []],
    );
    await assert.rejects(admin.delete(`/admin/mail/${first.id}`), { status: 404 });
  });

  test("a refused mail holds nothing up, and Resend sends it once", async (t) => {
    let isRefusing = true;
    const server = await serverFor(t, {
      obstructMail: ({ subject }) =>
        isRefusing && /Refused/.test(subject) && Promise.reject(smtpReply("554 Looks like spam")),
    });
    const admin = await server.signIn();
    await mailDocument(admin, CONTACT.email, "Refused");
    await mailDocument(admin, CONTACT.email, "Next");
    await server.mailTo(CONTACT.email, /Next/);
    const [{ id }] = await untilStuck(admin, 1);
    isRefusing = false;
    await admin.post(`/admin/mail/${id}/resend`);
    await eventually(() => server.query("SELECT 1 FROM mail WHERE state != 'sent'").length === 0);
    await assert.rejects(admin.post(`/admin/mail/${id}/resend`), { status: 404 });
    assert.deepEqual(titlesMailedTo(server, CONTACT.email), ["Next", "Refused"]);
  });

  test("a mail whose attachment is gone says so", async (t) => {
    const server = await serverFor(t);
    const admin = await server.signIn();
    await server.stopMail();
    await admin.post(`${(await sendInquiry(server)).path}/proposal`, {});
    rmSync(`${server.dataDir}/uploads`, { recursive: true });
    await server.startMail();
    const isRefused = ({ state }) => state === "refused";
    const { problem } = await eventually(async () => (await stuckMail(admin)).find(isRefused));
    assert.match(problem, /attachment/);
  });
});
