import { documentFile } from "../files/uploads.js";

export function createCustomers({ repo, inquiries, mailQueue, uploads }) {
  /** Moves a plan's event, documents and unsent mail to the right address. */
  const correctEmail = (dealId, email) =>
    repo.transaction(() => {
      repo.customers.readdressDeal({ dealId, email });
      inquiries.settle(dealId);
      mailQueue.wake();
    });

  function recordsOf(email) {
    const dealIds = repo.customers.dealIds(email);
    const documents = [
      ...repo.documents.ofCustomer(email),
      ...dealIds.flatMap((id) => repo.documents.ofDeal(id)),
    ];
    return { dealIds, documentIds: [...new Set(documents.map(({ id }) => id))] };
  }

  function count(email) {
    const { dealIds, documentIds } = recordsOf(email);
    return {
      email,
      plans: dealIds.length,
      events: repo.events.ofCustomer(email).length,
      documents: documentIds.length,
      accounts: Number(repo.accounts.find(email)?.role === "customer"),
    };
  }

  function erase(email) {
    const { dealIds, documentIds } = recordsOf(email);
    repo.transaction(() => {
      for (const dealId of dealIds) repo.customers.eraseDeal({ dealId });
      repo.customers.eraseLinked({ email });
      if (!repo.accounts.catererEmails().includes(email)) repo.accounts.remove(email);
    });
    for (const id of documentIds) uploads.remove(documentFile(id));
    repo.customers.emptyLog();
  }

  return { correctEmail, count, erase };
}
