import { type Amount, convertQuantity, findUnit } from "../../units";
import type { Food } from "../vocabulary";
import { gramsInCup, gramsInOne, gramsInPack, gramsInPiece } from "./weights";

/** Units that count the same thing: a rasher is a slice, and a head of garlic is one garlic. */
const SAME_COUNT = new Map(
  Object.entries({
    rasher: "slice",
    strip: "slice",
    stalk: "stick",
    rib: "stick",
    bundle: "bunch",
    bulb: "",
    head: "",
    ear: "",
    spear: "",
    link: "",
    loaf: "",
  }),
);

/** The one name under which a unit's like are counted. No unit is "". */
export const countedIn = (unit: string | undefined): string => {
  const name = findUnit(unit)?.name ?? unit ?? "";
  return SAME_COUNT.get(name) ?? name;
};

const gramsInUnit = (food: Food, unit: string | undefined): number | undefined => {
  const found = findUnit(unit);
  if (found?.kind === "mass") return found.size;
  const times = (grams: number | undefined, measure: string): number | undefined =>
    grams && grams * (convertQuantity(1, unit, measure) ?? 1);
  if (found?.kind === "volume") return times(gramsInCup(food), "cup");
  if (found?.kind === "length") return times(gramsInPiece(food, "cm"), "cm");
  const counted = countedIn(unit);
  if (counted === "") return gramsInPiece(food, found?.name ?? "") ?? gramsInOne(food);
  return found?.kind === "pack" ? gramsInPack(food) : gramsInPiece(food, counted);
};

/** About what an amount of a food weighs. It is a guess to reason with, and never to show. */
export const roughGrams = (food: Food, { quantity, unit }: Amount): number | undefined => {
  const grams = gramsInUnit(food, unit);
  return quantity === undefined || grams === undefined ? undefined : quantity * grams;
};
