import { breachesOf, type Rule } from "../diets";
import { canBeLeftOut, describeName } from "../foods";
import type { Base } from "./base";
import { without } from "./fit";
import { groundworkOf, withStandIns } from "./groundwork";

const ruledOutIn = (base: Base, rules: readonly Rule[]): string[] =>
  rules.length === 0
    ? []
    : groundworkOf(base).filter((name) => breachesOf(rules, withStandIns(name, rules)).length > 0);

/** A base less the seasonings that are ruled out: a stew is still a stew without garlic. */
export const withoutRuledOut = (base: Base, rules: readonly Rule[]): Base =>
  ruledOutIn(base, rules).reduce((rest, name) => {
    const { food } = describeName(name);
    return (food && canBeLeftOut(food) && without(rest, name)) || rest;
  }, base);

/** Whether the technique can be followed under the rules: an omelette cannot, without egg. */
export const keepsRules = (base: Base, rules: readonly Rule[]): boolean =>
  ruledOutIn(withoutRuledOut(base, rules), rules).length === 0;
