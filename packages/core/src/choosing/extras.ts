import {
  type Base,
  type Extras,
  groundworkOf,
  isHeated,
  lineFor,
  namesOwnFood,
  type Serving,
  withPlacesFor,
  withSides,
} from "../bases";
import { type Classic, companionsOf, familyOf, ITS_LIKE, needsHeat } from "../foods";
import { cookedApart } from "./accompaniments";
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
  const isExpected =
    family === "protein" && food.roles.some((role) => base.takes.flat().includes(role));
  return [...companionsOf(food.food), ...(isExpected ? parts.keys() : [])]
    .map((name) => (name === ITS_LIKE ? like : name))
    .map((name) => name && lineFor(base, name))
    .find((line) => line && (isExpected || !needsHeat(food.roles) || isHeated(base, line)));
};

/**
 * A small model forgets a food that the example has no place for. Each goes in beside a companion,
 * or else is cooked apart, or else goes on top. A classic's own words come first.
 */
export const withExtrasPlaced = (
  casting: Casting,
  title: string,
  { tip = "", ending = "" }: Omit<Classic, "changes">,
): Base => {
  const { base, foods, parts } = casting;
  const extras: Extras = new Map();
  const apart: Serving[] = [];
  for (const food of foods) {
    const hasPlace =
      [...parts.values()].includes(food) ||
      groundworkOf(base).some((name) => isOnLineOf(food, name)) ||
      namesOwnFood({ own: food.name.split(" ").slice(-1) }, `${tip} ${ending}`);
    if (hasPlace) continue;
    const line = lineBeside(casting, food);
    const servings = line || food.beside ? [] : cookedApart(food, title);
    apart.push(...servings);
    if (servings.length === 0)
      extras.set(line, [...(extras.get(line) ?? []), food.name.toLowerCase()]);
  }
  const ended = { ...base, steps: `${base.steps} ${ending}`.trimEnd() };
  return withSides(withPlacesFor(ended, extras), apart);
};
