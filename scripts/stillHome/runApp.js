import { readFileSync } from "node:fs";
import { JSDOM } from "jsdom";

export const ORIGIN = "http://localhost";

/** What the app needs of a browser and jsdom lacks. No request is ever sent. */
function completeWindow(window, { width, scheme }) {
  const listening = { addListener() {}, addEventListener() {}, removeEventListener() {} };
  Object.assign(window, {
    TextDecoder,
    TextEncoder,
    visualViewport: { ...listening, width, height: 800, scale: 1 },
    matchMedia: (query) => ({ ...listening, matches: query.includes(`scheme: ${scheme}`) }),
    BroadcastChannel: window.EventTarget,
    FontFace: class {},
    ResizeObserver: class {
      observe() {}
      unobserve() {}
      disconnect() {}
    },
  });
  window.document.fonts = { load: async () => [new window.FontFace()] };
  window.XMLHttpRequest.prototype.send = () => {};
}

// expo-image fills its frame one render late.
const isWhole = (document) =>
  document.querySelector("h1") && !document.querySelector("[data-expoimage]:empty");

const untilHomeShows = (window) =>
  new Promise((resolve, reject) => {
    const { document } = window;
    const look = () => isWhole(document) && resolve();
    new window.MutationObserver(look).observe(document, { childList: true, subtree: true });
    window.addEventListener("error", ({ error }) => reject(error));
    window.setTimeout(() => reject(new Error("The built app never showed Home.")), 60_000);
  });

/** Runs the built app as far as Home, and gives what `read` takes from its document. */
export async function runApp({ scripts, settings, ...device }, read) {
  const { window } = new JSDOM('<meta name="settings"><div id="root"></div>', {
    url: ORIGIN,
    runScripts: "outside-only",
    pretendToBeVisual: true,
  });
  completeWindow(window, device);
  window.document.querySelector("meta").content = JSON.stringify(settings);
  try {
    const shown = untilHomeShows(window);
    for (const url of scripts) window.eval(readFileSync(`dist${url}`, "utf8"));
    await shown;
    return read(window.document);
  } finally {
    window.close();
  }
}
