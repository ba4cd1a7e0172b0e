import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { currentInquiry, latestInquiry } from "@fornovia/domain/deals/deal.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { carryOver, checkProposal, draftProposal } from "@fornovia/domain/prices/proposal.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Frame, ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { FormFields, FormProblem } from "../../../Components/form/FormFields.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { PdfView } from "../../../Components/pdf/PdfView.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRemote, useRemoteOnce } from "../../../hooks/useRemote.js";
import { useRequestId } from "../../../hooks/useRequestId.js";
import { useToday } from "../../../hooks/useToday.js";
import { showValues } from "../../../utils/fieldValues.js";
import { ProposalLines } from "./ProposalLines.js";
import { ProposalTotal } from "./ProposalTotal.js";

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

function ProposalForm({ opened, settings }) {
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

  const form = useForm({
    fields: fieldsFor(inquiry),
    initial: startingDraft(opened, settings, today),
    check: (draft) => checkProposal(draft, inquiry, today),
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
  const showPreview = () =>
    form.withValues(async (draft) => setPreview(await adminApi.previewProposal(inquiry.id, draft)));

  const followRevision = () =>
    form.withValues((draft) => {
      const revision = currentInquiry(deal);
      const carried = showValues(form.fields, carryOver(draft, inquiry, revision, today));
      for (const [name, value] of Object.entries(carried)) form.setValue(name, value);
      setSubject({ inquiry: revision, latestInquiryId: latestInquiry(deal).id });
      setPreview(null);
    });

  const footer = (
    <>
      {latestInquiry(deal).id !== latestInquiryId && (
        <Notice
          tone="crust"
          title="The plan was revised while you wrote this"
          text={whatChanged(deal, currentInquiry(deal), inquiry).map(formatChange).join("\n")}
        >
          <Button kind="outline" label="Use my draft for the new plan" onPress={followRevision} />
        </Notice>
      )}
      <FormProblem form={form} />
      <Text kind="small" tone="muted">
        {deal.email
          ? `It goes to ${deal.email} as a PDF.`
          : "They have no email address, so print it from Documents afterwards."}
      </Text>
      <Row>
        <Button
          kind="outline"
          label={preview ? "Edit" : "Preview"}
          onPress={preview ? () => setPreview(null) : showPreview}
        />
        <Button grow icon="send-outline" label="Send proposal" onPress={form.submit} />
      </Row>
    </>
  );

  return (
    <Frame title={`Proposal ${deal.proposals.length + 1} for ${deal.contact.name}`} footer={footer}>
      {preview ? (
        <PdfView bytes={preview} />
      ) : (
        <ScrollingBody>
          <FormFields form={form} names={["lines", "travelCents", "taxRate"]} />
          <ProposalTotal form={form} inquiry={inquiry} today={today} />
          <FormFields form={form} names={["note", "terms", "validUntil"]} />
        </ScrollingBody>
      )}
      <LeaveGuard isEdited={form.isEdited} isFinished={form.isFinished} />
    </Frame>
  );
}

export function ProposalScreen({ route }) {
  const { adminApi } = useServices();
  const inquiry = useRemoteOnce(adminApi.inquiryQuery(route.params.id));
  const settings = useRemoteOnce(adminApi.settingsQuery());
  if (!inquiry.data || !settings.data) {
    return <AwaitingScreen title="Proposal" source={inquiry.data ? settings : inquiry} />;
  }
  return <ProposalForm opened={inquiry.data} settings={settings.data} />;
}
