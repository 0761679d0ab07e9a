import { isOnlyTraits, listedFood } from "../foods";
import type { IngredientFields } from "../schemas";
import { impliedKind } from "./implied-kind";

export type Named = Pick<IngredientFields, "name" | "quantity" | "unit" | "note" | "noteLeads">;

const PEPPER = /^(?:(?:large|medium|small|fresh) )?pepper(s?)$/i;
/** "Extra parmesan" is parmesan, though extra dark chocolate is not dark chocolate. */
const MORE_OF = /^(?:extra|additional|more) ((\S+).*)/i;
/**
 * The name of what one buys, where the bare name would pass for something else: two peppers are
 * not pepper, and a tin of tomatoes is no use in a salad.
 */
export const purchaseName = (fields: Named): string => {
  const { name, quantity, unit } = fields;
  const pepper = PEPPER.exec(name);
  if (pepper && (pepper[1] || (quantity && !unit))) return `bell pepper${pepper[1]}`;
  const [, food, firstWord = ""] = MORE_OF.exec(name) ?? [];
  if (food && listedFood(food) && !listedFood(name) && !isOnlyTraits(firstWord)) return food;
  const kind = impliedKind(fields);
  return kind ? `${kind} ${name}` : name;
};
