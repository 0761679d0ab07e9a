import type { QuotaFeature } from "@recipe-writer/core/schemas";
import { Card, ProgressBar, Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAiClient, useQuotas } from "../../ai";

const NAMES: Record<QuotaFeature, string> = {
  suggest: "Suggestions",
  write: "Recipes",
  change: "Changes",
  icon: "Icons",
};

export const QuotaCard = (): ReactElement => {
  const { quotas, resetsAt } = useQuotas();
  const { source } = useAiClient();
  const reset = resetsAt.toLocaleString(undefined, {
    weekday: "short",
    hour: "numeric",
    minute: "2-digit",
  });

  return (
    <Card>
      <Text variant="heading">Daily limits</Text>
      {quotas.map(({ feature, usedToday, limit }) => {
        const left = Math.max(0, limit - usedToday);
        return (
          <View key={feature} className="gap-1">
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text>{NAMES[feature]}</Text>
              <Text tone={left === 0 ? "warning" : "muted"}>
                {left} of {limit} left
              </Text>
            </View>
            <ProgressBar label={`${NAMES[feature]} left today`} percent={(left / limit) * 100} />
          </View>
        );
      })}
      <Text variant="small" tone="muted">
        Next reset at midnight ({reset}).
        {source === "ownKey" && " These limits don't apply while you use your own key."}
      </Text>
    </Card>
  );
};
