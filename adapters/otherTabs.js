// A phone runs only one copy of the app.
export const otherTabs = { tell() {}, on: () => () => {} };
