import { RECENT_LINES, remember } from "../remember";
import { type IngredientFields, LIMITS } from "../schemas";
import { findUnit, measureAtStart } from "../units";
import { readDescriptors } from "./descriptors";
import type { LineReading, Stage } from "./line-reading";
import { MOST_IN_A_LINE, readChoices, readList, secondLine } from "./lists";
import { readName, readUnitAfterName } from "./name";
import { joinNote } from "./note";
import { readOpening, readQuantity } from "./quantity";
import { tidy } from "./tidy";
import { readSecondMeasure, readSmallerPart, readUnit } from "./unit";

const inTurn =
  (...stages: Stage[]): Stage =>
  (start) =>
    stages.reduce((reading, stage) => stage(reading), start);

const readAmount = inTurn(readOpening, readQuantity, readUnit, readSmallerPart, readSecondMeasure);
const readFood = inTurn(readDescriptors, readName, readUnitAfterName);

const draftOf = (rest: string): LineReading => ({ rest, before: [], after: [] });
const readItem = (text: string): LineReading => readFood(readAmount(draftOf(text)));

const FIRST_CLAUSE = /^\(([^()]*)\),? ?|^(?:[x×] ?)?((?:[^,;(]|,\d)*)[,;]? ?/i;

/** A kitchen list puts the amount last: "Red lentils 500g", "Oats (1 kg)", "eggs x6". */
const readAmountAfterName: Stage = (reading) => {
  if (reading.quantity !== undefined || reading.unit) return reading;
  const [remark = ""] = reading.after;
  const [clause = "", bracketed, plain] = FIRST_CLAUSE.exec(remark.slice(0, 100)) ?? [];
  const turned = readItem(`${(bracketed ?? plain ?? "").trim()} ${reading.rest}`);
  const isAmount = turned.quantity !== undefined && findUnit(turned.unit)?.kind !== "length";
  if (!isAmount || turned.rest !== reading.rest) return reading;
  return {
    ...turned,
    before: [...turned.before, ...reading.before],
    after: [...turned.after, remark.slice(clause.length)].filter(Boolean),
  };
};

const readDrafts = (line: string, room: number): LineReading[] => {
  const measured = readAmount(draftOf(line));
  const reading = readAmountAfterName(readFood(measured));
  if (!/[^\d\s]/.test(reading.rest)) return [draftOf(line)];
  const next = room > 1 ? secondLine(reading) : undefined;
  if (next)
    return [{ ...reading, after: reading.after.slice(0, -1) }, ...readDrafts(next, room - 1)];
  return readList(measured, readItem) ?? [readChoices(reading)];
};

const toFields = ({
  rest,
  quantity,
  quantityMax,
  unit,
  before,
  after,
}: LineReading): IngredientFields => ({
  name: rest.trim(),
  ...(quantity !== undefined && { quantity }),
  ...(quantityMax !== undefined && { quantityMax }),
  ...(unit !== undefined && { unit }),
  ...joinNote(before, after),
  // "1 tbsp butter per pancake" holds for any number of pancakes.
  scalable: quantity !== undefined && !after[0]?.startsWith("per "),
});

const LONGEST_LINE_CHARS = LIMITS.nameChars + LIMITS.stepChars;

const isOnlyAnAmount = (line: string): boolean => {
  const measure = measureAtStart(line);
  return measure?.text === line && (!measure.unit || findUnit(measure.unit)?.size !== undefined);
};

/**
 * Reads one line of an ingredient list or a kitchen list. It gives two for "salt and pepper", and
 * none for a line that names nothing ("", "200 g"). Any other is kept, at worst whole as its name.
 */
export const readIngredientLine = remember(RECENT_LINES, (text): IngredientFields[] => {
  // No recipe can hold it, so it is left whole for the schema to refuse.
  if (text.length > LONGEST_LINE_CHARS) return [{ name: text, scalable: false }];
  const line = tidy(text);
  return line && !isOnlyAnAmount(line) ? readDrafts(line, MOST_IN_A_LINE).map(toFields) : [];
});
