import { isOnlyTraits, isPlural, listedFood } from "../foods";
import type { IngredientFields } from "../schemas";
import { findUnit } from "../units";
import { impliedKind } from "./implied-kind";

export type Named = Pick<IngredientFields, "name" | "quantity" | "unit" | "note" | "noteLeads">;

const PEPPER = /^(?:(?:large|medium|small|fresh) )?pepper(s?)$/i;
/** "Extra parmesan" is parmesan, though extra dark chocolate is not dark chocolate. */
const MORE_OF = /^(?:extra|additional|more) ((\S+).*)/i;
/** By the teaspoon, these vegetables are spices. */
const SPICES = new Map([
  ["fennel", "fennel seeds"],
  ["red pepper", "ground red pepper"],
]);

/** What an amount makes of a name: two peppers are not pepper, and a litre of apple is juice. */
const nameByAmount = ({ name, quantity, unit }: Named): string | undefined => {
  const pepper = PEPPER.exec(name);
  if (pepper && (pepper[1] || (quantity && !unit))) return `bell pepper${pepper[1]}`;
  const measure = findUnit(unit)?.name ?? "";
  if (measure === "tsp") return SPICES.get(name.toLowerCase());
  const isPoured = /^(?:l|ml|carton|bottle)$/.test(measure) && !isPlural(name);
  return isPoured && listedFood(`${name} juice`) ? `${name} juice` : undefined;
};

const withoutMore = (name: string): string => {
  const [, food, firstWord = ""] = MORE_OF.exec(name) ?? [];
  return food && listedFood(food) && !listedFood(name) && !isOnlyTraits(firstWord) ? food : name;
};

/**
 * The name of what one buys, where the bare name would pass for something else: a tin of tomatoes is
 * no use in a salad. A tick stores this name with the unit and no note, so that must read the same.
 */
export const purchaseName = (fields: Named): string => {
  const plain = { ...fields, name: withoutMore(fields.name) };
  const name = nameByAmount(plain) ?? plain.name;
  const kind = impliedKind({ ...fields, name });
  return kind ? `${kind} ${name}` : name;
};
