import { addTyped } from "@recipe-writer/core/shopping";
import { showToast } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { shoppingListAtom, storeListChange } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { ListField } from "../inventory/list-field";

const add = (text: string, clear: () => void): void => {
  const earlier = appStore.get(shoppingListAtom).extras.length;
  storeListChange((list, stamp) => addTyped(list, text, stamp));
  clear();
  // It goes to its aisle, which may be out of sight.
  const added = appStore.get(shoppingListAtom).extras.slice(earlier);
  showToast(`Added ${added.length === 1 ? added[0]?.name : `${added.length} things`}`);
};

export const AddExtra = (): ReactElement => (
  <ListField label="Add to the shopping list" placeholder="2 lemons, bin bags" onAdd={add} />
);
