import { formatPrice } from "@fornovia/domain/format.js";
import { describeAddOnPrice } from "@fornovia/domain/prices/priceWords.js";
import { memo } from "react";
import { ChoiceCard } from "../ChoiceCard.js";
import { DishPhoto } from "../DishPhoto.js";
import { Text } from "../Text.js";
import { DietaryTags } from "./DietaryTags.js";

/** `totalCents` is what it adds to the price. One that isn't on has it when the caterer put it in. */
export const AddOnChoice = memo(function AddOnChoice({ addOn, isOn, totalCents, onToggle }) {
  const saysTotal = totalCents !== undefined && !(isOn && totalCents === addOn.unitCents);
  return (
    <ChoiceCard
      role="checkbox"
      title={addOn.name}
      detail={addOn.description}
      leading={<DishPhoto dish={addOn} />}
      isOn={isOn}
      onPress={() => onToggle(addOn)}
    >
      <DietaryTags tags={addOn.dietaryTags} />
      <Text kind="label" tone="tomato">
        {describeAddOnPrice(addOn)}
        {saysTotal &&
          ` · ${formatPrice(totalCents)} ${isOn ? "in all" : "is in the price already"}`}
      </Text>
    </ChoiceCard>
  );
});
