import { type LineRef, lineText } from "@recipe-writer/core/recipe";
import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { type ReactElement, useState } from "react";
import { updateRecipe } from "../../library";
import { offerUndo } from "./offer-undo";
import { TextDialog } from "./text-dialog";

export const LINE_KINDS = {
  title: { noun: "title", maxChars: LIMITS.titleChars, lines: 1, placeholder: "Tomato soup" },
  summary: {
    noun: "summary",
    maxChars: LIMITS.stepChars,
    lines: 3,
    placeholder: "What it is, in a line",
  },
  ingredients: {
    noun: "ingredient",
    maxChars: LIMITS.stepChars,
    lines: 1,
    placeholder: "200 g rice, rinsed",
  },
  tools: { noun: "tool", maxChars: LIMITS.nameChars, lines: 1, placeholder: "Frying pan" },
  steps: {
    noun: "step",
    maxChars: LIMITS.stepChars,
    lines: 5,
    placeholder: "Simmer for 10 minutes.",
  },
} satisfies Record<LineRef["section"], unknown>;

type LineDialogProps = { recipe: Recipe; line: LineRef; onClose: () => void };

export const LineDialog = ({ recipe, line, onClose }: LineDialogProps): ReactElement => {
  // The edit is made against what the cook opened, even if the file changes meanwhile.
  const [base] = useState(recipe);
  const { noun, lines, ...kind } = LINE_KINDS[line.section];
  const initial = lineText(base, line);
  const isNew = initial === undefined;
  const save = (text: string): Promise<Recipe> =>
    updateRecipe(base.id, { type: "edited", base, edit: { ...line, text } });

  return (
    <TextDialog
      {...kind}
      title={`${isNew ? "Add" : "Edit"} ${noun}`}
      label={`The ${noun}`}
      hint={isNew ? "To add several, put each on its own line." : undefined}
      lines={isNew ? 5 : lines}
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
