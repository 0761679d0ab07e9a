import { formatIngredient } from "@recipe-writer/core/lines";
import type { RecipeBody } from "@recipe-writer/core/schemas";
import { showTemperatures } from "@recipe-writer/core/units";
import { Deferred, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { StepAmounts } from "../scaling/step-amounts";
import { ToBuyBadge } from "../to-buy/to-buy-badge";
import { Section } from "./section";
import { StepNumber } from "./step-number";

type SectionProps<Part extends keyof RecipeBody> = Pick<RecipeBody, Part> & { editing: boolean };

const Ingredients = ({ ingredients, editing }: SectionProps<"ingredients">): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const lines = ingredients.map((ingredient) => ({
    key: ingredient.id,
    group: ingredient.group,
    content: (
      <>
        <Text className="flex-1">{formatIngredient(ingredient, units)}</Text>
        <ToBuyBadge ingredientId={ingredient.id} />
      </>
    ),
  }));
  return <Section section="ingredients" editing={editing} lines={lines} />;
};

const Tools = ({ tools, editing }: SectionProps<"tools">): ReactElement => {
  const lines = [...new Set(tools)].map((tool) => ({
    key: tool,
    content: <Text className="flex-1">{tool}</Text>,
  }));
  return <Section section="tools" editing={editing} lines={lines} />;
};

const Steps = ({
  steps,
  ingredients,
  servings,
  editing,
}: SectionProps<"steps" | "ingredients" | "servings">): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const lines = steps.map((step, place) => ({
    key: step.id,
    group: step.group,
    content: (
      <>
        <StepNumber place={place} />
        <View className="flex-1 gap-1.5">
          <Text>{showTemperatures(step.text, units)}</Text>
          <StepAmounts step={step} ingredients={ingredients} servings={servings} />
        </View>
      </>
    ),
  }));
  return <Section section="steps" editing={editing} lines={lines} />;
};

export const RecipeSections = ({
  recipe: { ingredients, tools, steps, servings },
  editing,
}: {
  recipe: RecipeBody;
  editing: boolean;
}): ReactElement => (
  <View className="gap-4">
    <Ingredients ingredients={ingredients} editing={editing} />
    <Deferred>
      <Tools tools={tools} editing={editing} />
      <Steps steps={steps} ingredients={ingredients} servings={servings} editing={editing} />
    </Deferred>
  </View>
);
