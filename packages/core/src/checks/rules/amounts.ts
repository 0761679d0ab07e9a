import { dishIs, dishSays, leastGramsOf, mostGramsOf, playsPart, says, tagsOf } from "../../foods";
import { formatIngredient } from "../../lines";
import type { Ingredient } from "../../schemas";
import { findUnit, formatAmount, roundQuantity } from "../../units";
import type { Edit, Finding } from "../edits";
import { gramsIn, type Line, playing, type Reading, type Rule } from "../reading";

/** What one person could be served of a food that the tables do not limit, or cannot weigh. */
const MOST = { grams: 1000, packs: 3, pieces: 30 };
/** Past a limit, a model is asked again. This many times past it, the dish is spoilt. */
const SPOILT_AT = 2;
/** A usual amount of a spice is this share of the most. */
const USUAL_SEASONING = 0.1;
/** The servings that a dish stretches to, whatever number stands above it. */
const STRETCHED = { baked: 10, batch: 24, steeped: 100 };

/** Below this many teaspoons, a volume reads best in them. */
const SPOONED_BELOW = 6;

/** Puts a line at so many times its amount, and any step that repeats the amount. */
export const rescale = (line: Line, factor: number, { moves }: Reading): Edit[] | undefined => {
  const { item } = line;
  const { kind, size = 0 } = findUnit(item.unit) ?? {};
  if (!item.quantity) return undefined;
  const teaspoons = (item.quantity * factor * size) / (findUnit("tsp")?.size ?? 1);
  const [exact, unit] =
    kind === "volume" && teaspoons < SPOONED_BELOW
      ? [teaspoons, "tsp"]
      : [item.quantity * factor, item.unit];
  const fields = { unit, quantity: roundQuantity(exact, unit), quantityMax: undefined };
  const repeats = moves
    .filter(({ lines }) => lines.includes(line))
    .flatMap(({ tags, step }) =>
      tagsOf(tags, "amount")
        .filter(
          (said) =>
            said.quantity === item.quantity &&
            findUnit(said.unit) === findUnit(item.unit) &&
            (!said.of || said.of.shelf === line.food?.shelf),
        )
        .map(
          ({ start, end }): Edit => ({
            kind: "splice",
            step,
            start,
            end,
            text: formatAmount(fields),
          }),
        ),
    );
  return [{ kind: "changeLine", item, fields }, ...repeats];
};

const isEaten = ({ item, food, isWater }: Line, { moves }: Reading): boolean =>
  !isWater &&
  !says([item.name, item.note, item.group].join(", "), "notEaten") &&
  !(
    playsPart(food, "oil") &&
    moves.some(
      (move) =>
        says(move.text, "deepFat") ||
        (tagsOf(move.tags, "heat").length > 0 && move.lines.some((line) => line.item === item)),
    )
  ) &&
  !(playsPart(food, "salt") && moves.some(({ text }) => says(text, "saltBed")));

const servingsFor = ({ food }: Line, { body, dish }: Reading): number => {
  const isPouredAway = dishSays(body.title, "steeped") && playsPart(food, "steeping");
  const isBatch = dishIs(dish, "batch") && !/ (?:in|and) /i.test(dish);
  const stretched = isPouredAway
    ? STRETCHED.steeped
    : isBatch
      ? STRETCHED.batch
      : dishIs(dish, "baked")
        ? STRETCHED.baked
        : 0;
  return Math.max(body.servings, stretched);
};

/** How many times too much or too little a line is. */
const excessOf = (line: Line, reading: Reading): number => {
  const {
    item: { quantity, unit },
    food,
    grams,
  } = line;
  if (quantity === undefined) return 0;
  if (quantity === 0) return Number.POSITIVE_INFINITY;
  const servings = servingsFor(line, reading);
  const { kind } = findUnit(unit) ?? {};
  if (kind === "pack") return quantity / servings / MOST.packs;
  if (grams === undefined) return quantity / servings / MOST.pieces;
  // No one buys a part of a chicken or of a cabbage.
  if (quantity <= 1 && kind !== "mass" && kind !== "volume") return 0;
  const least =
    ((kind === "mass" || (kind === "volume" && line.risk)) && food && leastGramsOf(food)) || 0;
  return Math.max(
    grams / servings / ((food && mostGramsOf(food)) ?? MOST.grams),
    (least * reading.body.servings) / grams,
  );
};

const unlikely = (item: Ingredient, among: string, blocking: boolean): Finding => ({
  kind: "implausible_amount",
  message: `"${formatIngredient(item)}" is not a likely amount for ${among}.`,
  blocking,
  subject: item.name,
});

