import { formatIngredient, nameForCount } from "../lines";
import { scaleBody } from "../scaling";
import type { Ingredient, IngredientFields } from "../schemas";
import type { View } from "./view";

const UNREAD = {
  quantity: undefined,
  quantityMax: undefined,
  unit: undefined,
  note: undefined,
  noteLeads: undefined,
  typedUnder: undefined,
};

const NO_LINES = { title: "", summary: "", tools: [], steps: [] };

export const scaleLine = (line: Ingredient, from: number, to: number): Ingredient =>
  scaleBody({ ...NO_LINES, servings: from, ingredients: [line] }, to).ingredients[0] ?? line;

const isSeveral = ({ quantity = 0, quantityMax }: Partial<Ingredient>): boolean =>
  (quantityMax ?? quantity) > 1;

/** The typed words on the old line's amount, as it was before any scaling or change of units. */
const onOldAmount = (typed: Ingredient, old: Ingredient, servings: number): Ingredient => {
  const { unit, typedUnder } = old;
  const { quantity, quantityMax } = old.asWritten ?? old;
  const reworded = { ...typed, quantity, quantityMax, unit, typedUnder, asWritten: undefined };
  if (!old.asWritten) return reworded;

  const writtenFor = old.asWritten.servings;
  const note =
    typed.note === old.note
      ? (old.asWritten.note ?? old.note)
      : scaleLine({ ...typed, asWritten: undefined }, servings, writtenFor).note;
  const keepsNumber = unit !== undefined || isSeveral(typed) === isSeveral(reworded);
  const name = keepsNumber ? typed.name : nameForCount(typed.name, isSeveral(reworded) ? 2 : 1);
  return scaleLine({ ...reworded, name, note }, writtenFor, servings);
};

/**
 * A line that reads as it was typed. An amount that the cook left alone keeps its exact source:
 * "½ onion" for one is still one onion for four, and "7 oz" is still 200 g.
 */
export const typedIngredient = (
  fields: IngredientFields,
  over: Ingredient | { id: string },
  { body: { servings }, units }: View,
): Ingredient => {
  const typed = { ...over, ...UNREAD, ...fields };
  const text = formatIngredient(fields);
  const kept = "name" in over && fields.scalable ? onOldAmount(typed, over, servings) : undefined;
  if (kept && formatIngredient(kept, units) === text) return kept;
  return formatIngredient(fields, units) === text ? typed : { ...typed, typedUnder: units };
};
