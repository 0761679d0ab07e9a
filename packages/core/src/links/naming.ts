import {
  does,
  isLooseNameFor,
  isPlural,
  isWord,
  type Tag,
  tagSentence,
  tagsAfter,
  takesIn,
  wordsOf,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { isTelling, type Known } from "./known";

/** The word of a tag that may stand for lines of the list, where no longer name claims it. */
const collectiveIn = (tags: readonly Tag[], at: number, tag: Tag): string | undefined => {
  // "Season with the cumin" says with what.
  if (does(tag, "seasons")) {
    const isSpelledOut = tagsAfter(tags, at, "clause").some((each) => isWord(each, "with"));
    return isSpelledOut ? undefined : wordsOf(tag.text).join(" ").replace(/ing$/, "");
  }
  const isAdjusted = tags.slice(Math.max(0, at - 2), at).some((each) => does(each, "seasons"));
  if (isAdjusted && /^seasonings?$/i.test(tag.text)) return "season";
  // "The whites" are the egg whites, but "the white miso" and "less spice" take in nothing.
  const isSeveral =
    isPlural(tag.text) ||
    (tag.kind !== "descriptor" && !isWord(tags[at - 1], "less", "more", "of"));
  // "Basil leaves" are the basil.
  if (
    tag.kind === "verb" ||
    !isSeveral ||
    (tags[at - 1]?.kind === "food" && tags[at - 1]?.clause === tag.clause)
  )
    return undefined;
  return tag.kind === "food" ? tag.food.id : wordsOf(tag.text).join(" ");
};

/** The words that no food, tool or verb claims: "the chops", but not "chop". */
const spareWordsIn = (tags: readonly Tag[]): string[] =>
  tags
    .flatMap((tag) =>
      tag.kind === "word" || does(tag, "greases") || (tag.kind === "amount" && !tag.of)
        ? wordsOf(tag.text)
        : [],
    )
    .filter((word) => word.length > 2 && isTelling(word));

/** Tests whether a step names a line in words that the vocabulary lacks, or among others. */
export const namingTest = remember(RECENT_LINES, (text): ((line: Known) => boolean) => {
  const tags = tagSentence(text);
  const spare = spareWordsIn(tags);
  const definite = tags.filter((tag, at) => tag.kind === "word" && isWord(tags[at - 1], "the"));
  const collectives = tags.flatMap((tag, at) => collectiveIn(tags, at, tag) ?? []);
  const phrase = ` ${wordsOf(text).join(" ")} `;
  return ({ words, food }) =>
    words.some((word) => spare.includes(word)) ||
    (words.length > 1 && phrase.includes(` ${words.join(" ")} `)) ||
    definite.some(({ text: word }) => isLooseNameFor(wordsOf(word), words)) ||
    (food !== undefined && collectives.some((word) => takesIn(word, food, words)));
});

const EVERYTHING =
  /\b(?:all(?: of)?(?: the| your)?|(?:combine|mix|blend|whisk|stir)(?: together)? the) ingredients\b/i;

export const namesEverything = (text: string): boolean => EVERYTHING.test(text);
