import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { extraOf, type ShoppingList } from "@recipe-writer/core/shopping";
import type { Line, Row, Section } from "@recipe-writer/core/to-buy";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Fold, HadRow } from "../to-buy/in-your-kitchen";
import { SectionHeading } from "../to-buy/section-heading";
import type { HeldRows } from "../to-buy/use-held-rows";
import { ShoppingRow } from "./shopping-row";

type Cell =
  | { type: "aisle"; id: string }
  | { type: "line"; id: string; line: Line }
  | { type: "fold"; id: string }
  | { type: "covered"; id: string; row: Row };

type AisleListProps = {
  header: ReactElement;
  sections: Section[];
  covered: Row[];
  held: HeldRows;
  list: ShoppingList;
  recipes: Recipe[];
  units: UnitSystem;
  onTick: (row: Row) => void;
  onReply: () => void;
};

const cellsOf = (sections: Section[], covered: Row[], showsCovered: boolean): Cell[] => [
  ...sections.flatMap(({ title = "", lines }): Cell[] => [
    { type: "aisle", id: title },
    ...lines.map((line): Cell => ({ type: "line", id: line.id, line })),
  ]),
  ...(covered.length > 0 ? [{ type: "fold", id: "fold" } as const] : []),
  ...(showsCovered ? covered.map((row): Cell => ({ type: "covered", id: row.key, row })) : []),
];

export const AisleList = ({
  header,
  sections,
  covered,
  held,
  list,
  ...shared
}: AisleListProps): ReactElement => {
  const [showsCovered, setShowsCovered] = useState(false);

  const renderItem = ({ item: cell }: { item: Cell }): ReactElement => {
    if (cell.type === "aisle")
      return <SectionHeading title={cell.id} level={2} className="px-4 pt-3" />;
    if (cell.type === "line") {
      const { id, row, tick } = cell.line;
      const { key } = row ?? tick;
      return (
        <ShoppingRow
          {...shared}
          id={id}
          row={row ?? held.get(key)}
          tick={tick}
          extra={extraOf(list, key)}
        />
      );
    }
    return cell.type === "fold" ? (
      <View className="mt-2 border-border border-t px-4">
        <Fold
          label={`In your kitchen (${covered.length})`}
          isOpen={showsCovered}
          onChange={setShowsCovered}
        />
      </View>
    ) : (
      <View className="pr-2 pl-4">
        <HadRow row={cell.row} units={shared.units} />
      </View>
    );
  };

  return (
    <FlashList
      data={cellsOf(sections, covered, showsCovered)}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
};
