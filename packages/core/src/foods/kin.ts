import type { Description } from "./describe";
import { areOpposed, bearingOf } from "./traits";
import type { Food } from "./vocabulary";

const withKinds = (food: Food): string[] => [food.id, ...food.kinds.flatMap(withKinds)];

/**
 * The `foodKey` of everything that might serve for a need, nearest first: itself, its general name,
 * its kinds, then what it can be had from. Direction matters: eggs give yolks, and not the reverse.
 */
export const kinKeys = ({ foodKey, food }: Description): Set<string> => {
  if (!food) return new Set(foodKey ? [foodKey] : []);
  return new Set([
    food.id,
    ...food.usualFor.map(({ id }) => id),
    ...[...food.kinds, ...food.wholes].flatMap(withKinds),
  ]);
};

/** Whether the words around two kindred foods still let one serve for the other. */
export const traitsAllow = (need: Description, have: Description): boolean => {
  const isMet = (trait: string): boolean =>
    have.traits.includes(trait) || ["mild", "homemade"].includes(bearingOf(trait, need.food));
  const isHarmless = (trait: string): boolean =>
    need.traits.includes(trait) || ["mild", "narrowing"].includes(bearingOf(trait, have.food));
  return (
    need.traits.every(isMet) &&
    have.traits.every(isHarmless) &&
    !areOpposed(need.traits, have.traits)
  );
};
