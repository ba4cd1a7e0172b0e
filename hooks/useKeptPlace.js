import { useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { remember, screenMemory } from "../utils/screenMemory.js";

/** Props that return a list to where it was for this `topKey`. Another key starts at the top. */
export function useKeptPlace(list, topKey) {
  const { key } = useRoute();
  const { place } = screenMemory[key] ?? {};
  const offsetToReach = useRef(place && place.topKey === topKey ? place.offset : 0);

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [list, topKey]);

  return {
    onScroll({ nativeEvent: { contentOffset } }) {
      offsetToReach.current = 0;
      remember(key, { place: { topKey, offset: contentOffset.y } });
    },
    // The rows may still be on their way.
    onContentSizeChange(_width, height) {
      const offset = offsetToReach.current;
      if (offset > 0 && height > offset) list.current.scrollToOffset({ offset, animated: false });
    },
  };
}
