// React Navigation's own linking forgets the browser's history at a reload. Back then reopens
// screens that were closed since, and can't be held by a question or a step. So each entry of the
// history here carries its own position and the app's screens.
import { createNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { SERVED_SETTINGS } from "../../config/servedSettings.js";
import { takers } from "../../utils/backButton.web.js";
import { screenMemory } from "../../utils/screenMemory.js";
import { addressOf, stateAt } from "./addresses.js";

/** A navigator's state without what belongs to one run of the app. */
const outline = ({ index, history, routes }) => ({
  index,
  history,
  routes: routes.map(({ key, name, params, state }) =>
    state ? { key, name, state: outline(state) } : { key, name, params },
  ),
});

/** The shown screen's memory goes on changing after its entry is written, so it is left out. */
const memoryBehind = (shown, { routes: [tabs, ...pushed] }) =>
  Object.fromEntries(
    [...tabs.state.routes, ...pushed]
      .filter(({ key }) => key !== shown.key)
      .map(({ key }) => [key, screenMemory[key]]),
  );

/** How often Back can be used: for each pushed screen, each earlier tab, and an inquiry's pane. */
function depthOf({ index, routes: [{ state: tabs }] }) {
  const hasPane = tabs.routes[tabs.index].params?.inquiry !== undefined;
  return index + tabs.history.length - 1 + Number(hasPane);
}

const currentAddress = () => location.pathname + location.search;

/** An entry that the app didn't make, such as a link that was followed, starts a new count. */
const currentEntry = (screens = stateAt(currentAddress())) =>
  history.state?.screens ? history.state : { position: 0, screens };

const HOME_TITLE = document.title;

// A title goes into the browser's history, so it holds only the screen's name.
const titleOf = ({ name }) =>
  name === "Home"
    ? HOME_TITLE
    : `${name.replace(/\B[A-Z]/g, " $&")} · ${SERVED_SETTINGS.businessName}`;

function createBrowserHistory() {
  const navigation = createNavigationContainerRef();
  let entry = currentEntry();
  let isTravelling = false;
  Object.assign(screenMemory, entry.memory);

  function travel(steps) {
    isTravelling = true;
    history.go(steps);
  }

  function followApp() {
    const state = navigation.getRootState();
    // Tabs that are being built anew have no state yet. This is called again once they have.
    if (isTravelling || !state.routes[0].state) return;
    const depth = depthOf(state);
    const steps = Math.max(depth - (entry.depth ?? depth), -entry.position);
    if (steps < 0) return travel(steps);

    const shown = navigation.getCurrentRoute();
    const address = addressOf(state);
    entry = {
      position: entry.position + Math.sign(steps),
      depth,
      screens: outline(state),
      memory: memoryBehind(shown, state),
    };
    if (steps > 0) history.pushState(entry, "", address);
    else history.replaceState(entry, "", address === currentAddress() ? location.href : address);
    document.title = titleOf(shown);
  }

  function goBack() {
    const step = takers.getState().at(-1) ?? (navigation.canGoBack() && navigation.goBack);
    // The step that this entry was added for is over, so Back goes on out of the app.
    if (!step) return history.back();
    step();
    // Chrome would skip an entry that was pushed now, so the one that was left is used again.
    if (depthOf(navigation.getRootState()) > entry.depth) travel(1);
    else followApp();
  }

  function followBrowser() {
    const left = entry;
    entry = currentEntry(left.screens);
    const isPersonsMove = !isTravelling && "depth" in entry;
    isTravelling = false;
    if (!isPersonsMove) followApp();
    else if (entry.position === left.position - 1) goBack();
    else navigation.resetRoot(entry.screens);
  }

  /** From its first entry Back would leave the app, so a step to go back needs an entry before it. */
  function addEntryBehind() {
    if (entry.position > 0 || entry.depth === undefined) return;
    // The step may be on a screen that has just opened, and is about to get an entry anyway.
    followApp();
    if (entry.position > 0) return;
    entry = { ...entry, depth: entry.depth - 1 };
    history.replaceState(entry, "");
    followApp();
  }

  function listen() {
    window.addEventListener("popstate", followBrowser);
    const stop = takers.subscribe((taken) => taken.length > 0 && addEntryBehind());
    return () => {
      window.removeEventListener("popstate", followBrowser);
      stop();
    };
  }

  return {
    listen,
    ref: navigation,
    initialState: entry.screens,
    documentTitle: { enabled: false },
    onReady: followApp,
    onStateChange: followApp,
  };
}

/** The props that keep a NavigationContainer and the browser's history in step. */
export function useLinks() {
  const [{ listen, ...props }] = useState(createBrowserHistory);
  useEffect(listen, [listen]);
  return props;
}
