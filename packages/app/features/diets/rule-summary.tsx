import { type Rule, unjudgedLines } from "@recipe-writer/core/diets";
import type { IngredientFields } from "@recipe-writer/core/schemas";
import { Notice } from "@recipe-writer/ui";
import { CircleQuestionMark } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { useSavedRules } from "./use-saved-rules";

type RuleSummaryProps = {
  ingredients: readonly IngredientFields[];
  /** In place of the saved rules. */
  rules?: Rule[];
  className?: string;
};

/** Under an allergy, names the lines that could not be judged. It never says that the rest are safe. */
export const RuleSummary = ({
  ingredients,
  rules,
  className,
}: RuleSummaryProps): ReactElement | null => {
  const saved = useSavedRules();
  const names = new Set(unjudgedLines(rules ?? saved, ingredients).map(({ name }) => name));
  return names.size === 0 ? null : (
    <Notice
      tone="muted"
      icon={CircleQuestionMark}
      title="Check the label"
      detail={`Couldn't tell which allergens are in: ${[...names].join(", ")}.`}
      className={className}
    />
  );
};
