import {
  EMPTY_KITCHEN,
  KITCHEN_VERSION,
  type Kitchen,
  kitchenSchema,
  type Stamp,
  undoChange,
} from "@recipe-writer/core/inventory";
import { showError, showToast } from "@recipe-writer/ui";
import { randomUUID } from "expo-crypto";
import { appStore } from "../../atoms/store";
import { storedAtom } from "../../atoms/stored-atom";

export const kitchenAtom = storedAtom({
  key: "kitchen",
  version: KITCHEN_VERSION,
  schema: kitchenSchema,
  initial: EMPTY_KITCHEN,
});

/** Applies a change to the kitchen as it is stored now, and returns its result. Throws unless stored. */
export const storeChange = <Result extends { kitchen: Kitchen }>(
  change: (kitchen: Kitchen, stamp: Stamp) => Result,
): Result => {
  let result!: Result;
  appStore.set(kitchenAtom, (kitchen) => {
    result = change(kitchen, { now: new Date().toISOString(), newId: randomUUID });
    return result.kitchen;
  });
  return result;
};

/** The same for a tap that has no place of its own to show a failure. Says whether it was stored. */
export const changeKitchen = (change: (kitchen: Kitchen, stamp: Stamp) => Kitchen): boolean => {
  try {
    storeChange((kitchen, stamp) => ({ kitchen: change(kitchen, stamp) }));
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
};

/** The same for a change to several items at once, with a toast that can undo it. */
export const changeWithUndo = (
  message: string,
  change: (kitchen: Kitchen, stamp: Stamp) => Kitchen,
  onUndo?: () => void,
): boolean => {
  let undo = (kitchen: Kitchen): Kitchen => kitchen;
  const isStored = changeKitchen((before, stamp) => {
    const after = change(before, stamp);
    undo = (kitchen) => undoChange(kitchen, before, after);
    return after;
  });
  if (isStored)
    showToast(message, { label: "Undo", onPress: () => changeKitchen(undo) && onUndo?.() });
  return isStored;
};
