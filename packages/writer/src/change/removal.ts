import { findFoods, type Mention } from "@recipe-writer/core/foods";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { createLinker, relink } from "@recipe-writer/core/sorting";
import type { Problem, Verdict } from "../repair/problem";

const LEAD = "^(?:(?:and|but|also|then|please|can you|could you|i have|i've got) )*";
const TAKEN_OUT = [
  /\b(?:without|instead of|in place of|allergic to) (.+)$/i,
  new RegExp(
    `${LEAD}(?:no|remove|omit|skip|drop|hold|leave out|take out|i don['’]t (?:have|like|eat)) (.+)$`,
    "i",
  ),
  new RegExp(`${LEAD}(?:replace|swap) (.+?) (?:with|for) `, "i"),
];
const PUT_IN = [
  new RegExp(`${LEAD}(?:use |with |make it with )?(.+?) (?:instead|in place of)\\b`, "i"),
  new RegExp(`${LEAD}(?:replace|swap) .+? (?:with|for) (.+)$`, "i"),
];
const GOING_WITHOUT =
  /\b(?:make it|without|no|remove|omit|skip|drop|hold|leave out|take out)\b|[,.!]/gi;
const AROUND_FOODS = /\b(?:the|any|all|and|or|please)\b|\s/gi;

/** The foods of a phrase that is nothing but foods. "The seeds from the tomatoes" is more. */
const onlyFoods = (phrase: string): Mention[] => {
  const foods = findFoods(phrase);
  const rest = foods.reduce((left, { name }) => left.replace(name, ""), phrase);
  return rest.replace(AROUND_FOODS, "") === "" ? foods : [];
};

export type Removal = {
  /** What the model starts from: without those foods' lines, unless others are to take their place. */
  body: RecipeBody;
  names: string[];
  substitutes: Mention[];
  /** The request asks for nothing but to go without them. */
  isAll: boolean;
  /** The removed foods that a text still speaks of. */
  leftIn(text: string): Mention[];
};

const foodsCaughtBy = (patterns: RegExp[], request: string): Mention[] =>
  request
    .split(/[,;.!?]| but /i)
    .flatMap((clause) =>
      patterns.flatMap((pattern) => onlyFoods(pattern.exec(clause.trim())?.[1] ?? "")),
    );

/** What a request plainly takes out of a recipe: "without the pork", "swap the feta for tofu". */
export const takeRemoval = (request: string, body: RecipeBody): Removal => {
  const foods = foodsCaughtBy(TAKEN_OUT, request);
  const substitutes = foodsCaughtBy(PUT_IN, request);
  const lines = foods.flatMap(createLinker(body.ingredients).meaning);
  const keys = new Set(
    [...foods, ...lines.flatMap(({ name }) => findFoods(name))].map(({ normName }) => normName),
  );
  for (const { normName } of substitutes) keys.delete(normName);
  const namesOthers = findFoods(request).length > foods.length;
  return {
    body: namesOthers
      ? body
      : { ...body, ingredients: body.ingredients.filter((line) => !lines.includes(line)) },
    names: [...new Set(foods.map(({ name }) => name))],
    substitutes,
    isAll:
      lines.length > 0 && !namesOthers && onlyFoods(request.replace(GOING_WITHOUT, "")).length > 0,
    leftIn: (text) => findFoods(text).filter(({ normName }) => keys.has(normName)),
  };
};

const withoutFoods = (title: string, foods: Mention[]): string => {
  if (foods.length === 0) return title;
  const left = foods
    .reduceRight((text, { start, end }) => `${text.slice(0, start)}\n${text.slice(end)}`, title)
    .replace(/\n(?:,| and| &) |(?:,| and| &| with) \n|\n/g, "")
    .replace(/ +/g, " ")
    .trim();
  return left ? left.charAt(0).toUpperCase() + left.slice(1) : title;
};

/**
 * Takes a food that the request or the model dropped out of the list, the title and the summary.
 * Steps that still use it need wording, so they come back as problems. "The milk" is not such a
 * use if it can now mean the oat milk that replaced it.
 */
export const enforceRemoval = (
  original: RecipeBody,
  changed: RecipeBody,
  { leftIn, substitutes }: Removal,
): Verdict => {
  const ingredients = changed.ingredients.filter(({ name }) => leftIn(name).length === 0);
  const [before, after] = [createLinker(original.ingredients), createLinker(ingredients)];
  const goneIn = (text: string): Mention[] =>
    findFoods(text).filter(
      (food) =>
        after.meaning(food).length === 0 &&
        (before.meaning(food).length > 0 || leftIn(food.name).length > 0),
    );
  const problems = changed.steps.flatMap(({ text }, at): Problem[] =>
    goneIn(text)
      .slice(0, 1)
      .map(({ name }) => ({
        message: `Step ${at + 1} must not mention ${name}, which is gone.`,
        blocking: true,
        remedy: "step",
        subject: text,
      })),
  );
  const lacking = substitutes.filter((food) => after.meaning(food).length === 0);
  // "Tofu or tempeh" asks for either.
  if (lacking.length > 0 && lacking.length === substitutes.length) {
    problems.push({
      message: `The recipe must use ${lacking[0]?.name}.`,
      blocking: true,
      remedy: "rewrite",
    });
  }
  const title = withoutFoods(changed.title, goneIn(changed.title));
  const summary = goneIn(changed.summary).length > 0 ? "" : changed.summary;
  return { body: relink({ ...changed, title, summary, ingredients }), problems };
};
