import type { UnitSystem } from "@recipe-writer/core/schemas";
import { Text } from "@recipe-writer/ui";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { ItemWords } from "./item-row";
import { isHeading, type KitchenRow } from "./kitchen-rows";

const ROW_HEIGHT = 49;
const HEADER_AND_FOOTER = 190;

export const ShelfHeading = ({ title, count }: { title: string; count: number }): ReactElement => (
  <Text variant="heading" className="px-4 pt-4 pb-1">
    {`${title} (${count})`}
  </Text>
);

type FirstRowsProps = { rows: KitchenRow[]; units: UnitSystem; now: number };

/**
 * The words of the first screenful, drawn in the frame that opens the screen. Buttons, icons and the
 * list's measuring take several times as long, and the list takes this one's place once it has them.
 */
export const FirstRows = ({ rows, units, now }: FirstRowsProps): ReactElement => {
  const inSight = Math.ceil((useWindowDimensions().height - HEADER_AND_FOOTER) / ROW_HEIGHT);
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden bg-background"
    >
      {rows.slice(0, Math.max(0, inSight)).map((row) =>
        isHeading(row) ? (
          <ShelfHeading key={row.id} title={row.title} count={row.count} />
        ) : (
          <View
            key={row.id}
            className="min-h-[49px] flex-row items-center gap-3 border-border border-b py-1.5 pr-[60px] pl-4"
          >
            <ItemWords item={row} units={units} now={now} />
          </View>
        ),
      )}
    </View>
  );
};
