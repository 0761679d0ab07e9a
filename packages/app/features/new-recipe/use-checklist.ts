import type { KitchenItem } from "@recipe-writer/core/inventory";
import { useState } from "react";
import { type KitchenRow, kitchenRows } from "../inventory/kitchen-rows";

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

  const tick = (id: string, checked: boolean): void => {
    setUnticked((before) => {
      const after = new Set(before);
      if (checked) after.delete(id);
      else after.add(id);
      return after;
    });
  };

  return {
    total: items.length,
    ticked: items.filter(({ id }) => !unticked.has(id)),
    unticked,
    rows: kitchenRows(items, search),
    search,
    setSearch,
    tick,
    tickAll: (checked) => setUnticked(new Set(checked ? [] : items.map(({ id }) => id))),
  };
};
