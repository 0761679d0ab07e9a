import { foldText, wordsOf } from "@recipe-writer/core/foods";
import { nameForCount } from "@recipe-writer/core/lines";

const BETWEEN_WORDS = /[\s,.;:!?()"“”/&–—-]+/;

const termsOf = (text: string): string[] => foldText(text).split(BETWEEN_WORDS).filter(Boolean);

/** Each word once, with a space on both sides. */
export const searchTextOf = (texts: string[]): string =>
  ` ${[...new Set(termsOf(texts.join(" ")))].join(" ")} `;

/** Part of a word is found as typed. Its other number must be whole, or "peas" would find pears. */
const formsOf = (term: string): string[] => {
  const singular = wordsOf(term).join(" ") || term;
  return [term, ` ${singular} `, ` ${nameForCount(singular, 2)} `];
};

/** Those that hold every word of the query, in any order, and singular or plural. */
export const searchRecipes = <Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] => {
  const wanted = termsOf(query).map(formsOf);
  return items.filter(({ searchText }) =>
    wanted.every((forms) => forms.some((form) => searchText.includes(form))),
  );
};
