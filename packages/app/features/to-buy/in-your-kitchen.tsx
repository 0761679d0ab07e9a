import { itemText, markNeeded } from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { type Row, rowText } from "@recipe-writer/core/to-buy";
import { Button, Icon, Text } from "@recipe-writer/ui";
import { ChevronDown, ChevronUp } from "@recipe-writer/ui/icons";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { RuleFlags } from "../diets";
import { changeKitchen } from "../inventory/kitchen-atom";
import { RowAside } from "./row-aside";

export const HadRow = ({ row, units }: { row: Row; units: UnitSystem }): ReactElement => {
  const items = row.status === "have" ? row.matches.map(({ item }) => item) : [];
  const ids = items.map(({ id }) => id);
  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-x-2 py-1">
        <View className="grow basis-28">
          <Text>{rowText(row, units)}</Text>
          <RuleFlags text={[row.name, ...items.map(({ name }) => name)].join(", ")} />
          <Text variant="small" tone="muted">
            {items.length > 0
              ? `You have ${items.map((item) => itemText(item, units)).join(" and ")}`
              : "Tap water will do"}
          </Text>
        </View>
        {items.length > 0 && (
          <Button
            label="Need it anyway"
            aria-label={`Need it anyway: ${row.name}`}
            variant="ghost"
            size="small"
            onPress={() => changeKitchen((kitchen) => markNeeded(kitchen, ids, true))}
          />
        )}
      </View>
      <RowAside row={row} units={units} />
    </View>
  );
};

type FoldProps = { label: string; isOpen: boolean; onChange: (isOpen: boolean) => void };

export const Fold = ({ label, isOpen, onChange }: FoldProps): ReactElement => (
  <Pressable
    role="button"
    aria-expanded={isOpen}
    onPress={() => onChange(!isOpen)}
    className="min-h-12 flex-row items-center justify-between gap-3 active:opacity-70"
  >
    <Text variant="label" className="shrink">
      {label}
    </Text>
    <Icon as={isOpen ? ChevronUp : ChevronDown} tone="muted" />
  </Pressable>
);

/** The rows that the kitchen covers, folded away, each with what it matched. */
export const InYourKitchen = ({
  rows,
  units,
}: {
  rows: Row[];
  units: UnitSystem;
}): ReactElement => {
  const [isOpen, setOpen] = useState(false);
  return (
    <View className="-mb-2 border-border border-t pt-1">
      <Fold label={`In your kitchen (${rows.length})`} isOpen={isOpen} onChange={setOpen} />
      {isOpen && rows.map((row) => <HadRow key={row.key} row={row} units={units} />)}
    </View>
  );
};
