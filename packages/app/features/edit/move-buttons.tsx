import { keysOf, type ListedRef } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { IconButton, showError } from "@recipe-writer/ui";
import { ArrowDown, ArrowUp } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { updateRecipe } from "../../library";

const MOVES = [
  { label: "Move up", icon: ArrowUp, by: -1 },
  { label: "Move down", icon: ArrowDown, by: 1 },
] as const;

type MoveButtonsProps = { recipe: Recipe; line: ListedRef; corrects?: string };

export const MoveButtons = ({ recipe, line, corrects }: MoveButtonsProps): ReactElement[] => {
  const keys = keysOf(recipe, line.section);
  const place = keys.indexOf(line.key);

  return MOVES.map(({ by, ...button }) => (
    <IconButton
      key={by}
      {...button}
      variant="outline"
      disabled={keys[place + by] === undefined}
      onPress={() =>
        updateRecipe(recipe.id, { type: "moved", line, by, corrects }).catch(showError)
      }
    />
  ));
};
