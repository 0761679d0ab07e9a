import { type KitchenItem, removeItem, restoreItem } from "@recipe-writer/core/inventory";
import { showToast } from "@recipe-writer/ui";
import { changeKitchen } from "./kitchen-atom";

export const deleteItem = (item: KitchenItem): void => {
  if (!changeKitchen((kitchen) => removeItem(kitchen, item.id))) return;
  showToast(`Deleted ${item.name}`, {
    label: "Undo",
    onPress: () => changeKitchen((kitchen) => restoreItem(kitchen, item)),
  });
};
