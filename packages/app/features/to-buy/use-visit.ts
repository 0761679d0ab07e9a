import type { Recipe, UnitSystem } from "@recipe-writer/core/schemas";
import { NEW_VISIT, type Visit } from "@recipe-writer/core/to-buy";
import { atom, useAtomValue } from "jotai";
import { useMemo, useState } from "react";
import { createVisitActions, type VisitActions } from "./visit-actions";

/** Ticking, for as long as the list stays on screen. */
export const useVisit = (
  recipe: Recipe,
  units: UnitSystem,
): { visit: Visit; actions: VisitActions } => {
  // An atom, since a toast's Undo may come after the list has gone.
  const [visitAtom] = useState(() => atom(NEW_VISIT));
  const actions = useMemo(
    () => createVisitActions(recipe, visitAtom, units),
    [recipe, visitAtom, units],
  );
  return { visit: useAtomValue(visitAtom), actions };
};
