import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { memo, useCallback, useMemo, useState } from "react";
import { Chips } from "../../Components/Chips.js";
import { ChoiceCard } from "../../Components/ChoiceCard.js";
import { DishPhoto } from "../../Components/DishPhoto.js";
import { Section } from "../../Components/Layout.js";
import { LongList } from "../../Components/LongList.js";
import { Awaiting } from "../../Components/Remote.js";
import { ScrollingBody } from "../../Components/Screen.js";
import { DietaryTags } from "../../Components/plan/DietaryTags.js";
import { MenuOnItsWay } from "../../Components/plan/MenuOnItsWay.js";
import { labelsInUse } from "../../utils/labelsInUse.js";
import { toggled } from "../../utils/toggled.js";
import { PackageChoices, StrandedDishes } from "./PackageChoices.js";

const DishChoice = memo(function DishChoice({ dish, isOn, isFull, onChange }) {
  return (
    <ChoiceCard
      role="checkbox"
      title={dish.name}
      detail={dish.description}
      leading={<DishPhoto dish={dish} />}
      isOn={isOn}
      disabled={isFull && !isOn}
      onPress={() =>
        onChange(({ dishIds, names }) => ({
          dishIds: toggled(dishIds, dish.id),
          names: { ...names, [dish.id]: dish.name },
        }))
      }
    >
      <DietaryTags tags={dish.dietaryTags} />
    </ChoiceCard>
  );
});

/** Each category of the package that has dishes, with how many of them are chosen. */
function categoryTabs(offered, dishIds) {
  const chosen = offered.filter(({ id }) => dishIds.includes(id));
  return Object.fromEntries(
    Object.entries(labelsInUse(MENU_CATEGORIES, offered, "category")).map(([key, label]) => {
      const count = chosen.filter(({ category }) => category === key).length;
      return [key, count > 0 ? `${label} · ${count}` : label];
    }),
  );
}

function PackageAndDishes({ plan, review, onChange }) {
  const { chosenPackage } = review;
  const { menu } = review.priceList.data;
  const { dishIds } = plan;
  const [wantedCategory, setCategory] = useState(null);
  const offered = useMemo(
    () => menu.filter((dish) => chosenPackage?.includedCategories.includes(dish.category)),
    [menu, chosenPackage],
  );
  const tabs = categoryTabs(offered, dishIds);
  const category = wantedCategory in tabs ? wantedCategory : Object.keys(tabs)[0];
  const dishes = useMemo(
    () => offered.filter((dish) => dish.category === category),
    [offered, category],
  );

  const isFull = dishIds.length >= chosenPackage?.maxDishes;
  const renderDish = useCallback(
    (dish) => (
      <DishChoice
        dish={dish}
        isOn={dishIds.includes(dish.id)}
        isFull={isFull}
        onChange={onChange}
      />
    ),
    [dishIds, isFull, onChange],
  );

  const header = (
    <>
      <PackageChoices plan={plan} review={review} onChange={onChange} />
      {chosenPackage && (
        <Section
          title={`Dishes: ${dishIds.length} of ${chosenPackage.maxDishes}`}
          hint={
            isFull
              ? "That fills this package. Remove a dish to add another."
              : "Pick your favorites, or leave the rest to us."
          }
        >
          <StrandedDishes
            plan={plan}
            chosenPackage={chosenPackage}
            menu={menu}
            onChange={onChange}
          />
          {category && (
            <Chips
              scrolls
              role="tab"
              label="Categories"
              options={tabs}
              value={category}
              onChange={setCategory}
            />
          )}
        </Section>
      )}
    </>
  );
  return (
    <LongList
      items={dishes}
      renderItem={renderDish}
      header={header}
      topKey={plan.packageId}
      columnWidth={360}
    />
  );
}

export function FoodStep({ plan, review, onChange }) {
  const { priceList } = review;
  if (priceList.data?.packages.length > 0) {
    return <PackageAndDishes plan={plan} review={review} onChange={onChange} />;
  }
  return (
    <ScrollingBody>
      {priceList.data ? (
        <MenuOnItsWay />
      ) : (
        <Awaiting source={priceList} title="Connect to load the menu" />
      )}
    </ScrollingBody>
  );
}
