import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AppState, Dimensions } from "react-native";
import { useReported } from "../context/ScreenContext.js";
import { useSteady } from "./useSteady.js";

const LOOK_EVERY_MS = 500;
// A header, or a footer with its buttons, may cover this much of the window's edge.
const COVERED = 110;

/** A ref for a view. While `isWanted`, `onSeen` is called again and again when it is in sight. */
export function useWhenSeen(isWanted, onSeen) {
  const view = useRef(null);
  const isUnderSheet = useReported("openSheets").length > 0;
  const isWatched = useIsFocused() && !isUnderSheet && isWanted;
  const tell = useSteady(onSeen);

  useEffect(() => {
    if (!isWatched) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== "active") return;
      view.current?.measureInWindow((_x, top, _width, height) => {
        if (top + height > COVERED && top < Dimensions.get("window").height - COVERED) tell();
      });
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isWatched, tell]);

  return view;
}
