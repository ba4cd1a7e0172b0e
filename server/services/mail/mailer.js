import { createTransport } from "nodemailer";

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

export function createMailer({ config }) {
  // nodemailer reads its options from the address, where the operator's own take precedence.
  const url = new URL(config.smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
  const transport = createTransport(url.href, { from: config.mailFrom });
  return { send: (message) => transport.sendMail(message) };
}
