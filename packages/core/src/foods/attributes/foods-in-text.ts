import { RECENT_LINES, remember } from "../../remember";
import { descriptorNamed } from "../language/descriptors";
import { isSmallWord } from "../language/nouns";
import { isPiece } from "../traits";
import { type Claim, claimsAmong } from "./claims";
import { type Content, contentsAmong, nearPart, type Part, UNKNOWN } from "./contents";
import { isFigureOfSpeech } from "./figures-of-speech";
import { type Known, knownAs, knownNamed } from "./lexicon";
import { foodsWithin, kinOf, makeupOf, partNamed, partsWithout, replacedBy } from "./makeup";
import { isNumber, joinedAt, joinedBefore, type Word, wordsIn } from "./phrase-words";
import { isMadeHere, shortIdsOf } from "./pointing-back";
import { isAfterOr, isImitated, offersTheUsual, reachOf, type Scene, takenBy } from "./reach";
import { type Sighting, sightingsIn } from "./sightings";
import { ADDING_WORDS, REPLACER_WORDS } from "./tables/context-words";

/** A food that a text names, with what it has in it once the words around it are weighed. */
export type NamedFood = {
  id: string;
  /** As it is written. */
  name: string;
  start: number;
  end: number;
  parts: ReadonlySet<Part>;
  /** The short names by which a step may call it: "milk" for oat milk. */
  shortIds: Part[];
  /** What it can be had from: bread for toast. */
  wholeIds: Part[];
  isDish: boolean;
  /** No allergen or animal in itself, though it may be made with one: pesto, but not a walnut. */
  isMade: boolean;
  /** In a step, it would be what the recipe itself is making: "the batter", "the cake". */
  isMadeHere: boolean;
};

/** "Chicken or vegetable stock" offers chicken stock, and "egg or rice noodles" egg noodles. */
const withSharedEnding = (sightings: Sighting[], words: Word[]): Sighting[] => {
  const byEnd = new Map(sightings.map((sighting) => [sighting.to, sighting]));
  const completed = new Map<number, Sighting>();
  for (const { from, to } of sightings) {
    if (!isAfterOr(words, from)) continue;
    const end = from - (words[from - 1]?.plain === "or" ? 2 : 1);
    const start = byEnd.get(end)?.from ?? end;
    const ending = from === to ? joinedAt(words, to + 1) : words[to];
    const known = knownAs([...words.slice(start, end + 1), ending].map((word) => word?.key ?? "?"));
    if (known && end >= 0) completed.set(end, { known, from: start, to: end });
  }
  return [...sightings.filter(({ to }) => !completed.has(to)), ...completed.values()].sort(
    (one, other) => one.from - other.from,
  );
};

const sceneOf = (words: Word[], sightings: Sighting[], claims: Claim[]): Scene => {
  const scene: Scene = { words, starting: new Map(), inner: new Set(), claims: new Map() };
  for (const claim of claims) scene.claims.set(claim.from, claim);
  for (const sighting of sightings) {
    scene.starting.set(sighting.from, [...(scene.starting.get(sighting.from) ?? []), sighting]);
  }
  for (const { from, to } of [...sightings, ...claims]) {
    for (let at = from + 1; at <= to; at++) scene.inner.add(at);
  }
  return scene;
};

/** What the food before takes the place of, where the two make a whole name: "lentil pasta". */
const stoodInFor = (first: Sighting | undefined, second: Sighting, scene: Scene): Part[] => {
  const { words, starting } = scene;
  const isPair = first?.to === second.from - 1 && joinedAt(words, second.from) !== undefined;
  if (!first || !isPair || offersTheUsual(words, first.from)) return [];
  const isPlural = words[first.to]?.plain !== words[first.to]?.single;
  const goesOn = joinedAt(words, second.to + 1) && starting.has(second.to + 1);
  return isPlural || goesOn ? [] : replacedBy(first.known, second.known);
};

/** "Egg replacer" has no egg. */
const replacedOutright = ({ known, to }: Sighting, words: Word[]): Part[] =>
  REPLACER_WORDS.has(joinedAt(words, to + 1)?.key ?? "")
    ? [...makeupOf(known).parts].filter(isImitated)
    : [];

