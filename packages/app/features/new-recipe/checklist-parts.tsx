import { Button, CheckRow, Notice, SearchField, Text } from "@recipe-writer/ui";
import { Refrigerator } from "@recipe-writer/ui/icons";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { isHeading, type KitchenRow } from "../inventory/kitchen-rows";
import type { Checklist } from "./use-checklist";

/** More than fit on a screen. */
const SEARCH_FROM = 12;

export const ChecklistHeader = ({ checklist }: { checklist: Checklist }): ReactElement => {
  const { total, ticked, rows, search, setSearch, tickAll } = checklist;
  if (total === 0) {
    return (
      <Notice icon={Refrigerator} title="Your kitchen is empty. Add what you have.">
        <Button
          label="Open my kitchen"
          variant="outline"
          size="small"
          onPress={() => router.navigate("/kitchen")}
        />
      </Notice>
    );
  }

  const isAllTicked = ticked.length === total;
  return (
    <View className="gap-2 border-border border-t pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="status" tone="muted">
          {ticked.length} of {total} ticked
        </Text>
        <Button
          label={isAllTicked ? "Untick all" : "Tick all"}
          variant="ghost"
          size="small"
          onPress={() => tickAll(!isAllTicked)}
        />
      </View>
      {(total >= SEARCH_FROM || search !== "") && (
        <SearchField label="Search my kitchen" value={search} onChangeText={setSearch} />
      )}
      {rows.length === 0 && <Text tone="muted">Nothing in your kitchen matches.</Text>}
    </View>
  );
};

type RowProps = { row: KitchenRow; checked: boolean; onTick: Checklist["tick"] };

export const ChecklistRow = ({ row, checked, onTick }: RowProps): ReactElement =>
  isHeading(row) ? (
    <Text role="heading" aria-level={2} variant="small" tone="muted" className="pt-3 font-semibold">
      {row.title}
    </Text>
  ) : (
    <CheckRow label={row.name} checked={checked} onChange={(now) => onTick(row.id, now)} />
  );
