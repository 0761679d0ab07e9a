import {
  type Breach,
  breachesInBody,
  breachesOf,
  claimsOf,
  distinctRules,
  isSameRule,
  type Rule,
  type RuleNames,
  rulesInForce,
  withoutRules,
} from "@recipe-writer/core/diets";
import { findFoods, foldText, isSmallWord, type Mention, wordsOf } from "@recipe-writer/core/foods";
import type { RecipeBody } from "@recipe-writer/core/schemas";

/** What a request demands of the changed recipe, as far as code can tell. */
export type Demands = {
  original: RecipeBody;
  /** The rules that the request states. What breaks one goes from everywhere. */
  asked: Rule[];
  /** The saved rules and the title's claims. Nothing new may break one; what is there may stay. */
  standing: Rule[];
  /** What breaks a standing rule already. */
  inherited: Breach[];
  /** The foods that the request names and does not rule out. */
  otherFoods: Mention[];
  /** Those that are to take a food's place. Any one of them will do. */
  substitutes: Mention[];
  /** The request does nothing but state its rules. */
  asksNothingElse: boolean;
};

const PUT_IN = [
  /^(?:.*\b(?:use|using|with|add) )?(.+?) (?:instead|in place of|rather than)\b/i,
  /\b(?:replace|swap|switch) .+? (?:with|for) (.+)$/i,
];
const POLITENESS = /^(?:please|make|can|could|just|thank|i|we|want|id|like)$/;

const saysNothing = (text: string): boolean =>
  wordsOf(text).every((word) => isSmallWord(word) || POLITENESS.test(word));

/** The foods of a phrase that is nothing but foods. "The juice of a lemon, boiled" is more. */
const onlyFoods = (phrase: string): Mention[] => {
  const foods = findFoods(phrase);
  return saysNothing(foods.reduce((left, { name }) => left.replace(name, ""), phrase)) ? foods : [];
};

const substitutesIn = (request: string): Mention[] =>
  request
    .split(/[,;.!?]| but /i)
    .flatMap((clause) =>
      PUT_IN.flatMap((pattern) => onlyFoods(pattern.exec(clause.trim())?.[1] ?? "")),
    );

export const demandsOf = (request: string, names: RuleNames, original: RecipeBody): Demands => {
  const asked = rulesInForce({ waivedRules: names.waivedRules }, request);
  const rest = withoutRules(request);
  // "Add bacon" and "not vegan" both end a title's "vegan".
  const claims = claimsOf(original.title).filter(
    (claim) => breachesOf([claim], rest).length === 0 && !foldText(rest).includes(claim.claim),
  );
  const standing = distinctRules([...rulesInForce(names), ...claims]).filter(
    (rule) => !asked.some((other) => isSameRule(rule, other)),
  );
  return {
    original,
    asked,
    standing,
    inherited: breachesInBody(standing, original),
    otherFoods: findFoods(rest),
    substitutes: substitutesIn(request),
    asksNothingElse: saysNothing(rest),
  };
};
