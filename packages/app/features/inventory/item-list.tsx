import type { KitchenItem } from "@recipe-writer/core/inventory";
import { Text, useAfterPaint } from "@recipe-writer/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { settingsAtom } from "../../atoms/settings";
import { ItemRow } from "./item-row";
import { isHeading, KITCHEN_LIST_PROPS, type KitchenRow } from "./kitchen-rows";
import { SlidingRow, useSwipeToDelete } from "./swipe-to-delete";

type ItemListProps = { rows: KitchenRow[]; now: number; onEdit: (item: KitchenItem) => void };

export const ItemList = ({ rows, now, onEdit }: ItemListProps): ReactElement | null => {
  const { units } = useAtomValue(settingsAtom);
  const { gesture, offset, draggedId, touch } = useSwipeToDelete();
  // The screen opens first: a list measures its rows, which React cannot pause.
  if (!useAfterPaint()) return null;

  const renderItem = ({ item: row }: { item: KitchenRow }): ReactElement => {
    if (isHeading(row)) {
      return (
        <Text variant="heading" className="px-4 pt-4 pb-1">
          {`${row.title} (${row.count})`}
        </Text>
      );
    }
    const isDragged = row.id === draggedId;
    const shown = (
      <ItemRow item={row} units={units} now={now} isDragged={isDragged} onEdit={onEdit} />
    );
    const noteTouch = (): boolean => {
      touch(row);
      return false;
    };
    return (
      <View onStartShouldSetResponderCapture={noteTouch} className="web:touch-pan-y">
        {shown}
        {isDragged && <SlidingRow offset={offset}>{shown}</SlidingRow>}
      </View>
    );
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} className="flex-1">
        <FlashList {...KITCHEN_LIST_PROPS} data={rows} renderItem={renderItem} />
      </View>
    </GestureDetector>
  );
};
