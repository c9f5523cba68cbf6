const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/build/"],
};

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
      setupFiles: ["<rootDir>/test/setup/removeNonHermesApis.ts"],
    },
  ],
};
