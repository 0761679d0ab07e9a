import type { Recipe } from "@recipe-writer/core/schemas";
import { showError, showWarning, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { useAiGate } from "../../ai";
import { DishIcon } from "./dish-icon";
import { pngAddress } from "./png-address";
import { useDrawIcon, useIsDrawingIcon } from "./use-draw-icon";

const SIZE = 64;

type RecipeIconProps = { recipe: Recipe };

const DrawIconButton = ({ recipe }: RecipeIconProps): ReactElement => {
  const draw = useDrawIcon(showError);
  const isDrawing = useIsDrawingIcon(recipe.id);
  const { blocked } = useAiGate("icon");

  return (
    <Pressable
      role="button"
      disabled={isDrawing}
      onPress={() => (blocked ? showWarning(blocked) : draw(recipe))}
      className="gap-1 active:opacity-70"
      style={{ width: SIZE }}
    >
      <DishIcon title={recipe.title} size={SIZE} />
      <Text
        tone={isDrawing || blocked ? "muted" : "accent"}
        className="text-center font-semibold text-xs"
      >
        {isDrawing ? "Drawing…" : "Draw icon"}
      </Text>
    </Pressable>
  );
};

/** The recipe's icon. Until it has one, its letter is the button that draws it. */
export const RecipeIcon = ({ recipe }: RecipeIconProps): ReactElement =>
  pngAddress(recipe.iconPng) ? (
    <DishIcon title={recipe.title} iconPng={recipe.iconPng} size={SIZE} />
  ) : (
    <DrawIconButton recipe={recipe} />
  );
