import { formatMoney } from "@fornovia/domain/format.js";
import { priceProposal } from "@fornovia/domain/prices/proposal.js";
import { quoteRows, totalLabel } from "@fornovia/domain/prices/quoteRows.js";
import { useWatch } from "react-hook-form";
import { Row } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { PriceRow } from "../../../Components/plan/QuoteCard.js";
import { checkValues } from "../../../utils/fieldValues.js";

/** The quote of the form as it is being typed, or the first `problem` that keeps it from having one. */
function useTypedQuote({ form, check, inquiry }) {
  const { value, fields } = checkValues(form.fields, useWatch({ control: form.control }), check);
  return fields ? { problem: Object.values(fields)[0] } : { quote: priceProposal(value, inquiry) };
}

export function ProposalTax({ proposal }) {
  const { quote } = useTypedQuote(proposal);
  return quote && <PriceRow {...quoteRows(quote).at(-1)} />;
}

export function ProposalTotal({ proposal }) {
  const { quote, problem } = useTypedQuote(proposal);
  if (problem) {
    return (
      <Text role="status" kind="label" tone="crust">
        No total yet. {problem}
      </Text>
    );
  }
  const label = totalLabel({ ...quote, basis: "proposal" });
  const amount = formatMoney(quote.totalCents);
  return (
    <Row wrap spread gap="none" accessible role="group" aria-label={`${label} ${amount}`}>
      <Text kind="strong">{label}</Text>
      <Text kind="figure">{amount}</Text>
    </Row>
  );
}
