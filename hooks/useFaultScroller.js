import { useEffect, useRef } from "react";
import { useReportReader } from "../context/ScreenContext.js";

const ROOM_ABOVE = 48;

const topWithin = (content) => (field) =>
  new Promise((resolve) =>
    field.current.measureLayout(
      content,
      (_left, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );

/** A ref for a form's ScrollView. Each of the `tries` to save brings the first field at fault into view. */
export function useFaultScroller(tries) {
  const scroller = useRef(null);
  const readReports = useReportReader();

  useEffect(() => {
    const { faultyFields } = readReports();
    if (tries === 0 || faultyFields.length === 0 || !scroller.current) return;
    Promise.all(faultyFields.map(topWithin(scroller.current.getInnerViewRef()))).then((tops) => {
      const y = Math.max(0, Math.min(...tops) - ROOM_ABOVE);
      if (y < Infinity) scroller.current?.scrollTo({ y, animated: false });
    });
  }, [readReports, tries]);

  return scroller;
}
