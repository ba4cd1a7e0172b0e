import { formatCount, formatPrice } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { topUpOf } from "@fornovia/domain/prices/lines.js";
import { describeInclusions, describePackagePrice } from "@fornovia/domain/prices/priceWords.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Text } from "../../Components/Text.js";
import { TotalFigure } from "../../Components/plan/TotalFigure.js";

function contentsOf({ maxDishes, includedCategories }) {
  const categories = includedCategories.map((category) => MENU_CATEGORIES[category].toLowerCase());
  return `Up to ${formatCount(maxDishes, "dish", "dishes")}: ${categories.join(", ")}.`;
}

/** `estimate` is the plan's with this package, when it can have one. */
export function PackageCard({ menuPackage, estimate, ...choice }) {
  const { name, description } = menuPackage;
  const topUp = estimate && topUpOf(estimate);
  return (
    <ChoiceCard title={name} figure={estimate && <TotalFigure estimate={estimate} />} {...choice}>
      <Text kind="label" tone={choice.problem ? "muted" : "text"}>
        {describePackagePrice(menuPackage)}
      </Text>
      {!choice.problem && (
        <>
          {description ? (
            <Text kind="small" tone="muted">
              {description}
            </Text>
          ) : null}
          <Text kind="small">
            {contentsOf(menuPackage)} {describeInclusions(menuPackage)}
          </Text>
        </>
      )}
      {topUp && (
        <Text kind="small" tone="crust">
          {topUp.label}: the total has a {formatPrice(topUp.totalCents)} top-up, which more food
          would replace.
        </Text>
      )}
    </ChoiceCard>
  );
}
