import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { LOGINS } from "../../dev/logins.js";
import { seededRandom } from "../../dev/seededRandom.js";
import { eventually } from "../support/eventually.js";
import { CONTACT, someInquiry } from "../support/examples.js";

const SENDERS = 6;

/** Kills the server under concurrent sends, then checks that each inquiry is there once, with its mail. */
export async function killUnderLoad(server, kills) {
  const random = seededRandom("kills");
  const acknowledged = new Map();
  const unanswered = [];
  let guests = 0;
  let arrivedUnanswered = 0;

  const newInquiry = () =>
    someInquiry({}, { contact: { ...CONTACT, email: `guest-${guests++}@example.test` } });

  async function trySending(request, round) {
    const reply = await server.api
      .call("POST", "/inquiries", request, { "X-Forwarded-For": `127.0.2.${round}` })
      .catch(() => null);
    if (!reply) return void unanswered.push(request);
    assert.ok(reply.body.id, reply.body.error?.message);
    if (reply.status === 200) arrivedUnanswered += 1;
    return acknowledged.set(request.contact.email, reply.body.id);
  }

  async function sendUntilKilled(round) {
    while (await trySending(unanswered.pop() ?? newInquiry(), round));
  }

  for (let round = 0; round < kills; round++) {
    // The first request warms the server up, so that the kill lands among real writes.
    await trySending(newInquiry(), round);
    const senders = Array.from({ length: SENDERS }, () => sendUntilKilled(round));
    await sleep(random(2, 60));
    await server.signal("SIGKILL");
    await Promise.all(senders);
    await server.start();
  }
  for (const request of unanswered.splice(0)) await trySending(request, kills);

  const stored = server.query("SELECT contact ->> 'email' AS email, id FROM inquiries");
  assert.deepEqual([stored.length, new Map(stored.map(Object.values))], [guests, acknowledged]);
  assert.deepEqual(server.query("PRAGMA integrity_check"), [{ integrity_check: "ok" }]);

  await eventually(
    () => server.query("SELECT 1 FROM mail WHERE state != 'sent' LIMIT 1").length === 0,
    1_200_000,
  );
  const mail = [...new Map(server.mail.map((message) => [message.id, message])).values()];
  const about = mail.map(({ to, replyTo }) => (to === LOGINS.caterer ? replyTo : to));
  assert.deepEqual(about.sort(), [...acknowledged.keys(), ...acknowledged.keys()].sort());
  return {
    kills,
    inquiries: guests,
    arrivedUnanswered,
    mails: mail.length,
    mailsRepeatedUnderTheSameId: server.mail.length - mail.length,
  };
}
