import { formatCount } from "@fornovia/domain/format.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { describePackagePrice } from "@fornovia/domain/prices/priceWords.js";
import { useMemo } from "react";
import { Card, Section } from "../../../Components/Layout.js";
import { Text } from "../../../Components/Text.js";
import { ChipsField } from "../../../Components/form/ChipsField.js";
import { Labelled } from "../../../Components/form/Labelled.js";
import { SearchField, TextField } from "../../../Components/form/TextField.js";
import { useSearch } from "../../../hooks/useSearch.js";
import { labelsInUse } from "../../../utils/labelsInUse.js";
import { StrandedDishes } from "../../Builder/PackageChoices.js";
import { typedNeeds } from "./callDraft.js";

const MOST_DISHES_SHOWN = 50;

const nameOf = ({ name }) => [name];
const namesById = (records) => Object.fromEntries(records.map(({ id, name }) => [id, name]));

/** The whole menu at a glance, since a caller names dishes in any order. A long one is searched. */
function DishChips({ plan, review: { chosenPackage, priceList, problems }, onChange }) {
  const { menu } = priceList.data;
  const { includedCategories, maxDishes } = chosenPackage;
  const { dishIds } = plan;
  const offered = useMemo(
    () => menu.filter(({ category }) => includedCategories.includes(category)),
    [menu, includedCategories],
  );
  const { query, setQuery, matches } = useSearch(offered, nameOf);
  const found = new Set(matches.slice(0, MOST_DISHES_SHOWN));
  const shown = offered.filter((dish) => found.has(dish) || dishIds.includes(dish.id));

  return (
    <>
      <Text kind="strong">
        Dishes: {dishIds.length} of {maxDishes}
      </Text>
      <StrandedDishes plan={plan} chosenPackage={chosenPackage} menu={menu} onChange={onChange} />
      {(offered.length > MOST_DISHES_SHOWN || query !== "") && (
        <SearchField
          label={`Search ${formatCount(offered.length, "dish", "dishes")}`}
          value={query}
          onChange={setQuery}
        />
      )}
      {Object.entries(labelsInUse(MENU_CATEGORIES, shown, "category")).map(([key, label]) => (
        <ChipsField
          key={key}
          role="checkbox"
          label={label}
          options={namesById(shown.filter(({ category }) => category === key))}
          value={dishIds}
          onChange={(chosen) => onChange({ dishIds: chosen })}
        />
      ))}
      {dishIds.length > maxDishes && <Labelled error={problems.dishIds} />}
    </>
  );
}

export function FoodFields({ call }) {
  const { plan, review, errors, onChange } = call;
  const { packages } = review.priceList.data;
  const priced = packages.map((one) => ({
    id: one.id,
    name: `${one.name} · ${describePackagePrice(one)}`,
  }));
  return (
    <Section title="Food">
      <Card>
        <ChipsField
          label="Package"
          hint={packages.length === 0 && "Add a package under Manage first."}
          options={namesById(priced)}
          value={plan.packageId}
          error={plan.packageId ? review.problems.packageId : errors.packageId}
          onChange={(packageId) => onChange({ packageId })}
        />
        {review.chosenPackage && <DishChips {...call} />}
      </Card>
    </Section>
  );
}

export function NoteFields({ call: { plan, review, onChange } }) {
  const [, needsProblem] =
    Object.entries(review.problems).find(([path]) => path.startsWith("sharedPreferences")) ?? [];
  return (
    <Section title="Allergies and notes">
      <Card>
        <TextField
          multiline
          label="Dietary needs"
          hint={`One on each line. They head the prep sheet${plan.seen ? ", and deleting a line takes it off" : ""}.`}
          value={plan.dietaryText}
          error={needsProblem}
          onChange={(text) => onChange(typedNeeds(text))}
        />
        <TextField
          multiline
          label="The guest's notes (optional)"
          hint="They can read these, and so can the crew."
          value={plan.notes}
          error={review.problems.notes}
          onChange={(notes) => onChange({ notes })}
        />
      </Card>
    </Section>
  );
}
