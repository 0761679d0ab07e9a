import { findFoods, findTools } from "../foods";
import {
  COMPONENT_WORDS,
  OBJECT_WORDS,
  STEP_OPENERS,
  STEP_VERBS,
  VERBS_THAT_NAME_FOOD,
} from "./cooking-words";
import type { PlainLine } from "./markup";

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

export type Line = PlainLine & { shape: Shape; afterBlank: boolean };

const AMOUNT_FIRST = /^(?:about |approx\.? |[~(])?[.,]?[\d¼-¾⅐-⅞]/i;
const COUNTS_NO_FOOD =
  /^(?:about )?[\d.]+(?:[–-]\d+)?[ -](?:min(?:ute)?|hour|hr|day|second|ingredient|layer|step|way|comment|review|vote|rating|star|from)s?\b/i;
const AMOUNT_IN_WORDS =
  /^(?:one|two|three|four|five|six|eight|ten|twelve|half an?) (?:\d|(?:cup|tablespoon|teaspoon|pound|ounce|can|clove|stick|large|medium|small)s? )/i;
const TIME_OF_DAY = /^\d{1,2}(?::\d\d)? ?[ap]\.?m\b|^\d{1,2}:\d\d\b/i;
const PURPOSE = /^(?:for (?:the )?|to (?!taste|your ))\p{L}[^,.:\d]*$/iu;
const TO_TASTE = /^to (?:your )?taste/i;
const ASSISTANT =
  /^(?:(?:sure|certainly|absolutely|of course|great (?:choice|idea))[,.!]|let me know|would you like|do you want|feel free to (?:ask|reach|let)|i['’]d be (?:happy|glad))/i;
const PLEASANTRY =
  /^(?:ok(?:ay)?[,.!]|here(?:['’]s| is| are| you go)\b|(?:i )?hope (?:you|this|that)|happy (?:cooking|baking)|bon app[eé]tit)/i;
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

export const isMeasured = (text: string): boolean =>
  (AMOUNT_FIRST.test(text) || AMOUNT_IN_WORDS.test(text)) &&
  !COUNTS_NO_FOOD.test(text) &&
  !TIME_OF_DAY.test(text);

/** A chat model talking to its user, which no recipe does. */
export const isAssistantTalk = (text: string): boolean => ASSISTANT.test(text);

export const isChatter = (text: string): boolean => isAssistantTalk(text) || PLEASANTRY.test(text);

export const isShortEnoughToHead = (text: string): boolean =>
  text.length <= LONGEST_LABEL_CHARS && countWords(text) <= 7;

const isVerbAt = (words: string[], index: number): boolean => {
  const word = words[index] ?? "";
  const next = words[index + 1] ?? "";
  // "Slice of bread", "Spray of oil"
  if (next === "of") return false;
  return STEP_VERBS.has(word) || (VERBS_THAT_NAME_FOOD.has(word) && OBJECT_WORDS.has(next));
};

/** "Cream butter and sugar." is a step; "Brown sugar." and "Salt to taste." are not. */
const opensWithFoodVerb = (text: string, [first = "", second = "", ...rest]: string[]): boolean =>
  VERBS_THAT_NAME_FOOD.has(first) &&
  (endsSentence(text) || (rest.includes("the") && !/^\S+,|\bfor\b/.test(text))) &&
  !/^(?:|and|or|for|to|of|from|as)$/.test(second) &&
  !findFoods(text).some(({ start, name }) => start === 0 && name.length > first.length);

const opensWithVerb = (text: string): boolean => {
  const words = wordsOf(text);
  const [first = ""] = words;
  if (isVerbAt(words, first.endsWith("ly") ? 1 : 0) || opensWithFoodVerb(text, words)) return true;
  const opened = STEP_OPENERS.has(first) && words.length >= 4 && !TO_TASTE.test(text);
  return opened && words.some((_, index) => isVerbAt(words, index)) && !PURPOSE.test(text);
};

/** The verb may follow a lead-in: "Crust: mix…", "The night before, soak…". */
const givesInstruction = (text: string): boolean => {
  const afterLeadIn =
    /^(?:[^:,]{1,40}:|(?:the|a|an|about|up) [^:,]{1,40},) (.+)/i.exec(text)?.[1] ?? "";
  return opensWithVerb(text) || (countWords(afterLeadIn) >= 3 && opensWithVerb(afterLeadIn));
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
    (words.length === 1 && COMPONENT_WORDS.has(first)) ||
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

export const describeLine = (plain: PlainLine, afterBlank: boolean): Line => ({
  ...plain,
  afterBlank,
  shape: shapeOf(plain),
});

export const isProse = ({ shape }: Line): boolean =>
  shape === "instruction" || shape === "sentence";

export const labelText = ({ text }: Line): string => text.replace(/[ :]{1,3}$/, "");
