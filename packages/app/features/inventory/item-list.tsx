import { type KitchenItem, sortItems } from "@recipe-writer/core/inventory";
import { Text } from "@recipe-writer/ui";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useAtomValue } from "jotai";
import { memo, type ReactElement, useCallback, useMemo } from "react";
import { settingsAtom } from "../../atoms/settings";
import { ItemRow } from "./item-row";

type Heading = { id: string; title: string };
type Line = Heading | KitchenItem;

const DRAW_AHEAD_POINTS = 120;

const GROUPS = [
  { kind: "ingredient", title: "Ingredients" },
  { kind: "tool", title: "Tools" },
] as const;

const linesOf = (items: KitchenItem[]): Line[] =>
  GROUPS.flatMap(({ kind, title }): Line[] => {
    const group = sortItems(items.filter((item) => item.kind === kind));
    return group.length > 0 ? [{ id: kind, title: `${title} (${group.length})` }, ...group] : [];
  });

const idOf = (line: Line): string => line.id;
const typeOf = (line: Line): string => ("title" in line ? "heading" : "item");

type ItemListProps = { items: KitchenItem[]; onEdit: (item: KitchenItem) => void };

export const ItemList = memo(({ items, onEdit }: ItemListProps): ReactElement => {
  const { units } = useAtomValue(settingsAtom);
  const lines = useMemo(() => linesOf(items), [items]);
  const renderLine: ListRenderItem<Line> = useCallback(
    ({ item: line }) =>
      "title" in line ? (
        <Text variant="heading" className="px-4 pt-5 pb-1">
          {line.title}
        </Text>
      ) : (
        <ItemRow item={line} units={units} onEdit={onEdit} />
      ),
    [units, onEdit],
  );

  return (
    <FlashList
      data={lines}
      renderItem={renderLine}
      keyExtractor={idOf}
      getItemType={typeOf}
      drawDistance={DRAW_AHEAD_POINTS}
      keyboardShouldPersistTaps="handled"
    />
  );
});
