import { wordsOf } from "../words";
import { DISHES } from "./tables/dishes";
import { DISSOLVED, VISIBLE_FOODS } from "./tables/visible-foods";

export type DishId = keyof typeof DISHES;
export type VisibleFoodId = keyof typeof VISIBLE_FOODS;

const LONGEST_PHRASE = 3;

/**
 * Makes a function that finds a table's phrases in a text, in order, preferring the longest.
 * The table is built on first use.
 */
const glossary = <Id extends string>(
  table: Record<Id, unknown>,
  phrasesOf: (id: Id) => string,
): ((text: string) => Id[]) => {
  let meanings: Map<string, Id> | undefined;
  return (text) => {
    meanings ??= new Map(
      (Object.keys(table) as Id[]).flatMap((id) =>
        phrasesOf(id)
          .split(", ")
          .map((phrase) => [wordsOf(phrase).join(" "), id] as const),
      ),
    );
    const words = wordsOf(text);
    const found: Id[] = [];
    for (let start = 0; start < words.length; start += 1) {
      for (let length = LONGEST_PHRASE; length > 0; length -= 1) {
        const meaning = meanings.get(words.slice(start, start + length).join(" "));
        if (meaning === undefined) continue;
        found.push(meaning);
        start += length - 1;
        break;
      }
    }
    return found;
  };
};

/** The kinds of dish that a title names. */
export const findDishKinds = glossary(DISHES, (id) => DISHES[id][0]);

/** The foods that a title or a name promises to show. */
export const findVisibleFoods = glossary(VISIBLE_FOODS, (id) => VISIBLE_FOODS[id]);

export const usualFoodsOf = (id: DishId): string => DISHES[id][1];

export const isDissolved = (name: string): boolean =>
  wordsOf(name).some((word) => DISSOLVED.has(word));
