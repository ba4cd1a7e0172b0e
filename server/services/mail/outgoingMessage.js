import { documentFile } from "../files/uploads.js";
import { DEAL_LINK } from "./blocks.js";
import { letterHtml } from "./letterHtml.js";
import { letterText } from "./letterText.js";

const withDealLink = ({ letter, dealId }, keys) => ({
  ...letter,
  blocks: letter.blocks.map((block) =>
    block.url === DEAL_LINK ? { ...block, url: keys.linkForAddress(dealId) } : block,
  ),
});

/** What goes to the mail server for a mail. It is made anew for each attempt. */
export function outgoingMessage(mail, { config, repo, keys, uploads }) {
  const id = `${mail.id}@${new URL(config.publicUrl).hostname}`;
  const letter = withDealLink(mail, keys);
  const { businessName, logoUrl } = repo.settings.read();

  // It goes along, so it shows where remote images are blocked, and after it has been replaced.
  const logoFile = uploads.pictureFile(logoUrl, "mail");
  const logo = logoFile && { filename: "logo.png", path: logoFile, cid: `logo.${id}` };
  const document = mail.attachmentName && {
    filename: mail.attachmentName,
    path: uploads.pathOf(documentFile(mail.documentId)),
  };

  return {
    // The same id on a second attempt lets a mail program drop the copy.
    messageId: `<${id}>`,
    // A mail that goes late still sorts before the news that followed it.
    date: new Date(mail.createdAt),
    to: mail.recipient,
    replyTo: mail.replyTo,
    subject: mail.subject,
    text: letterText(letter),
    html: letterHtml(letter, { businessName, logoSrc: logo && `cid:${logo.cid}` }),
    attachments: [document, logo].filter(Boolean),
  };
}
