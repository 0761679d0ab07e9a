// How a step points back at what its recipe has already named or made.
import { isMadeThing, isSmallWord } from "../language/nouns";
import { wordSet } from "../word-set";
import { namesIn } from "./attribute";
import type { Part } from "./contents";
import { knownAs } from "./lexicon";
import { makeupOf, partNamed } from "./makeup";
import { isAmong, isNumber, joinedAt, joinedBefore, type Word } from "./phrase-words";
import type { Sighting } from "./sightings";
import {
  ALWAYS_MADE_HERE,
  NEVER_ON_TRUST,
  NEVER_SHORTENED,
  SHAPED_HERE,
} from "./tables/context-words";

const POINTERS = wordSet("the each your this these those remaining");
const POINTER_REACH = 3;

const isPointedAt = (from: number, words: Word[]): boolean => {
  for (let at = from; at > from - POINTER_REACH; at--) {
    const before = joinedBefore(words, at);
    if (isAmong(before, POINTERS)) return true;
    if (!before || isSmallWord(before.plain)) break;
  }
  return false;
};

const BOUGHT_WORDS = wordSet("some with bought made ready");

const TRAY_REACH = 7;

/** "Place cookies on a lined baking sheet." */
const isSetOnATray = (at: number, words: Word[]): boolean =>
  isAmong(words[at], SHAPED_HERE) &&
  /^on(?:to)?$/.test(joinedAt(words, at + 1)?.plain ?? "") &&
  words.slice(at + 2, at + 2 + TRAY_REACH).some(({ key }) => key === "baking" || key === "tray");

export const isMadeHere = ({ known, from, to }: Sighting, words: Word[]): boolean => {
  const last = words[to]?.single ?? "";
  if (NEVER_ON_TRUST.some((part) => makeupOf(known).parts.has(part))) return false;
  if (from === to && isSetOnATray(to, words)) return true;
  const isBought = isAmong(words[from - 1], BOUGHT_WORDS) || isNumber(words[from - 2]);
  if (known.isDish)
    return (from === to && ALWAYS_MADE_HERE.has(last) && !isBought) || isPointedAt(from, words);
  const whole = words
    .slice(from, to + 1)
    .map(({ single }) => single)
    .join("");
  return isMadeThing(whole) && !known.food?.wholes.length && isPointedAt(from, words);
};

export const shortIdsOf = ({ known, from, to }: Sighting, words: Word[]): Part[] => {
  const kin = makeupOf(known).parts;
  if (namesIn(NEVER_SHORTENED).some((name) => kin.has(partNamed(name)))) return [known.id];
  const endings = words
    .slice(from, to + 1)
    .flatMap((_, cut, own) => knownAs(own.slice(cut).map(({ key }) => key))?.id ?? []);
  return [known.id, ...endings, ...(known.food?.parents ?? []).map(({ id }) => id)];
};
