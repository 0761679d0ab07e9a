import { LIMITS } from "../schemas";
import { NUMBER_WORD, readNumber } from "../units";
import type { Section } from "./sorted-recipe";

/** Notes are kept with the summary. Clutter, such as a nutrition table, is left out. */
export type Part = Section | "notes" | "clutter";

export type Heading = {
  part: Part;
  /** "Ingredients for the sauce" opens a section and a group at once. */
  group?: string;
  /** What follows the colon, as in "Tools: whisk, bowl". */
  inline?: string;
};

const NEEDED = "(?:what )?you(?:'ll| will)? need";

const PART_NAMES: [Part, string][] = [
  [
    "tools",
    `(?:special |kitchen |recommended )?(?:tools?|equipment|utensils|cookware|supplies|kit)(?: (?:and|&) (?:tools|equipment|utensils))?(?: needed| required| used| ${NEEDED})?`,
  ],
  [
    "ingredients",
    `(?:main |list of )?ingredients?(?: list| needed| required| used| ${NEEDED})?|(?:[^:.,]{1,40} )?${NEEDED}|shopping list|ingr[eé]dient(?:s|es|i)|zutaten`,
  ],
  [
    "steps",
    "(?:cooking |preparation |step[- ]by[- ]step )?(?:steps|method|instructions?|directions?|procedure)(?: of preparation)?|pr[eé]paration|step[- ]by[- ]step|what to do|do this|how[ -]to|how to (?:make|cook|prepare)(?: [^:.]{1,50})?|zubereitung|preparaci[oó]n",
  ],
  [
    "notes",
    "(?:\\p{L}+'s |recipe notes (?:and|&) |top |pro |optional |helpful )?(?:notes?|tips?|variations?|substitutions?|storage|serving suggestions?)(?:, \\p{L}+)*(?:,? (?:and|&) \\p{L}+| for [^:.]{1,30})?|edit|update|(?:cook(?:ing)? )?log|p\\.?s\\.?",
  ],
  [
    "clutter",
    "nutrition(?:al)?(?: facts| info| information| values)?(?: per serving)?|comments|reviews|(?:related|more) recipes|you (?:may|might) also like",
  ],
];

const HEADINGS = PART_NAMES.map(([part, names]): [Part, RegExp] => [
  part,
  new RegExp(
    `^(?:the |recipe )?(?:${names})(?: (for [^:.]{1,40}))?(?: ?\\([^()]{0,60}\\))?(?: ?[:：](.*)|[ .\\u2600-\\u27bf\\ufe0f\\u{1f300}-\\u{1faff}-]*)$`,
    "iu",
  ),
]);

const COUNT = `(\\d{1,3}|${NUMBER_WORD})\\b`;
const ROUGH_COUNT = `(?:about |around |up to )?${COUNT}`;
const HEAD_COUNT = `${COUNT}(?: ?(?:[–-]|to|or) ?\\d{1,3})? (?:\\p{L}+ )?(?:servings?|portions?|people|persons|helpings|adults)\\b(?! (?!as |with |or |if |but |so |and )\\p{L})`;
/** "Makes 2 cups" says nothing of how many it feeds. */
const BULK = "(?:cups?|ml|l|lit(?:re|er)s?|k?g|oz|lbs?|pints?|quarts?|dozen)\\b";
const SERVINGS = [
  `\\b(?:serves|servings?|portions|feeds|yields?|makes):? ?${ROUGH_COUNT}(?![.,/]\\d| ?${BULK})`,
  `\\b${HEAD_COUNT}`,
  `^ingredients \\(?for ${COUNT}`,
  `(?:\\benough |^\\(?|\\()for ${COUNT}(?: ?[–-] ?\\d{1,3})?(?:[.,!)]|$)`,
].map((pattern) => new RegExp(pattern, "iu"));

const STAGE =
  "(?:prep(?:aration)?|cook(?:ing)?|bak(?:e|ing)|rest(?:ing)?|chill(?:ing)?|total|active)";
const CREDIT =
  "(?:author|source|credit|via|from):|(?:recipe )?(?:(?:slightly |loosely )?(?:based on|adapted from)|inspired by|courtesy of|taken from|original(?: recipe|ly)\\b)|recipe (?:by|from)\\b|https?://\\S+$";
const IS_CREDIT = new RegExp(`^\\(?(?:${CREDIT})`, "i");
const FACT = new RegExp(
  `^\\(?(?:${[
    `${STAGE} time\\b`,
    `${STAGE}: ?${ROUGH_COUNT}`,
    `${STAGE} \\d[\\d –-]{0,8}(?:min|h(?:ou)?r)\\w*(?: \\d+ ?min\\w*)?(?:$| ?[|•·]|, (?:plus|${STAGE}))`,
    "oven(?: temp\\w*)?:? \\d",
    "categor(?:y|ies)\\b",
    "(?:the )?recipe(?: \\([^()]*\\))?:?$",
    `(?:(?:no\\.|number) of servings|time|ready in|calories|servings?|serving size|serves|portions|feeds|yields?|makes):? ?${ROUGH_COUNT}`,
    "(?:course|cuisine|difficulty|keywords?|servings|yield):",
    CREDIT,
    `(?:for )?${HEAD_COUNT}`,
  ].join("|")})`,
  "iu",
);

export const readHeading = (text: string): Heading | undefined => {
  const plain = text.replace(/’/g, "'");
  for (const [part, pattern] of HEADINGS) {
    const match = pattern.exec(plain);
    if (!match) continue;
    const [, purpose, rest] = match;
    const group = purpose && !readServings(text) ? `F${purpose.slice(1).trim()}` : undefined;
    return { part, group, inline: rest ? text.slice(-rest.length).trim() : undefined };
  }
  return undefined;
};

/** How many a line says that the recipe serves or makes, or 0. */
export const readYield = (text: string): number => {
  const count = SERVINGS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  return count ? readNumber(count) : 0;
};

export const readServings = (text: string): number | undefined => {
  const servings = readYield(text);
  return servings >= LIMITS.minServings && servings <= LIMITS.maxServings ? servings : undefined;
};

/** A line about the recipe rather than of it: "Serves 4", "Prep time: 10 min". */
export const isFact = (text: string): boolean => text.length <= 120 && FACT.test(text);

/** Where the recipe came from: "Adapted from …". */
export const isCredit = (text: string): boolean => text.length <= 300 && IS_CREDIT.test(text);

/** "Title: …" and "Summary: …", where the text says outright what a line is. */
export const readField = (text: string): ["title" | "summary", string] | undefined => {
  const [, title, summary, value] =
    /^(?:((?:recipe )?(?:title|name)|recipe|dish)|(summary|description)): ?(.+)$/i.exec(text) ?? [];
  return value && (title || summary) ? [title ? "title" : "summary", value] : undefined;
};
