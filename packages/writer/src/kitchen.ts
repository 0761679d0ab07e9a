import { isHouseholdProduct } from "@recipe-writer/core/checks";
import {
  describeName,
  findFoods,
  findTools,
  isTapWater,
  kinKeys,
  normName,
} from "@recipe-writer/core/foods";
import { oneLine } from "@recipe-writer/core/recipe";

/** Each item costs a model about three tokens of reading before it can start. */
export const KITCHEN_IN_PROMPT = 24;
const NAME_CHARS = 60;

type Item = { name: string; foodKey: string; shelf?: string };

const readItems = (inventory: readonly string[]): Item[] => {
  const items = new Map<string, Item>();
  for (const entry of inventory) {
    if (isHouseholdProduct(entry) || isTapWater(entry)) continue;
    const name = oneLine(entry).slice(0, NAME_CHARS);
    const { foodKey, food } = describeName(name);
    const key = normName(name);
    if (!items.has(key)) items.set(key, { name, foodKey, shelf: food?.shelf });
  }
  return [...items.values()];
};

/** Numbers each item by how many of its group came before it. */
const turnsWithin = (groupOf: (item: Item) => string | undefined): ((item: Item) => number) => {
  const counts = new Map<string | undefined, number>();
  return (item) => {
    const turn = counts.get(groupOf(item)) ?? 0;
    counts.set(groupOf(item), turn + 1);
    return turn;
  };
};

/**
 * The part of a kitchen that a model is told about: never a household product, and of a large one,
 * what the wish names and then one item from each shelf in turn, so that it is not all spices.
 */
export const pickKitchen = (inventory: readonly string[], wish: string): string[] => {
  const items = readItems(inventory);
  if (items.length <= KITCHEN_IN_PROMPT) return items.map(({ name }) => name);
  const named = [...findFoods(wish), ...findTools(wish)];
  const wanted = new Set(named.flatMap(({ name }) => [...kinKeys(describeName(name)).keys()]));
  const turnOfFood = turnsWithin(({ foodKey }) => foodKey);
  const turnOnShelf = turnsWithin(({ shelf }) => shelf);
  const rankOf = (item: Item): number => {
    // A second kind of the same food waits until every other food has had its turn.
    if (turnOfFood(item) > 0) return items.length;
    return wanted.has(item.foodKey) ? -1 : turnOnShelf(item);
  };
  return items
    .map((item) => ({ name: item.name, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, KITCHEN_IN_PROMPT)
    .map(({ name }) => name);
};
