import { formHeld } from "../foods";
import { findMeasures } from "../units";
import type { KitchenItem } from "./kitchen";
import { saysUseBy, timeOfUseBy } from "./use-by";

export const remarksOf = (note = ""): string[] => note.split(/[,;] /).filter(Boolean);

const noteOf = (remarks: string[]): string | undefined =>
  [...new Set(remarks)].join(", ") || undefined;

const isSize = (remark: string): boolean =>
  !saysUseBy(remark) && findMeasures(remark).some(({ unit }) => unit || /\bof \d/.test(remark));

const isOther = (remark: string): boolean => !saysUseBy(remark) && !isSize(remark);

/** What a note says of the thing itself, and so of the next one bought: no date, size or place. */
export const lastingNote = (note?: string): string | undefined =>
  noteOf(
    remarksOf(note).filter(
      (remark) => isOther(remark) && !["", "frozen"].includes(formHeld("", undefined, remark)),
    ),
  );

export const withoutSize = (note?: string): string | undefined =>
  noteOf(remarksOf(note).filter((remark) => !isSize(remark)));

/** Every date stays, the earliest first. The size is that of `counted`, whose quantity is kept. */
export const mergeNotes = (
  held: KitchenItem,
  added: KitchenItem,
  counted: KitchenItem,
): string | undefined => {
  const [older, newer] = [remarksOf(held.note), remarksOf(added.note)];
  const timeOf = (remark: string): number => timeOfUseBy(remark, added.addedAt) ?? 0;
  const dates = [...older, ...newer].filter(saysUseBy).sort((a, b) => timeOf(a) - timeOf(b));
  const others = (newer.some(isOther) ? newer : older).filter(isOther);
  return noteOf([...remarksOf(counted.note).filter(isSize), ...dates, ...others]);
};
