import { currentInquiry, latestInquiry } from "@fornovia/domain/deals/deal.js";
import { carryOver, checkProposal, draftProposal } from "@fornovia/domain/prices/proposal.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRemote } from "../../../hooks/useRemote.js";
import { useRequestId } from "../../../hooks/useRequestId.js";
import { useToday } from "../../../hooks/useToday.js";
import { showValues } from "../../../utils/fieldValues.js";
import { ProposalLines } from "./ProposalLines.js";

const fieldsFor = (inquiry) => [
  { name: "lines", kind: "custom", Control: ProposalLines, inquiry },
  {
    name: "travelCents",
    label: "Travel",
    kind: "money",
    hint: "Leave it empty to say that travel is to be confirmed.",
  },
  { name: "taxRate", label: "Sales tax rate", kind: "percent" },
  { name: "note", label: "Note to the guest (optional)", kind: "paragraphs" },
  { name: "terms", label: "Terms", kind: "paragraphs" },
  { name: "validUntil", label: "Valid until", kind: "day", isFuture: true },
];

/** A new version starts from this inquiry's last one, and the first from its estimate. */
function startingDraft(inquiry, settings, today) {
  const { id, proposals } = inquiry;
  const fresh = draftProposal(inquiry, settings, today);
  return {
    ...fresh,
    ...proposals.findLast(({ inquiryId }) => inquiryId === id)?.draft,
    validUntil: fresh.validUntil,
  };
}

/** A proposal that is being written for the inquiry as it was `opened`, while its deal moves on. */
export function useProposal(opened, settings) {
  const navigation = useNavigation();
  const { adminApi } = useServices();
  const toast = useToast();
  const requestIdFor = useRequestId();
  const [preview, setPreview] = useState(null);
  const today = useToday();
  const { deal } = useRemote(adminApi.inquiryQuery(opened.id)).data ?? opened;
  // The version that the draft is for, and the latest that its author has seen.
  const [{ inquiry, latestInquiryId }, setSubject] = useState({
    inquiry: opened,
    latestInquiryId: latestInquiry(opened.deal).id,
  });
  const check = (draft) => checkProposal(draft, inquiry, today);

  const form = useForm({
    fields: fieldsFor(inquiry),
    initial: startingDraft(opened, settings, today),
    check,
    save: (draft) =>
      adminApi.sendProposal(inquiry.id, {
        ...draft,
        latestInquiryId,
        proposalId: requestIdFor(draft),
      }),
    onSaved() {
      toast(deal.email ? `Proposal sent to ${deal.email}.` : "Proposal saved. No mail went.");
      // Back would lead to the version that was replaced meanwhile.
      if (inquiry.id === opened.id) navigation.goBack();
      else navigation.popTo("Inquiry", { id: inquiry.id });
    },
  });

  const followRevision = () =>
    form.withValues((draft) => {
      const revision = currentInquiry(deal);
      const carried = showValues(form.fields, carryOver(draft, inquiry, revision, today));
      for (const [name, value] of Object.entries(carried)) form.setValue(name, value);
      setSubject({ inquiry: revision, latestInquiryId: latestInquiry(deal).id });
      setPreview(null);
    });

  const showPreview = () =>
    form.withValues(async (draft) => setPreview(await adminApi.previewProposal(inquiry.id, draft)));

  return {
    deal,
    inquiry,
    form,
    check,
    wasRevised: latestInquiry(deal).id !== latestInquiryId,
    followRevision,
    preview,
    showPreview,
    closePreview: () => setPreview(null),
  };
}
