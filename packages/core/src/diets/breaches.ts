import {
  foodsNamedIn,
  guessKind,
  isTapWater,
  isWhollyKnown,
  type NamedFood,
  wordsOf,
} from "../foods";
import { formatIngredient } from "../lines";
import type { IngredientFields, RecipeBody } from "../schemas";
import type { Rule } from "./rule";

/** `food` is as the text spells it. With `isDish`, it is a dish that is usually made with the thing. */
export type Breach = { rule: Rule; food: string; isDish: boolean };

const breaks = ({ covers, spares }: Rule, { id, parts }: NamedFood): boolean =>
  covers.some((part) => parts.has(part)) && !spares?.includes(id);

const says = (text: string, name: string): boolean =>
  ` ${wordsOf(text).join(" ")} `.includes(` ${wordsOf(name).join(" ")} `);

/** What a recipe has already named, by every short name: whether each keeps a rule. */
type Met = ReadonlyMap<string, NamedFood[]>;

const metIn = (texts: readonly string[]): Met => {
  const met = new Map<string, NamedFood[]>();
  for (const food of texts.flatMap(foodsNamedIn)) {
    for (const id of new Set(food.shortIds)) {
      if (!met.has(id)) met.set(id, []);
      met.get(id)?.push(food);
    }
  }
  return met;
};

/**
 * "The milk" of a step is the oat milk of the list, and "the batter" or "the pancakes" is what the
 * recipe is making.
 */
const isAccountedFor = (food: NamedFood, rule: Rule, met: Met): boolean => {
  const meant = [food.id, ...food.wholeIds].flatMap((id) => met.get(id) ?? []);
  if (met.size > 0 && food.isMadeHere) return true;
  // Where the title or the list names it too, that is the place to judge it.
  if (food.isMade && meant.some(({ id }) => id === food.id)) return true;
  return meant.length > 0 && meant.every((other) => !breaks(rule, other));
};

const breachesBeside = (rules: readonly Rule[], text: string, met: Met): Breach[] =>
  rules.flatMap((rule): Breach[] => {
    if (rule.covers.length === 0) {
      return says(text, rule.name) ? [{ rule, food: rule.name, isDish: false }] : [];
    }
    return foodsNamedIn(text)
      .filter((food) => breaks(rule, food) && !isAccountedFor(food, rule, met))
      .map(({ name, isDish }) => ({ rule, food: name, isDish }));
  });

/**
 * What in a name, a line, a title or a step breaks the rules. For a step or a description, pass the
 * title and the ingredient lines as `context`, so that its short names are understood.
 */
export const breachesOf = (
  rules: readonly Rule[],
  text: string,
  context: readonly string[] = [],
): Breach[] => {
  if (rules.length === 0) return [];
  return breachesBeside(rules, text, metIn(context));
};

/** A breach, and the line of a recipe that holds it. `index` counts within its list. */
export type BodyBreach = Breach & {
  place: "title" | "summary" | "heading" | "ingredient" | "tool" | "step";
  index: number;
  text: string;
};

/** Every breach in a recipe. A dish in the title is judged by its ingredients, and not by its name. */
export const breachesInBody = (rules: readonly Rule[], body: RecipeBody): BodyBreach[] => {
  if (rules.length === 0) return [];
  const lines = body.ingredients.map((line) => formatIngredient(line));
  const listed = metIn(lines);
  const named = metIn([body.title, ...lines]);
  const judge = (place: BodyBreach["place"], texts: string[], met: Met): BodyBreach[] =>
    texts.flatMap((text, index) =>
      breachesBeside(rules, text, met).map((breach) => ({ ...breach, place, index, text })),
    );
  const headings = new Set(
    [...body.ingredients, ...body.steps].flatMap(({ group }) => group ?? []),
  );
  return [
    ...judge("ingredient", lines, new Map()),
    ...judge(
      "step",
      body.steps.map(({ text }) => text),
      named,
    ),
    ...judge("tool", body.tools, named).filter(({ text }) => guessKind(text) !== "tool"),
    ...judge("summary", [body.summary], named),
    ...[...judge("title", [body.title], listed), ...judge("heading", [...headings], named)].filter(
      ({ isDish }) => !isDish,
    ),
  ];
};

/** Under an allergy, the lines that break no rule but whose contents the tables cannot vouch for. */
export const unjudgedLines = <Line extends IngredientFields>(
  rules: readonly Rule[],
  ingredients: readonly Line[],
): Line[] =>
  rules.some(({ kind }) => kind === "allergen")
    ? ingredients.filter(
        (line) =>
          !isWhollyKnown(line.name) &&
          !isTapWater(line.name) &&
          breachesOf(rules, formatIngredient(line)).length === 0,
      )
    : [];
