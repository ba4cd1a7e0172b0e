import { DIETS, suitsDiets } from "@fornovia/domain/catalog/diets.js";
import { MENU_CATEGORIES } from "@fornovia/domain/labels.js";
import { useMemo, useState } from "react";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { FilterBar } from "../../Components/FilterBar.js";
import { BrandHeader } from "../../Components/Header.js";
import { LongList } from "../../Components/LongList.js";
import { Awaiting, StaleNotice } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { SearchField } from "../../Components/form/TextField.js";
import { MenuOnItsWay } from "../../Components/plan/MenuOnItsWay.js";
import { useCatalog } from "../../hooks/useCatalog.js";
import { useParamState } from "../../hooks/useParamState.js";
import { useSearch } from "../../hooks/useSearch.js";
import { labelsInUse } from "../../utils/labelsInUse.js";
import { DishCard } from "./DishCard.js";

const textsOf = (dish) => [
  dish.name,
  dish.description,
  MENU_CATEGORIES[dish.category],
  ...dish.dietaryTags,
];
const renderDish = (dish) => <DishCard dish={dish} />;

function NoDishes({ menu, onClear }) {
  if (!menu.data) return <Awaiting source={menu} title="Connect to load the menu" />;
  if (menu.data.length === 0) return <MenuOnItsWay />;
  return (
    <EmptyState
      icon="magnify"
      title="No dishes match"
      hint="Try another word, or fewer dietary filters."
    >
      <Button kind="outline" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}

export function MenuScreen() {
  const menu = useCatalog("menu");
  const { query, setQuery, matches } = useSearch(menu.data, textsOf);
  const [diets, setDiets] = useState(null);
  const [category, setCategory] = useParamState("category", "all");
  const categories = useMemo(
    () => ({ all: "All", ...labelsInUse(MENU_CATEGORIES, menu.data, "category") }),
    [menu.data],
  );
  const dishes = useMemo(
    () =>
      matches.filter(
        (dish) => [dish.category, "all"].includes(category) && suitsDiets(dish, diets ?? []),
      ),
    [matches, category, diets],
  );

  // A search covers the whole menu, whichever tab it starts from.
  function search(text) {
    setQuery(text);
    setCategory("all");
  }

  function clear() {
    search("");
    setDiets(null);
  }

  const header = (
    <BrandHeader
      title="Menu"
      width="page"
      action={
        <Button
          kind="paper"
          icon={diets ? "close" : "leaf"}
          label="Dietary"
          aria-expanded={Boolean(diets)}
          onPress={() => setDiets(diets ? null : [])}
        />
      }
    >
      <SearchField label="Search the menu" value={query} onChange={search} />
    </BrandHeader>
  );

  return (
    <Frame header={header}>
      {menu.data?.length > 0 && (
        <FilterBar>
          {diets && (
            <Chips
              scrolls
              role="checkbox"
              label="Dietary needs"
              options={DIETS}
              value={diets}
              onChange={setDiets}
            />
          )}
          <Chips
            scrolls
            role="tab"
            label="Categories"
            options={categories}
            value={category}
            onChange={setCategory}
          />
        </FilterBar>
      )}
      <LongList
        width="page"
        columnWidth={260}
        items={dishes}
        renderItem={renderDish}
        topKey={`${category} ${diets} ${query}`}
        header={menu.error && <StaleNotice source={menu} />}
        empty={<NoDishes menu={menu} onClear={clear} />}
      />
    </Frame>
  );
}
