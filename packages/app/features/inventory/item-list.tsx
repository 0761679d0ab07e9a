import type { KitchenItem } from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { useAfterPaint } from "@recipe-writer/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { settingsAtom } from "../../atoms/settings";
import { FirstRows, ShelfHeading } from "./first-rows";
import { ItemRow } from "./item-row";
import { isHeading, KITCHEN_LIST_PROPS, type KitchenRow } from "./kitchen-rows";
import { SlidingRow, useSwipeToDelete } from "./swipe-to-delete";

type ItemListProps = { rows: KitchenRow[]; now: number; onEdit: (item: KitchenItem) => void };

type RowsProps = ItemListProps & { units: UnitSystem; onLoad: () => void };

const Rows = ({ rows, units, now, onEdit, onLoad }: RowsProps): ReactElement => {
  const { gesture, offset, draggedId, touch } = useSwipeToDelete();

  const renderItem = ({ item: row }: { item: KitchenRow }): ReactElement => {
    if (isHeading(row)) return <ShelfHeading title={row.title} count={row.count} />;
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
        <FlashList {...KITCHEN_LIST_PROPS} data={rows} renderItem={renderItem} onLoad={onLoad} />
      </View>
    </GestureDetector>
  );
};

export const ItemList = ({ rows, now, onEdit }: ItemListProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const isPainted = useAfterPaint();
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View className="flex-1">
      {isPainted && (
        <Rows rows={rows} units={units} now={now} onEdit={onEdit} onLoad={() => setLoaded(true)} />
      )}
      {!isLoaded && <FirstRows rows={rows} units={units} now={now} />}
    </View>
  );
};
