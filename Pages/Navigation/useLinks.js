import { PATHS, stateAt } from "./addresses.js";

const LINKING = {
  prefixes: ["fornovia://"],
  config: { initialRouteName: "Tabs", ...PATHS },
  getStateFromPath: stateAt,
};

/** The props with which a NavigationContainer opens links. */
export const useLinks = () => ({ linking: LINKING });
