import { MOST_RULES, type Settings, settingsSchema } from "@recipe-writer/core/schemas";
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

/** Changes "We don't eat". Throws if the list would be too long, or cannot be stored. */
export const changeRules = (change: (names: string[]) => string[]): void =>
  appStore.set(settingsAtom, (settings) => {
    const rules = [...new Set(change(settings.rules ?? []))];
    if (rules.length > MOST_RULES) throw new Error(`The list holds at most ${MOST_RULES} foods`);
    return { ...settings, rules };
  });
