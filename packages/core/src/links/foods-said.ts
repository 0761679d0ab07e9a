import { alternativesOf, type FoodTag, isWord, listedFood, normName, type Tag } from "../foods";

/** The "chicken" of "chicken or vegetable stock" is a stock, so the two are read as one mention. */
const withSharedEnd = (tags: readonly Tag[], at: number, tag: FoodTag, text: string): FoodTag => {
  const last = tags[at + 2];
  if (!isWord(tags[at + 1], "or") || last?.kind !== "food") return tag;
  const [name = ""] = alternativesOf(text.slice(tag.start, last.end));
  const food = name === tag.name ? undefined : listedFood(name);
  return food ? { ...tag, name, normName: normName(name), food, shelf: food.shelf } : tag;
};

/** The foods among a text's tags, each with its place among them. */
export const foodsSaid = (tags: readonly Tag[], text: string): { tag: FoodTag; at: number }[] =>
  tags.flatMap((tag, at) =>
    tag.kind === "food" ? { tag: withSharedEnd(tags, at, tag, text), at } : [],
  );
