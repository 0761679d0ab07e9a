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

export type ItemRowProps = {
  item: KitchenItem;
  units: UnitSystem;
  now: number;
  /** In a browser, letting go also presses what was dragged, unless that is disabled meanwhile. */
  isDragged: boolean;
  onEdit: (item: KitchenItem) => void;
};

export const ItemRow = ({ item, units, now, isDragged, onEdit }: ItemRowProps): ReactElement => {
  const isOut = isRunOut(item);
  const doubt = !isOut && isOld(item, now) && `Still good? (${ageText(item, now)})`;
  const remark = isOut
    ? undefined
    : [item.note, item.used && item.quantity && "some used since"].filter(Boolean).join(", ");
  const stock = isOut ? "" : stockText(item, units);

  return (
    <View className="flex-row items-center border-border border-b bg-background pr-2">
      <Pressable
        role="button"
        disabled={isDragged}
        aria-label={`Edit ${isOut ? `${item.name}, run out` : itemText(item, units)}${doubt ? `. ${doubt}` : ""}`}
        onPress={() => onEdit(item)}
        className="min-h-12 flex-1 flex-row items-center gap-3 py-1.5 pr-2 pl-4 active:opacity-70"
      >
        <View className="flex-1">
          <Text tone={isOut ? "muted" : "default"}>{item.name}</Text>
          {remark ? (
            <Text variant="small" tone="muted">
              {remark}
            </Text>
          ) : null}
          {doubt && (
            <Text variant="small" tone="warning">
              {doubt}
            </Text>
          )}
        </View>
        {stock ? (
          <Text tone="muted" className="max-w-[45%] text-right">
            {stock}
          </Text>
        ) : null}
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
