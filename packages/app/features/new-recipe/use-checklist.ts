import type { KitchenItem } from "@recipe-writer/core/inventory";
import { useCallback, useMemo, useState } from "react";
import { type KitchenRow, kitchenRows } from "./kitchen-rows";

export type Checklist = {
  total: number;
  ticked: KitchenItem[];
  /** Kept this way round, so that every item starts ticked, also one added meanwhile. */
  unticked: ReadonlySet<string>;
  rows: KitchenRow[];
  search: string;
  setSearch(search: string): void;
  tick(id: string, checked: boolean): void;
  tickAll(checked: boolean): void;
};

export const useChecklist = (items: KitchenItem[]): Checklist => {
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const [search, setSearch] = useState("");

  const tick = useCallback((id: string, checked: boolean) => {
    setUnticked((before) => {
      const after = new Set(before);
      if (checked) after.delete(id);
      else after.add(id);
      return after;
    });
  }, []);

  return {
    total: items.length,
    ticked: useMemo(() => items.filter(({ id }) => !unticked.has(id)), [items, unticked]),
    unticked,
    rows: useMemo(() => kitchenRows(items, search), [items, search]),
    search,
    setSearch,
    tick,
    tickAll: (checked) => setUnticked(new Set(checked ? [] : items.map(({ id }) => id))),
  };
};
