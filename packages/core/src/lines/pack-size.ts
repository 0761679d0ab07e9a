import type { IngredientFields } from "../schemas";
import { type Amount, findMeasures, findUnit, unitAtStart } from "../units";
import { splitNote } from "./note";

type Line = Pick<IngredientFields, "quantity" | "unit" | "note" | "noteLeads">;

const FOR_EACH = /^(?: ?\([^()]*\)|\/\S+ ?[a-z]*)?\)? (?:each|apiece)\b/i;
const IN_ADDITION = /\b(?:plus|or|total|in all|drained weight|from|into)\b/i;
const OF_A_COUNT = /^\(?(?:of )?(\d{1,3})(?:[ -](?:count|ct|pack))?\)?(?:$|[,;])/i;

/**
 * What one of the counted things holds: the 400 g of "2 x 400 g tins" and of "4 fillets (400 g each)",
 * and the 6 of "1 box of 6". Undefined where a bracket gives the total: "2 carrots (about 150 g)".
 */
export const packSizeOf = ({ quantity, unit, note = "" }: Line): Amount | undefined => {
  const own = findUnit(unit);
  if (own?.size) return undefined;
  const isPack = own?.kind === "pack";
  const size = findMeasures(note).find(({ unit: sized, index, end }) => {
    const kind = findUnit(sized)?.kind;
    if (kind !== "mass" && kind !== "volume") return false;
    const remark =
      note.slice(0, index).split(/[,;(]/).at(-1) + (note.slice(end).split(/[,;)]/)[0] ?? "");
    return (
      FOR_EACH.test(note.slice(end)) || ((isPack || quantity === 1) && !IN_ADDITION.test(remark))
    );
  });
  if (size) return { quantity: size.quantity, unit: findUnit(size.unit)?.name };
  const count = isPack ? OF_A_COUNT.exec(note)?.[1] : undefined;
  return count ? { quantity: Number(count) } : undefined;
};

/** The "tin" of "400 g tin of chickpeas", whose amount is also the size of one pack. */
export const packNamedBy = (line: Line): string | undefined => {
  if (!findUnit(line.unit)?.size) return undefined;
  const words = splitNote(line).lead.split(" ");
  return words.find((word) => !word.endsWith("s") && unitAtStart(word)?.unit.kind === "pack");
};
