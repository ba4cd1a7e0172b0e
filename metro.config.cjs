const { getDefaultConfig } = require("expo/metro-config");
const { default: appConfig } = require("./app.config.js");

module.exports = {
  ...getDefaultConfig(__dirname),
  // A web build inlines the app config, and the cache would otherwise keep an old API_URL or DSN.
  cacheVersion: JSON.stringify(appConfig),
};
