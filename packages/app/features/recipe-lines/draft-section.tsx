import type { ListSection } from "@recipe-writer/core/recipe";
import type { ListedLine } from "@recipe-writer/core/sorting";
import { Card, Icon, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SECTION_HEADINGS } from "./shown-lines";
import { StepNumber } from "./step-number";

type DraftSectionProps = {
  section: ListSection;
  lines: ListedLine[];
  /** Set while a model writes the recipe. */
  writing?: "awaited" | "done";
  /** Drawn under each line's text. */
  below?: (line: ListedLine) => ReactNode;
  /** Follows the lines. */
  children?: ReactNode;
};

/** One section of a recipe that is not saved yet, and so cannot be edited. */
export const DraftSection = ({
  section,
  lines,
  writing,
  below,
  children,
}: DraftSectionProps): ReactElement => (
  <Card
    role="group"
    aria-label={SECTION_HEADINGS[section]}
    aria-busy={writing === "awaited"}
    className="gap-2"
  >
    <View className="flex-row items-center justify-between">
      <Text variant="heading">{SECTION_HEADINGS[section]}</Text>
      {writing === "done" && <Icon as={Check} tone="accent" />}
    </View>
    {lines.map(({ text, group }, place) => (
      <Fragment key={place}>
        {group ? (
          <Text variant="label" tone="accent" role="heading" aria-level={3}>
            {group}
          </Text>
        ) : null}
        <View className="flex-row gap-2">
          {section === "steps" && <StepNumber place={place} />}
          <View className="flex-1 gap-1">
            <Text>{text}</Text>
            {below?.({ text, group })}
          </View>
        </View>
      </Fragment>
    ))}
    {children}
  </Card>
);
