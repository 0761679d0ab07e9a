// Which words beside a food's name say how it is bought, and not what the cook does to it.
import { isAnimal } from "../attributes";
import { describeName, isOnlyTraits, listedFood } from "../describe";
import { descriptorNamed, PHRASES, tagSentence, tagsOf } from "../language";
import { isUsuallyPacked } from "../shopping";
import type { Shelf } from "../tables";
import { anyOf } from "../word-set";

/** These are fresh unless a tin or jar is named. */
const FRESH_SHELVES: (Shelf | undefined)[] = ["fruit", "vegetable", "leaf", "seafood"];

const endingIn = (names: string): RegExp => new RegExp(`${anyOf(names)}$`, "i");

/** Bought whole, however they are ground at home. */
const SOLD_WHOLE = endingIn("seeds?, corns?");
/** Sold tinned, so only the dried are soaked. */
const SOLD_WET = endingIn("beans?, chickpeas?");
const EATEN_RAW = /^(?:sashimi|sushi)[ -]grade$/i;
const FREE_FROM = /\b(?:gluten|dairy|lactose|sugar|alcohol)[ -]free\b/i;
/** What no cook can put back once the shop has taken it away. */
const UNCUT =
  /^(?:whole|raw|live)$|\b(?:bone[ -]in|on the bone|(?:skin|shell|head|rind)s?[ -]on|(?:one|a single) (?:piece|joint))\b/i;
const CHOPPED_IN_A_TIN = new RegExp(`^(?:chopped|diced) ${PHRASES.TINNED_PREPARED}$`, "i");

/** What a tin or a jar makes of a food: tinned pears, dried thyme. Tuna is tinned anyway. */
export const packedState = (name: string, pack: "tinned" | "jarred"): string | undefined => {
  const food = listedFood(name.replace(/^whole /i, ""));
  if (!food || isUsuallyPacked(food)) return undefined;
  if (food.shelf === "herb") return "dried";
  return FRESH_SHELVES.includes(food.shelf) && food.wholes.length === 0 ? pack : undefined;
};

export const isSoldChopped = (name: string): boolean => CHOPPED_IN_A_TIN.test(name);

const soldState = (remark: string): string | undefined =>
  tagsOf(tagSentence(remark), "descriptor").find(
    ({ descriptor }) =>
      (descriptor.isPreserved || descriptor.isImitation) && !isPack(descriptor.word),
  )?.text ?? FREE_FROM.exec(remark)?.[0];

const isPack = (word: string): boolean => word === "canned" || word === "jarred";

/** The state that a remark asks for at the shop: "dried" for figs, "bone-in" for chicken. */
export const stateBought = (remark: string, name: string): string | undefined => {
  const { food } = describeName(name);
  const { word } = descriptorNamed(remark.toLowerCase()) ?? {};
  const state = word === "ground" ? remark : soldState(remark);
  if (state) return SOLD_WHOLE.test(name) ? undefined : state;
  if (!food) return undefined;
  if (word === "minced" && food.shelf === "meat") return remark;
  const uncut = isAnimal(food) ? UNCUT.exec(remark)?.[0] : undefined;
  if (uncut)
    return /piece|joint/i.test(uncut) ? "whole" : uncut.replace(/^on the bone$/i, "bone-in");
  if (food !== listedFood(name)) return undefined;
  if (/^soaked/i.test(remark) && food.shelf === "pulse" && SOLD_WET.test(name)) return "dried";
  return EATEN_RAW.test(remark) && isUsuallyPacked(food) ? "fresh" : undefined;
};

/** Nuts are toasted at home, and sesame oil is not. */
export const isPreparedAtHome = (remark: string, name: string): boolean =>
  /ed$/i.test(remark) && isOnlyTraits(remark) && !/ oil$/i.test(name);
