import { SUGGESTION_COUNT } from "@recipe-writer/core/schemas";
import { formatRoughTime } from "@recipe-writer/core/total-time";
import {
  Badge,
  Card,
  type Glyph,
  Icon,
  PressableCard,
  SkeletonBar,
  SkeletonPulse,
  Text,
  type Tone,
} from "@recipe-writer/ui";
import { BookOpen, Clock, Dices, Refrigerator, ShoppingBasket } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { CardIcon } from "../icon/card-icon";
import type { Idea } from "../ideas/reduce-ideas";
import type { CardFoods } from "./card-foods";

type FactProps = { icon: Glyph; text: string; tone?: Tone };

const Fact = ({ icon, text, tone = "muted" }: FactProps): ReactElement => (
  <View className="max-w-full flex-row gap-1.5">
    <View className="pt-0.5">
      <Icon as={icon} tone={tone} size={16} />
    </View>
    <Text variant="small" tone={tone} className="shrink">
      {text}
    </Text>
  </View>
);

type SuggestionCardProps = Pick<PressableProps, "onPress" | "onLayout"> & {
  idea: Idea;
  foods: CardFoods;
  /** Its place among `count` cards, for the spotlight that runs over them. */
  index: number;
  count: number;
  spotlight: SharedValue<number>;
  isPicked: boolean;
};

export const SuggestionCard = ({
  idea: { card, recipeId },
  foods: { have, toBuy },
  index,
  count,
  spotlight,
  isPicked,
  ...pressable
}: SuggestionCardProps): ReactElement => {
  const light = useAnimatedStyle(() => ({
    opacity: Math.round(spotlight.get()) % count === index ? 1 : 0,
  }));

  return (
    <PressableCard testID="suggestion" className="gap-2 p-3" {...pressable}>
      <Animated.View style={[StyleSheet.absoluteFill, light]}>
        <View className="-m-px flex-1 rounded-lg border-2 border-primary bg-accent" />
      </Animated.View>
      <View className="flex-row gap-3">
        <CardIcon card={card} />
        <View className="flex-1 justify-center gap-0.5">
          <Text variant="label" className="text-lg leading-6">
            {card.title}
          </Text>
          {card.description ? (
            <Text variant="small" tone="muted">
              {card.description}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {card.minutes ? <Fact icon={Clock} text={formatRoughTime(card.minutes)} /> : null}
        {have.length > 0 && <Fact icon={Refrigerator} text={`Uses your ${have.join(", ")}`} />}
        {toBuy.length > 0 && (
          <Fact icon={ShoppingBasket} tone="default" text={`To buy: ${toBuy.join(", ")}`} />
        )}
      </View>
      {isPicked && <Badge label="Picked for you" icon={Dices} tone="accent" className="px-0" />}
      {recipeId && <Badge label="In your Library" icon={BookOpen} tone="accent" />}
    </PressableCard>
  );
};

const TITLE_WIDTHS = ["w-3/5", "w-1/2", "w-2/3", "w-2/5", "w-7/12"];

/** Holds the places of the cards that are still to come. */
export const SuggestionSkeletons = ({ arrived }: { arrived: number }): ReactElement => (
  <View
    accessible
    role="progressbar"
    aria-label={`Finding dishes: ${arrived} of ${SUGGESTION_COUNT}`}
    className="gap-3"
  >
    {TITLE_WIDTHS.slice(arrived).map((width) => (
      <Card key={width} className="p-3">
        <SkeletonPulse>
          <View className="flex-row items-center gap-3">
            <SkeletonBar className="h-14 w-14 rounded-lg" />
            <View className="flex-1 gap-3">
              <SkeletonBar className={`h-5 ${width}`} />
              <SkeletonBar className="h-3.5 w-11/12" />
            </View>
          </View>
        </SkeletonPulse>
      </Card>
    ))}
  </View>
);
