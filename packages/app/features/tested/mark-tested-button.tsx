import type { Recipe } from "@recipe-writer/core/schemas";
import { Button } from "@recipe-writer/ui";
import { BadgeCheck } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { JustMarked } from "./just-marked";
import type { Marking } from "./use-marking";

type MarkTestedButtonProps = { recipe: Recipe; marking: Marking };

export const MarkTestedButton = ({ recipe, marking }: MarkTestedButtonProps): ReactElement => {
  const { cooking, label, mark, undo } = marking;
  return cooking ? (
    <JustMarked recipe={recipe} cooking={cooking} onUndo={undo} />
  ) : (
    <Button label={label} icon={BadgeCheck} variant="soft" onPress={mark} />
  );
};
