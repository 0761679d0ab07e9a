import type { Ingredient } from "../schemas";
import { scaleAmount } from "./amounts";
import { scaleNote } from "./notes";

type Written = NonNullable<Ingredient["asWritten"]>;
type Scaled = Pick<Ingredient, "quantity" | "quantityMax" | "note">;

const at = (written: Written, unit: string | undefined, servings: number): Scaled => {
  if (servings === written.servings) return written;
  const ratio = servings / written.servings;
  const note = written.note && scaleNote(written.note, ratio, unit);
  return { ...scaleAmount({ ...written, unit }, ratio), note };
};

const withoutAbsent = <T extends object>(fields: T): T =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

/** Where scaling starts. If the line was edited since it was scaled, it starts from the edit. */
const writtenFor = (line: Ingredient, quantity: number, servings: number): Written => {
  const own = { servings, quantity, quantityMax: line.quantityMax, note: line.note };
  if (!line.asWritten) return own;
  const written: Written = { note: line.note, ...line.asWritten };
  const expected = at(written, line.unit, servings);
  const isCurrent =
    expected.quantity === quantity &&
    expected.quantityMax === line.quantityMax &&
    expected.note === line.note;
  return isCurrent ? written : own;
};

export const scaleIngredient = (line: Ingredient, from: number, to: number): Ingredient => {
  if (!line.scalable || line.quantity === undefined) return line;
  const written = writtenFor(line, line.quantity, from);
  const { quantity, quantityMax, note } = at(written, line.unit, to);
  const asWritten = to === written.servings ? undefined : withoutAbsent(written);
  return withoutAbsent({ ...line, quantity, quantityMax, note, asWritten });
};
