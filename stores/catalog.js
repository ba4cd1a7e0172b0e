import { selectDossier } from "./selectors.js";

const MAX_PLACES = 100;
const LISTS = ["menu", "packages", "add-ons", "price-rules", "partners", "questions", "settings"];

const placeKey = ({ zip, state }) => `${zip} ${state ?? ""}`;

/** Queries for the public lists and address checks. Each starts from the copy kept for offline. */
export function createCatalogStore({ guestApi, queryClient }, saved) {
  const copyOf = (name) => saved.getState().cache[name];
  const keep = (name, data) =>
    saved.put("cache", name, { data, updatedAt: new Date().toISOString() });

  const isOfAVisit = (zip) =>
    Object.values(saved.getState().plans).some(
      ({ id, isVisit }) => isVisit && selectDossier(saved.getState(), id).plan.address.zip === zip,
    );

  const listQuery = (name) => ({
    queryKey: ["catalog", name],
    async queryFn() {
      const list = await guestApi.catalog(name);
      keep(name, list);
      return list;
    },
    initialData: () => copyOf(name)?.data,
    initialDataUpdatedAt: () => Date.parse(copyOf(name).updatedAt),
  });

  const placeQuery = ({ zip, state }) => ({
    queryKey: ["place", zip, state],
    async queryFn() {
      const place = await guestApi.checkAddress({ zip, state });
      // Even the ZIP code of a visit's venue mustn't stay behind.
      if (isOfAVisit(zip)) return place;
      const keys = [placeKey({ zip, state }), placeKey({ zip, state: place.state })];
      const others = Object.entries(copyOf("places")?.data ?? {})
        .filter(([key]) => !keys.includes(key))
        .slice(-MAX_PLACES);
      keep("places", Object.fromEntries([...others, ...keys.map((key) => [key, place])]));
      return place;
    },
    initialData: () => copyOf("places")?.data[placeKey({ zip, state })],
    initialDataUpdatedAt: () => Date.parse(copyOf("places").updatedAt),
  });

  return {
    listQuery,
    placeQuery,
    /** Fetches every list, so that a screen which was never opened works offline too. */
    fetchAll: () => Promise.all(LISTS.map((name) => queryClient.prefetchQuery(listQuery(name)))),
  };
}
