import { type Figure, type Food, isPoured, roughGrams, type Tag, tagSentence } from "../foods";
import {
  type Amount,
  convertQuantity,
  findUnit,
  formatAmount,
  mapAmount,
  showTemperatures,
} from "../units";
import { type Swap, withSwaps } from "./swaps";

/** Cooks round a cup to 240 ml, so that its quarters and thirds come out whole. */
const CUP_ML = 240;

const isMetric = (unit: string | undefined): boolean => findUnit(unit)?.system === "metric";

const isCustomary = (unit: string | undefined): boolean => {
  const { system, name = "" } = findUnit(unit) ?? {};
  return system === "imperial" || name === "cup" || name === "pint";
};

const STEPS: [least: number, step: number][] = [
  [1000, 50],
  [380, 25],
  [20, 5],
];

/** As a cook would write it: 450 g for a pound, and 400 g for a 14 oz tin. */
const tidy = (value: number): number => {
  const step = STEPS.find(([least]) => value >= least)?.[1] ?? 1;
  return Math.max(1, Math.round(value / step)) * step;
};

const inLargestUnit = (amount: Amount, unit: "g" | "ml"): Amount =>
  (amount.quantity ?? 0) >= 1000
    ? { ...mapAmount(amount, (value) => value / 1000), unit: unit === "g" ? "kg" : "l" }
    : { ...amount, unit };

const converted = (amount: Amount, food: Food | undefined): Amount => {
  const { kind, size = 1 } = findUnit(amount.unit) ?? {};
  if (kind === "length") {
    const isThin = (amount.quantity ?? 1) < 0.5;
    const toLength = (inches: number): number =>
      isThin
        ? Math.round(inches * 24)
        : inches < 4
          ? Math.floor(inches * 5) / 2
          : Math.round(inches * size);
    return { ...mapAmount(amount, toLength), unit: isThin ? "mm" : "cm" };
  }
  // An ounce of vodka is a fluid one.
  if (findUnit(amount.unit)?.name === "oz" && food?.shelf === "drink" && isPoured(food))
    return converted({ ...amount, unit: "fl oz" }, food);
  const grams =
    kind === "mass"
      ? size
      : food && !isPoured(food) && roughGrams(food, { quantity: 1, unit: amount.unit });
  if (grams)
    return inLargestUnit(
      mapAmount(amount, (value) => tidy(value * grams)),
      "g",
    );
  const toMl = (value: number): number => {
    const ml = (convertQuantity(value, amount.unit, "cup") ?? 0) * CUP_ML;
    return ml < 1000 ? Math.round(ml / 5) * 5 : tidy(ml);
  };
  return inLargestUnit(mapAmount(amount, toMl), "ml");
};

const isFigure = (tag: Tag | undefined): tag is Extract<Tag, Figure> =>
  tag !== undefined && "quantity" in tag;

const swapOf = (text: string, start: number, end: number, now: string): Swap => ({
  start,
  end,
  was: text.slice(start, end),
  now,
});

/** The metric half of "1 cup (240 ml)" or "200 g/7 oz", which beats our own conversion. */
const twinAt = (text: string, tags: readonly Tag[], at: number): Swap | undefined => {
  const [one, other] = [tags[at], tags[at + 1]];
  if (!isFigure(one) || !isFigure(other)) return undefined;
  const join = text.slice(one.end, other.start).trim();
  const [kept, dropped] = isMetric(one.unit) ? [one, other] : [other, one];
  const isClosed = join === "(" && text.charAt(other.end) === ")";
  if (!(isClosed || join === "/") || !isMetric(kept.unit) || !isCustomary(dropped.unit))
    return undefined;
  return swapOf(text, one.start, other.end + Number(isClosed), kept.text);
};

/** The 9 of "9 x 13 inch" is in inches too. */
const unitAt = (
  tags: readonly Tag[],
  at: number,
  { unit }: Figure,
  text: string,
): string | undefined => {
  const next = tags.slice(at + 1, at + 3).find(isFigure);
  const isSide = !unit && next && /^ ?(?:[x×]|by) ?$/i.test(text.slice(tags[at]?.end, next.start));
  return isSide && findUnit(next.unit)?.kind === "length" ? next.unit : unit;
};

const swapAt = (text: string, tags: readonly Tag[], at: number): Swap | undefined => {
  const tag = tags[at];
  if (!isFigure(tag)) return undefined;
  const { packSize, start, end } = tag;
  if (packSize && isCustomary(packSize.unit)) {
    const size = formatAmount(converted(packSize, undefined));
    return swapOf(
      text,
      start,
      end,
      tag.text.replace(packSize.text, size).replace(/^([\d/]+) (?=\d)/, "$1 × "),
    );
  }
  const food = tag.kind === "amount" ? tag.of?.food : undefined;
  const unit = unitAt(tags, at, tag, text);
  const isStickOfFat = findUnit(unit)?.name === "stick" && food?.shelf === "dairy";
  // "In a cup" and "between 4 cups" measure nothing.
  const isAVessel = tag.kind === "amount" ? tag.role === "yield" : tag.isImplied;
  if (isAVessel || !(isCustomary(unit) || isStickOfFat)) return undefined;
  const amount = converted({ ...tag, unit }, food);
  return swapOf(text, start, end, formatAmount(tag.unit ? amount : { ...amount, unit: undefined }));
};

/**
 * A line or a step with its cups, ounces, inches and °F in metric, as a cook would write them: a cup
 * of flour is weighed, and a cup of milk is poured. Spoons stay.
 */
export const inMetric = (text: string): string => {
  const tags = tagSentence(text);
  const swaps: Swap[] = [];
  tags.forEach(({ start }, at) => {
    if (start < (swaps.at(-1)?.end ?? 0)) return;
    const swap = twinAt(text, tags, at) ?? swapAt(text, tags, at);
    if (swap) swaps.push(swap);
  });
  return showTemperatures(withSwaps(text, swaps), "metric");
};
