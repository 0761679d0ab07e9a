import { readIngredientLine } from "../lines";
import { type Ingredient, LIMITS, type NewId, type RecipeBody, type Step } from "../schemas";
import type { Fault } from "./fault";

/** One change to a recipe. Steps are known by their index. */
export type Edit =
  | { kind: "splice"; step: number; start: number; end: number; text: string }
  | { kind: "addStep"; step: number; text: string }
  | { kind: "dropStep"; step: number }
  | { kind: "addLine"; text: string }
  | { kind: "addTool"; text: string }
  | { kind: "dropLine"; item: Ingredient }
  | { kind: "changeLine"; item: Ingredient; fields: Partial<Ingredient> };

/** A fault, with the edits that put it right where it has just one right mend. */
export type Finding = Fault & { edits?: Edit[] };

export const insertAt = (step: number, at: number, text: string): Edit => ({
  kind: "splice",
  step,
  start: at,
  end: at,
  text,
});

const ofKind = <Kind extends Edit["kind"]>(
  edits: Edit[],
  kind: Kind,
): Extract<Edit, { kind: Kind }>[] =>
  edits.filter((edit): edit is Extract<Edit, { kind: Kind }> => edit.kind === kind);

/** A step's text after its edits. Of two that overlap, only one is made. */
export const editedText = (text: string, step: number, edits: Edit[]): string => {
  const own = edits.filter((edit) => "step" in edit && edit.step === step);
  if (ofKind(own, "dropStep").length > 0) return "";
  let untouched = text.length;
  return ofKind(own, "splice")
    .sort((one, other) => other.start - one.start)
    .reduce((whole, { start, end, text: put }) => {
      if (end > untouched) return whole;
      untouched = start;
      return whole.slice(0, start) + put + whole.slice(end);
    }, text)
    .trim();
};

export const applyEdits = (body: RecipeBody, edits: Edit[], newId: NewId): RecipeBody => {
  const dropped = new Set(ofKind(edits, "dropLine").map(({ item }) => item));
  const changes = new Map(ofKind(edits, "changeLine").map(({ item, fields }) => [item, fields]));
  const ingredients = [
    ...body.ingredients
      .filter((item) => !dropped.has(item))
      .map((item) =>
        changes.has(item) ? { ...item, ...changes.get(item), asWritten: undefined } : item,
      ),
    ...ofKind(edits, "addLine")
      .flatMap(({ text }) => readIngredientLine(text))
      .map((fields) => ({ id: newId(), ...fields })),
  ];
  const added = ofKind(edits, "addStep");
  const steps = body.steps.flatMap((step, at): Step[] => {
    const before = added
      .filter((edit) => edit.step === at)
      .map(({ text }) => ({ id: newId(), text, group: step.group, ingredientIds: [], timers: [] }));
    const text = editedText(step.text, at, edits).slice(0, LIMITS.stepChars);
    if (!text) return before;
    return [...before, text === step.text ? step : { ...step, text, asWritten: undefined }];
  });
  return {
    ...body,
    ingredients: ingredients.slice(0, LIMITS.ingredients),
    tools: [...new Set([...body.tools, ...ofKind(edits, "addTool").map(({ text }) => text)])].slice(
      0,
      LIMITS.tools,
    ),
    steps: steps.length > LIMITS.steps ? body.steps : steps,
  };
};
