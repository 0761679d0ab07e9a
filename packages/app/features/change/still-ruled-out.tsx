import { breachesInBody, type Rule } from "@recipe-writer/core/diets";
import { formatIngredient } from "@recipe-writer/core/lines";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { Flags, flagsOf } from "../diets";

const HEADING = "Still has what you don't eat";

/** Every line of a changed recipe that breaks a rule, whether or not the change touched it. */
export const StillRuledOut = ({
  body,
  rules,
}: {
  body: RecipeBody;
  rules: Rule[];
}): ReactElement | null => {
  const { units } = useAtomValue(settingsAtom);
  const breaches = breachesInBody(rules, body);
  const listed = breaches.filter(({ place }) => place === "ingredient");
  // A step that only uses a flagged ingredient adds nothing to that flag.
  const shown = breaches.filter(
    ({ place, rule }) =>
      place === "ingredient" || (place === "step" && !listed.some((line) => line.rule === rule)),
  );
  const texts = [...new Set(shown.map(({ text }) => text))];
  if (texts.length === 0) return null;

  return (
    <View className="gap-1">
      <Text variant="small" tone="muted" className="font-semibold">
        {HEADING}
      </Text>
      <View role="list" aria-label={HEADING} className="gap-1">
        {texts.map((text) => {
          const own = shown.filter((breach) => breach.text === text);
          const line = own[0]?.place === "ingredient" && body.ingredients[own[0].index];
          return (
            <View
              key={text}
              accessible
              role="listitem"
              className="flex-row flex-wrap items-center gap-x-2 gap-y-1 rounded-md border border-border px-2 py-1.5"
            >
              <Text className="shrink">{line ? formatIngredient(line, units) : text}</Text>
              <Flags flags={flagsOf(own)} />
            </View>
          );
        })}
      </View>
    </View>
  );
};
