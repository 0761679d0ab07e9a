import { linesOf, namesOwnFood } from "../bases";
import { familyOf, flavourInBatter, PORTION_SERVES, portionOf, type Role } from "../foods";
import { formatIngredient, nameForCount, readIngredientLine } from "../lines";
import type { IngredientFields, UnitSystem } from "../schemas";
import type { RecipeLines } from "../sorting";
import { findUnit, roundQuantity } from "../units";
import { isOnLineOf, rolesOfOwn } from "./cast";
import type { DishFood } from "./dish-foods";
import type { DishPlan } from "./plan-dish";
import { provisionNamed } from "./provisions";
import { nameAtHome, supplyOf } from "./supplies";

/** What a model is told that a dish is made with, and the cook's tools for it. */
export type Outline = { madeWith: string[]; supplies: string[] };

const nameIn = ({ base }: DishPlan, { name, food, roles, traits, line }: DishFood): string => {
  if (roles.includes("bean") && traits.length === 0 && !line) return `tinned ${name}`;
  return (base.needs?.raising && food && flavourInBatter(food)) || name;
};

/** A line of the example that a food of the dish replaces. */
type Replaced = IngredientFields & { roles: readonly Role[] };

/** Whether a food can have the whole amount of the one that it replaces. */
const inherits = ({ roles }: DishFood, replaced: Replaced): boolean => {
  const isStrong =
    familyOf(roles) === "flavouring" || roles.some((role) => role === "cured" || role === "ham");
  const isAlike = roles.some((role) => replaced.roles.includes(role));
  return findUnit(replaced.unit)?.system !== undefined && (isAlike || !isStrong);
};

/**
 * The dish's foods in the order of the example's lines, with their amounts. Left to itself, a small
 * model puts four tomatoes where 700 g of parsnips were, and makes 60 g of sugar a cup.
 */
export const outlineOf = (plan: DishPlan, example: RecipeLines, units: UnitSystem): Outline => {
  const { base, isNear, kitchen, parts } = plan;
  const servings = example.servings ?? base.serves;
  const shown = (line: Partial<IngredientFields> | undefined, name: string, share = 1): string => {
    const quantity =
      line?.quantity &&
      (share === 1 ? line.quantity : roundQuantity(line.quantity * share, line.unit));
    return formatIngredient(
      { ...line, name: quantity && !line.unit ? nameForCount(name, quantity) : name, quantity },
      units,
    );
  };
  const measured = (food: DishFood, replaced?: Replaced): string => {
    const isJuiced = food.roles.includes("citrus") && replaced?.unit === "ml" && !food.line;
    const name = isJuiced ? `${nameForCount(food.name, 1)} juice` : nameIn(plan, food);
    if (food.line?.quantity) return shown(food.line, name, servings / base.serves);
    if (replaced && (food.replaces || inherits(food, replaced)))
      return shown({ ...food.line, quantity: replaced.quantity, unit: replaced.unit }, name);
    const { food: known } = provisionNamed(name);
    // Four fillets become four chops.
    const isMain =
      replaced &&
      familyOf(food.roles) === "protein" &&
      !replaced.unit &&
      !food.roles.includes("prawn");
    const portion = isNear && !isMain && known && portionOf(known);
    const share = Math.min(servings / PORTION_SERVES, base.isBatch ? 1 : Infinity);
    return portion ? shown(readIngredientLine(`${portion} ${name}`)[0], name, share) : name;
  };

  const left = plan.foods.filter((food) => ![...parts.values()].includes(food));
  const madeWith: string[] = [];
  let afterOwn = 0;
  for (const [at, text] of isNear ? linesOf(base).entries() : []) {
    const [line] = readIngredientLine(example.ingredients[at]?.text ?? "");
    const own = base.own.find((one) => namesOwnFood({ own: [one] }, text));
    if (own) {
      const food = parts.get(own);
      if (food)
        afterOwn = madeWith.push(measured(food, line && { ...line, roles: rolesOfOwn(base, own) }));
    } else if (line) {
      const place = left.findIndex((one) => isOnLineOf(one, line.name));
      const [food] = place < 0 ? [] : left.splice(place, 1);
      const name = food?.name ?? nameAtHome(line.name, kitchen);
      const isCopied = !line.unit || line.unit === "tsp" || line.unit.startsWith("clove");
      madeWith.push(
        isCopied && !food?.line ? name : shown({ quantity: line.quantity, unit: line.unit }, name),
      );
    }
  }
  madeWith.splice(afterOwn || madeWith.length, 0, ...left.map((food) => measured(food)));
  return {
    madeWith: madeWith.map((name) => name.toLowerCase()),
    supplies: isNear ? base.tools.flatMap((tool) => supplyOf(tool, kitchen)?.name ?? []) : [],
  };
};
