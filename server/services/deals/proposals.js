import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { findInquiry } from "@fornovia/domain/deals/deal.js";
import { requestIdSchema } from "@fornovia/domain/deals/requests.js";
import { checkProposal, draftProposal, priceProposal } from "@fornovia/domain/prices/proposal.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput, parse } from "../../errors.js";
import { documentFile } from "../files/uploads.js";
import { proposalContent } from "../pdf/proposal/content.js";

export function createProposals({ repo, deals, renderProposal, uploads }) {
  /** `changes` are laid over the estimate as it stands. Nothing is saved. */
  function compose({ id, dealId }, changes, now = new Date().toISOString()) {
    const deal = repo.deals.find(dealId);
    const inquiry = findInquiry(deal, id);
    const settings = repo.settings.read();
    const today = easternDay(now);
    const { value: draft, fields } = checkProposal(
      { ...draftProposal(inquiry, settings, today), ...changes },
      inquiry,
      today,
    );
    if (fields) throw badInput(fields);

    const quote = priceProposal(draft, inquiry, now);
    const version = deal.proposals.length + 1;
    const content = proposalContent(
      { deal, plan: inquiry.plan, draft, quote, version, today },
      { repo, uploads },
    );
    const { note, validUntil } = draft;
    return { content, inquiryId: id, version, draft, note, validUntil, quote, createdAt: now };
  }

  const withPdfFile = (content, take) =>
    uploads.withScratchFolder(async (folder) => take(await renderProposal(content, folder)));

  function file({ dealId, plan }, proposal, latestInquiryId, now) {
    repo.documents.save({
      id: proposal.documentId,
      dealId,
      linkedEventId: repo.events.ofDeal(dealId)?.id ?? null,
      customerEmail: repo.deals.find(dealId).email,
      title: `Proposal ${proposal.version}: ${plan.title}`,
      kind: "proposal",
      createdAt: proposal.createdAt,
    });
    deals.apply(dealId, { type: "propose", proposal, latestInquiryId }, now);
  }

  /** A repeat of a `proposalId` sends nothing more, even while the first is still being drawn. */
  async function send(inquiry, { proposalId = randomUUID(), latestInquiryId, ...changes }, now) {
    const id = parse(requestIdSchema, proposalId);
    const find = () => repo.deals.find(inquiry.dealId).proposals.find((sent) => sent.id === id);
    if (find()) return find();

    const { content, ...composed } = compose(inquiry, changes, now);
    const proposal = { ...composed, id, documentId: randomUUID() };
    await withPdfFile(content, (pdf) => {
      if (find()) return;
      uploads.adopt(documentFile(proposal.documentId), pdf, () =>
        file(inquiry, proposal, latestInquiryId, now),
      );
    });
    return find();
  }

  const preview = (inquiry, changes) => withPdfFile(compose(inquiry, changes).content, readFile);

  return { send, preview };
}
