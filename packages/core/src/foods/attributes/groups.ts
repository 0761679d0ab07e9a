import { keyOf } from "../vocabulary";
import { namesIn } from "./attribute";
import type { Part } from "./contents";
import { partNamed } from "./makeup";
import { ALLERGENS, DIETS, FAMILIES, SHORTHANDS } from "./tables/groups";

/** What people leave out by one word: a diet, an allergen, or a family of foods such as citrus. */
export type FoodGroup = { name: string; kind: "diet" | "allergen" | "family"; covers: Part[] };

type Groups = { byKey: Map<string, FoodGroup>; byShorthand: Map<string, FoodGroup> };

const TABLES = [
  ["diet", DIETS],
  ["allergen", ALLERGENS],
  ["family", FAMILIES],
] as const;

const readGroups = (): Groups => {
  const groups: Groups = { byKey: new Map(), byShorthand: new Map() };
  for (const [kind, rows] of TABLES) {
    for (const { name, words, covers } of rows) {
      const group = { name, kind, covers: namesIn(covers).map(partNamed) };
      // Unspelled, so that "veggie" stays apart from "vegetable".
      for (const word of [name, ...namesIn(words)]) {
        groups.byKey.set(kind === "diet" ? word.replaceAll(" ", "") : keyOf(word), group);
      }
      for (const word of namesIn(SHORTHANDS[name] ?? "")) groups.byShorthand.set(word, group);
    }
  }
  return groups;
};

let groups: Groups | undefined;

const theGroups = (): Groups => {
  groups ??= readGroups();
  return groups;
};

/** The group that these singular words name, whatever their spacing. */
export const groupCalled = (words: string[]): FoodGroup | undefined =>
  theGroups().byKey.get(words.join(""));

/** The group that one word leaves out without naming it: "coeliac", "eggless". */
export const groupLeftOutBy = (word: string): FoodGroup | undefined =>
  theGroups().byShorthand.get(word);

/** Every one-word way to name a group or leave one out, for mending a slip of the thumb. */
export const groupWords = (): string[] => [
  ...theGroups().byKey.keys(),
  ...theGroups().byShorthand.keys(),
];
