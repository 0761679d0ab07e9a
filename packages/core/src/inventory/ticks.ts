import { addItems, takeBack } from "./additions";
import type { Kitchen, Tick } from "./kitchen";

const itemIdsOf = ({ additions }: Tick): string[] => additions.map(({ after }) => after.id);

/**
 * Takes back those of the ticks that still stand. A later tick of the same item was added on top of
 * it, so that one is taken back too, and then made again.
 */
export const untick = (kitchen: Kitchen, ids: string[]): Kitchen => {
  const touched = new Set<string>();
  const undone = kitchen.ticks.filter((tick) => {
    const isChosen = ids.includes(tick.id);
    if (isChosen) for (const id of itemIdsOf(tick)) touched.add(id);
    return isChosen || itemIdsOf(tick).some((id) => touched.has(id));
  });
  let rest = takeBack(
    kitchen,
    undone.flatMap(({ additions }) => additions),
  );
  const ticks = kitchen.ticks.flatMap((tick) => {
    if (ids.includes(tick.id)) return [];
    if (!undone.includes(tick)) return tick;
    const isCountedSince = tick.additions.some(({ after }) =>
      kitchen.items.every(({ id, countedAt }) => id !== after.id || countedAt !== after.countedAt),
    );
    if (isCountedSince) return tick;
    const again = addItems(
      rest,
      tick.additions.map(({ added }) => added),
      "bought",
    );
    rest = again.kitchen;
    return { ...tick, additions: again.additions };
  });
  return { ...rest, ticks };
};

/** Ticks become plain stock, and can no longer be undone. */
export const settleTicks = (kitchen: Kitchen, isSettled: (tick: Tick) => boolean): Kitchen => ({
  ...kitchen,
  ticks: kitchen.ticks.filter((tick) => !isSettled(tick)),
});

/** What has been cooked with cannot be taken back. The cook's own extra, which no recipe wants, stays ticked. */
export const settleTicksOf = (kitchen: Kitchen, itemIds: string[]): Kitchen => ({
  ...kitchen,
  ticks: kitchen.ticks.flatMap((tick) => {
    if (!itemIdsOf(tick).some((id) => itemIds.includes(id))) return tick;
    return tick.recipeIds.length === 0 ? { ...tick, additions: [] } : [];
  }),
});
