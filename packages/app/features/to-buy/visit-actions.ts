import { keptText, type Stamp } from "@recipe-writer/core/inventory";
import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import {
  holdRows,
  type Row,
  type Shopping,
  type Tick,
  tickRows,
  untickRows,
  type Visit,
} from "@recipe-writer/core/to-buy";
import { showError, showToast } from "@recipe-writer/ui";
import type { PrimitiveAtom } from "jotai";
import { appStore } from "../../atoms/store";
import { haptics } from "../../device/haptics";
import { storeChange } from "../inventory/kitchen-atom";
import { toBuyAtom } from "./use-to-buy";

/** A second tap this soon is a bounce of the first, and must not undo it. */
const DOUBLE_TAP_MS = 300;

export type VisitActions = {
  toggle: (key: string, tick: Tick | undefined) => void;
  buyAll: () => void;
  /** Keeps the open rows in place through a change that may settle one. */
  hold: () => void;
};

/** A tick is silent, unless the row does not show what went into the kitchen. */
const remarkOn = ({ row, addition }: Tick, units: UnitSystem): string | undefined =>
  keptText([addition], units) ??
  (row.choices.length > 1 ? `Added ${addition.after.name} to your kitchen` : undefined);

export const createVisitActions = (
  recipe: Recipe,
  visitAtom: PrimitiveAtom<Visit>,
  units: UnitSystem,
): VisitActions => {
  let lastTap = { key: "", at: 0 };
  const rows = (): Row[] => appStore.get(toBuyAtom(recipe)).rows;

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

  return {
    toggle: (key, earlier) => {
      if (key === lastTap.key && performance.now() - lastTap.at < DOUBLE_TAP_MS) return;
      haptics.tick();
      if (earlier) untick([earlier]);
      const [done] = earlier ? [] : tick([key]);
      const remark = done && remarkOn(done, units);
      if (remark) showToast(remark);
      lastTap = { key, at: performance.now() };
    },
    buyAll: () => {
      const ticks = tick(rows().map(({ key }) => key));
      if (ticks.length === 0) return;
      haptics.success();
      const additions = ticks.map(({ addition }) => addition);
      showToast(
        `Added ${ticks.length} to your kitchen. ${keptText(additions, units) ?? ""}`.trim(),
        {
          label: "Undo",
          onPress: () => untick(ticks),
        },
      );
    },
    hold: () => appStore.set(visitAtom, (visit) => holdRows(visit, rows())),
  };
};
