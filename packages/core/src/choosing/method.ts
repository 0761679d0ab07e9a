import { namesOwnFood } from "../bases";
import { findFoods, inSteps, isPlural, wordsOf } from "../foods";
import { nameForCount, readIngredientLine } from "../lines";
import type { IngredientFields } from "../schemas";
import type { RecipeLines } from "../sorting";
import type { DishFood } from "./dish-foods";
import type { DishPlan } from "./plan-dish";

/** A title's "berry" is the list's berries. */
const asListed = (name: string, list: IngredientFields[], method: string): string => {
  const line = list.find((one) => namesOwnFood({ own: [name] }, one.name));
  if (!line || wordsOf(line.name).at(-1) !== wordsOf(name).at(-1)) return name;
  return inSteps(line, method) ?? (isPlural(line.name) ? nameForCount(name, 2) : name);
};

/** "Each turkey breast" becomes "each chicken breast", though the food is already named for its cut. */
const withFoodFor = (text: string, [own, { name }]: [string, DishFood]): string => {
  const food = name.toLowerCase();
  return text
    .replaceAll(`${own} ${wordsOf(food).at(-1)}`, () => nameForCount(food, 1))
    .replace(
      new RegExp(`\\b(?:${own}|${nameForCount(own, 1)}|${nameForCount(own, 2)})\\b`, "g"),
      () => food,
    );
};

/** The example's steps with the dish's foods in place of its own: what a written step is held against. */
export const methodFor = (plan: DishPlan, example: RecipeLines, outline: string[]): string[] => {
  const list = outline.flatMap((line) => readIngredientLine(line));
  const method = [...plan.parts]
    .filter(([own, { name }]) => !namesOwnFood({ own: [own] }, name))
    .reduce(withFoodFor, example.steps.map(({ text }) => text).join("\n"));
  return findFoods(method)
    .filter(({ name }) => plan.foods.some((food) => namesOwnFood({ own: [name] }, food.name)))
    .reduceRight((text, { name, start, end }) => {
      const [before, after] = [text.slice(0, start), text.slice(end)];
      const said = before.endsWith("each ") ? name : asListed(name, list, method);
      const verb = isPlural(said) ? " are " : " is ";
      const isSubject = /(?:until|and) the (?:\w+ )?$/.test(before);
      return before + said + (isSubject ? after.replace(/^ (?:is|are) /, verb) : after);
    }, method)
    .split("\n");
};
