import { describeState } from "@recipe-writer/core/tested";
import { PressableCard, Text } from "@recipe-writer/ui";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { useRecipe } from "../../library";
import type { Listing } from "../../library/listing";
import { DishIcon } from "../icon/dish-icon";
import { TestedBadge } from "../tested/tested-badge";

const ICON_SIZE = 104;

// Only tiles on screen read their file. That also makes the tap that opens one instant.
const TileIcon = ({ listing }: { listing: Listing }): ReactElement => {
  const { data, isPending } = useRecipe(listing.id);
  return isPending && listing.hasIcon ? (
    <View className="rounded-lg bg-muted" style={{ width: ICON_SIZE, height: ICON_SIZE }} />
  ) : (
    <DishIcon title={listing.title} iconPng={data?.iconPng} size={ICON_SIZE} />
  );
};

export const RecipeTile = memo(({ listing }: { listing: Listing }): ReactElement => {
  const { id, title, servings, tested } = listing;
  return (
    <PressableCard
      aria-label={`${title}. Serves ${servings}. ${describeState(tested)}`}
      className="m-1.5 flex-1 gap-1 p-3"
      onPress={() => router.push(`/recipe/${id}`)}
    >
      <View className="items-center pb-2">
        <TileIcon listing={listing} />
      </View>
      <Text variant="label" numberOfLines={3} className="leading-5">
        {title}
      </Text>
      <View className="mt-auto flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="small" tone="muted" className="leading-6">
          Serves {servings}
        </Text>
        <TestedBadge state={tested} />
      </View>
    </PressableCard>
  );
});
