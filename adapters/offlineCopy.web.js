/** Lets the page open with no connection. Browsers allow it over HTTPS and on loopback. */
export function keepAppOffline() {
  // After the load, the worker copies its files from the browser's cache instead of the network.
  window.addEventListener("load", () => navigator.serviceWorker?.register("/offline.js"));
}
