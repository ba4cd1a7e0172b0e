import { formatMoney } from "@fornovia/domain/format.js";
import { Text } from "../Text.js";

/** An estimate's total, to compare with others. */
export function TotalFigure({ estimate: { isFrom, totalCents } }) {
  return (
    <Text kind="figure" tone="tomato">
      {isFrom && (
        <Text kind="small" tone="muted">
          from{" "}
        </Text>
      )}
      {formatMoney(totalCents)}
    </Text>
  );
}
