import { type Base, exampleOf } from "@recipe-writer/core/bases";
import {
  type DishPlan,
  isSameFood,
  listFor,
  methodFor,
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
  /** And its steps. The model is not shown these. */
  method: string[];
  rules: Rule[];
  servings: number;
  /** Whether the cook chose `servings`. Otherwise a model may serve another number. */
  isServingsFixed: boolean;
  units: UnitSystem;
};

/** A cake fills its tin, however many live in the house, and less than half of one cannot be mixed. */
const servingsWanted = (base: Base, asked?: number, household?: number): number | undefined =>
  base.isBatch ? asked && Math.max(asked, Math.ceil(base.serves / 2)) : (asked ?? household);

export const briefOf = (request: WriteRequest): Brief => {
  const { title, description = "", query = "", units = "metric" } = request;
  const rules = distinctRules([
    ...rulesInForce(request, query),
    ...claimsOf(`${title}. ${description}`),
  ]);
  const plan = planDish(request, rules);
  const wanted = servingsWanted(plan.base, servingsAskedFor(query), request.servings);
  const { saysMore, within, tools } = readWish(query);
  const isSaid = title.toLowerCase().includes(query.toLowerCase());
  const named = findFoods(
    [title, description, query, ...plan.foods.map(({ name }) => name)].join(", "),
  );
  const servings = wanted ?? plan.base.serves;
  const example = exampleOf(plan.base, { servings, units, rules });
  const outline = plan.isNear ? listFor(plan, example, units) : [];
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
    outline,
    method: plan.isNear ? methodFor(plan, example, outline) : [],
    isServingsFixed: wanted !== undefined,
    units,
  };
};