/** What the very words say beyond the food's makeup: wood ear mushrooms are mushrooms. */
const addedByWords = ({ known, from, to }: Sighting, words: Word[]): Part[] => {
  const before = joinedBefore(words, from)?.plain;
  const added = ADDING_WORDS.filter(
    ({ word, food }) => word === before && kinOf(known).includes(partNamed(food)),
  ).flatMap(({ adds }) => [...makeupOf(knownNamed(adds)).parts]);
  const last = from < to && !known.madeWith ? knownAs([words[to]?.key ?? ""]) : undefined;
  return last?.food && last.food.shelf === known.food?.shelf && !last.madeWith
    ? [...added, last.id]
    : added;
};

const nearPartsOf = (known: Known, parts: ReadonlySet<Part>): Part[] => {
  const kin = kinOf(known);
  const said = known.names.flatMap((name) => foodsWithin(name, known)).flatMap(kinOf);
  return [...parts].flatMap((id) => {
    const shelf = knownAs([id])?.food?.shelf;
    const isItself = kin.includes(id) || (said.includes(id) && shelf === known.food?.shelf);
    if (isItself) return [nearPart("itself", id), nearPart("by name", id)];
    return said.includes(id) ? nearPart("by name", id) : [];
  });
};

const range = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, step) => from + step);

type Reading = { foods: NamedFood[]; strangeWords: string[] };

const isOrdinary = (word: Word): boolean =>
  isNumber(word) ||
  isSmallWord(word.plain) ||
  isPiece(word.single) ||
  descriptorNamed(word.plain) !== undefined;

const read = remember(RECENT_LINES * 4, (text): Reading => {
  const words = wordsIn(text);
  const claims = claimsAmong(words);
  const claimed = new Set(claims.flatMap(({ from, to }) => range(from, to)));
  const seen = sightingsIn(words);
  // A name that only overlaps a claim is kept: "vegan butter" is a food of its own.
  const sightings = withSharedEnding(seen, words).filter(
    (sighting) => !claimed.has(sighting.to) && !isFigureOfSpeech(sighting, words, text),
  );
  const scene = sceneOf(words, sightings, claims);

  const gone = new Map<Sighting, Part[]>(
    sightings.map((sighting, at) => [
      sighting,
      [...stoodInFor(sightings[at - 1], sighting, scene), ...replacedOutright(sighting, words)],
    ]),
  );
  for (const claim of claims) {
    for (const sighting of reachOf(claim, scene)) {
      gone.get(sighting)?.push(...takenBy(claim, sighting, words));
    }
  }

  const foods = sightings.map((sighting): NamedFood => {
    const { known, from, to } = sighting;
    const [start = 0, end = 0] = [words[from]?.start, words[to]?.end];
    const usual = offersTheUsual(words, from) && from < to && knownAs([words[to]?.key ?? ""]);
    const whole = new Set([...makeupOf(known).parts, ...addedByWords(sighting, words)]);
    const own = partsWithout(whole, gone.get(sighting) ?? []);
    const isAltered = own.size < whole.size;
    return {
      id: known.id,
      name: text.slice(start, end),
      start,
      end,
      parts: new Set([
        ...own,
        ...(isAltered ? [] : nearPartsOf(known, own)),
        ...(usual ? makeupOf(usual).parts : []),
      ]),
      shortIds: shortIdsOf(sighting, words),
      wholeIds: known.food?.wholes.map(({ id }) => id) ?? [],
      isDish: known.isDish,
      isMade: makeupOf(known).named.size === 0,
      isMadeHere: isMadeHere(sighting, words),
    };
  });
  const named = new Set(seen.flatMap(({ from, to }) => range(from, to)));
  const strange = words.filter(
    (word, at) => !named.has(at) && !claimed.has(at) && !isOrdinary(word),
  );
  return { foods, strangeWords: strange.map(({ plain }) => plain) };
});

/**
 * The foods that any text names, be it a name, a line, a title or a step. Every side of "a or b"
 * counts, and so does a food within a name that no table lists.
 */
export const foodsNamedIn = (text: string): NamedFood[] => read(text).foods;

/** What a food of this name is usually made with: pesto has tree nuts, milk and rennet. */
export const contentsOf = (name: string): Content[] =>
  contentsAmong(new Set(foodsNamedIn(name).flatMap(({ parts }) => [...parts])));

/** Whether the tables can say what is in a food: every word is known, and its makers agree. */
export const isWhollyKnown = (name: string): boolean => {
  const { foods, strangeWords } = read(name);
  return (
    foods.length > 0 &&
    strangeWords.length === 0 &&
    foods.every(({ parts, isDish }) => !parts.has(UNKNOWN) && !isDish)
  );
};
