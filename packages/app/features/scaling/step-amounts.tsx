import type { Ingredient, Step } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { OtherServingsHint } from "./other-servings-hint";
import { useStepLines } from "./use-step-lines";

type StepAmountsProps = { step: Step; ingredients: Ingredient[]; servings: number };

export const StepAmounts = ({ step, ingredients, servings }: StepAmountsProps): ReactElement => {
  const lines = useStepLines(ingredients, step);
  return (
    <>
      <OtherServingsHint step={step} servings={servings} />
      {lines.length > 0 && (
        <Text variant="small" tone="muted">
          {lines.map(({ text }) => text).join("  ·  ")}
        </Text>
      )}
    </>
  );
};
