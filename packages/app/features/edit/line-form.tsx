import { type LineRef, lineText } from "@recipe-writer/core/recipe";
import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { createContext, type ReactElement, use, useState } from "react";
import { updateRecipe } from "../../library";
import { offerUndo } from "./offer-undo";
import { TextForm } from "./text-form";

export const LINE_KINDS = {
  title: { noun: "title", maxChars: LIMITS.titleChars, rows: 1, placeholder: "Tomato soup" },
  summary: {
    noun: "summary",
    maxChars: LIMITS.stepChars,
    rows: 3,
    placeholder: "What it is, in a line",
  },
  ingredients: {
    noun: "ingredient",
    maxChars: LIMITS.stepChars,
    rows: 1,
    placeholder: "200 g rice, rinsed",
  },
  tools: { noun: "tool", maxChars: LIMITS.nameChars, rows: 1, placeholder: "Frying pan" },
  steps: {
    noun: "step",
    maxChars: LIMITS.stepChars,
    rows: 5,
    placeholder: "Simmer for 10 minutes.",
  },
} satisfies Record<LineRef["section"], unknown>;

/** The recipe on screen. Only an open form reads it, so the other lines need not render on a save. */
export const EditedRecipe = createContext<Recipe | undefined>(undefined);

type LineFormProps = { line: LineRef; onClose: () => void };

export const LineForm = ({ line, onClose }: LineFormProps): ReactElement | null => {
  const recipe = use(EditedRecipe);
  // The edit is made against what the cook opened, even if the file changes meanwhile.
  const [base] = useState(recipe);
  if (!base || !recipe) return null;

  const { noun, rows, ...kind } = LINE_KINDS[line.section];
  const initial = lineText(base, line);
  const isNew = initial === undefined;
  const save = (text: string): Promise<Recipe> =>
    updateRecipe(base.id, { type: "edited", base, edit: { ...line, text } });

  return (
    <TextForm
      {...kind}
      label={`${isNew ? "New" : "Edit"} ${noun}`}
      hint={isNew ? "To add several, put each on its own line." : undefined}
      rows={isNew ? Math.max(rows, 3) : rows}
      initial={initial ?? ""}
      required={line.section !== "summary"}
      onSave={save}
      onDelete={
        line.key === undefined
          ? undefined
          : async () => offerUndo("Line deleted", recipe, await save(""))
      }
      onClose={onClose}
    />
  );
};
