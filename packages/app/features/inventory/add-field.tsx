import {
  type Addition,
  addEntries,
  additionsText,
  type Entry,
  entriesApart,
  readEntries,
  readKitchenList,
  takeBack,
} from "@recipe-writer/core/inventory";
import { showError, showToast } from "@recipe-writer/ui";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Keyboard } from "react-native";
import { changeKitchen, storeChange } from "./kitchen-atom";
import { ListField } from "./list-field";
import { pastedListAtom } from "./paste-review";

const addInstead = (additions: Addition[], entries: Entry[]): void => {
  try {
    const added = storeChange((kitchen, stamp) =>
      addEntries(takeBack(kitchen, additions), entries, "typed", stamp),
    );
    announce(added.additions);
  } catch (error) {
    showError(error);
  }
};

/** `apart` is the other reading of "flour, rice", which only the cook can choose. */
const announce = (additions: Addition[], apart?: Entry[]): void => {
  showToast(
    additionsText(additions),
    apart
      ? { label: "Add as two", onPress: () => addInstead(additions, apart) }
      : { label: "Undo", onPress: () => changeKitchen((kitchen) => takeBack(kitchen, additions)) },
  );
};

export const AddField = ({ onAdded }: { onAdded: () => void }): ReactElement => {
  const review = useSetAtom(pastedListAtom);

  const add = (text: string, clear: () => void): void => {
    const finish = (): void => {
      clear();
      onAdded();
    };
    const list = readKitchenList(text);
    if (list.listed.length + list.leftOut.length > 1) {
      review({ list, onAdded: finish });
      Keyboard.dismiss();
      router.navigate("/kitchen-review");
      return;
    }
    const entries = readEntries(text);
    if (entries.length === 0) throw new Error("Type a food or a tool, such as “6 eggs”");
    const { additions } = storeChange((kitchen, stamp) =>
      addEntries(kitchen, entries, "typed", stamp),
    );
    finish();
    announce(additions, entriesApart(text));
  };

  return (
    <ListField label="Add to your kitchen" placeholder="6 eggs, or paste a list" onAdd={add} />
  );
};
