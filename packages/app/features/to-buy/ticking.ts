import {
  type Kitchen,
  keptText,
  type Stamp,
  settleTicks,
  type Tick,
  untick,
} from "@recipe-writer/core/inventory";
import type { UnitSystem } from "@recipe-writer/core/schemas";
import { hasLapsed } from "@recipe-writer/core/to-buy";
import { showToast } from "@recipe-writer/ui";
import { haptics } from "../../device/haptics";
import { changeKitchen } from "../inventory/kitchen-atom";

/** Stores the ticks that a change makes, and returns them. None if it could not be stored. */
export const storeTicks = (tick: (kitchen: Kitchen, stamp: Stamp) => Kitchen): Tick[] => {
  let made: Tick[] = [];
  const isStored = changeKitchen((before, stamp) => {
    const after = tick(before, stamp);
    made = after.ticks.slice(before.ticks.length);
    return settleTicks(after, (one) => hasLapsed(one, Date.parse(stamp.now)));
  });
  return isStored ? made : [];
};

export const takeBackTicks = (ticks: Tick[]): void => {
  changeKitchen((kitchen) =>
    untick(
      kitchen,
      ticks.map(({ id }) => id),
    ),
  );
};

/** Says which of the ticks could not add to the quantity that was there. */
export const keptRemark = (ticks: Tick[], units: UnitSystem): string | undefined =>
  keptText(
    ticks.flatMap(({ additions }) => additions.slice(0, 1)),
    units,
  );

/** A tick is silent, unless the row does not show what went into the kitchen. */
export const tickOne = (
  tick: (kitchen: Kitchen, stamp: Stamp) => Kitchen,
  units: UnitSystem,
): void => {
  haptics.tick();
  const ticks = storeTicks(tick);
  const added = ticks[0]?.name.includes(" or ") ? ticks[0].additions[0]?.after : undefined;
  const remark = keptRemark(ticks, units) ?? (added && `Added ${added.name} to your kitchen`);
  if (remark) showToast(remark);
};

export const untickOne = (tick: Tick): void => {
  haptics.tick();
  takeBackTicks([tick]);
};
