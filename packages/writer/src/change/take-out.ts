import {
  breachesInBody,
  breachesOf,
  claimsOf,
  isSameRule,
  type Rule,
  withoutRules,
} from "@recipe-writer/core/diets";
import { capitalised, findFoods, foodsNamedIn, guessKind } from "@recipe-writer/core/foods";
import { formatIngredient } from "@recipe-writer/core/lines";
import { createLinker } from "@recipe-writer/core/links";
import type { Ingredient, RecipeBody } from "@recipe-writer/core/schemas";
import type { Demands } from "./demands";
import {
  type FindUnwanted,
  headingWithout,
  lineWithout,
  stepWithout,
  summaryWithout,
  titleWithout,
} from "./without-foods";

export const linesOf = (ingredients: Ingredient[]): string[] =>
  ingredients.map((line) => formatIngredient(line));

/** Finds the foods that the original listed and these lines do not. "The milk" may now be oat milk. */
export const droppedFrom = (original: RecipeBody, kept: Ingredient[]): FindUnwanted => {
  const [before, after] = [createLinker(original.ingredients), createLinker(kept)];
  return (text) =>
    findFoods(text)
      .filter((food) => after.meaning(food).length === 0 && before.meaning(food).length > 0)
      // The "nut" of "nut-free" is no use of one.
      .filter(({ end }) => foodsNamedIn(text).some((food) => food.start < end && end <= food.end))
      .map(({ name }) => name);
};

/** Finds what the request rules out, and what has left the list. */
export const unwantedIn =
  ({ asked }: Demands, dropped: FindUnwanted, context: string[]): FindUnwanted =>
  (text) => [
    ...new Set([...breachesOf(asked, text, context).map(({ food }) => food), ...dropped(text)]),
  ];

/** A dish that is now made another way says so, and keeps its name: "Pancakes (gluten-free)". */
const withClaims = (
  title: string,
  { asked }: Demands,
  dropped: FindUnwanted,
  lines: string[],
): string =>
  asked.reduce((said, rule) => {
    const breaches = breachesOf([rule], said, lines);
    if (breaches.length === 0 || breaches.some(({ food }) => dropped(food).length > 0)) return said;
    const claimed = [`${said} (${rule.claim})`, `${capitalised(rule.claim)} ${said}`];
    return claimed.find((text) => breachesOf([rule], text, lines).length === 0) ?? said;
  }, title);

/** Finds what a text newly claims against its own ingredients, as "Vegan" does once bacon is added. */
const falseClaimsIn = (body: RecipeBody, { original }: Demands): FindUnwanted => {
  const isFalseOf = (recipe: RecipeBody, claim: Rule): boolean =>
    breachesInBody([claim], recipe).some(({ place }) => place === "ingredient" || place === "step");
  const ownClaims = claimsOf(`${original.title}. ${original.summary}`);
  const wasFalse = (claim: Rule): boolean =>
    ownClaims.some((own) => isSameRule(own, claim)) && isFalseOf(original, claim);
  return (text) =>
    claimsOf(text)
      .filter((claim) => isFalseOf(body, claim) && !wasFalse(claim))
      .map(({ claim }) => claim);
};

/**
 * The recipe with no word of a food that is gone in its title, summary, headings, notes or tools. A
 * step loses only the sentences that were about nothing else, so the rest may still name it.
 */
export const withoutTraces = (body: RecipeBody, demands: Demands): RecipeBody => {
  const dropped = droppedFrom(demands.original, body.ingredients);
  const anywhere = unwantedIn(demands, dropped, []);
  const ingredients = body.ingredients.map((line) =>
    anywhere(formatIngredient(line)).length > 0 ? lineWithout(line, anywhere) : line,
  );
  const lines = linesOf(ingredients);

  const claimed = withClaims(body.title, demands, dropped, lines);
  const title = titleWithout(claimed, unwantedIn(demands, dropped, lines), ingredients);
  const unwanted = unwantedIn(demands, dropped, [title, ...lines]);
  const regroup = <Line extends { group?: string }>(line: Line): Line => {
    const group = headingWithout(line.group, unwanted);
    return group === line.group ? line : { ...line, group };
  };
  const cleared = {
    ...body,
    title,
    ingredients: ingredients.map(regroup),
    tools: body.tools.filter((tool) => guessKind(tool) === "tool" || unwanted(tool).length === 0),
    steps: body.steps.flatMap((step) => {
      const text = stepWithout(step.text, unwanted);
      if (text === "") return [];
      return regroup(text === step.text ? step : { ...step, text, asWritten: undefined });
    }),
  };

  const falseClaims = falseClaimsIn(cleared, demands);
  return {
    ...cleared,
    title: (falseClaims(title).length > 0 && capitalised(withoutRules(title))) || title,
    summary: summaryWithout(body.summary, (text) => [...unwanted(text), ...falseClaims(text)]),
  };
};
