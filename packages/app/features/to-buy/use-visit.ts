import { keptText, type Stamp } from "@recipe-writer/core/inventory";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import {
  holdRows,
  NEW_VISIT,
  type PlacedRow,
  placeRows,
  type Row,
  type Shopping,
  type Tick,
  tickRows,
  untickRows,
} from "@recipe-writer/core/to-buy";
import { showError, showToast } from "@recipe-writer/ui";
import { atom, useAtomValue } from "jotai";
import { useRef, useState } from "react";
import { appStore } from "../../atoms/store";
import { haptics } from "../../device/haptics";
import { storeChange } from "../inventory/kitchen-atom";

/** A second tap this soon is a bounce of the first, and must not undo it. */
const DOUBLE_TAP_MS = 300;

export type VisitActions = {
  toggle: (placed: PlacedRow) => void;
  buyAll: () => void;
  /** Keeps the open rows in place through a change that may settle one. */
  hold: () => void;
};

const tickRemark = ({ row, addition }: Tick, units: UnitSystem): string | undefined =>
  keptText([addition], units) ??
  (row.choices.length > 1 ? `Added ${addition.after.name} to your kitchen` : undefined);

/** Ticking, for as long as the list stays on screen. */
export const useVisit = (
  recipe: Recipe,
  rows: Row[],
  units: UnitSystem,
): { placed: PlacedRow[]; actions: VisitActions } => {
  // An atom, since a toast's Undo may come after the list has gone.
  const [visitAtom] = useState(() => atom(NEW_VISIT));
  const visit = useAtomValue(visitAtom);
  const lastTap = useRef({ key: "", at: 0 });

  const apply = <Result extends Shopping>(
    change: (shopping: Shopping, stamp: Stamp) => Result,
  ): Result | undefined => {
    try {
      const result = storeChange((kitchen, stamp) =>
        change({ kitchen, visit: appStore.get(visitAtom) }, stamp),
      );
      appStore.set(visitAtom, result.visit);
      return result;
    } catch (error) {
      showError(error);
      return undefined;
    }
  };
  const tick = (keys: string[]): Tick[] =>
    apply((shopping, stamp) => tickRows(shopping, recipe, keys, stamp))?.ticks ?? [];
  const untick = (ticks: Tick[]): void => {
    apply((shopping) => untickRows(shopping, ticks));
  };

  const toggle = (placed: PlacedRow): void => {
    const tap = { key: placed.row.key, at: performance.now() };
    if (tap.key === lastTap.current.key && tap.at - lastTap.current.at < DOUBLE_TAP_MS) return;
    lastTap.current = tap;
    haptics.tick();
    if (placed.tick) {
      untick([placed.tick]);
      return;
    }
    const [done] = tick([tap.key]);
    const remark = done && tickRemark(done, units);
    if (remark) showToast(remark);
  };

  const buyAll = (): void => {
    const ticks = tick(rows.map((row) => row.key));
    if (ticks.length === 0) return;
    haptics.success();
    const kept = keptText(
      ticks.map(({ addition }) => addition),
      units,
    );
    showToast(`Added ${ticks.length} to your kitchen. ${kept ?? ""}`.trim(), {
      label: "Undo",
      onPress: () => untick(ticks),
    });
  };

  const hold = (): void => appStore.set(visitAtom, (current) => holdRows(current, rows));

  return { placed: placeRows(rows, visit), actions: { toggle, buyAll, hold } };
};
