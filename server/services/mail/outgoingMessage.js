import { documentFile } from "../files/uploads.js";

/** What goes to the mail server for a stored mail. It is made anew for each attempt. */
export const outgoingMessage = (mail, { config, keys, uploads }) => ({
  // The same id on a second attempt lets a mail program drop the copy.
  messageId: `<${mail.id}@${new URL(config.publicUrl).hostname}>`,
  // A mail that goes late still sorts before the news that followed it.
  date: new Date(mail.createdAt),
  to: mail.recipient,
  replyTo: mail.replyTo,
  subject: mail.subject,
  text: mail.opensDeal
    ? `${mail.body}\n\nSee your plan, and answer us there:\n${keys.linkForAddress(mail.dealId)}`
    : mail.body,
  attachments: mail.attachmentName
    ? [{ filename: mail.attachmentName, path: uploads.pathOf(documentFile(mail.documentId)) }]
    : [],
});
