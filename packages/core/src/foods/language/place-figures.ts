import { findUnit } from "../../units";
import { wordsOf } from "../words";
import { PORTIONED, SERVING_WARE, SHAPED, VESSELS } from "./tables/nouns";
import { CONJUNCTIONS, DETERMINERS, PREPOSITIONS } from "./tables/small-words";
import {
  type AmountTag,
  does,
  type FoodTag,
  isThing,
  isWord,
  isWordIn,
  type NumberTag,
  type Tag,
  tagsAfter,
  tagsBefore,
} from "./tags";

/** A number with its surroundings. */
type Setting = {
  figure: NumberTag;
  /** Its clause before it, nearest first. */
  before: Tag[];
  /** Its sentence before it, nearest first. */
  earlier: Tag[];
  /** Its clause after it, past any twin in other units: the " milk" of "1 cup (240 ml) milk". */
  after: Tag[];
  /** The words that say what it counts: "large eggs", "of the sugar". */
  phrase: Tag[];
  /** The last of those. */
  noun: string;
  food?: FoodTag;
  unitKind?: string;
};

const nounOf = (tag: Tag | undefined): string => wordsOf(tag?.text ?? "").at(-1) ?? "";

const MOST_PHRASE_TAGS = 6;

const phraseIn = (after: Tag[]): Tag[] => {
  const start = after.findIndex((tag) => !isWord(tag, "of", "each") && !isWordIn(tag, DETERMINERS));
  const tags = start < 0 ? [] : after.slice(start, start + MOST_PHRASE_TAGS);
  const end = tags.findIndex(
    (tag, at) =>
      (tag.kind === "verb" && tag.form === "base") ||
      ["number", "time", "heat"].includes(tag.kind) ||
      [PREPOSITIONS, CONJUNCTIONS, DETERMINERS].some((words) => isWordIn(tag, words)) ||
      (tag.kind === "descriptor" && isThing(tags[at - 1])),
  );
  return end < 0 ? tags : tags.slice(0, end);
};

/** "400g/14oz", "1 cup (240 ml)" and "1 lb 4 oz" measure one thing. */
const areTwins = (one: Tag | undefined, other: Tag | undefined): boolean =>
  one !== undefined &&
  other !== undefined &&
  "quantity" in one &&
  "quantity" in other &&
  findUnit(other.unit)?.size !== undefined &&
  one.unit !== undefined &&
  other.start - one.end <= 3 &&
  one.sentence === other.sentence;

const settingOf = (tags: Tag[], at: number, figure: NumberTag): Setting => {
  const first = areTwins(tags[at - 1], figure) ? at - 1 : at;
  const last = areTwins(figure, tags[at + 1]) ? at + 1 : at;
  const later = tagsAfter(tags, last, "sentence");
  // A closing bracket ends a clause, and a twin's bracket must not.
  const clause = first === last ? figure.clause : later[0]?.clause;
  const after = later.filter((tag) => tag.clause === clause);
  const phrase = phraseIn(after);
  return {
    figure,
    before: tagsBefore(tags, first, "clause"),
    earlier: tagsBefore(tags, first, "sentence"),
    after,
    phrase,
    noun: nounOf(phrase.at(-1)),
    food: phrase.find((tag) => tag.kind === "food"),
    unitKind: findUnit(figure.unit)?.kind,
  };
};

const isMeasured = ({ unitKind }: Setting): boolean => unitKind === "mass" || unitKind === "volume";

const isArticle = (tag: Tag | undefined): boolean =>
  /^(?:an?|one|each)$/i.test(tag?.text ?? "") && tag?.kind !== "amount";

const namesAVessel = ({ phrase, after }: Setting): boolean =>
  !isWord(after[0], "of") && phrase.some((tag) => tag.kind === "tool" || VESSELS.has(nounOf(tag)));

/** "Half the flour", "⅓ of the cream" and "a quarter of it" hold for any servings. */
const isShare = ({ figure, after }: Setting): boolean =>
  !figure.unit &&
  figure.quantity < 1 &&
  (/\bof$/i.test(figure.text) || isWord(after[0], "of", "the", "your"));

/** "The size of a walnut" and "like a pancake" use neither. */
const isLikeness = ({ before }: Setting): boolean =>
  before.slice(0, 2).some((tag) => /^(?:size|like|as|resembles?|thickness)$/i.test(tag.text));

const countsAYield = ({ figure, noun, before, unitKind }: Setting): boolean => {
  const counted =
    unitKind === "piece" || unitKind === "pack" ? wordsOf(figure.unit ?? "")[0] : noun;
  if (figure.isImplied || figure.quantity < 2 || findUnit(figure.unit)?.size) return false;
  const verb = before.find((tag) => tag.kind === "verb" && tag.form !== "past");
  if (SERVING_WARE.has(counted ?? "")) return does(verb, "portions") || does(verb, "adds");
  return SHAPED.has(counted ?? "") && (does(verb, "shapes") || does(verb, "makes"));
};

