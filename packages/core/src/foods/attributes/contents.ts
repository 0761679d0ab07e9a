/** The fourteen allergens of UK and EU labels. */
// biome-ignore format: a list of words reads best as a paragraph
const ALLERGENS = [
  "celery", "crustaceans", "egg", "fish", "gluten", "lupin", "milk", "molluscs", "mustard",
  "peanuts", "sesame", "soya", "sulphites", "tree nuts",
] as const;

// biome-ignore format: as above
const OTHERS = [
  "lactose", "meat", "pork", "beef", "gelatine", "rennet", "insects", "honey", "alcohol",
] as const;

export const CONTENTS = [...ALLERGENS, ...OTHERS] as const;

export type Content = (typeof CONTENTS)[number];

/** One thing that a food may have in it: a content, as "#milk", or another food, by its id. */
export type Part = string;

/** The part of a food whose makers differ too much to say what is in it: "sauce", "stock cube". */
export const UNKNOWN: Part = "?";

/**
 * How near a food must be to count as another: `itself` takes in its kinds and its cuts, and `by name`
 * also what is called after it, as chicken stock is. Neither takes in what is only made with it.
 */
export type Nearness = "itself" | "by name";

export const nearPart = (nearness: Nearness, id: Part): Part => `${nearness}:${id}`;

export const isContent = (part: Part): boolean => part.startsWith("#");

export const contentsAmong = (parts: ReadonlySet<Part>): Content[] =>
  CONTENTS.filter((content) => parts.has(`#${content}`));

const IMPLIED: Record<Part, Part> = { "#milk": "#lactose", "#pork": "#meat", "#beef": "#meat" };

/** A part with what comes with it: pork is meat. */
export const withImplied = (part: Part): Part[] => [part, IMPLIED[part] ?? part];

const GOES_WITH: Record<Part, Part[]> = {
  "#milk": ["#lactose", "#rennet"],
  "#meat": ["#pork", "#beef"],
};

/** A part with what goes when it goes: a dairy-free cheese has no rennet. */
export const withDependents = (part: Part): Part[] => [part, ...(GOES_WITH[part] ?? [])];
