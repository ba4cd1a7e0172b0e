import { createStore } from "zustand/vanilla";

const MAX_PLACES = 100;

export const placeKey = ({ zip, state = "" }) => `${zip} ${state}`;

/** The server's menu, packages, partners, settings and address checks, each kept for offline. */
export function createCatalogStore({ guestApi }, saved) {
  // Why the last fetch of each list failed, if it did.
  const store = createStore(() => ({}));
  const fetches = new Map();
  const cached = (name) => saved.getState().cache[name]?.data;

  function keep(name, fresh) {
    // The same object for the same content spares every list a render.
    const data = JSON.stringify(fresh) === JSON.stringify(cached(name)) ? cached(name) : fresh;
    saved.put("cache", name, { data, updatedAt: new Date().toISOString() });
  }

  async function fetchList(name) {
    try {
      keep(name, await guestApi.catalog(name));
      store.setState({ [name]: null });
    } catch (error) {
      store.setState({ [name]: error });
    }
    fetches.delete(name);
  }

  function refresh(name) {
    if (!fetches.has(name)) fetches.set(name, fetchList(name));
    return fetches.get(name);
  }

  async function checkPlace(address) {
    const place = await guestApi.checkAddress(address);
    const keys = [placeKey(address), placeKey({ ...address, state: place.state ?? "" })];
    const others = Object.entries(cached("places") ?? {}).filter(([key]) => !keys.includes(key));
    keep(
      "places",
      Object.fromEntries([...others.slice(-MAX_PLACES), ...keys.map((key) => [key, place])]),
    );
    return place;
  }

  return {
    ...store,
    refresh,
    checkPlace,
    refreshUsed: () => Object.keys(store.getState()).forEach(refresh),
  };
}
