import { documentFile } from "../files/uploads.js";

export function createCustomers({ repo, inquiries, mailQueue, uploads }) {
  /** Moves a plan's event, documents and unsent mail to the right address. */
  const correctEmail = (planId, email) =>
    repo.transaction(() => {
      repo.customers.readdressPlan({ planId, email });
      inquiries.settle(planId);
      mailQueue.wake();
    });

  function recordsOf(email) {
    const planIds = repo.customers.planIds(email);
    const documents = [
      ...repo.documents.ofCustomer(email),
      ...planIds.flatMap((id) => repo.documents.ofPlan(id)),
    ];
    return { planIds, documentIds: [...new Set(documents.map(({ id }) => id))] };
  }

  function count(email) {
    const { planIds, documentIds } = recordsOf(email);
    return {
      email,
      plans: planIds.length,
      events: repo.events.ofCustomer(email).length,
      documents: documentIds.length,
      accounts: Number(repo.accounts.find(email)?.role === "customer"),
    };
  }

  function erase(email) {
    const { planIds, documentIds } = recordsOf(email);
    repo.transaction(() => {
      for (const planId of planIds) repo.customers.erasePlan({ planId });
      repo.customers.eraseLinked({ email });
      if (!repo.accounts.catererEmails().includes(email)) repo.accounts.remove(email);
    });
    for (const id of documentIds) uploads.remove(documentFile(id));
    repo.customers.emptyLog();
  }

  return { correctEmail, count, erase };
}
