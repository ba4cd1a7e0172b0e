import { useDeferredValue } from "react";

/** Lets the tap that brought its children paint first, then builds them without blocking input. */
export function AfterPaint({ children }) {
  return useDeferredValue(true, false) && children;
}
