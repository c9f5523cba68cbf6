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
    testMatch: ["<rootDir>/test/app/**/*.test.tsx"],
    transform: { "\\.[jt]sx?$": [transformer, { ...babelOptions, caller }] },
  };
}

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: "lib",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/lib/**/*.test.ts"],
      transform: {
        "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
      },
      transformIgnorePatterns: ["/node_modules/(?!(fast-check|pure-rand|make-plural)/)"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
