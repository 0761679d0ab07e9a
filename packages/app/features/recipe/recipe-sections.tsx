import { formatIngredient } from "@recipe-writer/core/lines";
import type { ListSection } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { showTemperatures } from "@recipe-writer/core/units";
import { Badge, Card, Text } from "@recipe-writer/ui";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { AddLine } from "../edit/add-line";
import { EditableLine } from "../edit/editable-line";
import { StepAmounts } from "../scaling/step-amounts";

type SectionProps = {
  heading: string;
  section: ListSection;
  editing: boolean;
  lines: { key: string; group?: string; content: ReactNode }[];
};

const Section = ({ heading, section, editing, lines }: SectionProps): ReactElement => {
  return (
    <Card className="gap-0 pb-2">
      <Text variant="heading" className="pb-1">
        {heading}
      </Text>
      {lines.map(({ key, group, content }, place) => (
        <Fragment key={key}>
          {group && group !== lines[place - 1]?.group ? (
            <Text variant="small" tone="accent" className="pt-3 font-semibold">
              {group}
            </Text>
          ) : null}
          <EditableLine
            line={{ section, key }}
            editing={editing}
            className={place < lines.length - 1 ? "border-border border-b py-2.5" : "py-2.5"}
          >
            {content}
          </EditableLine>
        </Fragment>
      ))}
      <AddLine section={section} offered={editing || lines.length === 0} />
    </Card>
  );
};

type RecipeSectionsProps = { recipe: Recipe; missing: ReadonlySet<string>; editing: boolean };

export const RecipeSections = ({ recipe, missing, editing }: RecipeSectionsProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);

  const ingredients = recipe.ingredients.map((ingredient) => ({
    key: ingredient.id,
    group: ingredient.group,
    content: (
      <>
        <Text className="flex-1">{formatIngredient(ingredient, units)}</Text>
        {missing.has(ingredient.id) && <Badge label="To buy" tone="accent" />}
      </>
    ),
  }));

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
    <View className="gap-4">
      <Section heading="Ingredients" section="ingredients" editing={editing} lines={ingredients} />
      <Section heading="Tools" section="tools" editing={editing} lines={tools} />
      <Section heading="Steps" section="steps" editing={editing} lines={steps} />
    </View>
  );
};
