import { alternativesOf, describeName, wordsOf } from "../foods";
import type { Ingredient, UnitSystem } from "../schemas";

export type Meat = {
  what: string;
  /** Its word in a step, where the ingredient's name offers none. */
  noun: string;
  listed: RegExp;
  named: RegExp;
  /** Minutes of simmering that leave no doubt. */
  braised: number;
} & Record<UnitSystem, number>;

const BIRDS = "chicken|turkey|duck|goose|hen|poussin|quail|pheasant|fowl|drumstick";

/** The USDA's safe minimum internal temperatures, strictest first. */
export const MEATS: Meat[] = [
  {
    what: "Poultry",
    noun: "chicken",
    listed: new RegExp(`\\b(?:${BIRDS}|thigh|(?<!(?:cauliflower|skate|tofu) )wing)\\b`),
    named: new RegExp(`\\b(?:${BIRDS}|bird|thigh|breast|wing)\\b`),
    braised: 30,
    metric: 74,
    imperial: 165,
  },
  {
    what: "Minced meat",
    noun: "mince",
    listed:
      /\b(?:(?:ground|minced) (?:\w+ )?(?:beef|pork|lamb|veal|meat|chuck|steak|venison|bison)|mince|\w*burger|patty|meatball|sausage|sausagemeat|banger|chipolata|bratwurst|merguez)\b/,
    named: /\b(?:beef|pork|lamb|veal|mince|\w*burger|patty|meatball|meatloaf|sausage|kofta)\b/,
    braised: 15,
    metric: 71,
    imperial: 160,
  },
  {
    what: "Pork",
    noun: "pork",
    listed: /\b(?:pork|boston butt|spare ?rib|baby back)\b/,
    named: /\bpork\b/,
    braised: 30,
    metric: 63,
    imperial: 145,
  },
];

/** Named after a meat, and not a piece of it. */
const PRODUCT =
  /\b(?:stock|broth|bouillon|consomme|gravy|seasoning|rub|soup|sauce|bun|bacon|ham|rind|scratching|floss|pate)\b|\b(?:fat|egg|bone|carcass|skin|powder)$/;
const READY_TO_EAT =
  /\b(?:(?:pre)?cooked|leftover|rotisserie|roasted|grilled|poached|boiled|smoked|cured|confit|pulled|deli|canned|tinned|vegan|vegetarian|veggie|meatless|plant based)\b|\b(?:roast|shredded) (?:chicken|turkey|duck|pork)\b|\bsalt pork|\b(?:polish|chinese|blood|liver|summer|garlic|andouille|kielbasa|chorizo) sausage/;

const isFlesh = (name: string): boolean =>
  (describeName(name).food?.shelf ?? "meat") === "meat" && !PRODUCT.test(wordsOf(name).join(" "));

/** The kind of meat that a line is, if it is raw and not safe to eat rare. */
export const rawMeatOf = ({
  name,
  note = "",
  noteLeads,
  unit = "",
}: Ingredient): Meat | undefined => {
  // "Or leftover turkey" and "to be cooked in batches" say nothing of how it comes.
  const [state = ""] = note.split(/\b(?:or|for|to|if|when|once|until)\b/i, 1);
  const words = wordsOf(`${state} ${name}`).join(" ");
  const meat = MEATS.find(({ listed }) => listed.test(words));
  const isColdCut =
    /^turkey/i.test(name) && (unit === "slice" || (noteLeads && /sliced/i.test(state)));
  const isReady = READY_TO_EAT.test(words) || isColdCut || /\b(?:tin|can)$/.test(unit);
  return meat && !isReady && alternativesOf(name).some(isFlesh) ? meat : undefined;
};

/** The kinds of raw meat on a list, strictest first. */
export const rawMeatsIn = (ingredients: Ingredient[]): Meat[] => {
  const listed = ingredients.map(rawMeatOf);
  return MEATS.filter((meat) => listed.includes(meat));
};
