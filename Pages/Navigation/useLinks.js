import { useMemo } from "react";
import { useServices } from "../../context/AppContext.js";
import { PATHS, stateAt } from "./addresses.js";

const linkingFor = (serverUrl) => ({
  prefixes: ["fornovia://", serverUrl],
  config: { initialRouteName: "Tabs", ...PATHS },
  // A mailed link's secret follows the #, and is no part of the screen's address.
  getStateFromPath: (path) => stateAt(path.split("#")[0]),
});

/** The props with which a NavigationContainer opens links. */
export function useLinks() {
  const { resolveUrl } = useServices();
  return useMemo(() => ({ linking: linkingFor(resolveUrl("/")) }), [resolveUrl]);
}
