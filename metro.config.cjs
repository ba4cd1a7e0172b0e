const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { default: appConfig } = require("./app.config.js");
const { requireReleaseApiUrl } = require("./plugins/apiUrl.js");
const { copyPdfFiles } = require("./scripts/copyPdfFiles.js");

// Xcode and Gradle start the bundler themselves, so what every build needs is done here.
copyPdfFiles(__dirname);

// Expo's defaults, plus the id by which Sentry finds a bundle's source map.
const config = getSentryExpoConfig(__dirname, {
  injectReleaseForWeb: false,
  enableSourceContextInDevelopment: false,
});

function getTransformOptions(entries, options, ...rest) {
  if (!options.dev && options.platform !== "web") requireReleaseApiUrl(appConfig.extra.apiUrl);
  return config.transformer.getTransformOptions(entries, options, ...rest);
}

module.exports = {
  ...config,
  transformer: { ...config.transformer, getTransformOptions },
  // Every checkout on a computer shares one cache, whose key misses two things that builds inline:
  // the absolute path of a "use dom" component, and the app config with its API_URL and DSN.
  cacheVersion: JSON.stringify([__dirname, appConfig]),
};
