import type { Ingredient, UnitSystem } from "../schemas";
import { findMeasures, findUnit, formatAmount, quantityAtStart } from "../units";
import { nameForCount } from "./inflect";
import { atStart } from "./line-reading";
import { appendRemark, joinNote, splitNote } from "./note";
import { packNamedBy } from "./pack-size";
import { OPENING } from "./quantity";

type Shown = Pick<Ingredient, "name"> & Partial<Ingredient>;

const OPENINGS = atStart(`(?:${OPENING}(?: |$)){0,2}`);

/** The count that the name follows: in "4 small or 1 large leek", the second. */
const countOf = ({ quantity = 0, quantityMax, ...line }: Partial<Ingredient>): number => {
  const { lead } = splitNote(line);
  const other = quantityAtStart(/ or (.*)/.exec(lead)?.[1] ?? "");
  return other?.quantityMax ?? other?.quantity ?? quantityMax ?? quantity;
};

/** A name keeps its spelling until scaling takes its count across one. */
const shownName = (line: Shown): string => {
  const { name, unit, noteLeads, asWritten } = line;
  if (unit || !asWritten) return name;
  const count = countOf(line);
  return count > 1 === countOf({ noteLeads, ...asWritten }) > 1 ? name : nameForCount(name, count);
};

/** The writer's own "(5 oz)" beats our conversion, and "1 lb plus 4 oz" must not be half converted. */
const keepsOwnUnits = (lead: string, tail: string, system: UnitSystem): boolean =>
  findMeasures(lead).some(
    ({ unit }) => findUnit(unit)?.system && findUnit(unit)?.kind !== "length",
  ) ||
  findMeasures(/^\([^)]*\)/.exec(tail)?.[0] ?? "").some(
    ({ unit }) => findUnit(unit)?.system === system,
  );

/** Once scaled, "400 g tin of chickpeas" is counted in tins of that size. */
const inPacks = (line: Shown, system: UnitSystem | undefined): Shown => {
  const { quantity, unit, asWritten } = line;
  const pack = packNamedBy(line);
  if (!pack || !quantity || !asWritten?.quantity || quantity === asWritten.quantity) return line;
  const { lead, tail } = splitNote(line);
  const size = formatAmount({ quantity: asWritten.quantity, unit }, system);
  const others = lead
    .replace(/^\([^()]*\) /, "")
    .replace(new RegExp(`\\b${pack}\\b(?: of)? ?`), "");
  const note = joinNote([`(${size} each)`, others].filter(Boolean), [tail]);
  return { name: line.name, quantity: quantity / asWritten.quantity, unit: pack, ...note };
};

/** The line as a cook reads it. With no system it is in its own units, and reads back the same. */
export const formatIngredient = (line: Shown, setting?: UnitSystem): string => {
  // A line that the cook typed under this very setting shows as typed.
  const system = line.typedUnder === setting ? undefined : setting;
  const fields = inPacks(line, system);
  const { lead, tail } = splitNote(fields);
  const opening = OPENINGS.exec(lead)?.[0] ?? "";
  const amount = formatAmount(
    fields,
    system && keepsOwnUnits(lead, tail, system) ? undefined : system,
  );
  const link = fields.unit && fields.quantity === undefined ? "of" : "";
  const words = [opening.trim(), amount, link, lead.slice(opening.length), shownName(fields)];
  return appendRemark(words.filter(Boolean).join(" "), tail);
};
