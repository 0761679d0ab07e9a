import { type Description, describeName } from "./describe";
import { areOpposed, bearingOf } from "./traits";
import type { Food } from "./vocabulary";

/** How something in the kitchen stands to what is needed: another name, one kind, or its whole. */
export type Kinship = "same" | "kind" | "whole";

const addKinds = (kin: Map<string, Kinship>, food: Food, kinship: Kinship): void => {
  if (!kin.has(food.id)) kin.set(food.id, kinship);
  for (const kind of food.kinds) addKinds(kin, kind, kinship === "whole" ? "whole" : "kind");
};

/** The `foodKey` of everything that might serve for a need, nearest first. */
export const kinKeys = ({ foodKey, food }: Description): Map<string, Kinship> => {
  const kin = new Map<string, Kinship>(foodKey ? [[foodKey, "same"]] : []);
  if (!food) return kin;
  for (const general of food.usualFor) kin.set(general.id, "same");
  addKinds(kin, food, "same");
  for (const whole of food.wholes) addKinds(kin, whole, "whole");
  return kin;
};

/** Whether the words around two kindred foods still let one serve for the other. */
export const traitsAllow = (need: Description, have: Description): boolean => {
  const isMet = (trait: string): boolean =>
    have.traits.includes(trait) || /mild|homemade/.test(bearingOf(trait, need.food));
  const isHarmless = (trait: string): boolean =>
    need.traits.includes(trait) || /mild|narrowing/.test(bearingOf(trait, have.food));
  return (
    need.traits.every(isMet) &&
    have.traits.every(isHarmless) &&
    !areOpposed(need.traits, have.traits)
  );
};

/** Whether `have` might serve for `need`. Direction matters: eggs give yolks, not the reverse. */
export const kinship = (need: string, have: string): Kinship | undefined => {
  const [needed, had] = [describeName(need), describeName(have)];
  return traitsAllow(needed, had) ? kinKeys(needed).get(had.foodKey) : undefined;
};
