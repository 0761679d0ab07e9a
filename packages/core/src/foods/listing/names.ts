import { isRaw } from "../alternatives";
import { describeName, guessKind, isOnlyTraits, listedFood } from "../describe";
import { wordSet } from "../word-set";
import { isPlural, wordsOf } from "../words";

/** Whole groups of food, by which lists are headed. */
const GROUPS = wordSet(`
  dairy produce veg vegetable veggie salad fruit meat poultry fish seafood herb spice seasoning
  condiment sauce grain carb starch pulse legume baking bakery drink beverage booze alcohol snack
  treat staple basic essential protein leftover deli grocery food ingredient breakfast perishable
`);
/** These come in flavours, and stay themselves: peach tea is tea. */
const FLAVOURED = wordSet(`
  tea soup jam jelly yogurt yoghurt juice syrup cordial squash sauce stock stockcube broth oil vinegar
  crisp icecream milk flour extract paste chutney
`);
/** Food is sold or served in these, and called after them. */
const VESSELS = wordSet("bowl pot cup platter");
/** One thing each, though both halves are things too. */
const PAIRS = wordSet(`
  macandcheese macaroniandcheese fishandchip riceandpea ginandtonic porkandbean potandpan
  saltandvinegar sweetandsour cheeseandonion steakandkidney fruitandnut cookyandcream cookieandcream
`);

export const isFoodGroup = (word: string): boolean => GROUPS.has(word);

export const opensWithPair = (name: string): boolean =>
  PAIRS.has(wordsOf(name).slice(0, 3).join(""));

/** "Acai bowls" are food, where a salad bowl is a listed tool and a glass bowl names none. */
export const isFoodInVessel = (name: string): boolean => {
  const words = wordsOf(name);
  const contents = words.slice(0, -1).join(" ");
  return (
    VESSELS.has(words.at(-1) ?? "") &&
    !listedFood(name) &&
    describeName(contents).food !== undefined &&
    guessKind(contents) === "ingredient"
  );
};

const isFlavourOf = (kind: string, thing: string): boolean =>
  FLAVOURED.has(wordsOf(thing).join("")) && isRaw(kind) && listedFood(kind) !== undefined;

const isDairy = (name: string): boolean => listedFood(name)?.shelf === "dairy";

/**
 * Whether "thing, kind" is one name, as an index would put it: "flour, rice" or "tea, peach". Dairy
 * foods stand side by side in most lists, so "milk, butter" is no buttermilk.
 */
export const isKindOf = (kind: string, thing: string): boolean =>
  !isPlural(kind) &&
  ![kind, thing].every(isDairy) &&
  (listedFood(`${kind} ${thing}`) !== undefined || isFlavourOf(kind, thing));

/**
 * What a name means under a heading that is a food: under "Vinegars", "rice" is rice vinegar, and
 * under "Chicken", "thighs" are chicken thighs. Undefined where it has nothing to do with the heading.
 */
export const nameUnder = (heading: string, name: string): string | undefined => {
  const general = listedFood(heading);
  const own = listedFood(name);
  if (!general) return undefined;
  if (own && (own === listedFood(`${name} ${heading}`) || own.parents.includes(general)))
    return name;
  const thing = heading.toLowerCase();
  if (isKindOf(name, heading)) return `${name} ${thing}`;
  const asPart = `${thing} ${name}`;
  if (listedFood(asPart) || (!own && describeName(asPart).food === general)) return asPart;
  return !own && isOnlyTraits(name) ? `${name} ${thing}` : undefined;
};
