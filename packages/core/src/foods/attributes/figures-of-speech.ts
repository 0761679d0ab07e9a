// Where the name of a food is not that food.
import { isMadeThing, isSmallWord } from "../language/nouns";
import { DETERMINERS, PRONOUNS } from "../language/tables/small-words";
import { tagSentence } from "../language/tag-sentence";
import { isPieceOf } from "../traits";
import { wordSet } from "../word-set";
import { knownAs } from "./lexicon";
import { makeupOf } from "./makeup";
import { isAmong, isNumber, joinedAt, joinedBefore, type Word } from "./phrase-words";
import { longestFrom, type Sighting } from "./sightings";
import {
  ADJECTIVES_TOO,
  COUNTING_WORDS,
  NOT_BEFORE_WORDS,
  VERBS_BEFORE_OBJECTS,
  VERBS_TOO,
} from "./tables/context-words";

type Test = (sighting: Sighting, words: Word[], text: string) => boolean;

const isAlone = ({ from, to }: Sighting, words: Word[], set: ReadonlySet<string>): boolean =>
  from === to && isAmong(words[from], set);

const isTaggedVerb: Test = ({ from }, words, text) =>
  tagSentence(text).some(({ kind, start }) => kind === "verb" && start === words[from]?.start);

const PARTICLES = wordSet("out up together");

/** "Toast the seeds" and "cream the butter", but not "fish curry". */
const isVerb: Test = (sighting, words, text) => {
  const next = joinedAt(words, sighting.to + 1);
  const before = joinedBefore(words, sighting.from);
  const hasObject = isAmong(next, DETERMINERS) || isAmong(next, PRONOUNS);
  if (isAmong(before, DETERMINERS) || isNumber(before)) return false;
  if (isAlone(sighting, words, VERBS_TOO)) {
    return hasObject || isAmong(next, PARTICLES) || isTaggedVerb(sighting, words, text);
  }
  if (!isAlone(sighting, words, VERBS_BEFORE_OBJECTS)) return false;
  const opensClause = !before || before.plain === "then";
  if (hasObject) return opensClause || isTaggedVerb(sighting, words, text);
  return opensClause && isAmong(next, PARTICLES);
};

/** "Until it smells nutty" has no nuts, and "nutty granola" has. */
const isAdjective: Test = (sighting, words) => {
  const next = joinedAt(words, sighting.to + 1);
  const describesNext = next !== undefined && !isSmallWord(next.plain);
  if (isAlone(sighting, words, NOT_BEFORE_WORDS)) return describesNext;
  if (!isAlone(sighting, words, ADJECTIVES_TOO)) return false;
  const follows = sighting.from > 0 && longestFrom(words, sighting.from - 1) !== undefined;
  return !describesNext && !follows;
};

const LIKENESS =
  /\b(?:resembl\w+|looks? like|(?:consistency|size|thickness) of)(?: (?:a|an|fine|coarse|rough|thick|thin|small|large|wet|damp))* $/;
const LIKENESS_WORDS = 5;
const LIKENESS_ENDINGS = wordSet("size sized shaped colored coloured");

/** "Until it resembles breadcrumbs", "walnut-sized balls". */
const isLikeness: Test = ({ from, to }, words) => {
  const before = words.slice(Math.max(0, from - LIKENESS_WORDS), from);
  const said = before.map(({ plain }) => `${plain} `).join("");
  return (
    (joinedAt(words, from) !== undefined && LIKENESS.test(said)) ||
    isAmong(joinedAt(words, to + 1), LIKENESS_ENDINGS)
  );
};

const TOOL_WORDS = wordSet(
  "tin dish pan case tray mold plate cutter liner stone iron scoop spatula stamp jar bag",
);

/** A "muffin case" is no muffin, and a "cookie scoop" no cookie. */
const namesATool: Test = ({ known, to }, words) =>
  known.food?.shelf === "tool" ||
  ((known.isDish || isMadeThing(words[to]?.plain ?? "")) &&
    TOOL_WORDS.has(joinedAt(words, to + 1)?.key ?? ""));

/** "Let it cool before icing." */
const isGerund: Test = ({ from, to }, words) =>
  from === to &&
  joinedBefore(words, from)?.plain === "before" &&
  /ing$/.test(words[to]?.plain ?? "");

const COUNTED_REACH = 4;

const onlyCounts: Test = ({ from, to }, words) => {
  if (from !== to || !COUNTING_WORDS.has(words[from]?.key ?? "")) return false;
  for (let at = to + 1; at <= to + COUNTED_REACH; at++) {
    const word = joinedAt(words, at);
    if (!word || (isSmallWord(word.plain) && word.plain !== "of")) return false;
    if (longestFrom(words, at)) return isNumber(words[from - 1]) || words[to + 1]?.plain === "of";
  }
  return false;
};

/** "Feta crumbles" are pieces of feta, and no pudding. */
const isPieceOfCheese: Test = ({ from, known }, words) =>
  known.isDish &&
  isPieceOf(known.id, knownAs([joinedBefore(words, from)?.key ?? ""])?.food?.shelf ?? "tool") &&
  !makeupOf(known).parts.has("#meat");

/** "Good for a nut allergy" has no nuts. */
const namesAnAllergy: Test = ({ to }, words) =>
  /^(?:allerg|intoleran)/.test(joinedAt(words, to + 1)?.plain ?? "");

export const isFigureOfSpeech: Test = (...place) =>
  [
    namesATool,
    namesAnAllergy,
    isVerb,
    isGerund,
    isAdjective,
    isLikeness,
    onlyCounts,
    isPieceOfCheese,
  ].some((test) => test(...place));
