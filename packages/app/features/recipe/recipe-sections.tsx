import { formatIngredient } from "@recipe-writer/core/lines";
import { type Editable, outlineOf } from "@recipe-writer/core/recipe";
import type { Ingredient } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { Flags, RuleFlags, RuleSummary } from "../diets";
import { Later } from "../later";
import { StepNumber } from "../recipe-lines/step-number";
import { StepAmounts } from "../scaling/step-amounts";
import { StepText } from "../scaling/step-text";
import { ToBuyBadge } from "../to-buy/to-buy-badge";
import { Section } from "./section";
import { useStepFlags } from "./use-step-flags";

type SectionProps<Part extends keyof Editable> = Pick<Editable, Part> & { editing: boolean };

const IngredientLine = ({ line }: { line: Ingredient }): ReactElement => {
  const text = formatIngredient(line, useAtomValue(settingsAtom).units);
  return (
    <>
      <View className="flex-1 gap-1">
        <Text>{text}</Text>
        <RuleFlags text={text} />
      </View>
      <ToBuyBadge ingredientId={line.id} />
    </>
  );
};

const Ingredients = ({
  ingredients,
  emptyHeadings,
  editing,
  aside,
}: SectionProps<"ingredients" | "emptyHeadings"> & { aside?: ReactNode }): ReactElement => {
  const rows = outlineOf({ ingredients, emptyHeadings }, "ingredients").map(
    ({ key, heading, line }) => ({
      key,
      heading,
      content: line && <IngredientLine line={line} />,
    }),
  );
  return <Section section="ingredients" editing={editing} rows={rows} aside={aside} />;
};

const Tools = ({ tools, editing }: SectionProps<"tools">): ReactElement => {
  const rows = [...new Set(tools)].map((tool) => ({
    key: tool,
    content: <Text className="flex-1">{tool}</Text>,
  }));
  return <Section section="tools" editing={editing} rows={rows} />;
};

const Steps = ({
  steps,
  emptyHeadings,
  ingredients,
  servings,
  editing,
}: SectionProps<"steps" | "emptyHeadings" | "ingredients" | "servings">): ReactElement => {
  const flagsOn = useStepFlags(ingredients);
  const rows = outlineOf({ steps, emptyHeadings }, "steps").map(({ key, heading, line }) => ({
    key,
    heading,
    content: line && (
      <>
        <StepNumber place={steps.indexOf(line)} />
        <View className="flex-1 gap-1.5">
          <StepText step={line} ingredients={ingredients} servings={servings} />
          <Flags flags={flagsOn(line)} />
          <StepAmounts step={line} ingredients={ingredients} />
        </View>
      </>
    ),
  }));
  return <Section section="steps" editing={editing} rows={rows} />;
};

type RecipeSectionsProps = {
  recipe: Editable;
  editing: boolean;
  /** Stands beside "Ingredients", and says how many they are for. */
  servingsControl: ReactNode;
};

export const RecipeSections = ({
  recipe: { ingredients, tools, steps, emptyHeadings, servings },
  editing,
  servingsControl,
}: RecipeSectionsProps): ReactElement => (
  <View className="gap-4">
    <Ingredients {...{ ingredients, emptyHeadings, editing }} aside={servingsControl} />
    <Later>
      <RuleSummary ingredients={ingredients} />
      <Tools tools={tools} editing={editing} />
      <Steps {...{ steps, emptyHeadings, ingredients, servings, editing }} />
    </Later>
  </View>
);
