import { SUGGESTION_COUNT, type Suggestion } from "@recipe-writer/core/schemas";
import { Badge, Card, Icon, PressableCard, SkeletonLine, Text } from "@recipe-writer/ui";
import { ChevronRight, Dices } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

type SuggestionCardProps = Pick<PressableProps, "onPress" | "onLayout"> & {
  suggestion: Suggestion;
  index: number;
  spotlight: SharedValue<number>;
  isPicked: boolean;
};

export const SuggestionCard = ({
  suggestion,
  index,
  spotlight,
  isPicked,
  ...pressable
}: SuggestionCardProps): ReactElement => {
  const light = useAnimatedStyle(() => ({
    opacity: Math.round(spotlight.get()) % SUGGESTION_COUNT === index ? 1 : 0,
  }));

  return (
    <PressableCard testID="suggestion" className="flex-row items-center" {...pressable}>
      <Animated.View style={[StyleSheet.absoluteFill, light]}>
        <View className="-m-px flex-1 rounded-lg border-2 border-primary bg-accent" />
      </Animated.View>
      <View className="flex-1 gap-0.5">
        <Text variant="label" className="text-lg leading-6">
          {suggestion.title}
        </Text>
        {suggestion.description ? (
          <Text variant="small" tone="muted">
            {suggestion.description}
          </Text>
        ) : null}
        {isPicked && <Badge label="Picked for you" icon={Dices} tone="accent" className="px-0" />}
      </View>
      <Icon as={ChevronRight} tone="muted" />
    </PressableCard>
  );
};

const TITLE_WIDTHS = ["w-3/5", "w-1/2", "w-2/3", "w-2/5", "w-7/12"];

export const SuggestionSkeletons = (): ReactElement => (
  <View accessible role="progressbar" aria-label="Finding five dishes" className="gap-3">
    {TITLE_WIDTHS.map((width) => (
      <Card key={width}>
        <SkeletonLine className={`h-5 ${width}`} />
        <SkeletonLine className="h-3.5 w-11/12" />
      </Card>
    ))}
  </View>
);
