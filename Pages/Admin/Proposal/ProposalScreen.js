import { checkProposal, draftProposal } from "@fornovia/domain/prices/proposal.js";
import { easternDay } from "@fornovia/domain/time/easternTime.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "../../../Components/Button.js";
import { Row } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { Frame, ScrollingBody } from "../../../Components/Screen.js";
import { Text } from "../../../Components/Text.js";
import { FormFields, FormProblem } from "../../../Components/form/FormFields.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { PdfView } from "../../../Components/pdf/PdfView.js";
import { useServices } from "../../../context/AppContext.js";
import { useToast } from "../../../context/ToastContext.js";
import { useForm } from "../../../hooks/useForm.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { useRequestId } from "../../../hooks/useRequestId.js";
import { ProposalLines } from "./ProposalLines.js";
import { ProposalTotal } from "./ProposalTotal.js";

const FIELDS = [
  { name: "lines", kind: "custom", Control: ProposalLines },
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
function startingDraft({ id, estimate, proposals }, settings, today) {
  const fresh = draftProposal(estimate, settings, today);
  return {
    ...fresh,
    ...proposals.findLast(({ inquiryId }) => inquiryId === id)?.draft,
    validUntil: fresh.validUntil,
  };
}

function ProposalForm({ inquiry, settings }) {
  const navigation = useNavigation();
  const { adminApi } = useServices();
  const toast = useToast();
  const requestIdFor = useRequestId();
  const [preview, setPreview] = useState(null);
  const today = easternDay(new Date());

  const form = useForm({
    fields: FIELDS,
    initial: startingDraft(inquiry, settings, today),
    check: (draft) => checkProposal(draft, today),
    save: (draft) =>
      adminApi.sendProposal(inquiry.id, { ...draft, proposalId: requestIdFor(draft) }),
    onSaved() {
      toast(`Proposal sent to ${inquiry.email}.`);
      navigation.goBack();
    },
  });
  const showPreview = () =>
    form.withValues(async (draft) => setPreview(await adminApi.previewProposal(inquiry.id, draft)));

  const footer = (
    <>
      <FormProblem form={form} />
      <Text kind="small" tone="muted">
        It goes to {inquiry.email} as a PDF.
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
    <Frame
      title={`Proposal ${inquiry.proposals.length + 1} for ${inquiry.contact.name}`}
      footer={footer}
    >
      {preview ? (
        <PdfView bytes={preview} />
      ) : (
        <ScrollingBody>
          <FormFields form={form} names={["lines", "travelCents", "taxRate"]} />
          <ProposalTotal
            form={form}
            estimate={inquiry.estimate}
            settings={settings}
            today={today}
          />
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
  return <ProposalForm inquiry={inquiry.data} settings={settings.data} />;
}
