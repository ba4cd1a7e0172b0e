import release from "../app.config.js";

// Native projects are generated from the root, so the plugins and icon have no work here.
const { plugins, icon, ...config } = release;

export default config;
