import { formatIngredient } from "@recipe-writer/core/lines";
import { otherServingsOf } from "@recipe-writer/core/scaling";
import type { RecipeBody, Step } from "@recipe-writer/core/schemas";
import { Card, Icon, Text } from "@recipe-writer/ui";
import { Info } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { servingsInWords } from "./servings-in-words";

type StepAmountsProps = {
  recipe: RecipeBody;
  step: Step;
  /** For reading at arm's length: one ingredient a line. */
  large?: boolean;
};

/** What a step uses, at the recipe's current servings whatever its own words say. */
export const StepAmounts = ({ recipe, step, large }: StepAmountsProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const writtenFor = otherServingsOf(step, recipe.servings);
  const lines = recipe.ingredients
    .filter(({ id }) => step.ingredientIds.includes(id))
    .map((line) => ({ id: line.id, text: formatIngredient(line, units) }));

  return (
    <>
      {writtenFor !== undefined && (
        <View className="flex-row gap-1.5">
          <View className="pt-0.5">
            <Icon as={Info} tone="warning" size={large ? 20 : 16} />
          </View>
          <Text variant={large ? "body" : "small"} tone="warning" className="flex-1">
            {`This step's amounts are for ${servingsInWords(writtenFor)}. For ${recipe.servings}, go by the ones below.`}
          </Text>
        </View>
      )}
      {lines.length > 0 &&
        (large ? (
          <Card className="gap-2">
            <Text variant="small" tone="muted">
              {`In the whole recipe, for ${servingsInWords(recipe.servings)}`}
            </Text>
            {lines.map(({ id, text }) => (
              <Text key={id} className="text-lg">
                {text}
              </Text>
            ))}
          </Card>
        ) : (
          <Text variant="small" tone="muted">
            {lines.map(({ text }) => text).join("  ·  ")}
          </Text>
        ))}
    </>
  );
};
