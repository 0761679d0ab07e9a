import type { KitchenItem } from "@recipe-writer/core/inventory";
import { Text, useAfterPaint } from "@recipe-writer/ui";
import { FlashList } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { settingsAtom } from "../../atoms/settings";
import { ItemRow } from "./item-row";
import { isHeading, KITCHEN_LIST_PROPS, type KitchenRow } from "./kitchen-rows";

type ItemListProps = { rows: KitchenRow[]; onEdit: (item: KitchenItem) => void };

export const ItemList = ({ rows, onEdit }: ItemListProps): ReactElement | null => {
  const { units } = useAtomValue(settingsAtom);
  // The screen opens first: a screenful of rows that can be swiped takes longer than all the rest.
  if (!useAfterPaint()) return null;

  return (
    <FlashList
      {...KITCHEN_LIST_PROPS}
      data={rows}
      renderItem={({ item: row }) =>
        isHeading(row) ? (
          <Text variant="heading" className="px-4 pt-5 pb-1">
            {`${row.title} (${row.count})`}
          </Text>
        ) : (
          <ItemRow item={row} units={units} onEdit={onEdit} />
        )
      }
    />
  );
};
