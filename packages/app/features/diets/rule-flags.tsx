import { type Breach, breachesOf } from "@recipe-writer/core/diets";
import { Badge, classes } from "@recipe-writer/ui";
import { TriangleAlert } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSavedRules } from "./use-saved-rules";

/** "Has nuts", once for each rule that is broken. */
export const flagsOf = (breaches: Breach[]): string[] => [
  ...new Set(breaches.map(({ rule }) => rule.flag)),
];

/** The flags of one line under the saved rules, for a row that speaks with a label of its own. */
export const useRuleFlags = (text: string, context?: string[]): string[] =>
  flagsOf(breachesOf(useSavedRules(), text, context));

type FlagsProps = { flags: string[]; className?: string };

export const Flags = ({ flags, className }: FlagsProps): ReactElement | null =>
  flags.length === 0 ? null : (
    <View className={classes("flex-row flex-wrap gap-1", className)}>
      {flags.map((flag) => (
        <Badge key={flag} label={flag} tone="danger" icon={TriangleAlert} />
      ))}
    </View>
  );

type RuleFlagsProps = {
  text: string;
  /** For a step: the recipe's title and ingredient lines, so that "the milk" can be the oat milk. */
  context?: string[];
  className?: string;
};

/** What a line has that the cook does not eat. Nothing for a line that breaks no saved rule. */
export const RuleFlags = ({ text, context, className }: RuleFlagsProps): ReactElement => (
  <Flags flags={useRuleFlags(text, context)} className={className} />
);
