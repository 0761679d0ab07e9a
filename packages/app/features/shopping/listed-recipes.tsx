import type { Listed } from "@recipe-writer/core/shopping";
import { IconButton, Text } from "@recipe-writer/ui";
import { X } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { Fold } from "../to-buy/in-your-kitchen";
import { takeOffRecipe } from "./actions";

/** The recipes that the list is for, folded away so that its rows have the screen. */
export const ListedRecipes = ({ recipes }: { recipes: Listed[] }): ReactElement | null => {
  const [isOpen, setOpen] = useState(false);
  if (recipes.length === 0) return null;
  const label = recipes.length === 1 ? "For 1 recipe" : `For ${recipes.length} recipes`;
  return (
    <View className="border-border border-b px-4">
      <Fold label={label} isOpen={isOpen} onChange={setOpen} />
      {isOpen &&
        recipes.map((recipe) => (
          <View key={recipe.id} className="-mr-3 flex-row items-center">
            <Pressable
              role="link"
              onPress={() => router.push(`/recipe/${recipe.id}`)}
              className="min-h-11 flex-1 flex-row items-center gap-2 py-1 active:opacity-70"
            >
              <Text tone="accent" className="flex-1">
                {recipe.title}
              </Text>
              <Text variant="small" tone="muted">
                Serves {recipe.servings}
              </Text>
            </Pressable>
            <IconButton
              label={`Take ${recipe.title} off the list`}
              icon={X}
              tone="muted"
              onPress={() => takeOffRecipe(recipe)}
            />
          </View>
        ))}
    </View>
  );
};
