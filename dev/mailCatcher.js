import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that keeps what it is sent. It refuses any address at ".invalid". */
export async function startMailCatcher({ port = 0, onMail } = {}) {
  const mail = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      done(
        address.endsWith(".invalid")
          ? Object.assign(new Error("No such mailbox"), { responseCode: 550 })
          : null,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ messageId, replyTo, subject, text, attachments }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        mail.push({ id: messageId, to, replyTo: replyTo?.text, subject, text, attachments });
        onMail?.(mail.at(-1));
        done();
      }, done);
    },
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
