import { useEffect, useLayoutEffect, useState } from "react";
import { useStores } from "../context/AppContext.js";

/** Loads what is saved, then runs the background work. True once screens may show. */
export function useStartup() {
  const stores = useStores();
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    stores.load().then(() => setHasLoaded(true));
  }, [stores]);

  // Before the navigator tidies the address, which would drop a link's secret from it.
  useLayoutEffect(() => (hasLoaded ? stores.run() : undefined), [hasLoaded, stores]);

  return hasLoaded;
}
