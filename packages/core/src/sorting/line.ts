import {
  descriptorNamed,
  findFoods,
  findTools,
  foldText,
  isDishPart,
  tagSentence,
  verbNamed,
  wordSet,
} from "../foods";
import type { MarkedLine } from "../markup";
import { findUnit, NUMBER_WORD } from "../units";
import type { Sourced } from "./ledger";
import { isPleasantry, withoutAssent } from "./talk";

/** What a line looks like by itself. Where it stands decides what it is. */
export type Shape =
  /** "200 g rice" */
  | "measured"
  /** "For the sauce:" */
  | "label"
  /** "Fry the onion" */
  | "instruction"
  /** "This keeps for a week in the fridge." */
  | "sentence"
  /** "Salt and pepper", or a title */
  | "phrase";

type PlainLine = MarkedLine &
  Sourced & {
    raw: string;
    /** "Step 2", which only a method says. */
    namesStep: boolean;
    /** "---" */
    isRule: boolean;
    afterBlank: boolean;
  };

export type Line = PlainLine & { shape: Shape };

const AMOUNT_FIRST = /^(?:about |approx\.? |[~(])?[.,]?[\d¼-¾⅐-⅞]/i;
const COUNTS_NO_FOOD =
  /^(?:about )?[\d.]+(?:[–-]\d+)?[ -](?:min(?:ute)?|hour|hr|day|second|ingredient|layer|step|way|comment|review|vote|rating|star|from)s?\b/i;
const NUMBER_IN_WORDS = new RegExp(`^(?:${NUMBER_WORD}|half an?) (\\S+) `, "i");
const TIME_OF_DAY = /^\d{1,2}(?::\d\d)? ?[ap]\.?m\b|^\d{1,2}:\d\d\b/i;
const PURPOSE = /^(?:for (?:the )?|to (?!taste|your ))\p{L}[^,.:\d]*$/iu;
const TO_TASTE = /^to (?:your )?taste/i;
/** What follows a verb and not an adjective: "Brown the beef", but "brown sugar". */
const OBJECT_WORDS = wordSet(`
  a all an each both it in into on onto over some the them together until up with your everything
`);
/** Words that may stand before a step's verb: "In a bowl, whisk…". */
const STEP_OPENERS = wordSet(`
  after afterwards as at before by finally first firstly for from halfway if immediately in inside
  into just lastly meanwhile next now on once over right second then to using when while whilst with
  working you
`);
const LONGEST_LABEL_CHARS = 60;

/** Brackets hold asides, which say nothing of what kind of line this is. */
const withoutAsides = (text: string): string => {
  const strip = (from: string): string => from.replace(/ ?\([^()]*\)/g, "");
  return strip(strip(text)).trim();
};

const wordsOf = (text: string): string[] =>
  withoutAsides(text)
    .toLowerCase()
    .match(/[\p{L}\d][\p{L}\d'’-]*/gu) ?? [];

export const countWords = (text: string): number => wordsOf(text).length;

export const endsSentence = (text: string): boolean =>
  /(?:[.!?…。]["”'’)]{0,2}|[.!?] ?\P{ASCII}{1,8})$/u.test(text.slice(-24));

export const namesFood = (text: string): boolean => findFoods(text).length > 0;

/** "Two large eggs" and "One cup milk", but not "One pot pasta" or "Three cheese pizza". */
const isMeasuredInWords = (text: string): boolean => {
  const next = NUMBER_IN_WORDS.exec(text)?.[1] ?? "";
  const unit = findUnit(next);
  const isUnit = unit !== undefined && findTools(next).length === 0;
  return isUnit || /^\d/.test(next) || descriptorNamed(next.toLowerCase())?.kind === "size";
};

export const isMeasured = (text: string): boolean =>
  (AMOUNT_FIRST.test(text) || isMeasuredInWords(text)) &&
  !COUNTS_NO_FOOD.test(text) &&
  !TIME_OF_DAY.test(text);

export const isChatter = ({ text, shape }: Line): boolean =>
  isPleasantry(text) && (shape !== "instruction" || withoutAssent(text) === text);

export const isShortEnoughToHead = (text: string): boolean =>
  text.length <= LONGEST_LABEL_CHARS && countWords(text) <= 7;

const isVerbAt = (words: string[], index: number): boolean => {
  const word = words[index] ?? "";
  const next = words[index + 1] ?? "";
  // "Slice of bread", "Spray of oil"
  if (next === "of") return false;
  const verb = verbNamed(foldText(word));
  return verb !== undefined && (!verb.isAmbiguous || OBJECT_WORDS.has(next));
};

export const mayOpenStep = (word: string): boolean => STEP_OPENERS.has(word) || isVerbAt([word], 0);

/** "Cream butter and sugar." is a step; "Brown sugar." and "Salt to taste." are not. */
const opensWithFoodVerb = (text: string, [first = "", second = "", ...rest]: string[]): boolean =>
  verbNamed(foldText(first)) !== undefined &&
  (endsSentence(text) || (rest.includes("the") && !/^\S+,|\bfor\b/.test(text))) &&
  !/^(?:|and|or|for|to|of|from|as)$/.test(second) &&
  !findFoods(text).some(({ start, name }) => start === 0 && name.length > first.length);

const opensWithVerb = (text: string): boolean => {
  const words = wordsOf(text);
  const [first = ""] = words;
  // "Salt: a pinch"
  if (/^\p{L}+(?::| [-–—] )/u.test(text) && namesFood(first)) return false;
  if (isVerbAt(words, first.endsWith("ly") ? 1 : 0) || opensWithFoodVerb(text, words)) return true;
  const opened = STEP_OPENERS.has(first) && words.length >= 4 && !TO_TASTE.test(text);
  return opened && words.some((_, index) => isVerbAt(words, index)) && !PURPOSE.test(text);
};

/** The verb may follow a lead-in: "Crust: mix…", "The night before, soak…". */
const givesInstruction = (text: string): boolean => {
  const afterLeadIn =
    /^(?:[^:,]{1,40}:|(?:the|a|an|about|up) [^:,]{1,40},) (.+)/i.exec(text)?.[1] ?? "";
  return (
    opensWithVerb(withoutAssent(text)) ||
    (countWords(afterLeadIn) >= 3 && opensWithVerb(afterLeadIn))
  );
};

const isLabel = ({ text, marker, prominent }: PlainLine): boolean => {
  const words = wordsOf(text);
  if (!isShortEnoughToHead(text)) return false;
  // "Mix the following:" is a step that runs on.
  if (text.endsWith(":")) return !/\b(?:following|these|together)\b/i.test(text);
  if (endsSentence(text)) return false;
  if (prominent) return marker !== "bullet" && !AMOUNT_FIRST.test(text);
  if (/^for the /i.test(text)) return PURPOSE.test(text);
  if (marker) return false;
  const [first = ""] = words;
  return (
    (PURPOSE.test(text) && (words.includes("the") || !namesFood(text))) ||
    (words.length === 1 && isDishPart(first)) ||
    (words.length === 2 && words[1] === "ingredients")
  );
};

const shapeOf = (line: PlainLine): Shape => {
  const { text } = line;
  // "4 sets of folds follow, half an hour apart." counts no food.
  const isSaid = (): boolean => endsSentence(text) && countWords(text) >= 10 && !namesFood(text);
  if (isMeasured(text) && !isSaid()) return "measured";
  if (isLabel(line)) return "label";
  const length = countWords(text);
  const ended = endsSentence(withoutAsides(text));
  if (givesInstruction(text)) {
    // "Top sirloin" and "Stir fry sauce" open with a verb too.
    const named = !ended && length <= 3 && !wordsOf(text).some((word) => OBJECT_WORDS.has(word));
    return named ? "phrase" : "instruction";
  }
  return (ended && length >= 6) || length >= 16 ? "sentence" : "phrase";
};

/** A short phrase that may open the method: "Make dough", "French the lollipops", "Mixing". */
export const soundsLikeAction = (text: string): boolean => {
  const words = wordsOf(text);
  const [first = "", second = ""] = words;
  // "Whisk" and "grill pan" are things.
  const things = [...findTools(text), ...findFoods(text)];
  if (things.some(({ start, end }) => start === 0 && !/^ \p{L}/u.test(text.slice(end))))
    return false;
  return isVerbAt(words, 0) || second === "the" || (words.length === 1 && first.endsWith("ing"));
};

export const describeLine = (plain: PlainLine): Line => ({ ...plain, shape: shapeOf(plain) });

export const isCountedFood = (line: Line | undefined): boolean =>
  line?.shape === "measured" && namesFood(line.text);

/** "20 cm round tin" names a tool and nothing more. */
export const isTool = ({ text, shape }: Line): boolean => {
  if ((shape !== "measured" && shape !== "phrase") || countWords(text) > 8) return false;
  const kinds = tagSentence(text).map(({ kind }) => kind);
  const isOther = kinds.some((kind) => kind === "food" || kind === "heat" || kind === "time");
  return (
    !isOther && (kinds.includes("tool") || findTools(text).length > 0 || kinds.includes("size"))
  );
};

export const isProse = ({ shape }: Line): boolean =>
  shape === "instruction" || shape === "sentence";

export const opensWithFood = (text: string): boolean => namesFood(text.split(" ", 4).join(" "));

export const asLabel = ({ text, sources }: Sourced): Sourced => ({
  text: text.replace(/[ :]{1,3}$/, ""),
  sources,
});
