import { formatCount, formatList } from "@fornovia/domain/format.js";
import { guestCount } from "@fornovia/domain/plans/plan.js";
import {
  packageProblem,
  strandedDishIds,
  suitableFirst,
} from "@fornovia/domain/plans/planChecks.js";
import { useState } from "react";
import { Button } from "../../Components/Button.js";
import { Column, Row } from "../../Components/Layout.js";
import { Notice } from "../../Components/Notice.js";
import { Text } from "../../Components/Text.js";
import { LeftOvers } from "../../Components/plan/LeftOvers.js";
import { PackageCard } from "./PackageCard.js";

const ADD_ONS_NAMED = 2;

// Said here, so that nobody takes a dearer package for one thing that they could add to any.
function addOnsNote(addOns) {
  const names = addOns.slice(0, ADD_ONS_NAMED).map(({ name }) => name);
  const more = addOns.length > ADD_ONS_NAMED ? [`${addOns.length - ADD_ONS_NAMED} more`] : [];
  return `Any package can have add-ons: ${formatList([...names, ...more])}.`;
}

/** All the packages until one that fits is chosen, then only that one, to make room for its dishes. */
export function PackageChoices({
  plan,
  review: { priceList, chosenPackage, priceWith },
  onChange,
}) {
  const { packages, addOns } = priceList.data;
  const [isComparing, setIsComparing] = useState(false);
  const showsAll = isComparing || !chosenPackage || packageProblem(plan, chosenPackage);
  const guests = guestCount(plan);
  const note = [
    guests > 0 && `Each total is for your whole plan, with ${formatCount(guests, "guest")}.`,
    addOns.length > 0 && addOnsNote(addOns),
  ].filter(Boolean);

  function choose(packageId) {
    setIsComparing(false);
    onChange({ packageId });
  }

  function cardFor(menuPackage) {
    const problem = packageProblem(plan, menuPackage);
    return (
      <PackageCard
        key={menuPackage.id}
        menuPackage={menuPackage}
        problem={problem}
        estimate={guests > 0 && !problem && priceWith({ packageId: menuPackage.id })}
        isOn={menuPackage === chosenPackage}
        onPress={() => choose(menuPackage.id)}
      />
    );
  }

  return (
    <Column gap="sm">
      {plan.packageId && !chosenPackage && (
        <Notice tone="crust" text="The package you chose is no longer offered." />
      )}
      {showsAll && note.length > 0 && (
        <Text kind="small" tone="muted">
          {note.join(" ")}
        </Text>
      )}
      <Column gap="sm" role="radiogroup" aria-label="Package">
        {(showsAll ? suitableFirst(plan, packages) : [chosenPackage]).map(cardFor)}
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
  const names = strandedIds.map(
    (id) =>
      menu.find((dish) => dish.id === id)?.name ??
      plan.names[id] ??
      "a dish that has left the menu",
  );
  return (
    <LeftOvers
      reason={`${chosenPackage.name} doesn't include`}
      names={names}
      onRemove={() => onChange({ dishIds: plan.dishIds.filter((id) => !strandedIds.includes(id)) })}
    />
  );
}