/** "Season each steak with ½ tsp salt", but not "½ tsp each of salt and pepper" or "on each side". */
const isForEachPiece = ({ after, before, earlier }: Setting): boolean => {
  const around = [
    ...earlier.filter((tag) => before.includes(tag) || opensWithFor(earlier)).reverse(),
    ...after,
  ];
  return around.some((tag, at) => {
    const next = around[at + 1];
    if (isWord(tag, "per", "apiece")) return !/^sides?$/i.test(next?.text ?? "");
    if (isWord(tag, "time")) return isWord(around[at - 2], "at");
    if (!isWord(tag, "each", "every") || /^(?:side|time|addition)$/i.test(next?.text ?? ""))
      return false;
    return tag !== after[0] || next === undefined;
  });
};

const opensWithFor = (earlier: Tag[]): boolean =>
  isWord(earlier.at(-1), "for", "on", "in", "onto", "into", "to", "with") &&
  isWord(earlier.at(-2), "each");

/** "Ladle ¼ cup of batter into the pan" makes one pancake of many. */
const isOneScoop = ({ figure, noun, before, after }: Setting): boolean => {
  const isKeptBack = before.some((tag) => does(tag, "removes") || does(tag, "mixes"));
  const isSpooned = /ful|ladle|scoop|dollop/i.test(figure.unit ?? "") && figure.isImplied;
  return (
    isSpooned || (PORTIONED.has(noun) && !isKeptBack && !after.some((tag) => does(tag, "mixes")))
  );
};

type Reading = "size" | "number" | AmountTag["role"];

/** The first rule that fits says what a number is. One that no rule fits is a total. */
const RULES: [name: string, reading: Reading, fits: (setting: Setting) => boolean][] = [
  ["a length", "size", ({ unitKind }) => unitKind === "length"],
  [
    "a side of a tin: 9 x 13",
    "size",
    ({ figure, before, after }) =>
      !figure.unit &&
      [before[0], after[0]].some(
        (tag) =>
          /^(?:x\d*|by)$/i.test(tag?.text ?? "") &&
          (after[1]?.kind === "number" || before[1]?.kind === "size"),
      ),
  ],
  ["how many the dish makes", "yield", countsAYield],
  [
    "a vessel's size: a 2 litre dish",
    "size",
    (setting) => isMeasured(setting) && namesAVessel(setting),
  ],
  [
    "one thing's weight: a 2 kg chicken, 60 g balls",
    "size",
    (setting) =>
      isMeasured(setting) &&
      !setting.figure.isImplied &&
      (isArticle(setting.before[0]) ||
        (/\d-[a-z]/i.test(setting.figure.text) && setting.phrase.length > 0) ||
        (isWord(setting.before[0], "into") && SHAPED.has(setting.noun)) ||
        findUnit(setting.phrase[0]?.text)?.kind === "pack"),
  ],
  [
    "a pack's size after it: 2 tins (400 g each)",
    "size",
    (setting) =>
      isMeasured(setting) &&
      setting.before.length === 0 &&
      isWord(setting.after[0], "each") &&
      setting.after.length === 1,
  ],
  ["a share of what is listed", "number", isShare],
  ["a likeness", "number", isLikeness],
  [
    "what a thing is cut into",
    "number",
    ({ before, figure }) =>
      isWord(before[0], "into", "in") &&
      before.some((tag) => does(tag, "cuts") || does(tag, "shapes")) &&
      findUnit(figure.unit)?.size === undefined,
  ],
  [
    "a count of no food: 3 times",
    "number",
    ({ figure, food, phrase }) =>
      !figure.unit && (!food || (figure.isImplied && phrase.at(-1) !== food)),
  ],
  [
    "a pack or piece of nothing: a jar",
    "number",
    (setting) => !isMeasured(setting) && !setting.food,
  ],
  [
    "a cup to mix in",
    "number",
    ({ figure, after, phrase }) =>
      figure.isImplied &&
      figure.quantity === 1 &&
      figure.unit !== undefined &&
      !isWord(after[0], "of") &&
      phrase.every((tag) => tag.kind !== "food"),
  ],
  ["for each piece", "each", isForEachPiece],
  ["one scoop of many", "each", isOneScoop],
];

const asWord = ({ text, start, end, sentence, clause }: Tag): Tag => {
  const word = text.toLowerCase();
  return { kind: "word", word, lemma: word, text, start, end, sentence, clause };
};

/** Tells amounts of food from sizes and other numbers. */
export const placeFigures = (placed: Tag[]): Tag[] => {
  const tags = [...placed];
  placed.forEach((figure, at) => {
    if (figure.kind !== "number") return;
    const setting = settingOf(tags, at, figure);
    const reading = RULES.find(([, , fits]) => fits(setting))?.[1] ?? "total";
    if (reading === "size") tags[at] = { ...figure, kind: "size" };
    else if (reading !== "number")
      tags[at] = { ...figure, kind: "amount", role: reading, of: setting.food };
    else if (/^an?$/i.test(figure.text)) tags[at] = asWord(figure);
  });
  return tags;
};
