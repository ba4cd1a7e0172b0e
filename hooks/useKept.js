import { useRoute } from "@react-navigation/native";
import { useState } from "react";
import { remember, screenMemory } from "../utils/screenMemory.js";

/**
 * State for a search or a filter: it is still there when Back builds the screen anew. With an
 * `owner`, it is there on any screen that names the same one.
 */
export function useKept(name, initial, owner) {
  const route = useRoute();
  const key = owner ?? route.key;
  const [value, setValue] = useState(screenMemory[key]?.[name] ?? initial);

  function keep(next) {
    remember(key, { [name]: next });
    setValue(next);
  }

  return [value, keep];
}
