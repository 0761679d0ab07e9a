import { type LineRef, type ListedRef, lineText } from "@recipe-writer/core/recipe";
import { LIMITS, type Recipe } from "@recipe-writer/core/schemas";
import { useAtomValue } from "jotai";
import { createContext, type ReactElement, use, useState } from "react";
import { settingsAtom } from "../../atoms/settings";
import { updateRecipe } from "../../library";
import { MoveButtons } from "./move-buttons";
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

const HEADING = { noun: "heading", maxChars: LIMITS.nameChars, rows: 1, placeholder: "Topping" };

const SEVERAL = "To add several, put each on its own line.";
const SEVERAL_OR_HEADING = `${SEVERAL} End a heading with a colon.`;

/** The recipe on screen. Only an open form reads it, so the other lines need not render on a save. */
export const EditedRecipe = createContext<Recipe | undefined>(undefined);

/** The id of the cooking that edits put right. Without one, they are changes since it. */
export const CorrectedCooking = createContext<string | undefined>(undefined);

type LineFormProps = { line: LineRef; isHeading?: boolean; onClose: () => void };

export const LineForm = ({ line, isHeading, onClose }: LineFormProps): ReactElement | null => {
  const recipe = use(EditedRecipe);
  const corrects = use(CorrectedCooking);
  const { units } = useAtomValue(settingsAtom);
  // The edit is made against what the cook opened, even if the file changes meanwhile.
  const [base] = useState(recipe);
  if (!base || !recipe) return null;

  const { noun, rows, ...kind } = isHeading ? HEADING : LINE_KINDS[line.section];
  const initial = lineText(base, line, units);
  const isNew = initial === undefined;
  const listed = line.key === undefined ? undefined : { section: line.section, key: line.key };

  const save = (text: string): Promise<Recipe> =>
    updateRecipe(base.id, { type: "edited", base, edit: { ...line, text, units }, corrects });
  const remove = async (deleted: ListedRef): Promise<void> => {
    await save("");
    offerUndo("Line deleted", base.id, {
      type: "linePutBack",
      line: deleted,
      from: recipe,
      corrects,
    });
  };

  return (
    <TextForm
      {...kind}
      label={`${isNew ? "New" : "Edit"} ${noun}`}
      hint={isNew ? (line.section === "tools" ? SEVERAL : SEVERAL_OR_HEADING) : undefined}
      rows={isNew ? Math.max(rows, 3) : rows}
      initial={initial ?? ""}
      required={line.section !== "summary"}
      onSave={save}
      deletion={listed && { label: "Delete line", onPress: () => remove(listed) }}
      onClose={onClose}
    >
      {listed && <MoveButtons recipe={recipe} line={listed} corrects={corrects} />}
    </TextForm>
  );
};
