import type { Recipe } from "@recipe-writer/core/schemas";
import { Button } from "@recipe-writer/ui";
import { BadgeCheck } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { JustMarked } from "./just-marked";
import { useMarking } from "./use-marking";

export const markLabel = ({ tested, testedBySender }: Recipe): string =>
  tested && !testedBySender ? "Cooked it again" : "Mark as tested";

export const MarkTestedButton = ({ recipe }: { recipe: Recipe }): ReactElement => {
  const marking = useMarking(recipe);
  return marking.justMarked ? (
    <JustMarked recipe={recipe} marking={marking} />
  ) : (
    <Button label={markLabel(recipe)} icon={BadgeCheck} variant="soft" onPress={marking.mark} />
  );
};
