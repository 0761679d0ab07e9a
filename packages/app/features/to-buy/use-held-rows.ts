import { isOpen, type Row } from "@recipe-writer/core/to-buy";
import { useState } from "react";

/** Rows as they stood when the cook last touched the list, by key. */
export type HeldRows = ReadonlyMap<string, Row>;

/**
 * Keeps open rows in sight and at their height for as long as a list is on screen, so that none
 * moves under the thumb when a tick or an answer settles it. Call `hold` before each such change.
 */
export const useHeldRows = (): [HeldRows, hold: (rows: Row[]) => void, release: () => void] => {
  const [held, setHeld] = useState<HeldRows>(new Map());
  const hold = (rows: Row[]): void =>
    setHeld(
      (before) =>
        new Map([...before, ...rows.filter(isOpen).map((row) => [row.key, row] as const)]),
    );
  return [held, hold, () => setHeld(new Map())];
};
