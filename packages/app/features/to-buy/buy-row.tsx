import type { UnitSystem } from "@recipe-writer/core/schemas";
import {
  amountText,
  isOpen,
  nameText,
  type Row,
  rowText,
  shortText,
  type Tick,
} from "@recipe-writer/core/to-buy";
import { Badge, CheckRow, classes, Icon, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RowAside } from "./row-aside";
import type { VisitActions } from "./visit-actions";

type RowLabelProps = { row: Row; units: UnitSystem; done: boolean };

const RowLabel = ({ row, units, done }: RowLabelProps): ReactElement => {
  const amount = amountText(row, units);
  const tone = done ? "muted" : "default";
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone={tone} className={classes("shrink", done && "line-through")}>
          {amount ? <Text variant="label" tone={tone}>{`${amount} `}</Text> : null}
          {nameText(row)}
        </Text>
        {row.optional && <Badge label="Optional" className="self-center" />}
      </View>
      {row.status === "short" && (
        <Text variant="small" tone="muted">
          Running short: {shortText(row, units)}
        </Text>
      )}
    </>
  );
};

const spokenLabel = (row: Row, units: UnitSystem): string =>
  [
    rowText(row, units),
    row.optional && "optional",
    row.status === "short" && `running short: ${shortText(row, units)}`,
  ]
    .filter(Boolean)
    .join(", ");

type BuyRowProps = { current: Row; tick?: Tick; units: UnitSystem; actions: VisitActions };

/** A ticked row goes on reading as it did when it was ticked. */
export const BuyRow = ({ current, tick, units, actions }: BuyRowProps): ReactElement => {
  const ticked = tick !== undefined;
  const row = tick?.row ?? current;

  return (
    <View>
      {isOpen(row) ? (
        <CheckRow
          label={spokenLabel(row, units)}
          checked={ticked}
          onChange={() => actions.toggle(row.key, tick)}
        >
          <RowLabel row={row} units={units} done={ticked} />
        </CheckRow>
      ) : (
        // Settled by an answer or by another row's tick, so there is nothing here to untick.
        <View className="min-h-12 flex-row items-center gap-3 py-1.5">
          <Icon as={Check} tone="accent" size={24} />
          <View className="flex-1">
            <RowLabel row={row} units={units} done />
          </View>
        </View>
      )}
      <RowAside row={row} spent={ticked} onReply={actions.hold} />
    </View>
  );
};
