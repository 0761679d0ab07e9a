import { type Base, linesOf, stepsOf } from "../../bases";
import { says } from "../../foods";
import { readIngredientLine } from "../../lines";
import type { Finding } from "../edits";
import { doesAny, gramsIn, type Line, playing, type Reading, readRecipe } from "../reading";

const examples = new Map<Base, Reading>();

/** The base of a recipe's technique, read as the recipe is. */
export const exampleFor = ({ base }: Reading): Reading | undefined => {
  if (!base || examples.has(base)) return base && examples.get(base);
  const example = readRecipe({
    title: base.title,
    summary: "",
    servings: base.serves,
    ingredients: linesOf(base)
      .flatMap((text) => readIngredientLine(text))
      .map((fields) => ({ id: "", ...fields })),
    tools: base.tools,
    steps: stepsOf(base).map((text) => ({ id: "", text, ingredientIds: [], timers: [] })),
  });
  examples.set(base, example);
  return example;
};

export const lacking = (
  subject: string,
  message: string,
  more: Partial<Finding> = {},
): Finding[] => [{ kind: "wrong_technique", message, blocking: true, subject, ...more }];

/** Less flour than this thickens or coats. */
const LEAST_FLOUR_GRAMS = 25;
/** A dish with this share of flour is a dough or a batter. */
const FLOURY_SHARE = 0.12;

export const flourIn = (lines: Line[]): number => {
  const grams = gramsIn(playing(lines, "flour"));
  return grams >= LEAST_FLOUR_GRAMS ? grams : 0;
};

export const isFloury = (lines: Line[]): boolean => flourIn(lines) > gramsIn(lines) * FLOURY_SHARE;

/** Whether the steps pour in water that no line measures. */
export const addsWater = ({ moves }: Reading): boolean =>
  moves.some(
    (move) =>
      says(move.text, "water") &&
      !doesAny(move, "washes") &&
      !move.lines.some(({ isWater, grams }) => isWater && grams),
  );
