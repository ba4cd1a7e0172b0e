// Libraries that ship source which Node can't run as it is.
const UNBUILT = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@sentry",
  "@shopify/flash-list",
  "moti",
  "uuid",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/phone/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/(build|dist|dev/dist)/"],
  // Metro takes this one's source too, which is what Babel can turn into worklets.
  moduleNameMapper: {
    "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/phone/nativeModules.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNBUILT.join("|")})`,
    "/react-native-(reanimated|worklets)/plugin/",
    "/@react-native/babel-preset/",
  ],
});

export default {
  projects: [project("ios"), project("android")],
  testTimeout: 180_000,
};
