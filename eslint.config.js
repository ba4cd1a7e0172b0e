import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const COMMON = ["config", "constants", "utils", "assets"];
const STATE = ["context", "hooks"];

// Each place, and what it may import besides itself and domain/.
const MAY_IMPORT = {
  "index.js": ["App.js", "adapters", "services", "stores", "config"],
  "App.js": ["Pages", "Components", ...STATE, ...COMMON],
  Pages: ["Components", ...STATE, "stores", ...COMMON],
  Components: [...STATE, ...COMMON],
  context: ["hooks", "stores", "services", ...COMMON],
  hooks: ["context", "stores", "services", ...COMMON],
  stores: ["services", ...COMMON],
  services: COMMON,
  config: COMMON,
  constants: COMMON,
  utils: COMMON,
  assets: [],
  adapters: ["assets"],
  domain: [],
  server: [],
};
const PLACES = [...Object.keys(MAY_IMPORT), "dev", "test", "bench", "scripts"];

const zones = Object.entries(MAY_IMPORT).map(([place, allowed]) => ({
  target: place,
  from: PLACES.filter((other) => ![place, "domain", ...allowed].includes(other)),
  message: "See the layers in docs/architecture.md.",
}));

const forbid = (group, message) => ({
  "no-restricted-imports": ["error", { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/public/pdfjs",
    "build",
    "android",
    "ios",
    "**/.expo",
    "test-results",
  ]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/no-extraneous-dependencies": ["error", { includeInternal: true }],
      "import/no-restricted-paths": ["error", { zones, basePath: import.meta.dirname }],
      "import/order": [
        "error",
        {
          groups: ["builtin", ["external", "internal"], "parent", ["sibling", "index"]],
          alphabetize: { order: "asc" },
        },
      ],
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-console": "error",
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      // Apostrophes in React Native text are not HTML.
      "react/no-unescaped-entities": "off",
    },
  },
  {
    files: ["domain/**"],
    rules: forbid(["react", "react-*", "expo*", "node:*"], "Rules are pure: no React, no I/O."),
  },
  {
    files: ["services/**", "stores/**"],
    rules: forbid(["react", "react-native*", "expo*"], "The device is reached through an adapter."),
  },
  {
    files: ["{server,dev,test,bench,scripts}/**", "**/*.config.{js,cjs}"],
    languageOptions: { globals: globals.node },
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  { files: ["{server/commands,dev,bench,scripts,test/faults}/**"], rules: { "no-console": "off" } },
  { files: ["test/phone/**"], languageOptions: { globals: globals.jest } },
]);
