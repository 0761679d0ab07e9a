import { singular } from "./singular";
import { wordSet } from "./word-set";
import { foldText, nameWords } from "./words";

/** What a cook can do to a food but not undo: beef serves for diced beef, and not the reverse. */
export const FORMS = wordSet(
  "underripe stale melted beaten chopped diced sliced grated peeled toasted boneless skinless",
);

/** Words that never change what one buys. Not sweet, smoked, dried or ground. */
export const ADJECTIVES = wordSet(`
  ${[...FORMS].join(" ")} fresh freshly ripe firm juicy plump nice best very organic unwaxed large medium
  small big cold chilled warm lukewarm boiling softened pitted runny finely roughly thinly lightly
  slightly thickly coarsely neatly evenly perfectly decent lovely trimmed washed
`);

const ADJECTIVE_PHRASES = new RegExp(
  `\\b(${[
    "(good|best|high|top) quality",
    "(medium|large|small|good) sized?",
    "extra large|free range|room temperature|day old|(ice|fridge) cold",
    "but( not \\w+)?",
    "soft(?= (unsalted |salted )?butter$)",
    "hot(?= (\\w+ )?(stock|broth|milk)$)",
  ].join("|")}) `,
  "g",
);

/** The few names in which one of those words does name another product. */
const SET_PHRASE = new RegExp(
  [
    "^fresh pasta",
    "^fresh (yeast|cheese|chorizo|ham|tuna|anchovy|sardine|turmeric)$",
    "^fresh (white )?bread ?crumb$",
    "^(chopped|diced|peeled) (plum )?tomato$",
    "^toasted (sesame (seed )?oil|rice)",
    "^medium (grain|dry|sherry|curry|oatmeal)",
    "^sliced (chicken|turkey|beef|pork)",
    "^firm (\\w+ )?tofu",
    "^boiling (chicken|fowl|onion|potato|bacon)$",
    "^cold (brew|cut|pressed)",
  ].join("|"),
);

const withoutAdjectives = (words: string[]): string[] =>
  words.filter(
    (word, at) => !ADJECTIVES.has(word) || SET_PHRASE.test(words.slice(at, at + 4).join(" ")),
  );

/**
 * The key under which two names are the same thing: lower-cased, singular and without the
 * adjectives above. Accents, hyphens and spacing do not count, so "Bread crumbs" is "breadcrumb".
 */
export const normName = (name: string): string => {
  const words = nameWords(name);
  // A name of emoji alone must not equal every other such name.
  if (words.length === 0) return foldText(name).replace(/\s/g, "");
  const kept = withoutAdjectives(words.join(" ").replace(ADJECTIVE_PHRASES, "").split(" "));
  return singular((kept.length > 0 ? kept : words).join(""));
};
