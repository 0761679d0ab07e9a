import { isRunOut, itemText, type KitchenItem, stockText } from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { Badge, IconButton, Text } from "@recipe-writer/ui";
import { Trash2 } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { deleteItem } from "./delete-item";
import { SwipeToDelete } from "./swipe-to-delete";

type ItemRowProps = { item: KitchenItem; units: UnitSystem; onEdit: (item: KitchenItem) => void };

export const ItemRow = ({ item, units, onEdit }: ItemRowProps): ReactElement => (
  <SwipeToDelete onDelete={() => deleteItem(item)}>
    {(isDragged) => (
      <View className="flex-row items-center border-border border-b bg-background pr-2">
        <Pressable
          role="button"
          disabled={isDragged}
          aria-label={`Edit ${itemText(item, units)}${isRunOut(item) ? ", run out" : ""}`}
          onPress={() => onEdit(item)}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pr-2 pl-4 active:opacity-70"
        >
          <View className="flex-1 gap-0.5">
            <Text>{item.name}</Text>
            {item.note ? (
              <Text variant="small" tone="muted">
                {item.note}
              </Text>
            ) : null}
            {isRunOut(item) && <Badge label="Run out" tone="warning" />}
          </View>
          <Text tone="muted" className="max-w-[45%] text-right">
            {stockText(item, units)}
          </Text>
        </Pressable>
        <IconButton
          label={`Delete ${item.name}`}
          icon={Trash2}
          tone="muted"
          disabled={isDragged}
          onPress={() => deleteItem(item)}
        />
      </View>
    )}
  </SwipeToDelete>
);
