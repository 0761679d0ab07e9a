import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { CloudStorageCloudKit, DocumentTree } from "./cloud-drives";
import { disk } from "./disk";
import { FileSystem, pathOf, uriOf } from "./file-system";
import { ExpoWidgets, RNBackgroundActions } from "./lock-screen";
import { notificationModules } from "./notifications";
import { emitterFor, isIos, nativeEvents, networkState, phone } from "./phone";
import { settle } from "./settle";

const temporaryFile = (text: string) => {
  const file = disk.path("device/Caches", randomUUID());
  fs.writeFileSync(file, text);
  return file;
};

const askModel = (prompt: string) => {
  phone.prompts.push(prompt);
  return phone.model(prompt);
};

const shareEvents = emitterFor("ExpoShareIntentModule");

let shareQueue: Promise<unknown> = Promise.resolve();

/** Each call reads the share at once, and its answer reaches JavaScript in a turn of its own. */
const deliverShare = () => {
  if (phone.sentText === undefined) return;
  const value = { text: phone.sentText, type: "text" };
  shareQueue = shareQueue
    .then(settle)
    .then(() => shareEvents.emit("onChange", { value: isIos ? JSON.stringify(value) : value }));
};

/** Modules that JavaScript reaches through `requireNativeModule`. */
export const expoModules: Record<string, object> = {
  ...notificationModules,
  FileSystem,
  ...(isIos ? { ExpoWidgets } : { DocumentTree }),
  SystemModel: {
    availability: async () => phone.modelState,
    ...(!isIos && {
      download: async () => {
        phone.modelState = "available";
      },
      generate: askModel,
    }),
  },
  ExpoCrypto: {
    randomUUID,
    getRandomValues: (array: Uint8Array) => crypto.getRandomValues(array),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest("hex"),
  },
  ExpoNetwork: {
    ...emitterFor("ExpoNetwork"),
    getNetworkStateAsync: async () => networkState(),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
  },
  ExpoKeepAwake: {
    activate: async (tag: string) => void phone.screenKeptAwake.add(tag),
    deactivate: async (tag: string) => void phone.screenKeptAwake.delete(tag),
  },
  // Nothing here can lay out a page, so the "PDF" holds the document that the system would print.
  ExpoPrint: {
    printToFileAsync: async ({ html }: { html: string }) => ({ uri: uriOf(temporaryFile(html)) }),
  },
  ExpoSharing: {
    shareAsync: async (uri: string, { mimeType }: { mimeType?: string }) => {
      const file = pathOf(uri);
      const text = fs.readFileSync(file, "utf8");
      phone.shareSheet.push({ name: path.basename(file).normalize(), text, mimeType });
    },
  },
  ExpoDocumentPicker: {
    getDocumentAsync: async () =>
      phone.pickedFile
        ? { canceled: false, assets: [phone.pickedFile] }
        : { canceled: true, assets: null },
  },
  ExpoLinking: { ...emitterFor("ExpoLinking"), getLinkingURL: () => phone.link },
  ExpoShareIntentModule: {
    addListener: (event: string, listener: (payload: unknown) => void) => {
      if (event === "onChange") nativeEvents.on("Activity.newIntent", deliverShare);
      const { remove } = shareEvents.addListener(event, listener);
      return { remove: () => remove().off("Activity.newIntent", deliverShare) };
    },
    hasShareIntent: () => !isIos && phone.sentText !== undefined,
    getShareIntent: async () => {
      deliverShare();
      // iOS keeps a share until it is cleared.
      if (!isIos) phone.sentText = undefined;
    },
    clearShareIntent: () => {
      phone.sentText = undefined;
    },
  },
};

export const STAND_IN_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==";

/** Modules that it reaches through React Native's own registry. */
export const reactNativeModules: Record<string, object> = {
  RNBackgroundActions,
  RNViewShot: {
    captureRef: async (_view: number, { result }: { result: string }) => {
      if (result === "base64") return STAND_IN_PNG;
      const file = temporaryFile(STAND_IN_PNG);
      return isIos ? file : uriOf(file);
    },
  },
  ...(isIos && {
    CloudStorageCloudKit,
    NativeAppleLLM: {
      generateText: async (messages: { content: string }[]) => [
        { type: "text", text: await askModel(messages.map(({ content }) => content).join("\n")) },
      ],
    },
  }),
};

/** The part of MMKV that the app uses. It outlives a restart, unlike the library's own mock. */
export const createMMKV = () => ({
  getString: (key: string) => phone.preferences.get(key),
  set: (key: string, value: string) => void phone.preferences.set(key, value),
  remove: (key: string) => phone.preferences.delete(key),
});
