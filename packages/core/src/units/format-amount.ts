import type { UnitSystem } from "../schemas";
import { convertQuantity, mapAmount } from "./convert";
import type { Amount } from "./measure";
import { formatDecimal, formatFraction } from "./numbers";
import { roundQuantity, SMALLER_UNITS } from "./round";
import { findUnit, type UnitKind, unitForCount, unitSpelled } from "./table";

/** Each unit with the least it shows, in grams, millilitres or centimetres; largest first. */
type Ladder = Partial<Record<UnitKind, [least: number, unit: string][]>>;

// biome-ignore format: a table reads best with one row a line
const LADDERS: Record<UnitSystem, Ladder> = {
  metric: {
    mass: [[1000, "kg"], [0, "g"]],
    volume: [[1000, "l"], [0, "ml"]],
    length: [[0, "cm"]],
  },
  // A few grams of yeast or salt stay in grams: ounces are too coarse for them.
  imperial: {
    mass: [[900, "lb"], [25, "oz"]],
    volume: [[1890, "quart"], [59, "fl oz"], [14, "tbsp"], [0, "tsp"]],
    length: [[0, "inch"]],
  },
};

const expressIn = (amount: Amount, unit: string): Amount => ({
  ...mapAmount(amount, (value) =>
    roundQuantity(convertQuantity(value, amount.unit, unit) ?? value, unit),
  ),
  unit,
});

const inSystem = (amount: Amount, system: UnitSystem | undefined): Amount => {
  const unit = unitSpelled(amount.unit ?? "");
  if (!system || !amount.quantity || !unit?.size || !unit.system || unit.system === system) {
    return amount;
  }
  const size = amount.quantity * unit.size;
  const rung = LADDERS[system][unit.kind]?.find(([least]) => size >= least);
  return rung ? expressIn(amount, rung[1]) : amount;
};

/** A twenty-fourth of a cup is two teaspoons. An amount with no exact twin stays as written. */
const inMeasurableUnit = (amount: Amount): Amount => {
  const { quantity, unit = "" } = amount;
  const smaller = SMALLER_UNITS[unitSpelled(unit)?.name ?? ""];
  if (!quantity || !smaller || quantity >= smaller.under) return amount;
  if (Number.isInteger(quantity * 8)) return amount;
  const finer = expressIn(amount, smaller.unit);
  const drift = (convertQuantity(finer.quantity ?? 0, smaller.unit, unit) ?? 0) / quantity - 1;
  return Math.abs(drift) < 0.005 ? inMeasurableUnit(finer) : amount;
};

/** "cup" or "cups", as the quantity asks. A unit that we do not know stays as it was written. */
const unitFor = (quantity: number | undefined, text: string): string => {
  const unit = findUnit(text);
  if (quantity === undefined || !unit || unit.isSymbol || text.length < 3) return text;
  return unitForCount(text, quantity);
};

/** "400 g", "4½ cups", "2–3". With a system, weights and volumes are shown in it. */
export const formatAmount = (amount: Amount, system?: UnitSystem): string => {
  const { quantity, quantityMax, unit = "" } = inMeasurableUnit(inSystem(amount, system));
  const ounces = unit === "lb" && quantity && !quantityMax ? (quantity % 1) * 16 : 0;
  // No scale shows 1.1875 lb.
  if (quantity && quantity > 1 && ounces % 2 === 1)
    return `${Math.floor(quantity)} lb ${ounces} oz`;
  const isMetric = findUnit(unit)?.system === "metric";
  const numbers = (quantity === undefined ? [] : [quantity, quantityMax])
    .filter((value) => value !== undefined)
    .map((value) => (isMetric ? undefined : formatFraction(value)) ?? formatDecimal(value));
  return `${numbers.join("–")} ${unitFor(quantityMax ?? quantity, unit)}`.trim();
};
