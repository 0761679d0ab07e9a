import { describeName, isOnlyTraits, listedFood } from "../foods";
import type { IngredientFields } from "../schemas";
import { findUnit } from "../units";

export type Named = Pick<IngredientFields, "name" | "quantity" | "unit" | "note">;

const PEPPER = /^(?:(?:large|medium|small|fresh) )?pepper(s?)$/i;
const TOMATOES = /^(?:(?:whole|plum) )*tomato(?:es)?$/i;
/** "Extra parmesan" is parmesan, though extra dark chocolate is not dark chocolate. */
const MORE_OF = /^(?:extra|additional|more) ((\S+).*)/i;
const IN_A_TIN = /\b(?:tin|can)s?\b/i;
const SOLD_STATE = /^(?:dried|smoked|pickled|ground)$/i;

/** The "Dijon" of "mustard, Dijon" and the "dried" of "apricots (dried)". */
const kindInNote = ({ name, note = "" }: Named): string | undefined => {
  const remark = /^\(?([^,;()]+)/.exec(note.slice(note.indexOf(";") + 1).trim())?.[1]?.trim();
  if (!remark) return undefined;
  if (SOLD_STATE.test(remark)) return /seeds?$|corns?$/i.test(name) ? undefined : remark;
  const isPreparation = /ed$/i.test(remark) && isOnlyTraits(remark);
  const food = isPreparation ? undefined : listedFood(`${remark} ${name}`);
  return food && food !== describeName(name).food ? remark : undefined;
};

/**
 * The name of what one buys, where the bare name would pass for something else: two peppers are
 * not pepper, and a tin of tomatoes is no use in a salad.
 */
export const purchaseName = (fields: Named): string => {
  const { name, quantity, unit, note = "" } = fields;
  const pepper = PEPPER.exec(name);
  if (pepper && (pepper[1] || (quantity && !unit))) return `bell pepper${pepper[1]}`;
  if (TOMATOES.test(name) && IN_A_TIN.test(`${findUnit(unit)?.name} ${note}`)) {
    return `tinned ${name}`;
  }
  const [, food, firstWord = ""] = MORE_OF.exec(name) ?? [];
  if (food && listedFood(food) && !listedFood(name) && !isOnlyTraits(firstWord)) return food;
  const kind = kindInNote(fields);
  return kind ? `${kind} ${name}` : name;
};
