import { randomUUID } from "node:crypto";
import { requestIdSchema } from "@fornovia/domain/deals/inquiry.js";
import { checkProposal, draftProposal, priceProposal } from "@fornovia/domain/prices/proposal.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { badInput, conflict, parse } from "../../errors.js";
import { documentFile } from "../files/uploads.js";
import { renderProposal } from "../pdf/proposalPdf.js";

export function createProposals({ repo, inquiries, notices, uploads }) {
  const nextVersion = (dealId) => repo.proposals.ofDeal(dealId).length + 1;

  /** `changes` are laid over the estimate as it stands. Nothing is saved. */
  async function compose(inquiry, changes) {
    const settings = repo.settings.read();
    const today = easternDay(Date.now());
    const { value: draft, fields } = checkProposal(
      { ...draftProposal(inquiry.estimate, settings, today), ...changes },
      today,
    );
    if (fields) throw badInput(fields);

    const figures = priceProposal(draft, inquiry.estimate, settings);
    const version = nextVersion(inquiry.dealId);
    const customer = { ...inquiry.contact, email: repo.deals.find(inquiry.dealId).email };
    const pdf = await renderProposal({
      plan: inquiry.plan,
      customer,
      draft,
      figures,
      version,
      settings,
      today,
    });
    return { draft, figures, version, pdf };
  }

  function record({ id: inquiryId, dealId, plan }, proposal, figures) {
    // Another request may have got in while the PDF was being drawn.
    if (nextVersion(dealId) !== proposal.version) {
      throw conflict(
        "newer_proposal",
        "Another proposal was sent just now. Look at it before you send this one.",
      );
    }
    repo.documents.save({
      id: proposal.documentId,
      dealId,
      linkedEventId: repo.events.ofDeal(dealId)?.id ?? null,
      customerEmail: repo.deals.find(dealId).email,
      title: `Proposal ${proposal.version}: ${plan.title}`,
      kind: "proposal",
      createdAt: proposal.createdAt,
    });
    repo.proposals.save({ ...proposal, dealId, inquiryId });
    repo.bookings.setValue(dealId, proposal.totalCents);
    if (repo.inquiries.find(inquiryId).status !== "confirmed") {
      repo.inquiries.setStatus(inquiryId, "proposal_sent", proposal.draft.note);
    }
    notices.proposalSent({ dealId, plan }, proposal, figures);
    inquiries.settle(dealId);
  }

  /** A repeat of a `proposalId` sends nothing more. */
  async function send(inquiry, { proposalId = randomUUID(), ...changes }) {
    const id = parse(requestIdSchema, proposalId);
    if (!repo.proposals.find(id)) {
      const { draft, figures, version, pdf } = await compose(inquiry, changes);
      const documentId = randomUUID();
      const proposal = {
        id,
        documentId,
        version,
        draft,
        totalCents: figures.totalCents,
        createdAt: new Date().toISOString(),
      };
      uploads.store(documentFile(documentId), pdf, () => record(inquiry, proposal, figures));
    }
    const proposal = repo.proposals.find(id);
    return { ...proposal, fileUrl: repo.documents.find(proposal.documentId)?.fileUrl };
  }

  return { send, preview: async (inquiry, changes) => (await compose(inquiry, changes)).pdf };
}
