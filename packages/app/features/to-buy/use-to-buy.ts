import type { Recipe } from "@recipe-writer/core/schemas";
import { isOpen, type Row, toBuyRows } from "@recipe-writer/core/to-buy";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { kitchenAtom } from "../inventory/kitchen-atom";

type ToBuy = {
  rows: Row[];
  /** How many rows are still to buy, tools and things that run short included. */
  count: number;
  missingIngredientIds: Set<string>;
};

/** Derived from the recipe and the kitchen on every change of either. Nothing of it is stored. */
export const useToBuy = ({ ingredients, tools }: Recipe): ToBuy => {
  const kitchen = useAtomValue(kitchenAtom);
  return useMemo(() => {
    const rows = toBuyRows({ ingredients, tools }, kitchen);
    const open = rows.filter(isOpen);
    const missingIngredientIds = new Set(open.flatMap((row) => row.ingredientIds));
    return { rows, count: open.length, missingIngredientIds };
  }, [ingredients, tools, kitchen]);
};
