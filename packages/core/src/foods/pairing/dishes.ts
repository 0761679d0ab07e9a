import { describeName } from "../describe";
import { findFoods } from "../mentions";
import { wordsOf } from "../words";
import { DISH_NAMES } from "./dish-names";
import { rolesOf } from "./roles";

/** A heading of `DISH_NAMES`, such as "pilaf". */
export type Technique = string;

export type NamedDish = {
  /** The words that name it: "pad thai". */
  words: string[];
  techniques: Technique[];
};

/** A word of a title, then "@role" for each role of the food that ends there. */
type Place = { word: string; meanings: Set<string>; width: number };

type Name = {
  phrase: string[];
  beside?: string[];
  weight: number;
  endsTitle: boolean;
  techniques: Technique[];
};

const WEIGHTS: Record<string, number> = { "!": 2, "?": 0 };
const USUAL_WEIGHT = 1;
/** What follows one of these is served beside the dish: "soup with dumplings" is a soup. */
const ASIDES = new Set(["with", "in", "on", "over", "con", "for", "topped", "served"]);

const phraseOf = (text: string): string[] =>
  text
    .split(" ")
    .flatMap((word) => (word.includes("@") ? word.replace(/[!?$]/g, "") : wordsOf(word)));

const readNames = (): Name[] =>
  DISH_NAMES.replaceAll(",\n  ", ", ")
    .trim()
    .split("\n")
    .flatMap((row) => {
      const [heading = "", entries = ""] = row.split(": ");
      return entries.split(", ").map((entry) => {
        const [dish = "", beside] = entry.split(" + ");
        return {
          phrase: phraseOf(dish),
          beside: beside ? phraseOf(beside) : undefined,
          weight: WEIGHTS[dish.charAt(0)] ?? USUAL_WEIGHT,
          endsTitle: dish.endsWith("$"),
          techniques: heading.split(", "),
        };
      });
    });

let names: Name[] | undefined;

const placesIn = (title: string): Place[] => {
  const places = wordsOf(title).map((word) => ({ word, meanings: new Set([word]), width: 1 }));
  for (const { name, end } of findFoods(title)) {
    const place = places[wordsOf(title.slice(0, end)).length - 1];
    if (!place) continue;
    place.width = wordsOf(name).length;
    for (const role of rolesOf(describeName(name).food)) place.meanings.add(`@${role}`);
  }
  return places;
};

/** Where a phrase starts, if it ends at `last`. */
const startOf = (phrase: string[], places: Place[], last: number): number | undefined => {
  let at = last;
  for (const word of phrase.toReversed()) {
    const place = places[at];
    if (!place?.meanings.has(word)) return undefined;
    at -= word.startsWith("@") ? place.width : 1;
  }
  return at + 1;
};

const outranks = (one: number[], other: number[]): boolean =>
  (one.map((value, at) => value - (other[at] ?? -1)).find((gap) => gap !== 0) ?? 0) > 0;

/** The dish that a title names. English puts it last, so "curry noodles" are noodles. */
export const namedDish = (title: string): NamedDish | undefined => {
  names ??= readNames();
  const places = placesIn(title);
  const aside = places.findIndex(({ word }, at) => at > 0 && ASIDES.has(word));
  const headEnd = aside < 0 ? places.length : aside;
  const isSaid = (phrase: string[]): boolean =>
    places.some((_, at) => startOf(phrase, places, at) !== undefined);

  let best: { rank: number[]; dish: NamedDish } | undefined;
  for (const { phrase, beside, weight, endsTitle, techniques } of names) {
    for (let last = 0; last < places.length; last++) {
      const start = startOf(phrase, places, last);
      if (start === undefined || (endsTitle && last !== headEnd - 1)) continue;
      if (beside && !isSaid(beside)) continue;
      const isHead = start < headEnd || weight > USUAL_WEIGHT;
      const isSpelledOut = !phrase.some((word) => word.startsWith("@"));
      const length = phrase.length + (beside?.length ?? 0);
      const rank = [Number(isHead), weight, weight === 0 ? Number(isSpelledOut) : 0, last, length];
      if (best && !outranks(rank, best.rank)) continue;
      best = {
        rank,
        dish: { words: places.slice(start, last + 1).map(({ word }) => word), techniques },
      };
    }
  }
  return best?.dish;
};
