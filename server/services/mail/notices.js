const joined = (paragraphs) => paragraphs.filter(Boolean).join("\n\n");

/** Queues mail to a customer or to every caterer, and words the mail that no deal causes. */
export function createNotices({ config, repo, mailQueue }) {
  const accountLink = `Sign in with this address to see your events and documents:\n${config.publicUrl}/account`;

  function toCustomer(mail, paragraphs) {
    const { businessName, businessPhone, businessEmail } = repo.settings.read();
    mailQueue.add({
      ...mail,
      audience: "customer",
      replyTo: businessEmail || repo.accounts.catererEmails()[0],
      body: joined([...paragraphs, `${businessName}\n${businessPhone}`.trim()]),
    });
  }

  function toCaterers(mail, paragraphs) {
    for (const recipient of repo.accounts.catererEmails()) {
      mailQueue.add({ ...mail, audience: "caterer", recipient, body: joined(paragraphs) });
    }
  }

  return {
    accountLink,
    toCustomer,
    toCaterers,

    documentLinked: ({ id, dealId, customerEmail, title }) =>
      toCustomer(
        {
          dealId,
          documentId: id,
          recipient: customerEmail,
          opensDeal: Boolean(dealId),
          subject: `A new document for you: ${title}`,
        },
        [`We have added "${title}" to your documents.`, accountLink],
      ),

    accountDeleted: (email) =>
      toCaterers({ replyTo: email, subject: "A customer deleted their account" }, [
        `${email} deleted their account. Their inquiries, bookings and documents stay with you.`,
        `If they ask, you can erase those too:\n${config.publicUrl}/admin/erase`,
      ]),
  };
}
