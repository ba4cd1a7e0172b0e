import { useEffect, useState } from "react";
import { useStores } from "../context/AppContext.js";

/** Loads what is saved, then runs the background work. True once screens may show. */
export function useStartup() {
  const stores = useStores();
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    stores.load().then(() => setHasLoaded(true));
  }, [stores]);

  useEffect(() => (hasLoaded ? stores.run() : undefined), [hasLoaded, stores]);

  return hasLoaded;
}
