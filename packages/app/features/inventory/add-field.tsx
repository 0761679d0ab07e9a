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
import { Button, Field, showError, showToast } from "@recipe-writer/ui";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { LeaveGuard } from "../edit/leave-guard";
import { changeKitchen, storeChange } from "./kitchen-atom";
import { pastedListAtom } from "./paste-review";

const MOST_LINES_SHOWN = 4;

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
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const review = useSetAtom(pastedListAtom);

  const finish = (): void => {
    setText("");
    onAdded();
  };

  const add = (): void => {
    try {
      const list = readKitchenList(text);
      if (list.listed.length + list.leftOut.length > 1) {
        review({ list, onAdded: finish });
        Keyboard.dismiss();
        router.navigate("/kitchen-review");
        return;
      }
      const entries = readEntries(text);
      if (entries.length === 0) {
        setError("Type a food or a tool, such as “6 eggs”");
        return;
      }
      const { additions } = storeChange((kitchen, stamp) =>
        addEntries(kitchen, entries, "typed", stamp),
      );
      finish();
      announce(additions, entriesApart(text));
    } catch (failure) {
      setError((failure as Error).message);
    }
  };

  // The field has many lines so that a pasted list keeps its own. Return at its end still adds.
  const onChangeText = (next: string): void => {
    setError(undefined);
    if (next === `${text}\n`) add();
    else setText(next);
  };

  return (
    <>
      <Field
        label="Add to your kitchen"
        hideLabel
        placeholder="6 eggs, or paste a list"
        multiline
        numberOfLines={Math.min(text.split("\n").length, MOST_LINES_SHOWN)}
        autoCapitalize="none"
        value={text}
        error={error}
        onChangeText={onChangeText}
        trailing={<Button label="Add" onPress={add} />}
      />
      <LeaveGuard active={text.trim() !== ""} />
    </>
  );
};
