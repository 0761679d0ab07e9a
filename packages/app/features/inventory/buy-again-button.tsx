import { type KitchenItem, purchaseName } from "@recipe-writer/core/inventory";
import { addExtras, removeExtra } from "@recipe-writer/core/shopping";
import { IconButton, showToast } from "@recipe-writer/ui";
import { ListChecks, ListPlus } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { changeList, shoppingListAtom } from "../../atoms/shopping-list";

/** Puts what has run out on the shopping list, or takes it off again. */
export const BuyAgainButton = ({ item }: { item: KitchenItem }): ReactElement => {
  const name = purchaseName(item);
  const listed = useAtomValue(shoppingListAtom).extras.find((extra) => extra.name === name);
  const toggle = (): void => {
    const isStored = changeList((list, stamp) =>
      listed ? removeExtra(list, listed.id) : addExtras(list, [{ name }], stamp),
    );
    if (isStored)
      showToast(
        listed ? `Took ${name} off your shopping list` : `Put ${name} on your shopping list`,
      );
  };
  return (
    <IconButton
      label={listed ? `Take ${name} off the shopping list` : `Put ${name} on the shopping list`}
      icon={listed ? ListChecks : ListPlus}
      variant={listed ? "soft" : "ghost"}
      tone="accent"
      onPress={toggle}
    />
  );
};
