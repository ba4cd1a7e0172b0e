import { whatChanged } from "@fornovia/domain/deals/changes.js";
import { currentInquiry } from "@fornovia/domain/deals/deal.js";
import { formatChange } from "@fornovia/domain/plans/planChanges.js";
import { Button } from "../../../Components/Button.js";
import { Column, Row } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { Text } from "../../../Components/Text.js";
import { FormProblem } from "../../../Components/form/FormFields.js";
import { useIsCramped } from "../../../hooks/useIsCramped.js";
import { Meanwhile } from "../Inquiry/Meanwhile.js";
import { ProposalTotal } from "./ProposalTotal.js";

export function ProposalFooter({ proposal }) {
  const { deal, inquiry, form, preview } = proposal;
  const isCramped = useIsCramped();
  return (
    <>
      {proposal.wasRevised && (
        <Notice
          tone="crust"
          title="The plan was revised while you wrote this"
          text={whatChanged(deal, currentInquiry(deal), inquiry).map(formatChange).join("\n")}
        >
          <Button
            kind="outline"
            label="Use my draft for the new plan"
            onPress={proposal.followRevision}
          />
        </Notice>
      )}
      <Meanwhile timeline={deal.timeline.filter(({ kind }) => kind !== "inquiry")} />
      <FormProblem form={form} />
      <Column gap="none">
        <ProposalTotal proposal={proposal} />
        {!isCramped && (
          <Text kind="small" tone="muted">
            {deal.email
              ? `It goes to ${deal.email} as a PDF.`
              : "They have no email address, so print it from Documents afterwards."}
          </Text>
        )}
      </Column>
      <Row>
        <Button
          kind="outline"
          label={preview ? "Edit" : "Preview"}
          onPress={preview ? proposal.closePreview : proposal.showPreview}
        />
        <Button
          grow
          {...(deal.email
            ? { icon: "send-outline", label: "Send proposal" }
            : { label: "Save proposal" })}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}
