import { convertQuantity } from "./convert";
import { withoutDust } from "./numbers";
import { findUnit } from "./table";

const toStep = (value: number, step: number): number =>
  withoutDust(Math.max(1, Math.round(withoutDust(value / step))) * step);

const roundMetric = (value: number): number => {
  if (value > 50) return toStep(value, 5);
  if (value >= 10) return toStep(value, 1);
  return toStep(value, value >= 2 ? 0.5 : 0.1);
};

const COARSE_PARTS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];
const FINE_PARTS = [...COARSE_PARTS, 1 / 8, 3 / 8, 5 / 8, 7 / 8];
const SMALLEST_SPOON = 1 / 16;

const toKitchenFraction = (value: number, parts: number[]): number => {
  const whole = Math.floor(value);
  const distance = (part: number): number => Math.abs(value - whole - part);
  const nearest = parts.reduce((best, part) => (distance(part) < distance(best) ? part : best));
  return Number((whole + nearest).toFixed(4));
};

/** Below `under`, no measure in the drawer shows the unit, so the smaller one takes over. */
export const SMALLER_UNITS: Record<string, { unit: string; under: number } | undefined> = {
  gallon: { unit: "quart", under: 0.25 },
  quart: { unit: "cup", under: 0.25 },
  cup: { unit: "tbsp", under: 0.25 },
  tbsp: { unit: "tsp", under: 1 },
  lb: { unit: "oz", under: 0.25 },
};

const roundAs = (value: number, unit: string, finer: string): number =>
  convertQuantity(
    roundQuantity(convertQuantity(value, unit, finer) ?? value, finer),
    finer,
    unit,
  ) ?? value;

/** The nearest amount that a cook can measure. Only zero rounds to zero. */
export const roundQuantity = (value: number, unitText?: string): number => {
  const unit = findUnit(unitText);
  if (value === 0) return 0;
  if (!unit?.size) return toStep(value, 0.5);
  if (unit.system === "metric") {
    const base = unit.kind === "mass" ? "g" : "ml";
    const isLarge = unit.size > 1 && unit.kind !== "length";
    return isLarge ? roundAs(value, unit.name, base) : roundMetric(value);
  }
  const smaller = SMALLER_UNITS[unit.name];
  if (smaller && value < smaller.under) return roundAs(value, unit.name, smaller.unit);
  if (value < SMALLEST_SPOON * 1.5) return SMALLEST_SPOON;
  if (value >= 10) return toStep(value, 0.5);
  if (unit.name === "oz" || unit.name === "fl oz") return toStep(value, value < 1 ? 0.125 : 0.25);
  return toKitchenFraction(value, value < 3 ? FINE_PARTS : COARSE_PARTS);
};
