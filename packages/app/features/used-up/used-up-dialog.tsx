import { isLowerBound, lotsText, stockText } from "@recipe-writer/core/inventory";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { listRecipe, removeRecipes } from "@recipe-writer/core/shopping";
import { confirmUses, type Use, usesOf } from "@recipe-writer/core/to-buy";
import { Button, CheckRow, Dialog, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { changeList, shoppingListAtom } from "../../atoms/shopping-list";
import { appStore } from "../../atoms/store";
import { changeWithUndo, kitchenAtom } from "../inventory/kitchen-atom";
import { offeredAtom, setAnswered } from "./offer";

const close = ({ id }: Recipe): void => {
  setAnswered(id, true);
  appStore.set(offeredAtom, undefined);
};

const confirm = (recipe: Recipe, ticked: ReadonlySet<string>): void => {
  // Left on the shopping list, it would ask for all that it has just used.
  const wasListed = appStore.get(shoppingListAtom).recipes.some(({ id }) => id === recipe.id);
  const isStored = changeWithUndo(
    wasListed ? "Updated your kitchen and shopping list" : "Updated your kitchen",
    (kitchen) => confirmUses(kitchen, usesOf(recipe, kitchen), ticked),
    () => {
      setAnswered(recipe.id, false);
      if (wasListed) changeList((list) => listRecipe(list, recipe));
    },
  );
  if (!isStored) return;
  if (wasListed) changeList((list) => removeRecipes(list, [recipe.id]));
  close(recipe);
};

const outcomeText = ({ item, left }: Use, isTicked: boolean, units: UnitSystem): string => {
  if (!isTicked) return stockText(item, units);
  if (!left)
    return item.quantity === undefined ? "none left" : `${stockText(item, units)} → none left`;
  const rest = lotsText(left, item.countedAt ? undefined : units);
  return `${stockText(item, units)} → ${isLowerBound(item) ? "at least " : ""}${rest} left`;
};

const Uses = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const uses = usesOf(recipe, useAtomValue(kitchenAtom)).filter(({ isOffered }) => isOffered);
  const [ticked, setTicked] = useState(() =>
    uses.filter((use) => use.startsTicked).map(({ item }) => item.id),
  );

  return (
    <>
      <View>
        {uses.map((use) => {
          const { id, name } = use.item;
          const outcome = outcomeText(use, ticked.includes(id), units);
          return (
            <CheckRow
              key={id}
              label={outcome ? `${name}: ${outcome}` : name}
              checked={ticked.includes(id)}
              className="min-h-11 py-1"
              onChange={(checked) =>
                setTicked(checked ? [...ticked, id] : ticked.filter((other) => other !== id))
              }
            >
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Text className="shrink">{name}</Text>
                <Text variant="small" tone="muted">
                  {outcome}
                </Text>
              </View>
            </CheckRow>
          );
        })}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Skip" variant="outline" className="grow" onPress={() => close(recipe)} />
        <Button
          label="Update kitchen"
          className="grow-[2]"
          onPress={() => confirm(recipe, new Set(ticked))}
        />
      </View>
    </>
  );
};

/** At the root, since it outlives Cooking mode. */
export const UsedUpDialog = (): ReactElement | null => {
  const recipe = useAtomValue(offeredAtom);
  if (!recipe) return null;
  return (
    <Dialog title="Used these up?" open onClose={() => close(recipe)}>
      <Uses recipe={recipe} />
    </Dialog>
  );
};
