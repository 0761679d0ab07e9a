/** @type {import("jest").Config} Tests that need no phone and no browser, as native ES modules. */
export default {
  roots: ["<rootDir>/packages"],
  testMatch: ["**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "\\.phone\\.test\\."],
  testTimeout: 30_000,
  extensionsToTreatAsEsm: [".ts"],
  transform: {
    "\\.ts$": ["babel-jest", { configFile: false, presets: ["@babel/preset-typescript"] }],
  },
};
