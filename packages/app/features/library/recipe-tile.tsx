import type { Recipe } from "@recipe-writer/core/schemas";
import { PressableCard, Text } from "@recipe-writer/ui";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { recipeQuery } from "../../library";
import type { Listing } from "../../library/listing";
import { DishIcon } from "../icon/dish-icon";
import { TestedBadge } from "../tested/tested-badge";
import { ToBuyCount } from "../to-buy/to-buy-count";

/** What a tile takes around its icon: margin, border and padding on both sides. */
export const TILE_FRAME = 30;

type TileProps = { listing: Listing; iconSize: number };

const iconOf = ({ iconPng }: Recipe): Recipe["iconPng"] => iconPng;

// Only tiles on screen read their file. That also makes the tap that opens one instant.
const TileIcon = ({ listing, iconSize }: TileProps): ReactElement => {
  // Saves and rescans renew what was read, so a tile that comes back need not read it again.
  const { data, isPending } = useQuery({
    ...recipeQuery(listing.id),
    select: iconOf,
    staleTime: Number.POSITIVE_INFINITY,
  });
  return isPending && listing.hasIcon ? (
    <View className="rounded-lg bg-muted" style={{ width: iconSize, height: iconSize }} />
  ) : (
    <DishIcon title={listing.title} iconPng={data} size={iconSize} />
  );
};

export const RecipeTile = ({ listing, iconSize }: TileProps): ReactElement => {
  const { id, title, servings, tested, needs } = listing;
  return (
    <PressableCard className="m-1.5 flex-1 gap-1 p-2" onPress={() => router.push(`/recipe/${id}`)}>
      <TileIcon listing={listing} iconSize={iconSize} />
      <Text variant="label" numberOfLines={3} className="px-1 pt-1 leading-5">
        {title}
      </Text>
      <View className="px-1">
        <Text variant="small" tone="muted">
          Serves {servings}
        </Text>
        <ToBuyCount needs={needs} />
      </View>
      <TestedBadge state={tested} />
    </PressableCard>
  );
};
