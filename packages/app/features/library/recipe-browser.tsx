import { Button, EmptyState, SearchField, Text, ToggleChip, WIDE_SCREEN } from "@recipe-writer/ui";
import { BadgeCheck, BookOpen, Search } from "@recipe-writer/ui/icons";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Listing } from "../../library/listing";
import { searchRecipes } from "../../library/search";
import { RecipeTile, TILE_FRAME } from "./recipe-tile";

const TILE_WIDTH = 144;
const MOST_COLUMNS = 5;
const GRID_PADDING = 10;

export const RecipeBrowser = ({ recipes }: { recipes: Listing[] }): ReactElement => {
  const [query, setQuery] = useState("");
  const [testedOnly, setTestedOnly] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, WIDE_SCREEN) - 2 * GRID_PADDING;
  const fitting = Math.floor(gridWidth / (TILE_WIDTH * fontScale));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  const iconSize = Math.floor(gridWidth / columns) - TILE_FRAME;

  const settledQuery = useDeferredValue(query);
  const shown = searchRecipes(recipes, settledQuery).filter(
    ({ tested }) => !testedOnly || tested.kind !== "untested",
  );

  return (
    <>
      <SearchField
        label="Search recipes"
        placeholder="Dish or ingredient"
        value={query}
        onChangeText={setQuery}
        className="px-4 pb-2"
        trailing={
          <ToggleChip
            label="Tested"
            icon={BadgeCheck}
            checked={testedOnly}
            onChange={setTestedOnly}
          />
        }
      />
      <FlashList
        data={shown}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecipeTile listing={item} iconSize={iconSize} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING }}
        ListHeaderComponent={
          <View className="flex-row flex-wrap items-center justify-between pl-1.5">
            <Text role="status" variant="small" tone="muted">
              {shown.length === 1 ? "1 recipe" : `${shown.length} recipes`}
            </Text>
            <Button
              label="Import sample"
              icon={BookOpen}
              variant="ghost"
              size="small"
              onPress={() => router.push("/samples")}
            />
          </View>
        }
        ListEmptyComponent={
          query.trim() ? (
            <EmptyState
              icon={Search}
              title="Nothing matches"
              detail="Try fewer words, or an ingredient."
            />
          ) : (
            <EmptyState
              icon={BadgeCheck}
              title="Nothing tested yet"
              detail="When you have cooked a recipe, open it and tap Mark as tested."
            />
          )
        }
      />
    </>
  );
};
