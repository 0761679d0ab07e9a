import type { Recipe } from "@recipe-writer/core/schemas";
import { formatDay, historyOf } from "@recipe-writer/core/tested";
import { Card, Icon, Text } from "@recipe-writer/ui";
import { BadgeCheck, Pencil, Plus } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";

const ICONS = { created: Plus, revised: Pencil, cooked: BadgeCheck };

export const HistoryList = ({ recipe }: { recipe: Recipe }): ReactElement => (
  <Card role="list" aria-label="History, newest first" className="gap-4">
    {historyOf(recipe)
      .map(({ kind, at, title, detail }, place) => (
        <View key={place} role="listitem" className="flex-row gap-3">
          <View className="pt-0.5">
            <Icon as={ICONS[kind]} tone={kind === "cooked" ? "success" : "muted"} />
          </View>
          <View className="flex-1">
            <Text variant="label">{title}</Text>
            {detail ? (
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            ) : null}
          </View>
          <Text variant="small" tone="muted" className="pt-0.5">
            {formatDay(at)}
          </Text>
        </View>
      ))
      .reverse()}
  </Card>
);
