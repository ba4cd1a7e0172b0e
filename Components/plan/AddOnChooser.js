import { formatPrice } from "@fornovia/domain/format.js";
import { withAddOn } from "@fornovia/domain/plans/plan.js";
import { retiredAddOnIds } from "@fornovia/domain/plans/planChecks.js";
import { addOnSource, topUpOf } from "@fornovia/domain/prices/lines.js";
import { useState } from "react";
import { useSteady } from "../../hooks/useSteady.js";
import { ChoiceDrawer } from "../ChoiceCard.js";
import { Column, Section } from "../Layout.js";
import { Stepper } from "../form/Stepper.js";
import { AddOnChoice } from "./AddOnChoice.js";
import { AddOnList } from "./AddOnList.js";
import { LeftOvers } from "./LeftOvers.js";

const pathOf = (id) => `addOns.${id}`;

function hintFor(estimate) {
  const topUp = estimate && topUpOf(estimate);
  return topUp
    ? `The food is ${formatPrice(topUp.totalCents)} short of the minimum, so that much more costs nothing extra.`
    : "Optional, and they go with any package.";
}

/** Takes what a Builder step does, and sits in any scrolling page. With no add-ons, it draws nothing. */
export function AddOnChooser({
  plan,
  review: { priceList, problems, estimate },
  counts,
  onChange,
}) {
  // Its stepper stays while the number is emptied to type another.
  const [countedId, setCountedId] = useState(null);
  const addOns = priceList.data?.addOns ?? [];
  const retiredIds = priceList.data ? retiredAddOnIds(plan, addOns) : [];
  const placeOf = (addOn) => plan.addOns.findIndex(({ id }) => id === addOn.id);
  const lineOf = (addOn) => estimate?.lines.find(({ source }) => source === addOnSource(addOn));
  const setQuantity = (addOn, qty) => onChange((latest) => withAddOn(latest, addOn, qty));

  function count(addOn, qty) {
    setCountedId(addOn.id);
    setQuantity(addOn, qty);
  }

  const toggle = useSteady((addOn) => {
    // One that the caterer put in starts at the quantity that they gave it.
    const firstQty = addOn.per === "each" ? Math.ceil(lineOf(addOn)?.qty ?? 1) : 1;
    counts.forget(pathOf(addOn.id));
    setCountedId(null);
    setQuantity(addOn, placeOf(addOn) < 0 ? firstQty : 0);
  });

  function removeRetired() {
    retiredIds.forEach((id) => counts.forget(pathOf(id)));
    onChange({ addOns: plan.addOns.filter(({ id }) => !retiredIds.includes(id)) });
  }

  function renderAddOn(addOn) {
    const at = placeOf(addOn);
    const path = pathOf(addOn.id);
    const field = counts.field(path, plan.addOns[at]?.qty ?? 0, (qty) => count(addOn, qty));
    return (
      <Column key={addOn.id} gap="none">
        <AddOnChoice
          addOn={addOn}
          isOn={at >= 0}
          totalCents={lineOf(addOn)?.totalCents}
          onToggle={toggle}
        />
        {addOn.per === "each" && (at >= 0 || addOn.id === countedId || field.error) && (
          <ChoiceDrawer>
            <Stepper
              label="How many?"
              name={addOn.name}
              {...field}
              error={field.error ?? problems[`addOns.${at}.qty`]}
            />
          </ChoiceDrawer>
        )}
      </Column>
    );
  }

  if (addOns.length + retiredIds.length === 0) return null;
  return (
    <Section title="Add-ons" hint={hintFor(estimate)}>
      <LeftOvers
        reason="No longer offered"
        names={retiredIds.map((id) => plan.names[id] ?? "an add-on that was chosen")}
        onRemove={removeRetired}
      />
      <AddOnList
        addOns={addOns}
        isKept={(addOn) => addOn.id in plan.names || placeOf(addOn) >= 0}
        renderAddOn={renderAddOn}
      />
    </Section>
  );
}
