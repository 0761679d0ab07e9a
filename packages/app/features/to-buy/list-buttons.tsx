import type { Recipe } from "@recipe-writer/core/schemas";
import { listRecipe, removeRecipes } from "@recipe-writer/core/shopping";
import { Button, IconButton, showError, showToast } from "@recipe-writer/ui";
import { ListChecks, ListPlus, Share2, X } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { changeList, shoppingListAtom } from "../../atoms/shopping-list";
import { sharing } from "../../device/sharing";

const share = async (text: string): Promise<void> => {
  if ((await sharing.text(text)) === "copied") showToast("Copied the list");
};

type ShareListButtonProps = { textOf: () => string; disabled: boolean; className?: string };

export const ShareListButton = ({ textOf, ...props }: ShareListButtonProps): ReactElement => (
  <IconButton
    label="Share the list"
    icon={Share2}
    onPress={() => share(textOf()).catch(showError)}
    {...props}
  />
);

/** Puts a recipe on the shopping list, and then leads there. */
export const ListRecipeButton = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const isListed = useAtomValue(shoppingListAtom).recipes.some(({ id }) => id === recipe.id);
  return (
    <View className="flex-row items-center gap-1">
      <Button
        label={isListed ? "On your shopping list" : "Add to shopping list"}
        icon={isListed ? ListChecks : ListPlus}
        variant={isListed ? "soft" : "outline"}
        size="small"
        className="flex-1"
        onPress={() =>
          isListed ? router.navigate("/shopping") : changeList((list) => listRecipe(list, recipe))
        }
      />
      {isListed && (
        <IconButton
          label="Take off the shopping list"
          icon={X}
          tone="muted"
          className="-mr-2"
          onPress={() => changeList((list) => removeRecipes(list, [recipe.id]))}
        />
      )}
    </View>
  );
};
