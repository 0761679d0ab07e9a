import { headOfGroup } from "@recipe-writer/core/recipe";
import type { ListedLine } from "@recipe-writer/core/sorting";
import { Card, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

type DraftSectionProps = {
  title: string;
  lines: (ListedLine & { id: string })[];
  numbered?: boolean;
};

export const DraftSection = ({ title, lines, numbered }: DraftSectionProps): ReactElement => (
  <Card role="group" aria-label={title}>
    <Text variant="heading">{title}</Text>
    {lines.length === 0 && <Text tone="muted">None named. You can add some after saving.</Text>}
    {lines.map(({ id, text, group }, at) => (
      <View key={id} className="gap-2">
        {headOfGroup(lines, at) ? (
          <Text variant="label" tone="accent" role="heading" aria-level={3}>
            {group}
          </Text>
        ) : null}
        <View className="flex-row gap-2">
          {numbered && (
            <Text variant="label" tone="accent" className="min-w-5">
              {at + 1}
            </Text>
          )}
          <Text className="flex-1">{text}</Text>
        </View>
      </View>
    ))}
  </Card>
);
