export { ALLERGEN_NAMES, DIET_NAMES } from "../foods";
export {
  type BodyBreach,
  type Breach,
  breachesInBody,
  breachesOf,
  unjudgedLines,
} from "./breaches";
export {
  claimsOf,
  type RuleNames,
  rulesInForce,
  rulesListedIn,
  rulesNamed,
  withoutRules,
} from "./in-force";
export { readRules } from "./read-rules";
export {
  distinctRules,
  isSameRule,
  type Rule,
  ruleNamed,
} from "./rule";
