import { findFoods, isTapWater, type Mention, wordsOf } from "../foods";
import { findMeasures } from "../units";
import { MADE_THINGS, OBJECT_WORDS, STEP_VERBS, VERBS_THAT_NAME_FOOD } from "./cooking-words";

/** A food that a step needs the cook to have. */
export type FoodUse = Mention & {
  /** It is only put on top or beside at the end, or is offered as a choice. */
  isExtra: boolean;
  /** "2 tbsp soft butter", where the step gives an amount. */
  measured?: string;
};

/** How far around a food its sentence is read. This keeps a step's cost linear. */
const CONTEXT_CHARS = 160;
const SENTENCE_BREAK = /[.!?;] |\n/;

const ONLY_SPOKEN_OF =
  /\b(?:like|resembles?|resembling|(?:size|consistency|texture|colou?r|thickness|shape) of|such as|e\.g|instead of|than|without|no|not|or|into|forms?|makes?|making)(?: [\p{L}-]+){0,3},? $/iu;
const DESCRIBES_ANOTHER =
  /^(?:-(?:size|like|free|style|colou?r|shape|lined)| (?:sized?|colou?r(?:ed)?|shaped?|mixture|mix|pan|tin|tray|dish|bowl|knife|spoon|cutter|board|bags?|sheet|container|setting|flavou?r)\b)/i;
const OFFERED =
  /\b(?:serv(?:e|ed|ing)|garnish\w*|enjoy|eat|top(?:ped)? with|decorate|pairs?|goes well|alongside|optional(?:ly)?|if (?:you|desired|using|needed|necessary|too|it|the)|as (?:desired|needed)|favou?rite|of (?:your )?choice|you (?:can|could|may|might)|feel free|I|we|substitute|swap|leftovers?|store|notes?|tips?)\b/i;
const TIME_OR_HEAT = /^ ?(?:min|hour|hr|sec|deg|°|[cf]\b|more|times?\b|cm\b|inch|mm\b)/i;

const sentenceAround = (text: string, { start, end }: Mention): [string, string] => [
  text
    .slice(Math.max(0, start - CONTEXT_CHARS), start)
    .split(SENTENCE_BREAK)
    .at(-1) ?? "",
  text.slice(end, end + CONTEXT_CHARS).split(SENTENCE_BREAK)[0] ?? "",
];

/** "Cream the butter" needs no cream, though "butter the tin" does need butter. */
const isVerb = (name: string, before: string, after: string): boolean => {
  const word = name.toLowerCase();
  if (/^(?:butter|flour|oil|salt)$/.test(word)) return false;
  const standsAsVerb = /(?:^|[,:]|\b(?:and|then|to|\w+ly)) ?$/i.test(before);
  const next = after.trim().split(" ")[0]?.toLowerCase() ?? "";
  const canBeVerb = STEP_VERBS.has(word) || VERBS_THAT_NAME_FOOD.has(word);
  return (
    standsAsVerb &&
    (canBeVerb ? before === "" || next !== "" : /^(?:the|them|it)$/.test(next)) &&
    (before === "" || OBJECT_WORDS.has(next) || STEP_VERBS.has(word) || word === "toast")
  );
};

const amountBefore = (before: string): string | undefined => {
  const measure = findMeasures(before).at(-1);
  if (!measure) return undefined;
  const between = before.slice(measure.index + measure.text.length);
  const isOwn = /^\)?(?: of)?(?: (?!(?:and|with|in|to|on|the|until) )[\p{L}-]+){0,2} $/u.test(
    between,
  );
  return isOwn && !TIME_OR_HEAT.test(between)
    ? `${measure.text}${between.replace(")", "")}`
    : undefined;
};

/** The foods that a step calls for, as against those it makes, compares with or uses as verbs. */
export const findFoodUses = (text: string): FoodUse[] =>
  findFoods(text).flatMap((mention) => {
    const { name } = mention;
    const [before, after] = sentenceAround(text, mention);
    const amount = amountBefore(before);
    const isMade = MADE_THINGS.has(wordsOf(name).join(" "));
    const onlyNamed = ONLY_SPOKEN_OF.test(before) || DESCRIBES_ANOTHER.test(after);
    if (isTapWater(name) || isMade || onlyNamed || isVerb(name, before, after)) return [];
    const isExtra = OFFERED.test(`${before} ${after}`) || /\([^)]*$/.test(before);
    return [{ ...mention, isExtra, measured: amount && amount + name }];
  });
