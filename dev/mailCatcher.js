import { once } from "node:events";
import { callbackify } from "node:util";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An error that the catcher answers with, from a reply such as "451 Try later". */
export const smtpReply = (reply) =>
  Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });

/**
 * A real SMTP server on loopback that keeps what it is sent. It refuses any address at ".invalid".
 * `obstruct` is awaited at each command, and may throw an `smtpReply` or call `hangUp`.
 */
export async function startMailCatcher({ port = 0, onMail, obstruct } = {}) {
  const mail = [];

  async function admit(command, session, facts) {
    const hangUp = () => [...smtp.connections].find(({ id }) => id === session.id).close();
    await obstruct?.({ command, hangUp, ...facts });
    if (facts?.to.endsWith(".invalid")) throw smtpReply("550 No such mailbox");
  }

  async function keep(stream, session) {
    const { messageId, replyTo, subject, text, html, attachments, headers } =
      await simpleParser(stream);
    const message = {
      id: messageId,
      to: session.envelope.rcptTo.map(({ address }) => address).join(),
      replyTo: replyTo?.text,
      subject,
      text,
      html,
      attachments,
      headers,
      greeting: session.hostNameAppearsAs,
    };
    await admit("DATA", session, message);
    mail.push(message);
    onMail?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: callbackify((_sender, session) => admit("MAIL FROM", session)),
    onRcptTo: callbackify(({ address }, session) => admit("RCPT TO", session, { to: address })),
    onData: callbackify(keep),
  });
  // A sender that dies mid-message is no failure of the catcher's.
  smtp.on("error", (error) => ["ECONNRESET", "EPIPE"].includes(error.code) || console.error(error));
  await once(smtp.listen(port, "127.0.0.1"), "listening");

  const address = smtp.server.address();
  return {
    mail,
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
