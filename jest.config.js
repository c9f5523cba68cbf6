const sharedConfig = {
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/setup/emptyStylesheet.ts",
    "^@/(.*)$": "<rootDir>/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/build/", "<rootDir>/dev/build/"],
  setupFiles: ["<rootDir>/test/setup/removeNonHermesApis.ts"],
};

/** Screen tests run once per platform, compiled by the React Compiler as in a release. */
function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform["\\.[jt]sx?$"];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/mockNativeModules.tsx",
      "<rootDir>/test/setup/failOnConsoleOutput.ts",
    ],
    testMatch: ["<rootDir>/test/app/**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": [transformer, { ...babelOptions, caller }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(make-plural|"),
    ),
  };
}

module.exports = {
  // The first screen test of a file also compiles the app when the transform cache is empty.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "lib",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/lib/**/*.test.ts"],
      transform: {
        "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
      transformIgnorePatterns: ["/node_modules/(?!make-plural/)"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
