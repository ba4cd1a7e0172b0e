const { getDefaultConfig } = require("expo/metro-config");
const { default: appConfig } = require("./app.config.js");

module.exports = {
  ...getDefaultConfig(__dirname),
  // Every checkout on a computer shares one cache, whose key misses two things that builds inline:
  // the absolute path of a "use dom" component, and the app config with its API_URL and DSN.
  cacheVersion: JSON.stringify([__dirname, appConfig]),
};