export const unlikelyAmounts: Rule = (reading) => {
  const { servings } = reading.body;
  // Whether oil is for deep frying shows only in the steps.
  const mayFry = ({ food }: Line): boolean =>
    reading.moves.length === 0 && playsPart(food, "oil") && dishSays(reading.dish, "deepFried");
  return reading.lines.flatMap((line) => {
    const excess = excessOf(line, reading);
    if (excess <= 1 || mayFry(line) || !isEaten(line, reading)) return [];
    const isSeasoning = line.food?.shelf === "spice" && !dishIs(reading.dish, "accompaniment");
    return {
      ...unlikely(
        line.item,
        servings === 1 ? "1 serving" : `${servings} servings`,
        excess > SPOILT_AT,
      ),
      edits: isSeasoning ? rescale(line, USUAL_SEASONING / excess, reading) : undefined,
    };
  });
};

/** The share of its dish, or of its flour, past which a seasoning spoils it, and the share that is right. */
const SHARES = [
  { part: "salt", of: undefined, most: 0.022, right: 0.008 },
  { part: "bakingPowder", of: "flour", most: 0.12, right: 0.04 },
  { part: "bakingSoda", of: "flour", most: 0.045, right: 0.015 },
] as const;

const LEAST_TASTED_GRAMS = 2.5;

/** A tablespoon of salt in an omelette, or of soda in a mug cake, has one mend: less. */
export const overSeasoned: Rule = (reading) => {
  const { body, dish, lines } = reading;
  if (dishSays(body.title, "steeped") || dishIs(dish, "batch") || dishIs(dish, "accompaniment"))
    return [];
  if (
    lines.some(
      ({ item, grams, food }) =>
        item.quantity !== undefined &&
        grams === undefined &&
        food?.shelf !== "herb" &&
        food?.shelf !== "spice",
    )
  )
    return [];
  return SHARES.flatMap(({ part, of, most, right }) => {
    const whole = gramsIn(of ? playing(lines, of) : lines);
    return playing(lines, part).flatMap((line) => {
      const share = (line.grams ?? 0) / whole;
      const isDrained = reading
        .journeyOf(line)
        .named.some(({ sentence }) => says(sentence.text, "saltedWater"));
      if (
        whole === 0 ||
        (line.grams ?? 0) < LEAST_TASTED_GRAMS ||
        whole === line.grams ||
        share <= most ||
        isDrained ||
        !isEaten(line, reading)
      )
        return [];
      const edits = rescale(line, right / share, reading);
      return {
        ...unlikely(line.item, `so little ${of ?? "food"}`, share > most * SPOILT_AT),
        edits,
      };
    });
  });
};

const keyOf = (item: Ingredient): string => `${item.group}/${formatIngredient(item).toLowerCase()}`;

const listedTwice = (item: Line["item"]): Finding => ({
  kind: "repeated_ingredient",
  message: `The ${item.name} is listed twice.`,
  blocking: false,
  subject: item.name,
  edits: [{ kind: "dropLine", item }],
});

/** Sugar for the fruit and as much for the topping is no repeat, so long as the steps use it twice. */
export const repeatedLines: Rule = ({ lines, sentences }) => {
  const keys = lines.map(({ item }) => keyOf(item));
  return lines.flatMap((line, at): Finding[] => {
    const { item, food } = line;
    const earlier = keys.slice(0, at).filter((key) => key === keys[at]).length;
    if (earlier === 0) return [];
    const uses =
      sentences.length > 0 ? sentences.filter(({ lines: used }) => used.includes(line)).length : 2;
    const mayBeTwo =
      keys[at - 1] !== keys[at] && (sentences.length > 0 || !food || playsPart(food, "usedTwice"));
    if (mayBeTwo && uses > earlier) return [];
    return [listedTwice(item)];
  });
};

/** "3 tbsp milk" and, further down, "125 ml milk", where the steps have one "the milk". */
export const secondAmounts: Rule = ({ asked, lines, moves }) =>
  lines.flatMap((line, at): Finding[] => {
    const { item } = line;
    const isTwin = ({ item: other }: Line): boolean =>
      other.name === item.name &&
      other.group === item.group &&
      !other.note &&
      other.quantity !== undefined;
    if (
      asked === undefined ||
      item.note ||
      !item.quantity ||
      !lines.slice(0, Math.max(0, at - 1)).some(isTwin)
    )
      return [];
    const [use, ...more] = moves.filter((move) => move.lines.includes(line));
    if (!use || more.length > 0 || tagsOf(use.tags, "amount").length > 0) return [];
    return [listedTwice(item)];
  });
