// Puts a stand-in behind every native module that the app uses. All JavaScript above them is real.
import { TransformStream } from "node:stream/web";
import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";
import { afterAll, beforeEach, jest } from "@jest/globals";
import { disk } from "@recipe-writer/app/device/testing/disk";
import { legacyFileSystem } from "@recipe-writer/app/device/testing/file-system";
import {
  createMMKV,
  expoModules,
  reactNativeModules,
} from "@recipe-writer/app/device/testing/native-modules";
import {
  emitterFor,
  endProcess,
  phone,
  processEnd,
  resetPhone,
} from "@recipe-writer/app/device/testing/phone";
import config from "../app.config";

declare const nodeFetch: typeof fetch;

const core = require("expo-modules-core");
// As a development build has them.
const constants = {
  manifest: { ...config, hostUri: "127.0.0.1:8081", developer: { tool: "expo-cli" } },
  executionEnvironment: "bare",
};
const standIns: Record<string, object | null> = {
  ...expoModules,
  ExponentConstants: constants,
  ExpoGo: null,
};

for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const fromPreset = core[lookUp];
  core[lookUp] = (name: string) => (name in standIns ? standIns[name] : fromPreset(name));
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
jest.doMock("react-native/Libraries/AppState/AppState", () => ({
  __esModule: true,
  default: {
    get currentState() {
      return phone.inForeground ? "active" : "background";
    },
    addEventListener: emitterFor("AppState").addListener,
  },
}));
jest.doMock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual<object>("react-native/Libraries/ReactNative/RendererProxy"),
  // No view here has a native tag, and a capture needs one.
  findNodeHandle: (view: unknown) => (view ? 1 : null),
}));
jest.doMock("expo-file-system/legacy", () => legacyFileSystem);
jest.doMock("react-native-mmkv", () => ({ createMMKV }));
jest.doMock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.doMock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const fetchIfOnline: typeof fetch = async (input, init) => {
  if (!phone.online) throw new TypeError("Network request failed");
  const { signal } = processEnd;
  const response = await nodeFetch(input, init);
  // Jest cannot stop a killed app's code, but it can leave it waiting for bytes that never come.
  const untilKilled = new TransformStream({
    transform: (bytes, stream) => void (signal.aborted || stream.enqueue(bytes)),
    flush: () => (signal.aborted ? new Promise(() => undefined) : undefined),
  });
  return new Response(response.body?.pipeThrough(untilKilled), response);
};
Object.defineProperty(globalThis, "fetch", { value: fetchIfOnline });
jest.doMock("expo/fetch", () => ({ fetch: fetchIfOnline }));

// Each test gets a new phone, and loads the app afresh with `require`.
beforeEach(() => {
  jest.resetModules();
  endProcess();
  resetPhone();
  disk.format();
});

afterAll(() => disk.discard());
