import { ALLERGEN_NAMES, DIET_NAMES, ruleNamed } from "@recipe-writer/core/diets";
import { capitalised } from "@recipe-writer/core/foods";
import { Button, Card, showError, Text, ToggleChip } from "@recipe-writer/ui";
import { Plus, X } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { changeRules } from "../../atoms/settings";
import { AddFoodField } from "./add-food-field";
import { useSavedRuleNames } from "./use-saved-rules";

const OFFERED: readonly string[] = [...DIET_NAMES, ...ALLERGEN_NAMES];

const setRule = (name: string, isOn: boolean): void => {
  try {
    changeRules((names) => [...names.filter((other) => other !== name), ...(isOn ? [name] : [])]);
  } catch (error) {
    showError(error);
  }
};

const Choices = ({ label, names }: { label: string; names: readonly string[] }): ReactElement => {
  const saved = useSavedRuleNames();
  return (
    <View className="gap-1.5">
      <Text variant="small" className="font-semibold" aria-hidden>
        {label}
      </Text>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <ToggleChip
            key={name}
            label={capitalised(name)}
            icon={Plus}
            checked={saved.includes(name)}
            onChange={(isOn) => setRule(name, isOn)}
          />
        ))}
      </View>
    </View>
  );
};

const OtherFoods = (): ReactElement | null => {
  const names = useSavedRuleNames().filter((name) => !OFFERED.includes(name));
  const unlisted = names.filter((name) => ruleNamed(name).covers.length === 0);
  if (names.length === 0) return null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {names.map((name) => (
          <Button
            key={name}
            label={capitalised(name)}
            aria-label={`Remove ${name}`}
            icon={X}
            variant="soft"
            size="small"
            className="max-w-full"
            onPress={() => setRule(name, false)}
          />
        ))}
      </View>
      {unlisted.length > 0 && (
        <Text variant="small" tone="muted">
          Not a food that the app knows, so caught only where a line names it: {unlisted.join(", ")}
          .
        </Text>
      )}
    </>
  );
};

export const RulesCard = (): ReactElement => (
  <Card>
    <Text variant="heading">We don't eat</Text>
    <Text variant="small" tone="muted">
      New recipes and changes leave these out, and your own recipes are flagged. The app goes by
      what a food is usually made with, so for an allergy always read the label.
    </Text>
    <Choices label="Diet" names={DIET_NAMES} />
    <Choices label="Allergens" names={ALLERGEN_NAMES} />
    <AddFoodField />
    <OtherFoods />
  </Card>
);
