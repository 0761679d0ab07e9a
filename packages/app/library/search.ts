import { foldText } from "@recipe-writer/core/foods";

/** Those whose title or ingredients hold every word of the query, in any order. */
export const searchRecipes = <Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] => {
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return items.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
};
