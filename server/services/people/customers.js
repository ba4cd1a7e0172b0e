import { bookedInquiry, contactOf, shownInquiry } from "@fornovia/domain/deals/deal.js";
import { formatDay } from "@fornovia/domain/format.js";
import { eventSpan } from "@fornovia/domain/time/eventTime.js";
import { conflict } from "../../errors.js";

function nameDeal(deal, name = contactOf(deal).name) {
  const { id, plan } = shownInquiry(deal);
  return { inquiryId: id, name, title: plan.title, date: plan.date };
}

/** Why these deals can't be erased yet, if they can't. */
function obstacleIn(deals, advice) {
  const now = new Date().toISOString();
  const { plan } =
    deals.map(bookedInquiry).find((one) => one && eventSpan(one.plan).end > now) ?? {};
  return plan ? `“${plan.title}” is booked for ${formatDay(plan.date)}. ${advice}` : null;
}

/** Finds and erases all that is kept about one address. */
export function createCustomers({ repo, deals, erasure }) {
  /** What erasing would take, by count and by name. */
  function find(email) {
    const own = repo.customers.dealIds(email).map(repo.deals.find);
    const [events, documents] = [repo.events.ofCustomer(email), repo.documents.ofCustomer(email)];
    const nameIn = ({ inquiries }) =>
      inquiries.findLast(({ contact }) => contact.email === email)?.contact.name ?? email;
    const mentions = repo.customers
      .mentioningDealIds(email)
      .map(repo.deals.find)
      .map((deal) => nameDeal(deal, nameIn(deal)));
    return {
      email,
      plans: own.length,
      events: events.length,
      documents: documents.length,
      accounts: Number(repo.accounts.find(email)?.role === "customer"),
      contacts: mentions.length,
      mails: repo.customers.mailCount(email),
      obstacle: obstacleIn(own, "Cancel it, or move it to another address, first."),
      named: {
        deals: own.map((deal) => nameDeal(deal)),
        mentions,
        events: events.map(({ title }) => title),
        documents: documents.map(({ title }) => title),
      },
    };
  }

  /** Takes someone out of another's deal, with the mail that gives their address or their name. */
  function blank(dealId, email) {
    const namesIn = ({ inquiries }) => inquiries.map(({ contact }) => contact.name);
    const before = namesIn(repo.deals.find(dealId));
    const kept = namesIn(deals.apply(dealId, { type: "blankContact", email }));
    repo.customers.eraseMailWithAddress({ dealId, email });
    for (const name of before.filter((one) => !kept.includes(one))) {
      repo.customers.eraseMailWithName({ dealId, name });
    }
  }

  function erase(email) {
    const { obstacle } = find(email);
    if (obstacle) throw conflict("booked", obstacle);
    repo.transaction(() => {
      for (const dealId of repo.customers.mentioningDealIds(email)) blank(dealId, email);
      repo.customers.dealIds(email).forEach(deals.erase);
      repo.customers.eraseLinked({ email });
      if (!repo.accounts.catererEmails().includes(email)) repo.accounts.remove(email);
    });
    erasure.finish();
  }

  /** For a deal that was taken by phone with no address to find it by. */
  function eraseDeal(dealId) {
    const deal = repo.deals.find(dealId);
    if (deal.email) {
      throw conflict(
        "has_email",
        `This is filed under ${deal.email}. Erase that customer instead.`,
      );
    }
    const obstacle = obstacleIn([deal], "Cancel it first.");
    if (obstacle) throw conflict("booked", obstacle);
    repo.transaction(() => deals.erase(dealId));
    erasure.finish();
  }

  return { count: find, erase, eraseDeal };
}
