export const foldForSearch = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();

/** Those whose title or ingredients hold every word of the query, in any order. */
export const searchRecipes = <Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] => {
  const words = foldForSearch(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return items.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
};
