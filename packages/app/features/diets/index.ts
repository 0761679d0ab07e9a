export { RuleChips } from "./rule-chips";
export { Flags, flagsOf, RuleFlags, useRuleFlags } from "./rule-flags";
export { RuleSummary } from "./rule-summary";
export { RulesCard } from "./rules-card";
export { useSavedRuleNames, useSavedRules } from "./use-saved-rules";
