import { exampleOf } from "@recipe-writer/core/bases";
import {
  type DishPlan,
  isSameFood,
  listFor,
  planDish,
  readWish,
} from "@recipe-writer/core/choosing";
import { claimsOf, distinctRules, type Rule, rulesInForce } from "@recipe-writer/core/diets";
import { findFoods } from "@recipe-writer/core/foods";
import type { WriteRequest } from "@recipe-writer/core/protocol";
import { servingsAskedFor } from "@recipe-writer/core/scaling";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import type { RecipeLines } from "@recipe-writer/core/sorting";

/** A request as code has understood it. */
export type Brief = {
  title: string;
  description: string;
  /** The cook's words, where they ask for more than the other fields hold. */
  wish: string;
  plan: DishPlan;
  /** Those of the example's own foods that this dish gives no reason for. */
  unwanted: string[];
  example: RecipeLines;
  /** The lines that the dish should have, if its base has been fitted to it. */
  outline: string[];
  rules: Rule[];
  servings: number;
  /** Whether the cook chose `servings`. Otherwise a model may serve another number. */
  isServingsFixed: boolean;
  units: UnitSystem;
};

export const briefOf = (request: WriteRequest): Brief => {
  const { title, description = "", query = "", units = "metric" } = request;
  const rules = distinctRules([
    ...rulesInForce(request, query),
    ...claimsOf(`${title}. ${description}`),
  ]);
  const plan = planDish(request, rules);
  // A cake fills its tin, however many live in the house.
  const wanted = servingsAskedFor(query) ?? (plan.base.isBatch ? undefined : request.servings);
  const { saysMore, within, tools } = readWish(query);
  const isSaid = title.toLowerCase().includes(query.toLowerCase());
  const named = findFoods(
    [title, description, query, ...plan.foods.map(({ name }) => name)].join(", "),
  );
  const servings = wanted ?? plan.base.serves;
  const example = exampleOf(plan.base, { servings, units, rules });
  return {
    title,
    description,
    wish: !isSaid && (saysMore || within || tools.length > 0) ? query : "",
    plan,
    unwanted: plan.base.own.filter(
      (own) => !named.some(({ name }) => isSameFood(name, own) || name.includes(own)),
    ),
    rules,
    servings,
    example,
    outline: plan.isNear ? listFor(plan, example, units) : [],
    isServingsFixed: wanted !== undefined,
    units,
  };
};
