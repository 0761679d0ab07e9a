import { addTyped } from "@recipe-writer/core/shopping";
import { Button, Field, showToast } from "@recipe-writer/ui";
import { type ReactElement, useState } from "react";
import { shoppingListAtom, storeListChange } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { LeaveGuard } from "../edit/leave-guard";

export const AddExtra = (): ReactElement => {
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  const add = (): void => {
    try {
      const earlier = appStore.get(shoppingListAtom).extras.length;
      storeListChange((list, stamp) => addTyped(list, text, stamp));
      setText("");
      // It goes to its aisle, which may be out of sight.
      const added = appStore.get(shoppingListAtom).extras.slice(earlier);
      showToast(`Added ${added.length === 1 ? added[0]?.name : `${added.length} things`}`);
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
        label="Add to the shopping list"
        hideLabel
        placeholder="2 lemons, bin bags"
        multiline
        numberOfLines={1}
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
