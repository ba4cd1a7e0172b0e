import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { parentOf } from "./parents.js";
import { STACK, TABS } from "./routes.js";

const tabPaths = Object.fromEntries(Object.entries(TABS).map(([name, { path }]) => [name, path]));

export const PATHS = { screens: { Tabs: { screens: tabPaths }, ...STACK } };

const trailTo = (route) =>
  route.name in TABS
    ? [{ name: "Tabs", state: { routes: [route] } }]
    : [...trailTo(parentOf(route)), route];

/** The screen at an address, over those that Back leads to. */
export function stateAt(address) {
  const state = getStateFromPath(address.split("#")[0], PATHS);
  const route = state?.routes[0] ?? { name: "Home" };
  return route.name === "Tabs" ? state : { routes: trailTo(route) };
}

export const addressOf = (state) => getPathFromState(state, PATHS);
