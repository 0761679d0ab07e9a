import { Button, Text, WIDE_SCREEN } from "@recipe-writer/ui";
import { BookOpen } from "@recipe-writer/ui/icons";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { Listing } from "../../library/listing";
import { useTally } from "../to-buy/use-tally";
import { FilterChips, SearchAndSort } from "./browse-controls";
import { type Browsing, browse, EVERYTHING, needsKitchen, type Order } from "./browsing";
import { KitchenWatcher } from "./kitchen-watcher";
import { NothingFound } from "./nothing-found";
import { RecipeTile, TILE_FRAME } from "./recipe-tile";

const TILE_WIDTH = 144;
const MOST_COLUMNS = 5;
const GRID_PADDING = 10;
/** A filter or a sort redraws every tile that is kept, so those out of sight wait for a scroll. */
const DRAW_DISTANCE = { atTop: 20, scrolled: 120 };

const ORDER_WORDS: Record<Order, string> = {
  newest: "",
  fewestToBuy: ", fewest to buy",
  lastCooked: ", last cooked",
};

export const RecipeBrowser = ({ recipes }: { recipes: Listing[] }): ReactElement => {
  const [browsing, setBrowsing] = useState(EVERYTHING);
  const change = (part: Partial<Browsing>): void => setBrowsing((rest) => ({ ...rest, ...part }));
  const [isScrolled, setScrolled] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, WIDE_SCREEN) - 2 * GRID_PADDING;
  const fitting = Math.floor(gridWidth / (TILE_WIDTH * fontScale));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  const iconSize = Math.floor(gridWidth / columns) - TILE_FRAME;

  const tallyOf = useTally(needsKitchen(browsing));
  // On the way back from a save, the Library shows before it is measured again.
  const settledRecipes = useDeferredValue(recipes);
  const { query, filters, order } = browsing;
  // A typed letter shows before its results do.
  const settled = { query: useDeferredValue(query), filters, order };
  const shown = browse(settledRecipes, settled, tallyOf);

  return (
    <>
      <SearchAndSort query={query} order={order} onChange={change} />
      <KitchenWatcher recipes={recipes} />
      <FlashList
        data={shown}
        numColumns={columns}
        drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atTop}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecipeTile listing={item} iconSize={iconSize} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: GRID_PADDING }}
        ListHeaderComponent={
          <>
            <FilterChips filters={filters} onChange={change} />
            <View className="flex-row flex-wrap items-center justify-between pl-1.5">
              <Text role="status" variant="small" tone="muted">
                {`${shown.length} ${shown.length === 1 ? "recipe" : "recipes"}${ORDER_WORDS[order]}`}
              </Text>
              <Button
                label="Import sample"
                icon={BookOpen}
                variant="ghost"
                size="small"
                onPress={() => router.push("/samples")}
              />
            </View>
          </>
        }
        ListEmptyComponent={<NothingFound browsing={settled} onChange={change} />}
      />
    </>
  );
};
