import { estimateRows } from "@fornovia/domain/plans/summaries.js";
import {
  checkProposal,
  priceProposal,
  proposalTotalLabel,
} from "@fornovia/domain/prices/proposal.js";
import { useWatch } from "react-hook-form";
import { Column } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { PriceRow, TotalBanner } from "../../../Components/plan/EstimateCard.js";
import { readValues } from "../../../utils/fieldValues.js";

/** The tax and total of the form as it is being typed. */
export function ProposalTotal({ form, estimate, settings, today }) {
  const { value: draft, fields: problems } = checkProposal(
    readValues(form.fields, useWatch({ control: form.control })),
    today,
  );
  if (problems) {
    return <Notice tone="crust" title="No total yet" text={Object.values(problems)[0]} />;
  }

  const figures = priceProposal(draft, estimate, settings);
  return (
    <Column gap="sm">
      <PriceRow {...estimateRows(figures).at(-1)} />
      <TotalBanner label={proposalTotalLabel(figures)} cents={figures.totalCents} />
    </Column>
  );
}
