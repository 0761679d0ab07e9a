import { readDescriptors } from "./descriptors";
import type { Draft, Stage } from "./draft";
import { readAmountAfterName, readName, readUnitAfterName } from "./name";
import { joinNote, type LineFields } from "./note";
import { secondLine, splitNames } from "./pairs";
import { readOpening, readQuantity } from "./quantity";
import { tidy } from "./tidy";
import { readSecondMeasure, readUnit } from "./unit";

const AMOUNT_STAGES = [readOpening, readQuantity, readUnit, readSecondMeasure];
const NAME_STAGES = [readDescriptors, readName, readUnitAfterName, readAmountAfterName];
const MOST_IN_A_LINE = 6;

const run = (stages: Stage[], start: Draft): Draft =>
  stages.reduce((draft, stage) => stage(draft), start);

const draftOf = (rest: string): Draft => ({ rest, before: [], after: [] });

const toFields = ({ rest, quantity, quantityMax, unit, before, after }: Draft): LineFields => ({
  name: rest.trim(),
  ...(quantity !== undefined && { quantity }),
  ...(quantityMax !== undefined && { quantityMax }),
  ...(unit !== undefined && { unit }),
  ...joinNote(before, after),
  scalable: quantity !== undefined,
});

const readDrafts = (line: string, room: number): Draft[] => {
  const measured = run(AMOUNT_STAGES, draftOf(line));
  const rest = measured.unit ? measured.rest.replace(/^each:? (?:of )?/i, "") : measured.rest;
  const isEach = rest !== measured.rest;
  const draft = run(NAME_STAGES, { ...measured, rest });
  if (!/\p{L}/u.test(draft.rest)) return [draftOf(line)];

  const next = room > 1 ? secondLine(draft) : undefined;
  if (next) return [{ ...draft, after: draft.after.slice(0, -1) }, ...readDrafts(next, room - 1)];

  const names = splitNames(draft, isEach);
  if (!names) return [isEach ? { ...draft, before: [...draft.before, "each"] } : draft];
  const shared = isEach || draft.quantity === undefined ? measured : draftOf("");
  const second = run([readQuantity, readUnit, readDescriptors], { ...shared, rest: names[1] });
  return [
    { ...draft, rest: names[0] },
    { ...second, after: draft.after },
  ];
};

/**
 * Reads one line of an ingredient list or a kitchen list. It gives two for "salt and pepper", and
 * none for a blank line. A line that makes no sense is kept whole, as its name.
 */
export const readIngredientLine = (text: string): LineFields[] => {
  const line = tidy(text);
  return line ? readDrafts(line, MOST_IN_A_LINE).map(toFields) : [];
};
