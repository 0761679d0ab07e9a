import { firstHalves, markedWords, spacingsOf } from "../word-set";
import { DESCRIPTORS } from "./tables/descriptors";

/**
 * - size: large
 * - fullness: of a spoon or a cup: heaped
 * - build: of a unit or a food: thick slices, fat cloves
 * - manner: how a task is done: finely
 * - task: what the cook does to a food, which changes nothing about what to buy: chopped
 * - process: part of a name when it stands first (ground cumin), but a task after a manner
 * - colour: red
 * - state: any other adjective: boneless
 * - noun: describes only when a food follows: baby spinach
 */
// biome-ignore format: a list of words reads best as a paragraph
const KINDS = [
  "size", "fullness", "build", "manner", "task", "process", "colour", "state", "noun",
] as const;

/**
 * How a word beside a food bears on standing in for it.
 * - mild: either side may lack it (unsalted butter, butter)
 * - homemade: the cook can get there from the plain food, but not back (cooked rice)
 * - narrowing: it serves for the plain food, but the plain food does not serve for it (red onion)
 * - changing: another product (pickled onion, strawberry yogurt)
 */
const BEARINGS = ["mild", "homemade", "narrowing", "changing"] as const;

export type DescriptorKind = (typeof KINDS)[number];
export type Bearing = (typeof BEARINGS)[number];

export type Descriptor = {
  word: string;
  kind: DescriptorKind;
  /** Absent where it depends on the food. */
  bearing?: Bearing;
  /** It never changes what one buys, so `normName` leaves it out. Not sweet, smoked, dried or ground. */
  isNeutral: boolean;
  /** Neutral, but it cannot be undone: beef serves for diced beef, and not the reverse. */
  isForm: boolean;
  /** The food is cut small. */
  isCut: boolean;
  /** A meat so described needs no cooking: leftover, cured. */
  isReady: boolean;
  /** Sold so, to keep: dried, pickled. */
  isPreserved: boolean;
  /** The food only imitates the one that it is named after: vegan sausage. */
  isImitation: boolean;
};

export const ALL_DESCRIPTORS: readonly Descriptor[] = markedWords(DESCRIPTORS).map(
  ([word, marks]) => {
    const isNeutral = marks.includes("neutral") || marks.includes("form");
    return {
      word,
      kind: KINDS.find((kind) => marks.includes(kind)) ?? "state",
      bearing: isNeutral ? "mild" : BEARINGS.find((bearing) => marks.includes(bearing)),
      isNeutral,
      isForm: marks.includes("form"),
      isCut: marks.includes("cut"),
      isReady: marks.includes("ready"),
      isPreserved: marks.includes("preserved"),
      isImitation: marks.includes("imitation"),
    };
  },
);

const BY_WORD = new Map(
  ALL_DESCRIPTORS.flatMap((each) => spacingsOf(each.word).map((word) => [word, each] as const)),
);

/** The descriptor that a lower-case word is, however it is spaced: "low-fat", "low fat", "lowfat". */
export const descriptorNamed = (word: string): Descriptor | undefined => BY_WORD.get(word);

const FIRST_HALVES = firstHalves(ALL_DESCRIPTORS);

export const opensDescriptor = (word: string): boolean => FIRST_HALVES.has(word);

/** Regex source for every descriptor of these kinds, for a reader that works on letters. */
export const descriptorPattern = (...kinds: DescriptorKind[]): string =>
  `(?:${ALL_DESCRIPTORS.filter(({ kind }) => kinds.includes(kind))
    .map(({ word }) => word.replaceAll("-", "[ -]?"))
    .sort((one, other) => other.length - one.length)
    .join("|")})`;
