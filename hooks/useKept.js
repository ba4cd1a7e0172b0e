import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { remember, screenMemory } from "../utils/screenMemory.js";

/** State for a search or a filter: it is still there when Back builds the screen anew. */
export function useKept(name, initial) {
  const { key } = useRoute();
  const [value, setValue] = useState(screenMemory[key]?.[name] ?? initial);

  function keep(next) {
    remember(key, { [name]: next });
    setValue(next);
  }

  return [value, keep];
}
