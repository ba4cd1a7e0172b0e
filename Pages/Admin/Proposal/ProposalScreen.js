import { Column } from "../../../Components/Layout.js";
import { AwaitingScreen } from "../../../Components/Remote.js";
import { ScrollingBody } from "../../../Components/Screen.js";
import { FormFields } from "../../../Components/form/FormFields.js";
import { LeaveGuard } from "../../../Components/form/LeaveGuard.js";
import { PdfView } from "../../../Components/pdf/PdfView.js";
import { PlanFacts } from "../../../Components/plan/PlanFacts.js";
import { useServices } from "../../../context/AppContext.js";
import { useBackStep } from "../../../hooks/useBackStep.js";
import { useFaultScroller } from "../../../hooks/useFaultScroller.js";
import { useIsWide } from "../../../hooks/useIsWide.js";
import { useRemoteOnce } from "../../../hooks/useRemote.js";
import { SplitFrame } from "../SplitFrame.js";
import { ProposalFooter } from "./ProposalFooter.js";
import { ProposalTax } from "./ProposalTotal.js";
import { useProposal } from "./useProposal.js";

function ProposalForm({ opened, settings }) {
  const proposal = useProposal(opened, settings);
  const { deal, inquiry, form, preview, closePreview } = proposal;
  const scroller = useFaultScroller(form.tries);
  const isWide = useIsWide();
  useBackStep(Boolean(preview), closePreview);

  const event = <PlanFacts plan={inquiry.plan} />;
  return (
    <SplitFrame
      title={`Proposal for ${deal.contact.name}`}
      onBack={preview && closePreview}
      aside={event}
      footer={<ProposalFooter proposal={proposal} />}
    >
      {preview ? (
        <PdfView bytes={preview} />
      ) : (
        <ScrollingBody ref={scroller}>
          <Column gap="sm">
            <FormFields form={form} names={["lines", "travelCents", "taxRate"]} />
            <ProposalTax proposal={proposal} />
          </Column>
          <FormFields form={form} names={["note", "terms", "validUntil"]} />
          {!isWide && event}
        </ScrollingBody>
      )}
      <LeaveGuard isEdited={form.isEdited} isFinished={form.isFinished} />
    </SplitFrame>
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
