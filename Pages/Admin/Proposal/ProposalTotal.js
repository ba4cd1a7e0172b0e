import { checkProposal, priceProposal } from "@fornovia/domain/prices/proposal.js";
import { quoteRows } from "@fornovia/domain/prices/quoteRows.js";
import { useWatch } from "react-hook-form";
import { Column } from "../../../Components/Layout.js";
import { Notice } from "../../../Components/Notice.js";
import { PriceRow, TotalBanner } from "../../../Components/plan/QuoteCard.js";
import { checkValues } from "../../../utils/fieldValues.js";

/** The tax and total of the form as it is being typed. */
export function ProposalTotal({ form, inquiry, today }) {
  const { value: draft, fields: problems } = checkValues(
    form.fields,
    useWatch({ control: form.control }),
    (read) => checkProposal(read, inquiry, today),
  );
  if (problems) {
    return <Notice tone="crust" title="No total yet" text={Object.values(problems)[0]} />;
  }

  const quote = priceProposal(draft, inquiry);
  return (
    <Column gap="sm">
      <PriceRow {...quoteRows(quote).at(-1)} />
      <TotalBanner price={{ ...quote, basis: "proposal" }} />
    </Column>
  );
}
