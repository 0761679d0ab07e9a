import { findFoods, type Mention, tagSentence, wordsOf } from "../foods";
import { rememberEach } from "../remember";
import type { IngredientFields, Step } from "../schemas";
import { foodsSaid } from "./foods-said";
import { isTelling, type Known, knowFoodsIn, knowListed, knowSaid } from "./known";
import { linesMeant } from "./meaning";
import { namesEverything, namingTest } from "./naming";

type Listed = Pick<IngredientFields, "name" | "note" | "group">;

/** Matches what steps say against one list of ingredients. */
export type Linker<Item> = {
  /** The ingredients that a food in a step can mean. None, if it is unlisted. */
  meaning(mention: Pick<Mention, "name">): Item[];
  /** The ingredients that a step uses, in the list's order. */
  usedBy(step: Pick<Step, "text" | "group">): Item[];
};

/** Sugar in the cake and sugar in the icing: a step under "Icing" means the second. */
const nearest = <Item extends Listed>(items: Item[], group: string | undefined): Item[] => {
  if (!group) return items;
  const part = wordsOf(group).filter(isTelling);
  const near = items.filter((item) =>
    wordsOf(item.group ?? "").some((word) => part.includes(word)),
  );
  return near.length > 0 ? near : items;
};

const knowItem = rememberEach(({ name, note = "" }: Listed): Known & { asides: Known } => ({
  ...knowListed(name),
  asides: knowFoodsIn(`${name}, ${note}`),
}));

export const createLinker = <Item extends Listed>(items: Item[]): Linker<Item> => {
  const lines = items.map((item) => ({ item, ...knowItem(item) }));
  const meanings = new Map<string, Item[]>();

  const findMeaning = (name: string): Item[] => {
    const meant = linesMeant(knowSaid(name), lines).map(({ item }) => item);
    if (meant.length > 0 || !name.includes(" and ")) return meant;
    // "Rice and peas" is a dish to the vocabulary, and two lines to this list.
    return findFoods(name.replace(" and ", ", ")).flatMap(meaning);
  };

  const meaning: Linker<Item>["meaning"] = ({ name }) => {
    const found = meanings.get(name) ?? findMeaning(name);
    meanings.set(name, found);
    return found;
  };

  const usedBy: Linker<Item>["usedBy"] = ({ text, group }) => {
    if (namesEverything(text)) return nearest(items, group);
    const said = foodsSaid(tagSentence(text), text);
    const used = new Set(said.flatMap(({ tag }) => nearest(meaning(tag), group)));
    const isNamed = namingTest(text);
    return lines.filter((line) => used.has(line.item) || isNamed(line)).map(({ item }) => item);
  };

  return { meaning, usedBy };
};
