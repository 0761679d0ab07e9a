import { formatIngredient } from "@recipe-writer/core/lines";
import type { Ingredient, RecipeBody } from "@recipe-writer/core/schemas";
import { showTemperatures } from "@recipe-writer/core/units";
import { Badge, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import { memo, type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { StepAmounts } from "../scaling/step-amounts";
import { Section } from "./section";

type Missing = { missing: ReadonlySet<string> };
type SectionsProps = { recipe: RecipeBody; editing: boolean };
type IngredientsProps = Missing & { ingredients: Ingredient[]; editing: boolean };

const Ingredients = memo(({ ingredients, missing, editing }: IngredientsProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const lines = ingredients.map((ingredient) => ({
    key: ingredient.id,
    group: ingredient.group,
    content: (
      <>
        <Text className="flex-1">{formatIngredient(ingredient, units)}</Text>
        {missing.has(ingredient.id) && <Badge label="To buy" tone="accent" />}
      </>
    ),
  }));
  return <Section heading="Ingredients" section="ingredients" editing={editing} lines={lines} />;
});

const ToolsAndSteps = memo(({ recipe, editing }: SectionsProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const tools = [...new Set(recipe.tools)].map((tool) => ({
    key: tool,
    content: <Text className="flex-1">{tool}</Text>,
  }));
  const steps = recipe.steps.map((step, place) => ({
    key: step.id,
    group: step.group,
    content: (
      <>
        <Text variant="label" tone="accent" className="min-w-5">
          {place + 1}
        </Text>
        <View className="flex-1 gap-1.5">
          <Text>{showTemperatures(step.text, units)}</Text>
          <StepAmounts recipe={recipe} step={step} />
        </View>
      </>
    ),
  }));
  return (
    <>
      <Section heading="Tools" section="tools" editing={editing} lines={tools} />
      <Section heading="Steps" section="steps" editing={editing} lines={steps} />
    </>
  );
});

export const RecipeSections = ({
  recipe,
  missing,
  editing,
}: SectionsProps & Missing): ReactElement => {
  // Tools and steps lie below the fold, so they follow a frame after the rest.
  const settled = useDeferredValue<RecipeBody | null>(recipe, null);
  return (
    <View className="gap-4">
      <Ingredients ingredients={recipe.ingredients} missing={missing} editing={editing} />
      {settled && <ToolsAndSteps recipe={settled} editing={editing} />}
    </View>
  );
};
