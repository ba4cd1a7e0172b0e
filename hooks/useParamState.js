import { useRoute } from "@react-navigation/native";
import { useState } from "react";

/** State that a link to the screen can set, and that changes without re-rendering the navigator. */
export function useParamState(name, fallback) {
  const { params } = useRoute();
  const [own, setOwn] = useState(null);
  const value = own && own.params === params ? own.value : (params?.[name] ?? fallback);
  return [value, (next) => setOwn({ params, value: next })];
}
