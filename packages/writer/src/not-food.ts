import { isHouseholdProduct } from "@recipe-writer/core/checks";
import { findFoods } from "@recipe-writer/core/foods";
import { Failure } from "@recipe-writer/core/protocol";
import { literal } from "./gbnf";

export const NOT_FOOD = "NOT FOOD";

export const isRefusal = (line: string): boolean => /^\W{0,4}not food\b/i.test(line);

/** What is certain is refused before any model is asked. */
export const refuseHouseholdProduct = (wish: string): void => {
  if (isHouseholdProduct(wish)) throw new Failure("not_food");
};

/** A grammar rule that leaves the model a way to refuse, unless the wish plainly names food. */
export const orRefusal = (rule: string, wish: string): string =>
  wish === "" || findFoods(wish).length > 0 ? rule : `${rule} | ${literal(NOT_FOOD)}`;
