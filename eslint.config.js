const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const PURE_DIRECTORIES = [
  "lib/calculator",
  "lib/numbers",
  "lib/tape",
  "lib/transfer",
  "lib/settings",
];
const PRODUCTION_DIRECTORIES = ["app", "components", "lib"];

module.exports = defineConfig([
  { ignores: ["**/build", "dist", "android", "ios", "**/.expo"] },
  expoConfig,
  {
    settings: {
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: PRODUCTION_DIRECTORIES, from: ["dev", "test", "e2e", "bench", "scripts"] },
            { target: ["components", "lib"], from: "app" },
            { target: "lib", from: "components" },
            { target: ["app", "components"], from: "lib/db" },
            { target: ["lib/db", ...PURE_DIRECTORIES], from: ["lib/state", "lib/hooks"] },
            { target: PURE_DIRECTORIES, from: ["lib/db", "lib/platform", "lib/theme"] },
          ],
        },
      ],
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: ["lib/db/**"],
    rules: { "no-restricted-imports": ["error", { patterns: ["drizzle-orm*", "expo-sqlite*"] }] },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "@expo/*", "nativewind", "zustand", "drizzle-orm*"] },
      ],
    },
  },
  { files: ["**/*.js", "test/**", "e2e/**"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
