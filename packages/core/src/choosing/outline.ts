import { linesOf, namesOwnFood } from "../bases";
import {
  familyOf,
  isWeighedInPlural,
  PORTION_SERVES,
  portionOf,
  preparationOf,
  type Role,
  trimmingOf,
} from "../foods";
import { formatIngredient, nameForCount, readIngredientLine, splitNote } from "../lines";
import type { IngredientFields, UnitSystem } from "../schemas";
import type { RecipeLines } from "../sorting";
import { findUnit, roundQuantity } from "../units";
import { isOnLineOf, rolesOfOwn } from "./cast";
import type { DishFood } from "./dish-foods";
import type { DishPlan } from "./plan-dish";
import { isSameFood, provisionNamed } from "./provisions";
import { nameAtHome } from "./supplies";

/** A line of the example that a food of the dish replaces. */
type Replaced = IngredientFields & { roles: readonly Role[] };

const nameIn = ({ name, roles, traits, line }: DishFood, replaced?: Replaced): string => {
  if (roles.includes("citrus") && replaced?.unit === "ml" && !line)
    return `${nameForCount(name, 1)} juice`;
  if (roles.includes("bean") && traits.length === 0 && !line) return `tinned ${name}`;
  if (roles.includes("fish") && traits.length === 0) return `${name} fillets`;
  return name;
};

/** Whether a food can have the whole amount of the one that it replaces. Four fillets become four chops. */
const inherits = ({ roles }: DishFood, replaced: Replaced): boolean => {
  const isStrong =
    familyOf(roles) === "flavouring" || roles.some((role) => role === "cured" || role === "ham");
  const isAlike = roles.some((role) => replaced.roles.includes(role));
  const isFilling = familyOf(replaced.roles) === "protein" && familyOf(roles) === "protein";
  if (!replaced.unit) return isAlike || (familyOf(roles) === "protein" && !roles.includes("prawn"));
  return findUnit(replaced.unit)?.system !== undefined && (isAlike || !isStrong || isFilling);
};

const scaled = (line: IngredientFields, share: number): IngredientFields =>
  line.quantity && share !== 1
    ? { ...line, quantity: roundQuantity(line.quantity * share, line.unit) }
    : line;

/** Nobody beats an egg and a half. */
const inWholes = (line: IngredientFields): IngredientFields =>
  line.quantity && (line.unit ? !findUnit(line.unit)?.size : line.quantity > 1)
    ? { ...line, quantity: Math.max(1, Math.round(line.quantity)) }
    : line;

/** The amount of a food: its classic's, that of the line it replaces, or its usual portion. */
const amountOf = (
  food: DishFood,
  { base }: DishPlan,
  servings: number,
  replaced?: Replaced,
): IngredientFields | undefined => {
  if (food.line?.quantity) return scaled(food.line, servings / base.serves);
  if (
    replaced &&
    (food.replaces || isSameFood(food.name, replaced.name) || inherits(food, replaced))
  )
    return replaced;
  const portion = food.food && portionOf(food.food);
  const [line] = portion ? readIngredientLine(`${portion} ${food.name}`) : [];
  return line && scaled(line, Math.min(servings / PORTION_SERVES, base.isBatch ? 1 : Infinity));
};

const noteOf = (
  { food, roles, traits, replaces }: DishFood,
  replaced?: Replaced,
): string | undefined => {
  const family = familyOf(roles);
  const isAlike =
    replaced &&
    family !== "flavouring" &&
    (family === familyOf(replaced.roles) || family === "fruit");
  const cut = replaced && (isAlike || replaces) ? splitNote(replaced).tail : undefined;
  // A fillet stays whole where the example's did, but a leek never does.
  const note = food && preparationOf(food, family === "protein" ? cut : cut || undefined);
  const trimming = food && traits.length === 0 && trimmingOf(food);
  if (note && trimming && !note.includes(trimming)) return `${trimming}, ${note}`;
  return family === "protein" && traits.includes("frozen")
    ? ["thawed", note].filter(Boolean).join(", ")
    : note;
};

const countedName = (name: string, { quantity, unit }: Partial<IngredientFields>): string =>
  quantity && !unit ? nameForCount(name, quantity) : name;

const lineOf = (
  food: DishFood,
  plan: DishPlan,
  servings: number,
  replaced?: Replaced,
): IngredientFields => {
  const named = { ...food, ...provisionNamed(nameIn(food, replaced)), roles: food.roles };
  const { quantity, unit } = amountOf(named, plan, servings, replaced) ?? {};
  const { name } = named;
  const isMany = !!unit && !food.line && !!named.food && isWeighedInPlural(named.food);
  const note = unit === "ml" ? undefined : noteOf(named, replaced);
  return {
    scalable: true,
    note,
    ...food.line,
    quantity,
    unit,
    name: isMany ? nameForCount(name, 2) : countedName(name, { quantity, unit }),
  };
};

/**
 * The dish's foods in the order of the example's lines, with their amounts. Left to itself, a small
 * model puts four tomatoes where 700 g of parsnips were, and makes 60 g of sugar a cup.
 */
export const listFor = (plan: DishPlan, example: RecipeLines, units: UnitSystem): string[] => {
  const { base, kitchen, parts } = plan;
  const servings = example.servings ?? base.serves;
  const left = plan.foods.filter((food) => ![...parts.values()].includes(food));
  const lines: IngredientFields[] = [];
  let afterOwn = 0;
  for (const [at, text] of linesOf(base).entries()) {
    const [line] = readIngredientLine(example.ingredients[at]?.text ?? "");
    const own = base.own.find((one) => namesOwnFood({ own: [one] }, text));
    if (line && own) {
      const food = parts.get(own);
      if (food)
        afterOwn = lines.push(
          lineOf(food, plan, servings, { ...line, roles: rolesOfOwn(base, own) }),
        );
    } else if (line) {
      const place = left.findIndex((one) => isOnLineOf(one, line.name));
      const [food] = place < 0 ? [] : left.splice(place, 1);
      const isSpeltOut = line.name.includes(" ") && base.steps.includes(line.name);
      const name = food?.name ?? (isSpeltOut ? line.name : nameAtHome(line.name, kitchen));
      lines.push(
        namesOwnFood({ own: [name] }, line.name)
          ? line
          : { ...line, name: countedName(name, line) },
      );
    }
  }
  lines.splice(afterOwn || lines.length, 0, ...left.map((food) => lineOf(food, plan, servings)));
  return lines.map((line) => formatIngredient(inWholes(line), units).toLowerCase());
};
