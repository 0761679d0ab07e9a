import type { Fault, FaultKind } from "@recipe-writer/core/checks";
import type { FailureInfo } from "@recipe-writer/core/protocol";
import type { RecipeBody } from "@recipe-writer/core/schemas";

/** What a model is asked to send back: one kind of line, or the whole recipe again. */
export type Remedy = "amount" | "step" | "rewrite";

/** A fault with the smallest remedy for it. `subject` is a food's name, or a step's text. */
export type Problem = Pick<Fault, "message" | "blocking" | "subject"> & {
  remedy: Remedy;
  /** What the cook is told if it cannot be mended. */
  refusal?: FailureInfo;
};

/** A recipe after code has mended what it can, and what is still wrong with it. */
export type Verdict = { body: RecipeBody; problems: Problem[] };

const REMEDIES: Partial<Record<FaultKind, Remedy>> = {
  unlisted_food: "amount",
  implausible_amount: "amount",
  repeated_ingredient: "amount",
  repeated_step: "step",
  cut_off_step: "step",
  unsafe_temperature: "step",
};

/** Cheese listed once for the sauce and once for the top is right, and a repair would lose half. */
const isUsedTwice = ({ kind, subject }: Fault, { ingredients, steps }: RecipeBody): boolean => {
  const id = ingredients.find(({ name }) => name === subject)?.id ?? "";
  return (
    kind === "repeated_ingredient" &&
    steps.filter(({ ingredientIds }) => ingredientIds.includes(id)).length > 1
  );
};

export const problemsOf = (faults: Fault[], body: RecipeBody): Problem[] =>
  faults
    .filter((fault) => !isUsedTwice(fault, body))
    .map(({ kind, ...fault }) => ({ ...fault, remedy: REMEDIES[kind] ?? "rewrite" }));

const BLOCKING_WEIGHT = 1_000;

/** Lower is better, and no number of blemishes is as bad as one blocking problem. */
export const badness = (problems: Problem[]): number =>
  problems.reduce((sum, { blocking }) => sum + (blocking ? BLOCKING_WEIGHT : 1), 0);
