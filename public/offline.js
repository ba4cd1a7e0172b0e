// The service worker that opens the app with no connection. The build puts RELEASE above it.
/* global RELEASE */

const SLOW_PAGE_MS = 3000;
const NOT_THE_APP = /^\/(api\/|privacy-policy)/;

self.addEventListener("install", (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(RELEASE.name).then((cache) => cache.addAll(RELEASE.files)));
});

async function dropOlderReleases() {
  for (const name of await caches.keys()) if (name !== RELEASE.name) await caches.delete(name);
}

self.addEventListener("activate", (event) => event.waitUntil(dropOlderReleases()));

/** The server's page, so that a new release shows at once. The copy stands in when it is slow or down. */
async function openPage(request) {
  const copy = await caches.match("/", { ignoreVary: true });
  if (!copy) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? copy : response),
    () => copy,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, SLOW_PAGE_MS, copy))]);
}

const openFile = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (NOT_THE_APP.test(pathname)) return;
  if (event.request.mode === "navigate") event.respondWith(openPage(event.request));
  else if (RELEASE.files.includes(pathname)) event.respondWith(openFile(event.request));
});
