import {
  type Base,
  type Extras,
  groundworkOf,
  lineFor,
  namesOwnFood,
  withPlacesFor,
} from "../bases";
import { companionsOf, familyOf, ITS_LIKE, isTopping } from "../foods";
import { type Casting, isOnLineOf } from "./cast";
import type { DishFood } from "./dish-foods";
import { provisionNamed } from "./provisions";

const lineBeside = ({ base, parts }: Casting, food: DishFood): string | undefined => {
  if (food.beside) return lineFor(base, food.beside);
  const family = familyOf(food.roles);
  // A pie's potatoes are no guide to its carrots.
  const shared = family === "vegetable" ? [] : groundworkOf(base);
  const others = [...parts, ...shared.map((name) => [name, provisionNamed(name)] as const)];
  const [like] =
    others.find(([, { roles }]) => roles.length > 0 && familyOf(roles) === family) ?? [];
  return companionsOf(food.food)
    .map((name) => (name === ITS_LIKE ? like : name))
    .map((name) => name && lineFor(base, name))
    .find(Boolean);
};

/** A small model forgets a food that the example has no place for. Those that `tip` names are left to it. */
export const withExtrasPlaced = (casting: Casting, tip = ""): Base => {
  const { base, foods, parts } = casting;
  const extras: Extras = new Map();
  for (const food of foods) {
    const hasPlace =
      [...parts.values()].includes(food) ||
      groundworkOf(base).some((name) => isOnLineOf(food, name)) ||
      namesOwnFood({ own: food.name.split(" ").slice(-1) }, tip);
    const line = lineBeside(casting, food);
    if (!hasPlace && (line || food.beside || isTopping(food.roles)))
      extras.set(line, [...(extras.get(line) ?? []), food.name.toLowerCase()]);
  }
  return withPlacesFor(base, extras);
};
