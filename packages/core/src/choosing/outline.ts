import { namesOwnFood } from "../bases";
import {
  flavourInBatter,
  isCarrier,
  isFlavouring,
  PORTION_SERVES,
  portionOf,
  spoonsOfPaste,
} from "../foods";
import { readIngredientLine } from "../lines";
import type { IngredientFields, UnitSystem } from "../schemas";
import type { RecipeLines } from "../sorting";
import { formatAmount, roundQuantity } from "../units";
import type { DishPlan } from "./plan-dish";
import { type Provision, provisionNamed } from "./provisions";
import { doesWorkOf, nameAtHome, supplyOf, takesPlaceOf } from "./supplies";

const WEIGHTS = ["g", "kg", "oz", "lb"];

/** What a model is told that a dish is made with, and what else the cook has for it. */
export type Outline = { madeWith: string[]; supplies: string[] };

/** Whether a food can take the whole weight of one of the example's own. */
const canReplace = ({ base }: DishPlan, { roles }: Provision, line: IngredientFields): boolean => {
  const replaced = provisionNamed(line.name).roles;
  const slots = base.takes.filter((slot) => slot.some((role) => roles.includes(role)));
  const isBulk = !roles.some((role) => isFlavouring(role) || isCarrier(role));
  return isBulk && slots.flat().some((role) => replaced.includes(role));
};

/** A general name takes the form that the technique needs: "pork" is mince in a dumpling. */
const nameIn = ({ base }: DishPlan, { name, food, roles, traits }: Provision): string => {
  const isAnyCut = roles.length > 1 && roles.includes("mince");
  if (isAnyCut && base.takes[0]?.[0] === "mince") return `${name} mince`;
  if (roles.includes("bean") && traits.length === 0) return `tinned ${name}`;
  return (base.needs?.raising && food && flavourInBatter(food)) || name;
};

/**
 * The dish's foods in the order of the example's lines, each with the weight of the food that it
 * replaces. Left to itself, a small model puts four tomatoes where 700 g of parsnips were.
 */
export const outlineOf = (plan: DishPlan, example: RecipeLines, units: UnitSystem): Outline => {
  const { base, isNear, kitchen } = plan;
  const left = [...plan.foods];
  const take = (fits: (food: Provision) => boolean): Provision | undefined => {
    const at = left.findIndex(fits);
    return at < 0 ? undefined : left.splice(at, 1)[0];
  };
  let afterOwn = 0;
  const madeWith: string[] = [];
  for (const { text } of isNear ? example.ingredients : []) {
    const [line] = readIngredientLine(text);
    if (line && namesOwnFood(base, text)) {
      const food =
        take((one) => takesPlaceOf(one, line.name)) ?? take((one) => canReplace(plan, one, line));
      const amount = WEIGHTS.includes(line.unit ?? "") ? `${formatAmount(line)} ` : "";
      if (food) madeWith.push(amount + nameIn(plan, food));
      afterOwn = madeWith.length;
    } else if (line) {
      const food = take((one) => doesWorkOf(one, line.name));
      // Left to itself, it also turns three spoons of soy sauce into a quarter of a cup.
      const isGiven = line.unit === "tbsp" || (food && line.unit && !takesPlaceOf(food, line.name));
      const amount = isGiven ? `${formatAmount(line)} ` : "";
      madeWith.push(amount + (food?.name ?? nameAtHome(line.name, kitchen)));
    }
  }

  const share = base.isBatch ? 1 : (example.servings ?? base.serves) / PORTION_SERVES;
  const others = left.map((food) => {
    const spoons = food.food && spoonsOfPaste(food.food);
    const usual = isNear && food !== plan.foods[0] ? portionOf(food.roles) : undefined;
    const portion = spoons ? { quantity: spoons, unit: "tbsp" } : usual;
    const amount = portion && {
      ...portion,
      quantity: roundQuantity(portion.quantity * share, portion.unit),
    };
    return amount ? `${formatAmount(amount, units)} ${nameIn(plan, food)}` : nameIn(plan, food);
  });
  madeWith.splice(afterOwn || madeWith.length, 0, ...others);
  // A broth with no main food of its own may as well have the cook's tofu.
  const isMain = ({ roles }: Provision): boolean =>
    roles.some((role) => base.takes[0]?.includes(role));
  const spare = plan.foods.some(isMain) ? [] : kitchen.filter(isMain).slice(0, 1);
  const tools = isNear ? base.tools.flatMap((tool) => supplyOf(tool, kitchen)?.name ?? []) : [];
  return {
    madeWith: madeWith.map((name) => name.toLowerCase()),
    supplies: [...spare.map(({ name }) => name), ...tools],
  };
};
