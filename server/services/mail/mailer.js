import { isIPv4 } from "node:net";
import { createTransport } from "nodemailer";

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 60_000 };

/** What we greet a mail server as. SMTP has its own way to write an IP address. */
function ownName(publicUrl) {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace("[", "[IPv6:");
}

export function createMailer({ config }) {
  // nodemailer reads its options from the address, where the operator's own take precedence.
  const url = new URL(config.smtpUrl);
  url.search = new URLSearchParams({
    ...TIMEOUTS,
    name: ownName(config.publicUrl),
    ...Object.fromEntries(url.searchParams),
  });
  const transport = createTransport(url.href, {
    from: config.mailFrom,
    // Keeps out-of-office replies away.
    headers: { "Auto-Submitted": "auto-generated" },
  });
  return {
    send: (message) => transport.sendMail(message),
    isReachable: () => transport.verify().catch(() => false),
  };
}
