import { findFoods, findTools, listedFood, wordSet, wordsOf } from "../../foods";
import { isFoodGroup } from "../../foods/listing";
import { headsLack } from "./lack";

/** What the headings above an item say about it. */
export type Setting = {
  lacking?: boolean;
  areTools?: boolean;
  keptAs?: "frozen" | "tinned" | "dried";
  /** A heading that is itself a food, as "Vinegars" is. */
  food?: string;
};

const PLACES = wordSet(`
  fridge refrigerator freezer pantry larder cupboard cabinet shelf drawer kitchen counter countertop
  worktop basement cellar garage crisper storeroom storecupboard inventory list stocktake
`);
const TOOL_GROUPS = wordSet(
  "tool equipment utensil appliance cookware bakeware gadget kitchenware kit gear",
);
/** These name a place only beside a group: a spice rack is one, and a rack is a tool. */
const HOLDERS = wordSet("rack bin box basket bowl door store aisle section");
const STATES = wordSet("frozen fresh dry dried chilled tin tinned can canned jar jarred");
const SMALL_WORDS = wordSet(`
  my our the in on at of a and to as for what whats is we i weve ive have got still already current
  currently here top bottom middle upper lower left right big small chest main second other misc
  miscellaneous etc stuff thing item good product supply content stock hand home house this week
  update updated last non cooking
`);
const LIST_VERBS = wordSet(`
  buy rebuy get order need needed out run ran running low use used up soon first shopping gone
  finished empty missing expired bought restock thrown threw away dont not available
`);
const DATE_WORD =
  /^(?:\d|(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]{0,6}$|[a-z]{3,6}day$)/;

const isHeadingWord = (word: string): boolean =>
  [PLACES, TOOL_GROUPS, HOLDERS, STATES, SMALL_WORDS, LIST_VERBS].some((words) =>
    words.has(word),
  ) || isFoodGroup(word);

/**
 * How surely its words alone make a line a heading. "Fridge door" and "To buy" can be nothing else,
 * while "Fish" and "Frozen veg" are also things to have.
 */
export const headingWords = (text: string): "place" | "group" | "maybe" | undefined => {
  const all = wordsOf(text);
  const words = all.filter((word) => isHeadingWord(word) || !DATE_WORD.test(word));
  const isPlace = words.some((word) => PLACES.has(word) || TOOL_GROUPS.has(word));
  if (words.length === 0 || /^\d/.test(text) || (words.length > 1 && listedFood(text)))
    return undefined;
  if (words.every(isHeadingWord)) {
    if (isPlace || headsLack(text) !== undefined) return "place";
    if (words.length < all.length) return undefined;
    const isState = words.some((word) => STATES.has(word)) && words.some(isFoodGroup);
    const isThing =
      !text.includes("&") && (findFoods(text).length > 0 || findTools(text).length > 0);
    if (!isThing && !isState) return "group";
    return words.some((word) => isFoodGroup(word) || STATES.has(word)) ? "maybe" : undefined;
  }
  // "Dairy & eggs"
  const halves = text.split(/ (?:and|&) /i);
  if (halves.length === 2 && halves.some((half) => headingWords(half) === "group")) return "group";
  // "Sam's pantry", but not "kitchen roll" or "fridge magnet".
  const endsInPlace = PLACES.has(words.at(-1) ?? "") && words.length <= 4;
  return endsInPlace && findFoods(text).length === 0 && !/[,:]/.test(text) ? "place" : undefined;
};

const KEPT_AS: [RegExp, Setting["keptAs"]][] = [
  [/\bfresh\b|\bfridge\b/i, undefined],
  [/\b(?:freezer|frozen)\b/i, "frozen"],
  [/\b(?:tin|can)(?:s|ned)\b/i, "tinned"],
  [/\bdried\b|\brack\b|^spices$/i, "dried"],
];

export const settingOf = (heading: string): Setting => {
  const words = wordsOf(heading);
  const lacking = headsLack(heading);
  const kept = KEPT_AS.find(([pattern]) => pattern.test(heading));
  return {
    ...(lacking !== undefined && { lacking }),
    ...(kept && { keptAs: kept[1] }),
    ...(words.some((word) => TOOL_GROUPS.has(word)) && { areTools: true }),
    food: listedFood(heading) && !isFoodGroup(words.join("")) ? heading : undefined,
  };
};
