import { describeName, isOnlyTraits, isRaw, listedFood } from "../foods";
import { splitNote } from "../lines";
import type { IngredientFields } from "../schemas";
import { findUnit } from "../units";

type Line = Pick<IngredientFields, "name" | "unit" | "note" | "noteLeads">;

/** Besides fruit, the foods that are fresh unless a tin is named. Beans and tuna are not. */
const FRESH_UNLESS_TINNED =
  /^(?:(?:whole|plum|cherry|new) )*(?:tomato|potato|carrot|mushroom|spinach|asparagus|salmon)(?:e?s)?$/i;
const IN_A_TIN = /\b(?:tin|can)(?:s|ned)?\b/i;
const IN_A_JAR = /\b(?:jarred|(?:from|in) an? jar)\b/i;
const SOLD_STATE =
  /\b(?:(?:sun[ -]?|freeze[ -]?)?dried|smoked|pickled|preserved|candied|glac[eé]|crystalli[sz]ed|condensed|evaporated|powdered|desiccated|fermented|cured|instant|vegan|(?:gluten|dairy|lactose|sugar|alcohol)[ -]free)(?![a-z])/i;
/** From here on a note gives a choice, a wish, a use or a task ("washed and dried"), not a demand. */
const DIGRESSION =
  /\b(?:or|for|if|you|I|not|preferably|ideally|such as|like|e\.g|is (?:fine|ok)|works?|plus|with|washed|rinsed|patted|well|thoroughly)\b/i;
const PROSE = /(?:\S+ ){5}/;
const MOST_REMARKS = 8;

const demandsIn = (text: string): string[] => {
  const remarks = text.split(/[,;()]/, MOST_REMARKS).map((remark) => remark.trim());
  const end = remarks.findIndex((remark) => DIGRESSION.test(remark) || PROSE.test(remark));
  return (end < 0 ? remarks : remarks.slice(0, end)).filter(Boolean);
};

const packingOf = ({ name, unit }: Line, remarks: string[]): string | undefined => {
  if (IN_A_JAR.test(remarks.join()) && isRaw(name)) return "jarred";
  if (!IN_A_TIN.test([findUnit(unit)?.name, ...remarks].join())) return undefined;
  const food = listedFood(name);
  const isFruit = food?.shelf === "fruit" && food.wholes.length === 0;
  return isFruit || FRESH_UNLESS_TINNED.test(name) ? "tinned" : undefined;
};

const kindIn = (remark: string, name: string): string | undefined => {
  const { food } = describeName(name);
  const state = SOLD_STATE.exec(remark)?.[0];
  if (state || /^ground$/i.test(remark)) {
    return /seeds?$|corns?$/i.test(name) ? undefined : (state ?? remark);
  }
  if (/^minced$/i.test(remark) && food?.shelf === "meat") return remark;
  if (/ed$/i.test(remark) && isOnlyTraits(remark)) return undefined;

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
  if (!line.note && !line.unit) return undefined;
  const { lead, tail } = splitNote(line);
  const remarks = [...demandsIn(tail), lead].filter(Boolean);
  // Coarsely ground pork is bought so, while freshly ground pepper is ground at home.
  const state = /\b(?:ground|minced|smoked|pickled)$/i.exec(lead)?.[0];
  if (state && describeName(line.name).food?.shelf !== "spice") remarks.unshift(state);
  return (
    packingOf(line, remarks) ?? remarks.map((remark) => kindIn(remark, line.name)).find(Boolean)
  );
};
