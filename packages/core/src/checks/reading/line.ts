import {
  alternativesOf,
  type CookingPart,
  type Descriptor,
  describeName,
  descriptorNamed,
  type Food,
  findFoods,
  foldText,
  isAnimal,
  isTapWater,
  isUsuallyPacked,
  listedFood,
  playsPart,
  type Risk,
  riskOf,
  roughGrams,
  says,
} from "../../foods";
import { rememberEach } from "../../remember";
import type { Ingredient } from "../../schemas";
import { findUnit } from "../../units";

/** An ingredient, with what the tables know of it. */
export type Line = {
  item: Ingredient;
  food?: Food;
  /** The name, after what the note says of how it comes: "cooked and shredded chicken breasts". */
  described: string;
  descriptors: Descriptor[];
  /** A guess, to reason with. */
  grams?: number;
  /** It needs no cooking: leftover, smoked, tinned. */
  isReady: boolean;
  isWater: boolean;
  /** Only for flesh or egg that is still raw. */
  risk?: Risk;
};

/** "Or leftover turkey" and "to be cooked in batches" say nothing of how a food comes. */
const AFTER_THE_STATE = /\b(?:or|for|to|if|when|once|until)\b/i;

/** Of "chicken or tofu", the chicken. A cut that the tables lack goes by its animal: "pheasant supreme". */
const foodOf = (name: string): Food | undefined => {
  const foods = alternativesOf(name).flatMap((choice) => describeName(choice).food ?? []);
  if (foods.length > 0 || says(name, "meatProduct")) return foods.find(isAnimal) ?? foods[0];
  const named = findFoods(name).at(-1)?.food;
  if (named) return isAnimal(named) ? named : undefined;
  return says(name, "birdCut") ? listedFood("poultry") : undefined;
};

/** A sausage is as risky as what it is made of: "goose sausages" are poultry. */
const riskIn = (food: Food, described: string): Risk | undefined => {
  const risk = riskOf(food);
  if (!risk || risk === "poultry" || food.shelf !== "meat") return risk;
  if (findFoods(described).some((each) => riskOf(each.food) === "poultry")) return "poultry";
  return says(described, "minced") ? "mince" : risk;
};

const gramsOf = (item: Ingredient, food: Food | undefined): number | undefined => {
  const { kind, size = 0 } = findUnit(item.unit) ?? {};
  const isMeasured = item.quantity !== undefined && (kind === "mass" || kind === "volume");
  return (food && roughGrams(food, item)) ?? (isMeasured ? size * (item.quantity ?? 0) : undefined);
};

export const readLine = rememberEach((item: Ingredient): Line => {
  const { name, note = "", unit = "" } = item;
  const isWater = isTapWater(name);
  const food = isWater ? undefined : foodOf(name);
  const described = `${note.split(AFTER_THE_STATE, 1)[0]} ${name}`.trim();
  // Word by word, since "cooked chicken" is one food to the tables.
  const descriptors = foldText(described)
    .split(/[\s,;()]+/)
    .flatMap((word) => descriptorNamed(word) ?? []);
  const isColdCut =
    food?.shelf === "meat" &&
    !food.parents.some((each) => riskOf(each) === riskOf(food)) &&
    (findUnit(unit)?.name === "slice" || says(described, "coldCut"));
  const isReady =
    descriptors.some(
      (each) =>
        each.isImitation || (each.isReady && !(each.isPreserved && playsPart(food, "curedRaw"))),
    ) ||
    says(`${described} ${unit}`, "tinned") ||
    says(described, "readyMade") ||
    isColdCut ||
    (food !== undefined && isAnimal(food) && isUsuallyPacked(food));
  const risk = food && !isReady ? riskIn(food, described) : undefined;
  return { item, food, described, descriptors, grams: gramsOf(item, food), isReady, isWater, risk };
});

export const playing = (lines: readonly Line[], part: CookingPart): Line[] =>
  lines.filter(({ food }) => playsPart(food, part));

export const gramsIn = (lines: readonly Line[]): number =>
  lines.reduce((sum, { grams = 0 }) => sum + grams, 0);

export const isLiquid = ({ food, isWater }: Line): boolean => isWater || playsPart(food, "liquid");
