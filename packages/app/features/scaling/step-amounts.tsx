import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { OtherServingsHint } from "./other-servings-hint";
import { useStepLines } from "./use-step-lines";

export const StepAmounts = ({ recipe, step }: { recipe: RecipeBody; step: Step }): ReactElement => {
  const lines = useStepLines(recipe, step);
  return (
    <>
      <OtherServingsHint step={step} servings={recipe.servings} />
      {lines.length > 0 && (
        <Text variant="small" tone="muted">
          {lines.map(({ text }) => text).join("  ·  ")}
        </Text>
      )}
    </>
  );
};
