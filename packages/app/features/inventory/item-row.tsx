import {
  ageText,
  isOld,
  isRunOut,
  itemText,
  type KitchenItem,
  stockText,
} from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { IconButton, Text } from "@recipe-writer/ui";
import { Trash2 } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { BuyAgainButton } from "./buy-again-button";
import { deleteItem } from "./delete-item";

const doubtOf = (item: KitchenItem, now: number): string | undefined =>
  !isRunOut(item) && isOld(item, now) ? `Still good? (${ageText(item, now)})` : undefined;

type ItemWordsProps = { item: KitchenItem; units: UnitSystem; now: number };

export const ItemWords = ({ item, units, now }: ItemWordsProps): ReactElement => {
  if (isRunOut(item)) {
    return (
      <Text tone="muted" className="flex-1">
        {item.name}
      </Text>
    );
  }
  const doubt = doubtOf(item, now);
  const remark = [item.note, item.used && item.quantity && "some used since"]
    .filter(Boolean)
    .join(", ");
  const stock = stockText(item, units);
  return (
    <>
      <View className="flex-1">
        <Text>{item.name}</Text>
        {remark ? (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        ) : null}
        {doubt ? (
          <Text variant="small" tone="warning">
            {doubt}
          </Text>
        ) : null}
      </View>
      {stock ? (
        <Text tone="muted" className="max-w-[45%] text-right">
          {stock}
        </Text>
      ) : null}
    </>
  );
};

type ItemRowProps = ItemWordsProps & {
  /** In a browser, letting go also presses what was dragged, unless that is disabled meanwhile. */
  isDragged: boolean;
  onEdit: (item: KitchenItem) => void;
};

export const ItemRow = ({ item, units, now, isDragged, onEdit }: ItemRowProps): ReactElement => {
  const isOut = isRunOut(item);
  const spoken = [isOut ? `${item.name}, run out` : itemText(item, units), doubtOf(item, now)];
  return (
    <View className="flex-row items-center border-border border-b bg-background pr-2">
      <Pressable
        role="button"
        disabled={isDragged}
        aria-label={`Edit ${spoken.filter(Boolean).join(". ")}`}
        onPress={() => onEdit(item)}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-1.5 pr-2 pl-4 active:opacity-70"
      >
        <ItemWords item={item} units={units} now={now} />
      </Pressable>
      {isOut && <BuyAgainButton item={item} />}
      <IconButton
        label={`Delete ${item.name}`}
        icon={Trash2}
        tone="muted"
        disabled={isDragged}
        onPress={() => deleteItem(item)}
      />
    </View>
  );
};
