import { type Base, groundworkOf, namesOwnFood } from "../bases";
import {
  describeName,
  isCarrier,
  isStaple,
  isTapWater,
  kinKeys,
  lineageOf,
  workOf,
} from "../foods";
import { isSameFood, type Provision, provisionNamed } from "./provisions";

/** Any oil, sugar or stock in the cupboard does for the base's. */
const isLikeStaple = (name: string, { food }: Provision): boolean => {
  const needed = describeName(name).food;
  if (!food || !needed || !isStaple(food)) return false;
  return lineageOf(food).some((kind) => lineageOf(needed).includes(kind));
};

export const supplyOf = (name: string, provisions: readonly Provision[]): Provision | undefined => {
  const kin = kinKeys(describeName(name));
  return (
    provisions.find(({ foodKey }) => kin.has(foodKey)) ??
    provisions.find((provision) => isLikeStaple(name, provision))
  );
};

/** What the cook lacks of a base's groundwork. */
export const lacksFor = (base: Base, provisions: readonly Provision[]): string[] =>
  groundworkOf(base).filter((name) => !isTapWater(name) && !supplyOf(name, provisions));

/** Whether a dish's food takes the place of this one: basmati, where the base has pudding rice. */
export const takesPlaceOf = (food: Provision, name: string): boolean =>
  isSameFood(food.name, name) ||
  provisionNamed(name).roles.some((role) => isCarrier(role) && food.roles.includes(role));

/** The same, or it does the same work: coconut milk, where the base has tomatoes. */
export const doesWorkOf = (one: Provision, name: string): boolean => {
  const [own, other] = [one.food, describeName(name).food].map((food) => food && workOf(food));
  return takesPlaceOf(one, name) || (own !== undefined && own === other);
};

/** A title's tomato is the base's tinned tomatoes, and its lemon the lemon juice. */
export const isMadeInto = (one: Provision, name: string): boolean => {
  const { food } = describeName(name);
  return !!food && workOf(food) !== undefined && namesOwnFood({ own: [one.name] }, name);
};

/** A base's food by the cook's name for it. Chicken stock cubes give chicken stock, and are not listed beside it. */
export const nameAtHome = (name: string, provisions: readonly Provision[]): string => {
  const [needed, owned] = [describeName(name).food, supplyOf(name, provisions)];
  const alike = needed
    ? [needed, ...[needed, ...needed.parents].flatMap(({ kinds }) => kinds)]
    : [];
  const product = alike.find(({ wholes }) => owned?.food && wholes.includes(owned.food));
  return product?.names[0] ?? (owned?.traits.length === 0 ? owned.name : name);
};
