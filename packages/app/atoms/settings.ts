import { type Settings, settingsSchema } from "@recipe-writer/core/schemas";
import { appStore } from "./store";
import { storedAtom } from "./stored-atom";

export const settingsAtom = storedAtom({
  key: "settings",
  version: 1,
  schema: settingsSchema,
  initial: { storage: "device", aiSource: "server", ownKeyRef: "", units: "metric" },
});

/** Throws if the change cannot be stored. */
export const changeSettings = (fields: Partial<Settings>): void =>
  appStore.set(settingsAtom, (settings) => ({ ...settings, ...fields }));
