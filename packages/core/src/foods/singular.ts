import { wordSet } from "./word-set";

/** Singular already, or another food without the "s". */
const ENDS_IN_S =
  /(molasses|asparagus|hummus|houmous|couscous|citrus|cactus|octopus|hibiscus|lotus|fungus|verjus|cassis|pastis|haggis|calvados|schnapps|brebis|frais|anis|greens|bitters|mints)$/;

const IRREGULAR = new Map([
  ["geese", "goose"],
  ["feet", "foot"],
  ["cacti", "cactus"],
  ["octopi", "octopus"],
  ["fungi", "fungus"],
  ["gateaux", "gateau"],
  ["nopales", "nopal"],
  ["frijoles", "frijol"],
  ["chicharrones", "chicharron"],
]);

const WHOLE_WORDS_IN_E = wordSet("pies ties bries sloes aloes roes maches");

/** The first that fits applies. They look only at endings, so "bayleaves" works like "leaves". */
const ENDINGS: [RegExp, string][] = [
  [/(chill?i|pierogi|perogi|kiwi|roti|chapp?att?i|blini|zucchini|salami|bhaji|idli)es$/, "$1"],
  [
    /(cook|brown|blond|smooth|vegg|hoag|toast|krisp|smart|twink|whoop|potp|porkp|mincep)ies$/,
    "$1ie",
  ],
  [/ies$/, "y"],
  [/(lea|loa|hal|cal)ves$/, "$1f"],
  [/knives$/, "knife"],
  [/(brioche|quiche|ganache|ceviche|cloche|leche|mousse|fougasse|wrasse|baisse)s$/, "$1"],
  [
    /(o|ch|sh|x|ss|tz|asparagus|hummus|couscous|citrus|cactus|octopus|hibiscus|lotus|haggis)es$/,
    "$1",
  ],
  [/s$/, ""],
];

/** The singular of one lower-case word. General libraries give "chilly", "cooky" and "molass". */
export const singular = (word: string): string => {
  const irregular = IRREGULAR.get(word);
  if (irregular) return irregular;
  if (word.length < 3 || !word.endsWith("s") || ENDS_IN_S.test(word)) return word;
  // Most plurals end here, and are spared the rules below.
  if (!word.endsWith("es")) return word.endsWith("ss") ? word : singular(word.slice(0, -1));
  if (WHOLE_WORDS_IN_E.has(word)) return word.slice(0, -1);
  const rule = ENDINGS.find(([ending]) => ending.test(word));
  return rule ? singular(word.replace(...rule)) : word;
};
