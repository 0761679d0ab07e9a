import { ALL_DESCRIPTORS, descriptorNamed } from "./language/descriptors";
import { singular } from "./language/inflect";
import { ADJECTIVE_PHRASES, SET_PHRASE } from "./language/tables/neutral-phrases";
import { foldText, nameWords } from "./words";

/** What a cook can do to a food but not undo: beef serves for diced beef, and not the reverse. */
export const FORMS: ReadonlySet<string> = new Set(
  ALL_DESCRIPTORS.filter(({ isForm }) => isForm).map(({ word }) => word),
);

const withoutAdjectives = (words: string[]): string[] =>
  words.filter(
    (word, at) =>
      !descriptorNamed(word)?.isNeutral || SET_PHRASE.test(words.slice(at, at + 4).join(" ")),
  );

/**
 * The key under which two names are the same thing: lower-cased, singular and without its
 * neutral descriptors. Accents, hyphens and spacing do not count, so "Bread crumbs" is "breadcrumb".
 */
export const normName = (name: string): string => {
  const words = nameWords(name);
  // A name of emoji alone must not equal every other such name.
  if (words.length === 0) return foldText(name).replace(/\s/g, "");
  const kept = withoutAdjectives(words.join(" ").replace(ADJECTIVE_PHRASES, "").split(" "));
  return singular((kept.length > 0 ? kept : words).join(""));
};
