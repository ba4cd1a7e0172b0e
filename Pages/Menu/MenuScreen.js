import { DIETS } from "@fornovia/domain/catalog/diets.js";
import {
  createDishSearch,
  describeExclusions,
  readDishQuery,
} from "@fornovia/domain/catalog/dishSearch.js";
import { MENU_SECTIONS } from "@fornovia/domain/labels.js";
import { useMemo } from "react";
import { Button } from "../../Components/Button.js";
import { Chips } from "../../Components/Chips.js";
import { EmptyState } from "../../Components/EmptyState.js";
import { FilterBar } from "../../Components/FilterBar.js";
import { BrandHeader } from "../../Components/Header.js";
import { LongList } from "../../Components/LongList.js";
import { Awaiting } from "../../Components/Remote.js";
import { Frame } from "../../Components/Screen.js";
import { Text } from "../../Components/Text.js";
import { SearchField } from "../../Components/form/TextField.js";
import { MenuOnItsWay } from "../../Components/plan/MenuOnItsWay.js";
import { useKept } from "../../hooks/useKept.js";
import { useParamState } from "../../hooks/useParamState.js";
import { labelsInUse } from "../../utils/labelsInUse.js";
import { DishCard } from "./DishCard.js";
import { useWholeMenu } from "./useWholeMenu.js";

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
  const menu = useWholeMenu();
  const [query, setQuery] = useKept("query", "");
  const [diets, setDiets] = useKept("diets", null);
  const [category, setCategory] = useParamState("category", "all");
  const categories = useMemo(
    () => ({ all: "All", ...labelsInUse(MENU_SECTIONS, menu.data, "category") }),
    [menu.data],
  );
  const findDishes = useMemo(() => createDishSearch(menu.data ?? []), [menu.data]);
  const wishes = useMemo(() => {
    const typed = readDishQuery(query);
    return { ...typed, diets: [...typed.diets, ...(diets ?? [])] };
  }, [query, diets]);
  const dishes = useMemo(
    () => findDishes(wishes).filter((dish) => [dish.category, "all"].includes(category)),
    [findDishes, wishes, category],
  );
  const exclusions = describeExclusions(wishes);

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
    <Frame width="page" header={header}>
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
          {exclusions && (
            <Text role="status" kind="small" tone="muted">
              {exclusions}
            </Text>
          )}
        </FilterBar>
      )}
      <LongList
        width="page"
        columnWidth={260}
        items={dishes}
        renderItem={renderDish}
        topKey={`${category} ${diets} ${query}`}
        empty={<NoDishes menu={menu} onClear={clear} />}
      />
    </Frame>
  );
}
