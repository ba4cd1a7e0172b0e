import { createLowestPrice } from "@fornovia/domain/prices/lowestPrice.js";
import { useMemo } from "react";
import { useToday } from "./useToday.js";

/** The function that prices a plan on this list, whatever the plan still leaves open. */
export function useLowestPrice(priceList) {
  const today = useToday();
  return useMemo(() => priceList && createLowestPrice(priceList, today), [priceList, today]);
}
