// Only an iPhone pairs with the watch.
export const createWatchLink = () => null;
