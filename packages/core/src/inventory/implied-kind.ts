import { describeName, isOnlyTraits, isRaw, listedFood, type Shelf } from "../foods";
import { splitNote } from "../lines";
import type { IngredientFields } from "../schemas";
import { findUnit } from "../units";

type Line = Pick<IngredientFields, "name" | "unit" | "note" | "noteLeads">;

/** Other produce and fish is fresh unless a tin or jar is named. */
const USUALLY_PACKED =
  /corn$|pea$|bambooshoot|waterchestnut|palm|artichokeheart|chipotle|piquillo|horseradish|wasabi|tamarind|ackee|tuna|albacore|anchovy|sardine|roe$|caviar/;
const PACKED_SHELVES: (Shelf | undefined)[] = ["fruit", "vegetable", "leaf", "seafood"];
const IN_A_TIN = /\b(?:tin|can)(?:s|ned)?\b/i;
const IN_A_JAR = /\bjar(?:s|red)?\b/i;
const SOLD_STATE =
  /\b(?:(?:sun[ -]?|freeze[ -]?)?dried|smoked|pickled|preserved|candied|glac[eé]|crystalli[sz]ed|condensed|evaporated|powdered|desiccated|fermented|cured|instant|vegan|(?:gluten|dairy|lactose|sugar|alcohol)[ -]free)(?![a-z])/i;
/** From here on a note gives a choice, a wish, a use or a task ("washed and dried"), not a demand. */
const DIGRESSION =
  /\b(?:or|for|if|you|I|not|preferably|ideally|such as|like|e\.g|is (?:fine|ok)|works?|plus|with|washed|rinsed|patted|well|thoroughly)\b/i;
/** What no cook can put back once the shop has taken it away. */
const UNCUT =
  /^(?:whole|raw|live)$|\b(?:bone[ -]in|on the bone|(?:skin|shell|head|rind)s?[ -]on|(?:one|a single) (?:piece|joint))\b/i;
const SOLD_WET = /(?:bean|chickpea)s?$/i;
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
  const food =
    isTinned || IN_A_JAR.test(said) ? listedFood(name.replace(/^whole /i, "")) : undefined;
  if (!food || USUALLY_PACKED.test(food.id)) return undefined;
  if (food.shelf === "herb") return "dried";
  if (!PACKED_SHELVES.includes(food.shelf) || food.wholes.length > 0) return undefined;
  return isTinned ? "tinned" : "jarred";
};

const kindIn = (remark: string, name: string): string | undefined => {
  const { food } = describeName(name);
  const state = SOLD_STATE.exec(remark)?.[0];
  if (state || /^ground$/i.test(remark)) {
    return /seeds?$|corns?$/i.test(name) ? undefined : (state ?? remark);
  }
  if (/^minced$/i.test(remark) && food?.shelf === "meat") return remark;
  const isAnimal = food?.shelf === "meat" || food?.shelf === "seafood";
  const uncut = isAnimal ? UNCUT.exec(remark)?.[0] : undefined;
  if (uncut)
    return /piece|joint/i.test(uncut) ? "whole" : uncut.replace(/^on the bone$/i, "bone-in");
  if (/^soaked/i.test(remark) && listedFood(name)?.shelf === "pulse" && SOLD_WET.test(name))
    return "dried";
  if (/^(?:sashimi|sushi)[ -]grade$/i.test(remark) && /^tuna$/i.test(name)) return "fresh";
  // Nuts are toasted at home, and sesame oil is not.
  if (/ed$/i.test(remark) && isOnlyTraits(remark) && !/ oil$/i.test(name)) return undefined;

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
  if (isWeighed && /^(?:chopped|diced) tomatoes$/i.test(`${lead} ${line.name}`)) return lead;
  const remarks = [...demandsIn(tail), lead].filter(Boolean);
  // Coarsely ground pork is bought so, while freshly ground pepper is ground at home.
  const state = /\b(?:ground|minced|smoked|pickled)$/i.exec(lead)?.[0];
  if (state && describeName(line.name).food?.shelf !== "spice") remarks.unshift(state);
  return (
    packingOf(line, remarks) ?? remarks.map((remark) => kindIn(remark, line.name)).find(Boolean)
  );
};
