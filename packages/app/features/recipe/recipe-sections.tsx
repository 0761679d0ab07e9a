import { formatIngredient } from "@recipe-writer/core/lines";
import type { ListSection } from "@recipe-writer/core/recipe";
import type { Recipe } from "@recipe-writer/core/schemas";
import { showTemperatures } from "@recipe-writer/core/units";
import { Badge, Button, Card, Text } from "@recipe-writer/ui";
import { Plus } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { EditableLine, type Editor } from "../edit/editable-line";
import { LINE_KINDS } from "../edit/line-dialog";
import { StepAmounts } from "../scaling/step-amounts";

type SectionProps = {
  heading: string;
  section: ListSection;
  editor: Editor;
  lines: { key: string; group?: string; content: ReactNode }[];
};

const Section = ({ heading, section, editor, lines }: SectionProps): ReactElement | null => {
  if (lines.length === 0 && !editor.editing) return null;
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
            editor={editor}
            className={place < lines.length - 1 ? "border-border border-b py-2.5" : "py-2.5"}
          >
            {content}
          </EditableLine>
        </Fragment>
      ))}
      {editor.editing && (
        <Button
          label={`Add ${LINE_KINDS[section].noun}`}
          icon={Plus}
          size="small"
          variant="soft"
          className="my-2"
          onPress={() => editor.onEdit({ section })}
        />
      )}
    </Card>
  );
};

type RecipeSectionsProps = { recipe: Recipe; missing: ReadonlySet<string>; editor: Editor };

export const RecipeSections = ({ recipe, missing, editor }: RecipeSectionsProps): ReactElement => {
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
      <Section heading="Ingredients" section="ingredients" editor={editor} lines={ingredients} />
      <Section heading="Tools" section="tools" editor={editor} lines={tools} />
      <Section heading="Steps" section="steps" editor={editor} lines={steps} />
    </View>
  );
};
