import { RECENT_LINES, remember } from "../../remember";
import { describeName } from "../describe";
import { findFoods } from "../mentions";
import { respell } from "../vocabulary";
import { wordsOf } from "../words";
import { CLASSICS } from "./classics";
import { DISH_NAMES } from "./dish-names";
import { rolesOf } from "./roles";

/** A heading of `DISH_NAMES`, such as "pilaf". */
export type Technique = string;

export type NamedDish = {
  /** The words that name it: "pad thai". */
  words: string[];
  /** What else the title has to say, anywhere in it. */
  beside?: string[];
  techniques: Technique[];
  classic?: Classic;
  /** Only a method or a food is named, as in "baked cod", and no kind of dish. */
  isPlain: boolean;
};

/** How a dish differs from the base of its technique, as `CLASSICS` writes it. */
export type Classic = { changes: string[]; tip?: string; ending?: string };

/** A word of a title, then "@role" for each role of the food that ends there. */
type Place = { word: string; meanings: Set<string>; width: number };

type Name = {
  phrase: string[];
  beside?: string[];
  weight: number;
  endsTitle: boolean;
  techniques: Technique[];
  classic?: Classic;
};

const WEIGHTS: Record<string, number> = { "!": 2, "?": 0, "~": -1 };
const USUAL_WEIGHT = 1;
/** What follows one of these is served beside the dish: "soup with dumplings" is a soup. */
const ASIDES = new Set(["with", "in", "on", "over", "con", "for", "topped", "served"]);
/** And so are these, after "and": sausages and mash. */
const SIDES = new Set(["mash", "mashed", "chip", "fry", "wedge"]);
const BROAD_KINDS = new Set(["soup", "salad", "curry", "stew", "bread", "dip", "kebab", "skewer"]);

const phraseOf = (text: string): string[] =>
  text
    .split(" ")
    .flatMap((word) =>
      word.includes("@") ? word.replace(/[!?~$]/g, "") : wordsOf(word).map(respell),
    );

const namesOf = (heading: string, entries: string, classic?: Classic): Name[] =>
  entries.split(", ").map((entry) => {
    const [dish = "", beside] = entry.split(" + ");
    return {
      phrase: phraseOf(dish),
      beside: beside ? phraseOf(beside) : undefined,
      weight: WEIGHTS[dish.charAt(0)] ?? USUAL_WEIGHT,
      endsTitle: dish.endsWith("$"),
      techniques: heading.split(", "),
      classic,
    };
  });

const readKinds = (): Name[] =>
  DISH_NAMES.replaceAll(",\n  ", ", ")
    .trim()
    .split("\n")
    .flatMap((row) => {
      const [heading = "", entries = ""] = row.split(": ");
      return namesOf(heading, entries);
    });

const readClassics = (): Name[] =>
  CLASSICS.split("\n# ").flatMap((section) => {
    const [heading = "", ...rows] = section.trim().split("\n");
    return rows.flatMap((row) => {
      const [entries = "", changes = "", words] = row.split(/: | \| /);
      const advice = words?.startsWith("+ ") ? { ending: words.slice(2) } : { tip: words };
      return namesOf(heading, entries, { changes: changes.split("; "), ...advice });
    });
  });

let byLastWord: Map<string | undefined, Name[]> | undefined;

const namesEndingIn = (word: string): Name[] => {
  if (!byLastWord) {
    byLastWord = new Map();
    for (const name of [...readClassics(), ...readKinds()])
      byLastWord.set(name.phrase.at(-1), [...(byLastWord.get(name.phrase.at(-1)) ?? []), name]);
  }
  return byLastWord.get(word) ?? [];
};

const placesIn = (title: string): Place[] => {
  const places = wordsOf(title).map((word) => ({
    word,
    meanings: new Set([respell(word)]),
    width: 1,
  }));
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

/** Where the dish ends, and what is served beside it begins. */
const endOfHead = (words: string[]): number => {
  const aside = words.findIndex(
    (word, at) =>
      at > 0 && (ASIDES.has(word) || (word === "and" && SIDES.has(words[at + 1] ?? ""))),
  );
  return aside < 0 ? words.length : aside;
};

/** The words of a title that say what is served beside the dish. */
export const asideOf = (title: string): string => {
  const words = wordsOf(title);
  return words.slice(endOfHead(words) + 1).join(" ");
};

/** What a title puts after "with". */
export const servedWith = (title: string): string =>
  title
    .split(/ with /i)
    .slice(1)
    .join(", ");

type Match = NamedDish & { rank: number[] };

const byRank = (one: Match, other: Match): number =>
  other.rank.map((value, at) => value - (one.rank[at] ?? 0)).find((gap) => gap !== 0) ?? 0;

/** Every dish that a title could name, likeliest first. */
const matchesIn = remember(RECENT_LINES, (title): Match[] => {
  const places = placesIn(title);
  const words = places.map(({ word }) => word);
  const headEnd = endOfHead(words);
  const isSaid = (phrase: string[]): boolean =>
    places.some((_, at) => startOf(phrase, places, at) !== undefined);
  return places
    .flatMap(({ meanings }, last) =>
      [...meanings].flatMap(namesEndingIn).flatMap((name): Match[] => {
        const { phrase, beside, weight, endsTitle, techniques, classic } = name;
        const start = startOf(phrase, places, last);
        if (start === undefined || (endsTitle && last !== headEnd - 1)) return [];
        if (beside && !isSaid(beside)) return [];
        const isHead = start < headEnd || weight > USUAL_WEIGHT;
        // "Roast" says more of the method than "chicken" does.
        const isMethod = weight === 0 && !phrase.some((word) => word.startsWith("@"));
        const length = phrase.length + (beside?.length ?? 0);
        const rank = [Number(isHead), weight, Number(isMethod), last, length, Number(!!classic)];
        return [
          {
            words: words.slice(start, last + 1),
            beside,
            techniques,
            classic,
            isPlain: weight < USUAL_WEIGHT,
            rank,
          },
        ];
      }),
    )
    .sort(byRank);
});

/**
 * The dish that a title names. English puts it last, so "curry noodles" are noodles. A classic
 * is still itself with its kind after it: minestrone soup, jollof rice.
 */
export const namedDish = (title: string): NamedDish | undefined => {
  const [best, ...others] = matchesIn(title);
  if (!best || best.classic) return best;
  const isOfItsKind = ({ classic, techniques, rank: [isHead] }: Match): boolean =>
    !!classic &&
    !!isHead &&
    (BROAD_KINDS.has(best.words.join(" ")) ||
      techniques.some((one) => best.techniques.includes(one)));
  const classic = others.find(isOfItsKind);
  if (classic) return { ...classic, words: [...classic.words, ...best.words] };
  const otherNames = others.filter(({ techniques }) => techniques[0] === best.techniques[0]);
  return { ...best, beside: [...(best.beside ?? []), ...otherNames.flatMap(({ words }) => words)] };
};
