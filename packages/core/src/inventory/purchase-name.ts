import { isOnlyTraits, listedFood, nameByAmount } from "../foods";
import type { IngredientFields } from "../schemas";
import { impliedKind } from "./implied-kind";

export type Named = Pick<IngredientFields, "name" | "quantity" | "unit" | "note" | "noteLeads">;

/** "Extra parmesan" is parmesan, though extra dark chocolate is not dark chocolate. */
const MORE_OF = /^(?:extra|additional|more) ((\S+).*)/i;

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
  const name = nameByAmount(plain.name, plain) ?? plain.name;
  const kind = impliedKind({ ...fields, name });
  return kind ? `${kind} ${name}` : name;
};
