import { formatCount, formatPrice } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { packageProblem, strandedDishIds } from "@fornovia/domain/plans/planChecks.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { Column, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";

function contentsOf({ maxDishes, includedCategories }) {
  const categories = includedCategories.map((category) => MENU_CATEGORIES[category].toLowerCase());
  return `Up to ${formatCount(maxDishes, "dish", "dishes")}: ${categories.join(", ")}`;
}

/** All the packages until one that fits is chosen, then only that one, to make room for its dishes. */
export function PackageChoices({ plan, packages, chosenPackage, onChange }) {
  const [isComparing, setIsComparing] = useState(false);
  const showsAll = isComparing || !chosenPackage || packageProblem(plan, chosenPackage);

  function choose(packageId) {
    setIsComparing(false);
    onChange({ packageId });
  }

  return (
    <Column gap="xs">
      {plan.packageId && !chosenPackage && (
        <Notice tone="crust" text="The package you chose is no longer offered." />
      )}
      <Column gap="sm" role="radiogroup" aria-label="Package">
        {(showsAll ? packages : [chosenPackage]).map((menuPackage) => (
          <ChoiceCard
            key={menuPackage.id}
            title={`${menuPackage.name} · ${formatPrice(menuPackage.pricePerGuestCents)} a guest`}
            detail={menuPackage.description}
            problem={packageProblem(plan, menuPackage)}
            isOn={menuPackage === chosenPackage}
            onPress={() => choose(menuPackage.id)}
          >
            <Text kind="small">{contentsOf(menuPackage)}</Text>
          </ChoiceCard>
        ))}
      </Column>
      {!showsAll && packages.length > 1 && (
        <Row>
          <Button
            kind="quiet"
            icon="swap-horizontal"
            label="Change package"
            onPress={() => setIsComparing(true)}
          />
        </Row>
      )}
    </Column>
  );
}

/** Points out chosen dishes that the package or the menu no longer has. */
export function StrandedDishes({ plan, chosenPackage, menu, onChange }) {
  const strandedIds = strandedDishIds(plan, chosenPackage, menu);
  if (strandedIds.length === 0) return null;
  const names = strandedIds.map(
    (id) =>
      menu.find((dish) => dish.id === id)?.name ??
      plan.names[id] ??
      "a dish that has left the menu",
  );
  return (
    <Notice tone="crust" text={`${chosenPackage.name} doesn't include: ${names.join(", ")}.`}>
      <Button
        kind="outline"
        label={names.length === 1 ? "Remove it" : "Remove them"}
        onPress={() =>
          onChange({ dishIds: plan.dishIds.filter((id) => !strandedIds.includes(id)) })
        }
      />
    </Notice>
  );
}
