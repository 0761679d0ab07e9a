import { packNamedBy } from "../lines";
import type { Ingredient } from "../schemas";
import { mapAmount } from "../units";
import { scaleAmount } from "./amounts";
import { scaleNote } from "./notes";

type Written = NonNullable<Ingredient["asWritten"]>;
type Scaled = Pick<Ingredient, "quantity" | "quantityMax" | "note">;

const at = (written: Written, { unit, noteLeads }: Ingredient, servings: number): Scaled => {
  if (servings === written.servings) return written;
  const ratio = servings / written.servings;
  const line = { ...written, unit, noteLeads };
  const note = line.note && scaleNote({ ...line, note: line.note }, ratio);
  if (!packNamedBy(line)) return { ...scaleAmount(line, ratio), note };
  // "400 g tin" is one tin, so it is counted: 1½ tins, and never a 535 g tin.
  const packs = scaleAmount({ quantity: 1 }, ratio).quantity ?? 1;
  return { ...mapAmount(line, (size) => size * packs), note };
};

const withoutAbsent = <T extends object>(fields: T): T =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;

/** Where scaling starts. If the line was edited since it was scaled, it starts from the edit. */
const writtenFor = (line: Ingredient, quantity: number, servings: number): Written => {
  const own = { servings, quantity, quantityMax: line.quantityMax, note: line.note };
  if (!line.asWritten) return own;
  const written: Written = { note: line.note, ...line.asWritten };
  const expected = at(written, line, servings);
  const isCurrent =
    expected.quantity === quantity &&
    expected.quantityMax === line.quantityMax &&
    expected.note === line.note;
  return isCurrent ? written : own;
};

export const scaleIngredient = (line: Ingredient, from: number, to: number): Ingredient => {
  if (!line.scalable || line.quantity === undefined) return line;
  const written = writtenFor(line, line.quantity, from);
  const { quantity, quantityMax, note } = at(written, line, to);
  const asWritten = to === written.servings ? undefined : withoutAbsent(written);
  return withoutAbsent({ ...line, quantity, quantityMax, note, asWritten });
};
