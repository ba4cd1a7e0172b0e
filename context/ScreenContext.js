import { createContext, use, useEffect, useState } from "react";
import { createStore, useStore } from "zustand";

const createLists = () =>
  createStore(() => ({ faultyFields: [], openSheets: [], staleReads: [], unsavedForms: [] }));

const ScreenContext = createContext(createLists());

/** Collects what the parts of one screen report, for its frame and its gate to act on. */
export function ScreenProvider({ children }) {
  const [lists] = useState(createLists);
  return <ScreenContext value={lists}>{children}</ScreenContext>;
}

export const useReported = (list) => useStore(use(ScreenContext), (lists) => lists[list]);

/** For an effect or a handler: gives the lists as they are by then, and causes no render. */
export const useReportReader = () => use(ScreenContext).getState;

const withoutOne = (entry, entries) =>
  entries.filter((_other, at) => at !== entries.indexOf(entry));

/** Keeps `entry` in one of the screen's lists, for as long as there is one. */
export function useReport(list, entry) {
  const { setState } = use(ScreenContext);
  useEffect(() => {
    if (!entry) return;
    setState((lists) => ({ [list]: [...lists[list], entry] }));
    return () => setState((lists) => ({ [list]: withoutOne(entry, lists[list]) }));
  }, [entry, list, setState]);
}
