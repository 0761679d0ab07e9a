import {
  does,
  isCollective,
  isLooseNameFor,
  isWord,
  singular,
  type Tag,
  tagSentence,
  tagsAfter,
  takesIn,
  wordsOf,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { isTelling, type Known } from "./known";

const lemmaOf = (tag: Tag): string =>
  tag.kind === "word"
    ? tag.lemma
    : tag.kind === "food"
      ? tag.food.id
      : singular(tag.text.toLowerCase());

/** "Season well" and "adjust the seasoning". "Season with the cumin" says with what. */
const seasonsPlainly = (tags: readonly Tag[]): boolean =>
  tags.some(
    (tag, at) =>
      (does(tag, "seasons") &&
        /^season/i.test(tag.text) &&
        !tagsAfter(tags, at, "clause").some((each) => isWord(each, "with"))) ||
      isAdjusted(tags, at),
  );

const isAdjusted = (tags: readonly Tag[], at: number): boolean =>
  (does(tags[at - 1], "seasons") || does(tags[at - 2], "seasons")) &&
  /^seasoning/i.test(tags[at]?.text ?? "");

/** "The whites" are the egg whites, but "the white miso", "less spice" and "basil leaves" take in nothing. */
const mayBeCollective = (tag: Tag, at: number, tags: readonly Tag[]): boolean => {
  const previous = tags[at - 1];
  if (previous?.kind === "food" && previous.clause === tag.clause) return false;
  if (tag.kind === "descriptor") return tag.text.endsWith("s");
  return (
    (tag.kind === "word" || tag.kind === "food") &&
    !isWord(previous, "less", "more") &&
    !isAdjusted(tags, at)
  );
};

/** The words that no food, tool or verb claims: "the chops", but not "chop". */
const spareWordsIn = (tags: readonly Tag[]): string[] =>
  tags
    .flatMap((tag) => {
      if (tag.kind === "word") return singular(tag.word);
      return does(tag, "greases") || (tag.kind === "amount" && !tag.of) ? wordsOf(tag.text) : [];
    })
    .filter((word) => word.length > 2 && isTelling(word));

/** Tests whether a step names a line in words that the vocabulary lacks, or among others. */
export const namingTest = remember(RECENT_LINES, (text): ((line: Known) => boolean) => {
  const tags = tagSentence(text);
  const spare = new Set(spareWordsIn(tags));
  const definite = tags
    .filter((tag, at) => tag.kind === "word" && isWord(tags[at - 1], "the"))
    .map(lemmaOf);
  const collectives = tags.filter(mayBeCollective).map(lemmaOf).filter(isCollective);
  if (seasonsPlainly(tags)) collectives.push("season");
  const phrase = ` ${wordsOf(text).join(" ")} `;
  return ({ words, food }) =>
    words.some((word) => spare.has(word)) ||
    (words.length > 1 && phrase.includes(` ${words.join(" ")} `)) ||
    definite.some((word) => isLooseNameFor([word], words)) ||
    (food !== undefined && collectives.some((word) => takesIn(word, food, words)));
});

const EVERYTHING =
  /\b(?:all(?: of)?(?: the| your)?|(?:combine|mix|blend|whisk|stir)(?: together)? the) ingredients\b/i;

export const namesEverything = (text: string): boolean => EVERYTHING.test(text);
