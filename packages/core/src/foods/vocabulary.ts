import { singular } from "./language/inflect";
import { SHELVES, type Shelf } from "./tables";
import { SPELLINGS } from "./tables/spellings";

/** One food or tool, under all of its names. */
export type Food = {
  id: string;
  /** As the tables spell them, the usual one first. */
  names: string[];
  shelf: Shelf;
  /** What it is a kind of: short pasta for penne. */
  parents: Food[];
  /** Any of these is one of it: penne for pasta. */
  kinds: Food[];
  /** The general names that mean this one unless they say otherwise: flour for plain flour. */
  usualFor: Food[];
  /** What it can be had from: eggs for yolks. */
  wholes: Food[];
};

type Vocabulary = Map<string, Food>;

export const respell = (word: string): string => SPELLINGS.get(word) ?? word;

/** The key of a name as the tables spell it. */
export const keyOf = (name: string): string =>
  name
    .split(" ")
    .map((word) => respell(singular(word)))
    .join("");

/** "chicken _" under "stock/broth" is "chicken stock" and "chicken broth". */
const namesOf = (entry: string, headNames: string[]): string[] =>
  entry
    .split("/")
    .flatMap((name) =>
      name.includes("_") ? headNames.map((head) => name.replace("_", head)) : [name],
    );

const enter = (vocabulary: Vocabulary, names: string[], shelf: Shelf): Food => {
  const keys = names.map(keyOf);
  const known = keys.find((key) => vocabulary.has(key));
  const food = vocabulary.get(known ?? "") ?? {
    id: keys[0] ?? "",
    names: [],
    shelf,
    parents: [],
    kinds: [],
    usualFor: [],
    wholes: [],
  };
  keys.forEach((key, at) => {
    if (vocabulary.has(key)) return;
    vocabulary.set(key, food);
    food.names.push(names[at] ?? key);
  });
  return food;
};

const HEADED_LINE = /^(.+?)( > | => |: )(.+)$/;

/** Reads the notation that tables/index.ts describes. */
const readTables = (): Vocabulary => {
  const vocabulary: Vocabulary = new Map();
  const longNames: Vocabulary = new Map();

  const readLine = (line: string, shelf: Shelf): void => {
    const [, heading = "", sign, entries = line] = HEADED_LINE.exec(line) ?? [];
    const headNames = namesOf(heading, []);
    const headKeys = headNames.map(keyOf);
    const head = sign && sign !== ": " ? enter(vocabulary, headNames, shelf) : undefined;
    for (const entry of entries.split(", ")) {
      const names = namesOf(entry.replace("*", ""), headNames);
      const food = enter(vocabulary, names, shelf);
      if (!head) continue;
      if (sign === " => ") {
        food.wholes.push(head);
        continue;
      }
      head.kinds.push(food);
      food.parents.push(head);
      if (entry.startsWith("*")) food.usualFor.push(head);
      if (entry.includes("_")) continue;
      for (const key of names.map(keyOf)) {
        for (const headKey of headKeys) longNames.set(key + headKey, food);
      }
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

/** Every food and tool, once each. */
export const allFoods = (): Food[] => {
  vocabulary ??= readTables();
  return [...new Set(vocabulary.values())];
};

/** No listed name is longer, which keeps every search linear in the length of the text. */
export const LONGEST_NAME_WORDS = 6;
