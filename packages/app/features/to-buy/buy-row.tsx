import { lotsText, type Tick } from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { amountText, isOpen, nameText, type Row, shortText } from "@recipe-writer/core/to-buy";
import { Badge, CheckRow, classes, Icon, Text } from "@recipe-writer/ui";
import { Check } from "@recipe-writer/ui/icons";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Flags, useRuleFlags } from "../diets";
import { RowAside } from "./row-aside";
import { untickOne } from "./ticking";

type Wording = {
  amount: string;
  name: string;
  optional?: boolean;
  remark?: string;
  flags?: string[];
};

const wordingOf = (row: Row, units: UnitSystem): Wording => ({
  amount: amountText(row, units),
  name: nameText(row),
  optional: row.optional,
  remark: row.status === "short" ? `Running short: ${shortText(row, units)}` : undefined,
});

const spoken = ({ amount, name, optional, remark, flags = [] }: Wording): string =>
  [`${amount} ${name}`.trim(), optional && "optional", remark, ...flags].filter(Boolean).join(", ");

const RowLabel = ({ wording, done }: { wording: Wording; done: boolean }): ReactElement => {
  const { amount, name, optional, remark, flags = [] } = wording;
  const tone = done ? "muted" : "default";
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone={tone} className={classes("shrink", done && "line-through")}>
          {amount ? <Text variant="label" tone={tone}>{`${amount} `}</Text> : null}
          {name}
        </Text>
        {optional && <Badge label="Optional" className="self-center" />}
        <Flags flags={flags} />
      </View>
      {remark ? (
        <Text variant="small" tone="muted">
          {remark}
        </Text>
      ) : null}
    </>
  );
};

export type BuyRowProps = {
  /** With a tick, the row as it stood when it was ticked, if that was during this look at the list. */
  row?: Row;
  tick?: Tick;
  units: UnitSystem;
  onTick: (row: Row) => void;
  onReply: () => void;
  trailing?: ReactNode;
  children?: ReactNode;
};

/** A ticked row goes on reading as it did when it was ticked. */
export const BuyRow = ({
  row,
  tick,
  units,
  onTick,
  onReply,
  trailing,
  children,
}: BuyRowProps): ReactElement => {
  const wording = {
    flags: useRuleFlags((tick ?? row)?.name ?? ""),
    amount: "",
    name: "",
    ...(row && wordingOf(row, units)),
    ...(tick && { amount: lotsText(tick.amounts, units), name: tick.name }),
  };
  const toggle = (): void => (tick ? untickOne(tick) : row && onTick(row));

  return (
    <View>
      <View className="flex-row items-center">
        {tick || (row && isOpen(row)) ? (
          <CheckRow
            label={spoken(wording)}
            checked={tick !== undefined}
            className="min-h-11 flex-1 py-1"
            onChange={toggle}
          >
            <RowLabel wording={wording} done={tick !== undefined} />
          </CheckRow>
        ) : (
          // Settled by an answer or by another row's tick, so there is nothing here to untick.
          <View className="min-h-11 flex-1 flex-row items-center gap-3 py-1">
            <Icon as={Check} tone="accent" size={24} />
            <View className="flex-1">
              <RowLabel wording={wording} done />
            </View>
          </View>
        )}
        {trailing}
      </View>
      {children}
      {row && <RowAside row={row} units={units} spent={tick !== undefined} onReply={onReply} />}
    </View>
  );
};
