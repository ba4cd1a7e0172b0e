import { MENU_SECTIONS } from "@fornovia/domain/labels.js";
import { useMemo } from "react";
import { useCatalog } from "../../hooks/useCatalog.js";

function bySection(dishes, addOns = []) {
  const items = [...dishes, ...addOns.map((addOn) => ({ ...addOn, category: "add-ons" }))];
  return Object.keys(MENU_SECTIONS).flatMap((section) =>
    items.filter(({ category }) => category === section),
  );
}

/** The dishes, category by category, and then the add-ons. */
export function useWholeMenu() {
  const menu = useCatalog("menu");
  const addOns = useCatalog("add-ons").data;
  const data = useMemo(() => menu.data && bySection(menu.data, addOns), [menu.data, addOns]);
  return { ...menu, data };
}
