import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { extraOf, type ShoppingList } from "@recipe-writer/core/shopping";
import type { Line, Row, Section } from "@recipe-writer/core/to-buy";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Fold, HadRow } from "../to-buy/in-your-kitchen";
import { SectionHeading } from "../to-buy/section-heading";
import type { HeldRows } from "../to-buy/use-held-rows";
import { ShoppingRow } from "./shopping-row";

/** Few cooks list their saucepans, and fewer shop for an oven, so tools start folded too. */
export type Folded = "Tools" | "In your kitchen";

type Cell =
  | { type: "aisle"; id: string }
  | { type: "line"; id: string; line: Line }
  | { type: "fold"; id: Folded; label: string }
  | { type: "covered"; id: string; row: Row };

type AisleListProps = {
  header: ReactElement;
  sections: Section[];
  covered: Row[];
  unfolded: Folded[];
  onFold: (unfolded: Folded[]) => void;
  held: HeldRows;
  list: ShoppingList;
  recipes: Recipe[];
  units: UnitSystem;
  onTick: (row: Row) => void;
  onReply: () => void;
};

const cellsOf = (sections: Section[], covered: Row[], unfolded: Folded[]): Cell[] => {
  const lineCells = ({ lines }: Section): Cell[] =>
    lines.map((line) => ({ type: "line", id: line.id, line }));
  const folded = (id: Folded, cells: Cell[]): Cell[] =>
    cells.length === 0
      ? []
      : [
          { type: "fold", id, label: `${id} (${cells.length})` },
          ...(unfolded.includes(id) ? cells : []),
        ];
  return [
    ...sections.flatMap((section): Cell[] =>
      section.title === "Tools"
        ? []
        : [{ type: "aisle", id: section.title ?? "" }, ...lineCells(section)],
    ),
    ...folded("Tools", sections.filter(({ title }) => title === "Tools").flatMap(lineCells)),
    ...folded(
      "In your kitchen",
      covered.map((row) => ({ type: "covered", id: row.key, row })),
    ),
  ];
};

export const AisleList = ({
  header,
  sections,
  covered,
  unfolded,
  onFold,
  held,
  list,
  ...shared
}: AisleListProps): ReactElement => {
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
      <View className="border-border border-t px-4">
        <Fold
          label={cell.label}
          isOpen={unfolded.includes(cell.id)}
          onChange={(isOpen) =>
            onFold(isOpen ? [...unfolded, cell.id] : unfolded.filter((id) => id !== cell.id))
          }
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
      data={cellsOf(sections, covered, unfolded)}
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
