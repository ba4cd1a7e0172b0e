import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { mustExist } from "../../errors.js";
import { documentFile } from "../files/uploads.js";

const STOP_GRACE_MS = 5000;
const SENT = { state: "sent" };
const UNREACHABLE = "The mail server can't be reached. We keep trying.";

const backOffMs = (failures, longestMs) => Math.min(1000 * 2 ** failures, longestMs);
// Other errors, such as a refused connection or login, would meet every mail alike.
const isAboutThisMail = (error) => ["EENVELOPE", "EMESSAGE", "ESTREAM"].includes(error.code);

/** Sends what transactions have queued, one mail at a time, until the mail server takes it. */
export function createMailQueue({ config, log, repo, live, mailer, uploads }) {
  let isRunning = false;
  let draining = null;
  let timer;
  let outages = 0;
  let lastSentId = null;

  const messageOf = (mail) => ({
    // The same id on a second attempt lets a mail program drop the copy.
    messageId: `<${mail.id}@${new URL(config.publicUrl).hostname}>`,
    to: mail.recipient,
    replyTo: mail.replyTo,
    subject: mail.subject,
    text: mail.body,
    attachments: mail.attachmentName
      ? [{ filename: mail.attachmentName, path: uploads.pathOf(documentFile(mail.documentId)) }]
      : [],
  });

  function outcomeOf(mail, error) {
    const answer = error.response ? ` It said: ${error.response}` : "";
    return error.responseCode < 500
      ? {
          state: "queued",
          problem: `The mail server asked us to try later.${answer}`,
          dueAt: Date.now() + backOffMs(mail.attempts, 1_800_000),
        }
      : { state: "refused", problem: `The mail server refused it.${answer}` };
  }

  async function send(mail) {
    try {
      await mailer.send(messageOf(mail));
      lastSentId = mail.id;
      return SENT;
    } catch (error) {
      if (isAboutThisMail(error)) return outcomeOf(mail, error);
      if (repo.mail.flagAllQueued(UNREACHABLE).changes > 0) live.tellCaterers();
      throw error;
    }
  }

  async function deliver(mail) {
    // On a full disk a sent mail can't be marked as sent, and must not go again meanwhile.
    const outcome = mail.id === lastSentId ? SENT : await send(mail);
    repo.mail.recordOutcome(mail, outcome);
    lastSentId = null;
    if (mail.problem || outcome.problem) live.tellCaterers();
  }

  /** Returns how long to wait before the next round, or null when the queue is empty. */
  async function drain() {
    try {
      for (let mail = repo.mail.next(); mail && isRunning; mail = repo.mail.next()) {
        if (mail.dueAt > Date.now()) return mail.dueAt - Date.now();
        await deliver(mail);
        outages = 0;
      }
      return null;
    } catch (error) {
      log.warn({ error }, "Mail is waiting");
      return backOffMs(outages++, 60_000);
    }
  }

  function wake(delayMs = 0) {
    if (!isRunning || draining) return;
    clearTimeout(timer);
    timer = setTimeout(async () => {
      draining = drain();
      const waitMs = await draining;
      draining = null;
      if (waitMs !== null) wake(waitMs);
    }, delayMs);
  }

  return {
    wake,
    /** Call it inside the transaction that causes the mail. */
    add(mail) {
      repo.mail.add({ ...mail, id: randomUUID(), createdAt: new Date().toISOString() });
      wake();
    },
    resend(id) {
      mustExist(repo.mail.requeue(id), "mail");
      wake();
    },
    start() {
      isRunning = true;
      repo.mail.makeAllDue();
      wake();
    },
    async stop() {
      isRunning = false;
      clearTimeout(timer);
      await Promise.race([draining, sleep(STOP_GRACE_MS, null, { ref: false })]);
    },
  };
}
