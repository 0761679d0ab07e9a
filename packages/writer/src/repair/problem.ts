import { addDonenessCues, type Fault, type FaultKind } from "@recipe-writer/core/checks";
import { findFoods } from "@recipe-writer/core/foods";
import type { RecipeBody } from "@recipe-writer/core/schemas";

/** What a model is asked to send back: one kind of line, or the whole recipe again. */
export type Remedy = "amount" | "step" | "use" | "tool" | "rewrite";

/** A fault with the smallest remedy for it. `subject` is a food's name, or a step's text. */
export type Problem = Omit<Fault, "kind"> & { remedy: Remedy };

/** A recipe after code has mended what it can, and what is still wrong with it. */
export type Verdict = { body: RecipeBody; problems: Problem[] };

const isMeat = (name: string): boolean =>
  findFoods(name).some(({ shelf }) => shelf === "meat") && !/\b(?:stock|broth)\b/i.test(name);

/** No remedy means that the model need not be asked. */
const REMEDIES: Partial<Record<FaultKind, (fault: Fault) => Remedy | undefined>> = {
  unlisted_food: () => "amount",
  implausible_amount: () => "amount",
  repeated_ingredient: () => "amount",
  // Slipped into one step, raw meat can land after the cooking is done.
  unused_ingredient: ({ subject = "" }) => (isMeat(subject) ? "rewrite" : "use"),
  repeated_step: () => "step",
  cut_off_step: () => "step",
  unsafe_temperature: () => "step",
  undercooked_meat: () => undefined,
  household_product: () => "rewrite",
  empty_section: ({ subject }) => (subject === "tools" ? "tool" : "rewrite"),
  wrong_dish: () => "rewrite",
};

/** Cheese listed once for the sauce and once for the top is right, and a repair would lose half. */
const isUsedTwice = ({ kind, subject }: Fault, { ingredients, steps }: RecipeBody): boolean => {
  const id = ingredients.find(({ name }) => name === subject)?.id ?? "";
  return (
    kind === "repeated_ingredient" &&
    steps.filter(({ ingredientIds }) => ingredientIds.includes(id)).length > 1
  );
};

export const verdictOn = (body: RecipeBody, faults: Fault[]): Verdict => ({
  body: addDonenessCues(body, faults),
  problems: faults.flatMap((fault) => {
    const remedy = (REMEDIES[fault.kind] ?? ((): Remedy => "rewrite"))(fault);
    return remedy && !isUsedTwice(fault, body) ? { ...fault, remedy } : [];
  }),
});

export const OVERRAN: Problem = {
  message: "The recipe ran on and never finished.",
  blocking: true,
  remedy: "rewrite",
};

const BLOCKING_WEIGHT = 1_000;

/** Lower is better, and no number of blemishes is as bad as one blocking problem. */
export const badness = (problems: Problem[]): number =>
  problems.reduce((sum, { blocking }) => sum + (blocking ? BLOCKING_WEIGHT : 1), 0);
