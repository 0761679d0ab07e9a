import { describeName, isAnimal, isRaw } from "../foods";
import { isMeasured, type Lot, lotOf, quantityIn } from "../inventory";
import type { IngredientFields } from "../schemas";
import { findUnit, measureAtStart } from "../units";

const EXTRA = /\bplus (?:about |another |an extra |an additional )?(.*)/i;

/** "1 onion (150 g)" is one onion, where "1 chicken (2 kg)" is no small one. */
const isSizeAGuide = ({ name, unit }: IngredientFields): boolean => {
  const { food } = describeName(name);
  return !unit && isRaw(name) && !(food && isAnimal(food));
};

const IN_BRACKETS = /^\((?:about )?([^()]+)\)/;

/** The recipe's own "(300 g)" beside 1½ cups says what a cup weighs, and no guess is needed. */
const weightOfOne = ({ quantity, quantityMax, unit }: Lot, note = ""): Lot["each"] => {
  const said = IN_BRACKETS.exec(note)?.[1] ?? "";
  const weight =
    findUnit(unit)?.kind === "volume" && !quantityMax ? measureAtStart(said) : undefined;
  const weighedIn = findUnit(weight?.unit);
  return weight && weighedIn?.kind === "mass"
    ? { quantity: weight.quantity / quantity, unit: weighedIn.name }
    : undefined;
};

/** The line's own amount, and the "1 tbsp" of "plus 1 tbsp to finish". */
export const amountsOf = (line: IngredientFields): Lot[] => {
  const { quantity, note } = line;
  if (!quantity) return [];
  const lot = lotOf({ ...line, quantity });
  const each = isSizeAGuide(line) ? undefined : (lot.each ?? weightOfOne(lot, note));
  const own = each || lot.each ? { ...lot, each } : lot;
  const rest = note && EXTRA.exec(note)?.[1];
  const extra = rest && measureAtStart(rest);
  return extra ? [own, { quantity: extra.quantity, unit: findUnit(extra.unit)?.name }] : [own];
};

/** No shop sells half a tin, and a list for the shop asks for whole onions. */
export const roundedUp = (lot: Lot): Lot => {
  if (isMeasured(lot)) return lot;
  const quantity = Math.ceil(lot.quantity);
  const top = Math.ceil(lot.quantityMax ?? 0);
  return { ...lot, quantity, quantityMax: top > quantity ? top : undefined };
};

const FINER_UNITS = new Map([
  ["kg", "g"],
  ["l", "ml"],
]);

/** Short of a kilo by half, one buys 500 g. */
export const inPlainUnit = (lot: Lot): Lot => {
  const unit = lot.quantity < 1 ? FINER_UNITS.get(findUnit(lot.unit)?.name ?? "") : undefined;
  return unit ? { quantity: quantityIn(lot, unit) ?? 0, unit } : lot;
};
