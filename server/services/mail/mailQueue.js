import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@fornovia/domain/time/durations.js";
import { mustExist } from "../../errors.js";
import { ifThereIsRoom } from "../../fullDisk.js";
import { diagnose } from "./diagnose.js";
import { outgoingMessage } from "./outgoingMessage.js";

// Some mail servers allow an account three connections, and a sign-in code needs one.
const SENDS_AT_ONCE = 2;
// A send that takes longer goes on, but gives its turn to the next recipient.
const TURN_MS = 2000;
const STOP_GRACE_MS = 5000;

const backOffMs = (failures, longestMs) => Math.min(1000 * 2 ** failures, longestMs);
const pause = (ms) => sleep(ms, null, { ref: false });
const stamped = (mail) => ({ ...mail, id: randomUUID(), createdAt: new Date().toISOString() });

/** Sends what transactions have queued. Each recipient's mail goes in order, and waits on nobody else's. */
export function createMailQueue(services) {
  const { log, repo, live, mailer } = services;
  const deliveries = new Map();
  let freeTurns = SENDS_AT_ONCE;
  let isRunning = false;
  let outages = 0;
  let timer;

  const RECORD = {
    success(mail) {
      repo.mail.recordAttempt(mail, { state: "sent" });
      if (outages === 0) return;
      outages = 0;
      repo.mail.makeAllDue();
      live.tellCaterers();
    },
    refusal: (mail, problem) => repo.mail.recordAttempt(mail, { state: "refused", problem }),
    delay(mail, problem) {
      const dueAt = Date.now() + backOffMs(mail.attempts, 15 * MINUTE_MS);
      repo.mail.recordAttempt(mail, { state: "queued", problem, dueAt });
    },
    outage(mail, problem) {
      repo.mail.recordAttempt(mail, { state: "queued", problem });
      const rounds = Math.floor(outages++ / SENDS_AT_ONCE);
      repo.mail.postponeAll({ problem, dueAt: Date.now() + backOffMs(rounds, MINUTE_MS) });
    },
  };

  const send = (mail) => mailer.send(outgoingMessage(mail, services));

  async function attempt(mail) {
    try {
      await send(mail);
      return { kind: "success", problem: null };
    } catch (error) {
      log.warn({ error }, "A mail didn't go");
      return diagnose(error, mailer);
    }
  }

  async function deliver(mail) {
    const { kind, problem } = await attempt(mail);
    // On a full disk the outcome can't be noted, and the mail must not go again meanwhile.
    let failures = 0;
    do {
      try {
        RECORD[kind](mail, problem);
        if (problem !== mail.problem) live.tellCaterers();
        return;
      } catch (error) {
        log.warn({ error }, "A mail's outcome can't be noted");
        await pause(backOffMs(failures++, MINUTE_MS));
      }
    } while (isRunning);
  }

  async function takeTurn(mail) {
    const delivery = deliver(mail).then(() => {
      deliveries.delete(mail.recipient);
      wake();
    });
    deliveries.set(mail.recipient, delivery);
    freeTurns -= 1;
    await Promise.race([delivery, pause(TURN_MS)]);
    freeTurns += 1;
    wake();
  }

  function sendWhatIsDue() {
    while (freeTurns > 0) {
      const mail = repo.mail.next([...deliveries.keys()]);
      if (!mail) return;
      if (mail.dueAt > Date.now()) return wake(mail.dueAt - Date.now());
      takeTurn(mail);
    }
  }

  function wake(delayMs = 0) {
    clearTimeout(timer);
    if (isRunning) timer = setTimeout(sendWhatIsDue, delayMs);
  }

  return {
    wake,
    /** Call it inside the transaction that causes the mail. */
    add(mail) {
      repo.mail.add(stamped(mail));
      wake();
    },
    /** For a mail that must not or can't be stored. It gets one attempt. */
    sendNow: (mail) => send(stamped(mail)),
    resend(id) {
      mustExist(repo.mail.requeue(id), "mail");
      wake();
    },
    dismiss(id) {
      mustExist(repo.mail.discard(id), "mail");
      wake();
    },
    start() {
      isRunning = true;
      ifThereIsRoom(repo.mail.makeAllDue);
      wake();
    },
    async stop() {
      isRunning = false;
      clearTimeout(timer);
      await Promise.race([Promise.all(deliveries.values()), pause(STOP_GRACE_MS)]);
    },
  };
}
