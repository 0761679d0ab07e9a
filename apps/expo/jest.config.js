const path = require("node:path");

const root = path.join(__dirname, "../..");

// Libraries that ship only as ES modules or as source.
const untranspiled = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@rn-primitives",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "sonner-native",
  "jotai",
  "p-limit",
  "yocto-queue",
  "eventsource-parser",
];

/** @returns {import("jest").Config} */
const projectFor = (platform) => {
  const { watchPlugins, maxWorkers, passWithNoTests, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const { "\\.[jt]sx?$": scripts, ...assets } = preset.transform;
  const babel = { configFile: path.join(__dirname, "babel.config.js"), caller: scripts[1].caller };
  return {
    ...preset,
    rootDir: root,
    roots: ["<rootDir>/packages", "<rootDir>/apps/expo"],
    testMatch: ["**/*.phone.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: {
      ...assets,
      "/node_modules/.*\\.m?[jt]sx?$": [scripts[0], babel],
      // As Metro does, only our own code goes through the React Compiler.
      "\\.m?[jt]sx?$": [
        scripts[0],
        { ...babel, caller: { ...babel.caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Metro takes its source. Worklets in the CommonJS build capture all of React Native.
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
      "\\.css$": `${__dirname}/testing/empty.js`,
    },
    setupFiles: [`${__dirname}/testing/keep-node-fetch.ts`, ...preset.setupFiles],
    setupFilesAfterEnv: [`${__dirname}/testing/set-up.ts`],
  };
};

/** @type {import("jest").Config} The app's own code on each phone, down to the native boundary. */
module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 120_000 };
