import { EventEmitter } from "node:events";
import type { Availability } from "../on-device-ai/contract";

export type PostedNotification = {
  id: string;
  content: { title: string; body: string; data: { href?: string }; interruptionLevel?: string };
  trigger: { timestamp?: number; channelId?: string; delivery?: string } | null;
  exact: boolean;
};

/** A Live Activity, or the notification of Android's foreground service. */
export type LockScreenItem = {
  id: string;
  history: { title: string; text: string; percent: number }[];
  staleAt?: number;
  ended: boolean;
};

const freshPhone = () => ({
  online: true,
  networkType: "WIFI",
  inForeground: true,
  /** What the cook answers when asked, and whether they have been. */
  allowsNotifications: true,
  askedForNotifications: false,
  exactAlarms: true,
  channels: new Set<string>(),
  scheduled: new Map<string, PostedNotification>(),
  notified: [] as PostedNotification[],
  tappedNotification: undefined as PostedNotification | undefined,
  allowsLiveActivities: true,
  lockScreen: [] as LockScreenItem[],
  backgroundTask: false,
  crashes: [] as string[],
  screenKeptAwake: new Set<string>(),
  modelState: "available" as Availability,
  /** The system model's reply to a prompt. By default it refuses, as it does in the background. */
  model: (_prompt: string): Promise<string> => Promise.reject(new Error("Refused")),
  prompts: [] as string[],
  shareSheet: [] as { name: string; text: string; mimeType?: string }[],
  /** What another app has sent, until this one collects it. */
  sentText: undefined as string | undefined,
  link: null as string | null,
  /** What the cook chooses in a picker. Nothing means that they close it. */
  pickedFolder: undefined as string | undefined,
  pickedFile: undefined as { uri: string; name: string } | undefined,
  keychain: new Map<string, string>(),
  preferences: new Map<string, string>(),
});

/** The phone around the app: tests set it up and read what the app did to it. */
export const phone = freshPhone();
export const resetPhone = () => Object.assign(phone, freshPhone());

export const isIos = process.env.EXPO_OS === "ios";

/** Events from native code. Their listeners die with the app. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);

export const emitterFor = (module: string) => ({
  addListener: (event: string, listener: (payload: unknown) => void) => {
    nativeEvents.on(`${module}.${event}`, listener);
    return { remove: () => nativeEvents.off(`${module}.${event}`, listener) };
  },
  removeListeners: () => undefined,
  emit: (event: string, payload: unknown) => nativeEvents.emit(`${module}.${event}`, payload),
});

/** Aborts when the app's process ends, and its connections with it. */
export let processEnd = new AbortController();

/** A Live Activity outlives the app. Its listeners, connections and service do not. */
export const endProcess = () => {
  nativeEvents.removeAllListeners();
  processEnd.abort();
  processEnd = new AbortController();
  phone.backgroundTask = false;
  if (!isIos) for (const item of phone.lockScreen) item.ended = true;
};

/** Android calls a network of a kind that it has no name for, such as USB, not connected. */
export const networkState = () => ({
  type: phone.online ? phone.networkType : "NONE",
  isConnected: phone.online && (isIos || phone.networkType !== "UNKNOWN"),
});

export const setOnline = (online: boolean) => {
  phone.online = online;
  nativeEvents.emit("ExpoNetwork.onNetworkStateChanged", networkState());
};

export const setInForeground = (inForeground: boolean) => {
  phone.inForeground = inForeground;
  nativeEvents.emit("AppState.change", inForeground ? "active" : "background");
};

/** The system opens the running app with a link, or keeps the link for its launch. */
export const openLink = (url: string) => {
  phone.link = url;
  nativeEvents.emit("Linking.url", { url });
  nativeEvents.emit("ExpoLinking.onURLReceived", { url });
};

/** The cook picks this app in another one's share sheet. */
export const shareIntoApp = (text: string) => {
  phone.sentText = text;
  if (isIos) openLink(`recipewriter://dataUrl=recipewriterShareKey?nonce=${Math.random()}#text`);
  else nativeEvents.emit("Activity.newIntent");
  setInForeground(true);
};
