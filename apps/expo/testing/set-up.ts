// Puts a stand-in behind every native module that the app uses. All JavaScript above them is real.
import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";
import { afterAll, beforeEach, jest } from "@jest/globals";
import { disk } from "@recipe-writer/app/device/testing/disk";
import {
  createMMKV,
  expoModules,
  reactNativeModules,
} from "@recipe-writer/app/device/testing/native-modules";
import {
  emitterFor,
  nativeEvents,
  phone,
  resetPhone,
} from "@recipe-writer/app/device/testing/phone";
import config from "../app.config";

declare const nodeFetch: typeof fetch;

const core = require("expo-modules-core");
const constants = {
  manifest: { ...config, hostUri: "127.0.0.1:8081" },
  executionEnvironment: "bare",
};
const standIns: Record<string, object> = { ...expoModules, ExponentConstants: constants };

for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name: string) => standIns[name] ?? fromPreset(name);
}
jest.doMock("expo-modules-core", () => core);

Object.defineProperties(
  require("react-native").NativeModules,
  Object.getOwnPropertyDescriptors(reactNativeModules),
);

jest.doMock("react-native/Libraries/Linking/Linking", () => ({
  __esModule: true,
  default: {
    getInitialURL: async () => phone.link,
    addEventListener: emitterFor("Linking").addListener,
  },
}));
jest.doMock("react-native-mmkv", () => ({ createMMKV }));
jest.doMock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const fetchIfOnline: typeof fetch = (input, init) =>
  phone.online ? nodeFetch(input, init) : Promise.reject(new TypeError("Network request failed"));
Object.defineProperty(globalThis, "fetch", { value: fetchIfOnline });
jest.doMock("expo/fetch", () => ({ fetch: fetchIfOnline }));

// Each test gets a new phone, and loads the app afresh with `require`.
beforeEach(() => {
  jest.resetModules();
  nativeEvents.removeAllListeners();
  resetPhone();
  disk.format();
});

afterAll(() => disk.discard());
