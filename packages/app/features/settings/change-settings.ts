import type { Settings } from "@recipe-writer/core/schemas";
import { showError } from "@recipe-writer/ui";
import { settingsAtom } from "../../atoms/settings";
import { appStore } from "../../atoms/store";

/** Throws if the change cannot be stored. */
export const changeSettings = (fields: Partial<Settings>): void =>
  appStore.set(settingsAtom, (settings) => ({ ...settings, ...fields }));

/** The same for a tap, where a failure is shown instead. */
export const chooseSetting = (fields: Partial<Settings>): void => {
  try {
    changeSettings(fields);
  } catch (error) {
    showError(error);
  }
};
