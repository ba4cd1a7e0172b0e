import { describeBackups } from "@fornovia/domain/backups.js";
import { DOCUMENT_KINDS } from "@fornovia/domain/labels.js";
import { CODE_MINUTES } from "@fornovia/domain/people/signIn.js";
import { DEAL_LINK, asBlocks, button, figure, link, smallPrint } from "./blocks.js";

/** Addresses and signs all mail, and words the mail that no deal causes. */
export function createNotices({ config, repo, mailQueue }) {
  const urlOf = (path) => config.publicUrl + path;

  function written({ subject, heading = subject, subheading, blocks, reference, ...envelope }) {
    const { businessName, businessPhone, businessEmail } = repo.settings.read();
    const footer = [
      businessName,
      envelope.audience === "customer" &&
        [businessPhone, businessEmail].filter(Boolean).join(" · "),
      reference && `Reference ${reference}`,
    ].filter(Boolean);
    return {
      ...envelope,
      subject,
      letter: { heading, subheading, blocks: asBlocks(blocks), footer },
    };
  }

  function toCustomer(mail) {
    const replyTo = repo.settings.read().businessEmail || repo.accounts.catererEmails()[0];
    mailQueue.add(written({ ...mail, audience: "customer", replyTo }));
  }

  function toCaterers(mail, recipients = repo.accounts.catererEmails()) {
    for (const recipient of recipients) {
      mailQueue.add(written({ replyTo: recipient, ...mail, audience: "caterer", recipient }));
    }
  }

  const sendNow = (recipient, mail) => mailQueue.sendNow(written({ ...mail, recipient }));

  return {
    urlOf,
    toCustomer,
    toCaterers,
    sendNow,

    signInCode: (email, code, url) =>
      sendNow(email, {
        subject: `${code} is your ${repo.settings.read().businessName} sign-in code`,
        heading: "Sign in",
        blocks: [
          figure("Your sign-in code", code),
          "Type the code where you asked for it, or use this link. You can also paste the link where the code goes.",
          button("Sign in", url, { showsUrl: true }),
          smallPrint(
            `Each works once, for ${CODE_MINUTES} minutes. Don't pass them on. If you didn't ask to sign in, you can ignore this email.`,
          ),
        ],
      }),

    documentLinked: ({ id, dealId, customerEmail, title, kind }) =>
      toCustomer({
        dealId,
        documentId: id,
        recipient: customerEmail,
        subject: `A new document for you: ${title}`,
        heading: "A new document for you",
        blocks: [
          `We have added “${title}” to your documents. To read it, sign in with this email address. You need no password.`,
          button(
            `Read your ${kind === "other" ? "document" : DOCUMENT_KINDS[kind].toLowerCase()}`,
            urlOf("/account"),
          ),
          dealId && link("See your plan, or write to us", DEAL_LINK),
        ],
      }),

    colleagueAdded(email, addedBy) {
      const { businessName } = repo.settings.read();
      const mail = {
        replyTo: addedBy,
        subject: `You can now use Admin for ${businessName}`,
        heading: "You can now use Admin",
        blocks: [
          `${addedBy} has added you as a colleague at ${businessName}. You can answer inquiries, and each new one is mailed to you.`,
          "Sign in with this email address. You need no password.",
          button("Open Admin", urlOf("/admin")),
        ],
      };
      toCaterers(mail, [email]);
    },

    accountDeleted: (email) =>
      toCaterers({
        replyTo: email,
        subject: "A customer deleted their account",
        blocks: [
          `${email} deleted their account. Any inquiries, bookings and documents of theirs stay with you.`,
          "There is nothing to do, unless they ask you to erase those too.",
          button("Erase a customer", urlOf("/admin/erase")),
        ],
      }),

    /** Only the words, since it may have to go without being queued. */
    backupAlert(status) {
      const { title, lines } = describeBackups(status);
      return { subject: title, blocks: [...lines, button("Open Admin", urlOf("/admin"))] };
    },
  };
}
