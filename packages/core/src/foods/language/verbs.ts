import { firstHalves, markedWords, pairsOf, spacingsOf } from "../word-set";
import { IRREGULAR_PASTS, VERBS } from "./tables/verbs";

// biome-ignore format: a list of words reads best as a paragraph
const ACTIONS = [
  "heats", "readies", "cools", "stores", "preserves", "waits", "soaks", "serves", "tops", "coats",
  "greases", "seasons", "adds", "portions", "mixes", "grinds", "cuts", "trims", "shapes", "removes",
  "drains", "discards", "washes", "turns", "repeats", "makes", "handles", "covers",
] as const;

// biome-ignore format: as above
const METHODS = [
  "oven", "fry", "deep-fry", "boil", "simmer", "steam", "grill", "smoke", "microwave", "any", "warm",
] as const;

export type Action = (typeof ACTIONS)[number];

/** "any" is plain "cook". "warm" gives heat that need not cook: "heat the oil", "melt the butter". */
export type HeatMethod = (typeof METHODS)[number];

export type Verb = {
  word: string;
  does: readonly Action[];
  /** Only for a verb that heats. */
  method?: HeatMethod;
  /** As often a food or an adjective: "Brown the beef", but "brown sugar". */
  isAmbiguous: boolean;
  /** It takes the food of its own name: "butter the tin" needs butter, "cream the butter" no cream. */
  takesOwnFood: boolean;
};

/** "Fry", "fries", "frying" and "fried". */
export type VerbForm = "base" | "third" | "ing" | "past";

export const ALL_VERBS: readonly Verb[] = markedWords(VERBS).map(([entry, marks]) => ({
  word: entry.replace("?", ""),
  does: ACTIONS.filter((action) => marks.includes(action)),
  method: METHODS.find((method) => marks.includes(method)),
  isAmbiguous: entry.endsWith("?"),
  takesOwnFood: marks.includes("own-food"),
}));

const BY_WORD = new Map(
  ALL_VERBS.flatMap((verb) => spacingsOf(verb.word).map((word) => [word, verb] as const)),
);
const BASE_OF_PAST = new Map(pairsOf(IRREGULAR_PASTS));

/** The verb with just this base form, which is folded: "saute", "stir-fry" or "stir fry". */
export const verbNamed = (word: string): Verb | undefined => BY_WORD.get(word);

const FIRST_HALVES = firstHalves(ALL_VERBS);

export const opensVerb = (word: string): boolean => FIRST_HALVES.has(word);

const ENDINGS: [RegExp, VerbForm][] = [
  [/ing$/, "ing"],
  [/ed$/, "past"],
  [/e?s$/, "third"],
];

/** The verb that a folded word is any form of. */
export const readVerb = (word: string): { verb: Verb; form: VerbForm } | undefined => {
  const base = verbNamed(BASE_OF_PAST.get(word) ?? word);
  if (base) return { verb: base, form: BASE_OF_PAST.has(word) ? "past" : "base" };
  const [ending, form] = ENDINGS.find(([each]) => each.test(word)) ?? [];
  if (!ending || !form) return undefined;
  const stem = word.replace(ending, "");
  const verb =
    verbNamed(`${stem}e`) ??
    verbNamed(stem) ??
    verbNamed(stem.replace(/(.)\1$/, "$1").replace(/i$/, "y"));
  return verb && { verb, form };
};

/** Whether a verb gives enough heat to cook a raw food. */
export const cooks = ({ method }: Verb): boolean => method !== undefined && method !== "warm";

/** What a dish would miss. How a food is put in or on does not count. */
const STAGES: Action[] = [
  "cools",
  "waits",
  "coats",
  "mixes",
  "grinds",
  "cuts",
  "shapes",
  "drains",
  "turns",
  "covers",
];

/** The stage of a recipe that a verb stands for, which "whisk" shares with "beat", but "zest" not with "juice". */
export const stageOf = ({ word, does, method }: Verb): string | undefined =>
  method ?? (does.includes("trims") ? word : does.findLast((action) => STAGES.includes(action)));
