import type { UnitSystem } from "../schemas";

/** A pack has a size of its own ("a 400 g can"); a piece is simply counted. */
export type UnitKind = "mass" | "volume" | "length" | "pack" | "piece";

export type Unit = {
  name: string;
  kind: UnitKind;
  /** In grams, millilitres or centimetres. Packs and pieces have none. */
  size?: number;
  /** Spoons and cups belong to neither. Nor does the pint, which is 473 ml or 568 ml by country. */
  system?: UnitSystem;
  /** A symbol takes no plural. */
  isSymbol?: boolean;
  /** Judged by eye, so "a pinch" is as good for eight as for two. */
  isLoose?: boolean;
  spellings?: string[];
};

const OUNCE = 28.349523125;
const TEASPOON = 4.92892159375;

const metric = { system: "metric", isSymbol: true } as const;
const imperial = { system: "imperial", isSymbol: true } as const;

// biome-ignore format: a table reads best with one row a line
const MEASURES: Unit[] = [
  { name: "mg", kind: "mass", size: 0.001, ...metric, spellings: ["milligram"] },
  { name: "g", kind: "mass", size: 1, ...metric, spellings: ["gram", "gramme", "gr", "gm"] },
  { name: "kg", kind: "mass", size: 1000, ...metric, spellings: ["kilogram", "kilogramme", "kilo"] },
  { name: "oz", kind: "mass", size: OUNCE, ...imperial, spellings: ["ounce"] },
  { name: "lb", kind: "mass", size: OUNCE * 16, ...imperial, spellings: ["pound"] },
  { name: "ml", kind: "volume", size: 1, ...metric, spellings: ["millilitre", "milliliter", "cc"] },
  { name: "cl", kind: "volume", size: 10, ...metric, spellings: ["centilitre", "centiliter"] },
  { name: "dl", kind: "volume", size: 100, ...metric, spellings: ["decilitre", "deciliter"] },
  { name: "l", kind: "volume", size: 1000, ...metric, spellings: ["litre", "liter", "ltr"] },
  { name: "tsp", kind: "volume", size: TEASPOON, isSymbol: true, spellings: ["teaspoon", "teaspoonful", "tspn", "t"] },
  { name: "dessertspoon", kind: "volume", size: TEASPOON * 2, spellings: ["dessert spoon", "dsp"] },
  { name: "tbsp", kind: "volume", size: TEASPOON * 3, isSymbol: true, spellings: ["tablespoon", "tablespoonful", "tbs", "tbl", "tblsp", "tb"] },
  { name: "fl oz", kind: "volume", size: TEASPOON * 6, ...imperial, spellings: ["floz", "fluid ounce", "fluid oz", "fl ounce"] },
  { name: "cup", kind: "volume", size: TEASPOON * 48, spellings: ["c", "cupful"] },
  { name: "pint", kind: "volume", size: TEASPOON * 96, spellings: ["pt"] },
  { name: "quart", kind: "volume", size: TEASPOON * 192, system: "imperial", spellings: ["qt"] },
  { name: "gallon", kind: "volume", size: TEASPOON * 768, system: "imperial", spellings: ["gal"] },
  { name: "mm", kind: "length", size: 0.1, ...metric, spellings: ["millimetre", "millimeter"] },
  { name: "cm", kind: "length", size: 1, ...metric, spellings: ["centimetre", "centimeter"] },
  { name: "inch", kind: "length", size: 2.54, ...imperial, spellings: ["in"] },
];

/** The first word of a row names the unit, and the rest are other words for it. */
const counted = (kind: UnitKind, rows: string): Unit[] =>
  rows.split(/,\s*/).map((row) => {
    const [name = "", ...spellings] = row.split(" ");
    return { name, kind, spellings, isLoose: rows === LOOSE };
  });

const PACKS = `can tin, pack packet package pkg pkt, jar, bottle, box, bag, carton, tub, tube, pot,
  container, sachet, envelope, pouch, punnet, basket, block, bar, ball, log, wheel, loaf`;

const PIECES = `clove, slice, piece pc, stick, stalk, sprig, bunch, head, bulb, ear, rib, leaf, sheet,
  rasher, strip, spear, cube, wedge, chunk, slab, square, link, rack, branch, bundle, thumb,
  glass, mug, shot, batch, recipe, portion, serving, quantity`;

const LOOSE = "pinch, dash, drop, splash, handful, knob, spoonful, ladle ladleful, scoop, dollop";

/** The words for units whose plural is more than an "s". */
const PLURALS = new Map(
  `inch inches, box boxes, pouch pouches, loaf loaves, bunch bunches, leaf leaves, branch branches,
  pinch pinches, dash dashes, splash splashes, glass glasses, batch batches, quantity quantities`
    .split(/,\s*/)
    .map((pair) => pair.split(" ") as [string, string]),
);
const SINGULARS = new Map([...PLURALS].map(([one, several]) => [several, one]));

/** A unit's text as it reads after a count: "heaped cup" after 1, "heaped cups" after 2. */
export const unitForCount = (text: string, count: number): string =>
  text.replace(/[a-z]+$/i, (word) => {
    const one = SINGULARS.get(word) ?? word.replace(/(?<!s)s$/, "");
    return count > 1 ? (PLURALS.get(one) ?? `${one}s`) : one;
  });

const indexBySpelling = (): Map<string, Unit> =>
  new Map(
    [
      ...MEASURES,
      ...counted("pack", PACKS),
      ...counted("piece", PIECES),
      ...counted("piece", LOOSE),
    ].flatMap((unit) =>
      [unit.name, ...(unit.spellings ?? [])]
        .flatMap((word) =>
          word.length === 1 || word === "in" ? word : [word, unitForCount(word, 2)],
        )
        .map((spelling) => [spelling, unit] as const),
    ),
  );

let index: Map<string, Unit> | undefined;

/** The unit that these very words spell, in any case, with or without full stops. */
export const unitSpelled = (words: string): Unit | undefined => {
  index ??= indexBySpelling();
  const spelling = words.replace(/[.\s]+/g, " ").trim();
  // The one place where case matters: T is a tablespoon and t a teaspoon.
  return index.get(spelling === "T" ? "tbsp" : spelling.toLowerCase());
};

/** The unit that a stored text ends in, so that "heaped tbsp" is still a tablespoon. */
export const findUnit = (text: string | undefined): Unit | undefined => {
  if (!text) return undefined;
  const exact = index?.get(text);
  if (exact) return exact;
  const words = text.trim().split(/\s+/);
  return unitSpelled(words.slice(-2).join(" ")) ?? unitSpelled(words.at(-1) ?? "");
};

export const canonicalUnit = (text: string): string | undefined => findUnit(text)?.name;
