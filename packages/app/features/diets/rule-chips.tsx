import { rulesInForce } from "@recipe-writer/core/diets";
import { Text, ToggleChip } from "@recipe-writer/ui";
import { X } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSavedRuleNames } from "./use-saved-rules";

type RuleChipsProps = {
  /** The wish or the request, as it is being typed. */
  text: string;
  /** The names of the rules that are switched off: a request's `waivedRules`. */
  waived: string[];
  onChange: (waived: string[]) => void;
};

/** The saved rules and those read from a text, each of which can be switched off for one request. */
export const RuleChips = ({ text, waived, onChange }: RuleChipsProps): ReactElement | null => {
  const rules = rulesInForce({ rules: useSavedRuleNames() }, text);
  if (rules.length === 0) return null;
  const off = rules.map(({ name }) => name).filter((name) => waived.includes(name));

  return (
    <View className="gap-1.5">
      <View role="group" aria-label="Rules for this request" className="flex-row flex-wrap gap-2">
        {rules.map(({ name, label }) => (
          <ToggleChip
            key={name}
            label={label}
            icon={X}
            checked={!off.includes(name)}
            onChange={(isOn) =>
              onChange(isOn ? off.filter((other) => other !== name) : [...off, name])
            }
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {off.length > 0
          ? "Switched off for this request only."
          : "Tap one to switch it off this time."}
      </Text>
    </View>
  );
};
