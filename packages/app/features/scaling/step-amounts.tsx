import type { Ingredient, Step } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useStepLines } from "./use-step-lines";

type StepAmountsProps = { step: Step; ingredients: Ingredient[] };

export const StepAmounts = ({ step, ingredients }: StepAmountsProps): ReactElement | null => {
  const lines = useStepLines(ingredients, step);
  return lines.length > 0 ? (
    <Text variant="small" tone="muted">
      {lines.map(({ text }) => text).join("  ·  ")}
    </Text>
  ) : null;
};
