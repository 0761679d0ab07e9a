import { formatIngredient } from "@recipe-writer/core/lines";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import type { Section, SortedRecipe } from "@recipe-writer/core/sorting";
import { showTemperatures } from "@recipe-writer/core/units";
import { Card, Icon, SkeletonLine, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { settingsAtom } from "../../atoms/settings";
import { readDraft, SECTION_NAMES } from "./flow/draft";
import { isBeingWritten, isStuck, type WriteJob } from "./flow/job";
import { isPast } from "./flow/progress";

const HEADINGS: Record<Section, string> = {
  ingredients: "Ingredients",
  tools: "Tools",
  steps: "Steps",
};

const SKELETON_WIDTHS: Record<Section, string[]> = {
  ingredients: ["w-1/2", "w-2/3", "w-2/5", "w-3/5"],
  tools: ["w-1/3", "w-2/5"],
  steps: ["w-full", "w-5/6", "w-11/12"],
};

const linesOf = (sorted: SortedRecipe, units: UnitSystem): Record<Section, string[]> => ({
  ingredients: sorted.ingredients.map((fields) => formatIngredient(fields, units)),
  tools: sorted.tools,
  steps: sorted.steps.map(({ text }) => showTemperatures(text, units)),
});

type SectionProps = { name: Section; lines: string[]; isDone: boolean; isAwaited: boolean };

// Skeletons only ever trail the lines, so nothing that the cook is reading moves.
const DraftSection = ({ name, lines, isDone, isAwaited }: SectionProps): ReactElement | null => {
  if (lines.length === 0 && !isAwaited) return null;
  const widths = SKELETON_WIDTHS[name];
  const skeletons = isAwaited ? widths.slice(Math.min(lines.length, widths.length - 1)) : [];

  return (
    <Card role="group" aria-label={HEADINGS[name]} aria-busy={isAwaited} className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="heading">{HEADINGS[name]}</Text>
        {isDone && <Icon as={Check} tone="accent" />}
      </View>
      {lines.map((line, index) => (
        <View key={index} className="flex-row gap-2">
          {name === "steps" && (
            <Text variant="label" tone="accent" className="min-w-5">
              {index + 1}
            </Text>
          )}
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
      {skeletons.map((width) => (
        <SkeletonLine key={width} className={`my-1 ${width}`} />
      ))}
    </Card>
  );
};

export const DraftSections = ({ job }: { job: WriteJob }): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const { sorted, section = "starting" } = useMemo(() => readDraft(job.lines), [job.lines]);
  const lines = linesOf(sorted, units);
  const isWhole = isPast(job.progress.stage, "steps");
  const isMoreComing = isBeingWritten(job) && !isStuck(job);

  return (
    <>
      {SECTION_NAMES.map((name) => {
        const isDone = isWhole || isPast(section, name);
        return (
          <DraftSection
            key={name}
            name={name}
            lines={lines[name]}
            isDone={isDone}
            isAwaited={isMoreComing && !isDone}
          />
        );
      })}
    </>
  );
};
