import { describeName, isRaw, listedFood } from "../foods";
import { isPreparedAtHome, isSoldChopped, packedState, stateBought } from "../foods/listing";
import { splitNote } from "../lines";
import type { IngredientFields } from "../schemas";
import { findUnit } from "../units";

type Line = Pick<IngredientFields, "name" | "unit" | "note" | "noteLeads">;

const IN_A_TIN = /\b(?:tin|can)(?:s|ned)?\b/i;
const IN_A_JAR = /\bjar(?:s|red)?\b/i;
/** From here on a note gives a choice, a wish, a use or a task ("washed and dried"), not a demand. */
const DIGRESSION =
  /\b(?:or|for|if|you|I|not|preferably|ideally|such as|like|e\.g|is (?:fine|ok)|works?|plus|with|washed|rinsed|patted|well|thoroughly)\b/i;
const PROSE = /^(?:\S+ +){5}/;
const MOST_REMARKS = 8;

const demandsIn = (text: string): string[] => {
  const remarks = text.split(/[,;()]/, MOST_REMARKS).map((remark) => remark.trim());
  const end = remarks.findIndex((remark) => DIGRESSION.test(remark) || PROSE.test(remark));
  return (end < 0 ? remarks : remarks.slice(0, end)).filter(Boolean);
};

const packingOf = ({ name, unit }: Line, remarks: string[]): string | undefined => {
  if (/\b(?:jarred|an? jar)\b/i.test(remarks.join()) && isRaw(name)) return "jarred";
  const said = [findUnit(unit)?.name, ...remarks].join();
  const isTinned = IN_A_TIN.test(said);
  return isTinned || IN_A_JAR.test(said)
    ? packedState(name, isTinned ? "tinned" : "jarred")
    : undefined;
};

const kindIn = (remark: string, name: string): string | undefined => {
  const { food } = describeName(name);
  const state = stateBought(remark, name);
  if (state || isPreparedAtHome(remark, name)) return state;

  const words = remark.replace(/^(?:must be|use) /i, "");
  const kind = words.toLowerCase().endsWith(` ${name.toLowerCase()}`)
    ? words.slice(0, -name.length - 1)
    : words;
  const listed = listedFood(`${kind} ${name}`);
  // "Vinegar (raspberry)" is a flavour, where "nuts (walnuts)" is an example.
  const isFlavour = food !== undefined && !isRaw(name) && listedFood(kind) && isRaw(kind);
  return (listed ? listed !== food : isFlavour) ? kind : undefined;
};

/** What a line says of its food outside the name: "mustard, Dijon", "figs (dried)", "1 tin pears". */
export const impliedKind = (line: Line): string | undefined => {
  if (!line.note) return line.unit ? packingOf(line, []) : undefined;
  const { lead, tail } = splitNote(line);
  const isWeighed = findUnit(line.unit)?.kind === "mass";
  if (isWeighed && isSoldChopped(`${lead} ${line.name}`)) return lead;
  const remarks = [...demandsIn(tail), lead].filter(Boolean);
  // Coarsely ground pork is bought so, while freshly ground pepper is ground at home.
  const state = lead.slice(lead.lastIndexOf(" ") + 1);
  if (
    state !== lead &&
    stateBought(state, line.name) &&
    describeName(line.name).food?.shelf !== "spice"
  )
    remarks.unshift(state);
  return (
    packingOf(line, remarks) ?? remarks.map((remark) => kindIn(remark, line.name)).find(Boolean)
  );
};
