// A browser has no second thread for worklets, so it needs no copy of their source.
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    presets: [["babel-preset-expo", { web: { worklets: false, reanimated: false } }]],
    plugins: isWeb ? [["react-native-worklets/plugin", WEB_WORKLETS]] : [],
    // Jest can't run import() as it is.
    env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  };
};
