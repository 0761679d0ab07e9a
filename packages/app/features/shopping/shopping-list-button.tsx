import { IconButton } from "@recipe-writer/ui";
import { ShoppingCart } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { shoppingListAtom } from "../../atoms/shopping-list";

/** A dot says that the list is in use. A count would mean reading its recipes. */
export const ShoppingListButton = (): ReactElement => {
  const { recipes, extras } = useAtomValue(shoppingListAtom);
  return (
    <View>
      <IconButton
        label="Shopping list"
        icon={ShoppingCart}
        onPress={() => router.push("/shopping")}
      />
      {recipes.length + extras.length > 0 && (
        <View className="pointer-events-none absolute top-1.5 right-1 h-3 w-3 rounded-full border-2 border-background bg-accent-foreground" />
      )}
    </View>
  );
};
