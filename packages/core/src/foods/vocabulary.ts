import { singular } from "./singular";
import { SHELVES, type Shelf } from "./tables";
import { SPELLINGS } from "./tables/spellings";

/** One food or tool, under all of its names. */
export type Food = {
  id: string;
  shelf: Shelf;
  /** Any of these is one of it: penne for pasta. */
  kinds: Food[];
  /** The general names that mean this one unless they say otherwise: flour for plain flour. */
  usualFor: Food[];
  /** What it can be had from: eggs for yolks. */
  wholes: Food[];
};

type Vocabulary = Map<string, Food>;

export const respell = (word: string): string => SPELLINGS.get(word) ?? word;

const keyOf = (name: string): string =>
  name
    .split(" ")
    .map((word) => respell(singular(word)))
    .join("");

/** "chicken _" under "stock/broth" is "chicken stock" and "chicken broth". */
const keysOf = (entry: string, headKeys: string[]): string[] =>
  entry.split("/").flatMap((name) => {
    const key = keyOf(name);
    return key.includes("_") ? headKeys.map((head) => key.replace("_", head)) : [key];
  });

const enter = (vocabulary: Vocabulary, keys: string[], shelf: Shelf): Food => {
  const known = keys.find((key) => vocabulary.has(key));
  const food = vocabulary.get(known ?? "") ?? {
    id: keys[0] ?? "",
    shelf,
    kinds: [],
    usualFor: [],
    wholes: [],
  };
  for (const key of keys) if (!vocabulary.has(key)) vocabulary.set(key, food);
  return food;
};

const HEADED_LINE = /^(.+?)( > | => |: )(.+)$/;

/** Reads the notation that tables/index.ts describes. */
const readTables = (): Vocabulary => {
  const vocabulary: Vocabulary = new Map();
  const longNames: Vocabulary = new Map();

  const readLine = (line: string, shelf: Shelf): void => {
    const [, heading = "", sign, entries = line] = HEADED_LINE.exec(line) ?? [];
    const headKeys = keysOf(heading, []);
    const head = sign && sign !== ": " ? enter(vocabulary, headKeys, shelf) : undefined;
    for (const entry of entries.split(", ")) {
      const keys = keysOf(entry.replace("*", ""), headKeys);
      const food = enter(vocabulary, keys, shelf);
      if (!head) continue;
      if (sign === " => ") {
        food.wholes.push(head);
        continue;
      }
      head.kinds.push(food);
      if (entry.startsWith("*")) food.usualFor.push(head);
      if (entry.includes("_")) continue;
      for (const key of keys) for (const headKey of headKeys) longNames.set(key + headKey, food);
    }
  };

  for (const [shelf, table] of SHELVES) {
    for (const line of table.replaceAll(",\n  ", ", ").trim().split("\n")) readLine(line, shelf);
  }
  // "Cheddar cheese" is cheddar, but a listed name wins: grapefruit is not the fruit "grape".
  for (const [key, food] of longNames) if (!vocabulary.has(key)) vocabulary.set(key, food);
  return vocabulary;
};

let vocabulary: Vocabulary | undefined;

/** The food that these respelled words name, whatever their spacing. */
export const foodNamed = (words: string[]): Food | undefined => {
  vocabulary ??= readTables();
  return vocabulary.get(words.join(""));
};

/** No listed name is longer, which keeps every search linear in the length of the text. */
export const LONGEST_NAME_WORDS = 6;
