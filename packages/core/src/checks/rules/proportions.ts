import { dishIs, playsPart, says } from "../../foods";
import type { Edit } from "../edits";
import { doesAny, gramsIn, isLiquid, type Line, playing, type Rule } from "../reading";
import { rescale } from "./amounts";
import { addsWater, exampleFor, flourIn, isFloury, lacking } from "./yardstick";

const GRAMS_RAISED = { byYeastGram: 70, byTeaspoon: 110 };

const toNearest = (step: number, amount: number): number =>
  Math.max(step, Math.round(amount / step) * step);

const largest = (lines: Line[]): Line | undefined =>
  [...lines].sort((one, other) => (other.grams ?? 0) - (one.grams ?? 0))[0];

export const missingRaising: Rule = ({ base, dish, lines, moves }) => {
  const flour = flourIn(lines);
  if (!flour || playing(lines, "raising").length > 0 || playing(lines, "readyDough").length > 0)
    return [];
  if (base?.needs?.yeast) {
    const mend = `${Math.max(3, Math.round(flour / GRAMS_RAISED.byYeastGram))} g instant yeast`;
    return lacking("yeast", `${dish} needs yeast, and the ingredients have none.`, { mend });
  }
  if (!base?.needs?.raising || moves.some(({ text }) => says(text, "whiskedFull"))) return [];
  const mend = `${toNearest(0.5, flour / GRAMS_RAISED.byTeaspoon)} tsp baking powder`;
  // Before there are steps, the line is added for them to use.
  const edits: Edit[] | undefined =
    moves.length > 0 ? [{ kind: "addLine", text: mend }] : undefined;
  return lacking("raising agent", `${dish} needs baking powder, and the ingredients have none.`, {
    mend,
    edits,
  });
};

const isMoist = (line: Line): boolean => line.isWater || playsPart(line.food, "moist");

const wetnessOf = (lines: Line[]): number => gramsIn(lines.filter(isMoist)) / flourIn(lines);

/** A dough or a batter with this share of its base's wetness is stiff, or will not come together. */
const DRYNESS = { stiff: 0.5, spoilt: 0.4 };

/** A brownie is far wetter than this, and need not be. */
const WETTEST = { cake: 2.2, bread: 0.9 };

export const dryBatter: Rule = (reading) => {
  const { dish, lines } = reading;
  const example = exampleFor(reading)?.lines ?? [];
  const isUnweighed = (line: Line): boolean =>
    line.grams === undefined && (!line.food || isMoist(line));
  if (!flourIn(lines) || !isFloury(example) || lines.some(isUnweighed) || addsWater(reading))
    return [];
  const usual = Math.min(
    wetnessOf(example),
    playing(lines, "yeast").length > 0 ? WETTEST.bread : WETTEST.cake,
  );
  const share = wetnessOf(lines) / usual;
  if (share >= DRYNESS.stiff) return [];
  const liquid = example.find(isLiquid);
  const ml = toNearest(25, flourIn(lines) * (usual - wetnessOf(lines)));
  const wanted = liquid ? `about ${ml} ml more liquid` : "more butter, oil or egg";
  return lacking("liquid", `${dish} needs ${wanted} for so much flour.`, {
    blocking: share < DRYNESS.spoilt,
    mend: liquid?.isWater ? `${ml} ml water` : undefined,
  });
};

/** The most ml that a gram of flour holds: in a dough, and in the thinnest batter. */
const MOST_LIQUID = { dough: 1.15, batter: 4 };

export const runnyBatter: Rule = (reading) => {
  const { base, dish, lines } = reading;
  const example = exampleFor(reading)?.lines ?? [];
  const liquid = largest(lines.filter((line) => isLiquid(line) && !playsPart(line.food, "pulp")));
  const dry =
    flourIn(lines) +
    gramsIn(lines.filter(({ food }) => food?.shelf === "grain" && !playsPart(food, "flour")));
  const usual = gramsIn(example.filter(isLiquid)) / flourIn(example);
  const most = MOST_LIQUID[base?.needs?.yeast ? "dough" : "batter"];
  if (
    !flourIn(lines) ||
    !isFloury(example) ||
    !usual ||
    !liquid?.grams ||
    liquid.grams <= dry * most
  )
    return [];
  // A bagel's bath and a dumpling's broth never meet the flour.
  const isMixedIn = reading.sentences.some(
    ({ lines: used }) => used.includes(liquid) && playing(used, "flour").length > 0,
  );
  const edits = rescale(liquid, (usual * dry) / liquid.grams, reading);
  return isMixedIn
    ? lacking("liquid", `${dish} has too much ${liquid.item.name} for its flour.`, { edits })
    : [];
};

/** A sweet base is at least this much sugar. */
const SWEET_SHARE = 0.1;

export const unsweetened: Rule = (reading) => {
  const { dish, lines } = reading;
  const example = exampleFor(reading)?.lines ?? [];
  const share = gramsIn(playing(example, "sweetener")) / gramsIn(example);
  const isSweetened = lines.some(
    ({ food, isWater }) => playsPart(food, "sweet") || (!food && !isWater),
  );
  if (
    !(share >= SWEET_SHARE) ||
    !dishIs(dish, "sweet") ||
    isSweetened ||
    playing(lines, "savoury").length > 0
  )
    return [];
  return lacking("sugar", `${dish} needs sugar, and the ingredients have none.`, {
    mend: `${toNearest(10, share * gramsIn(lines))} g sugar`,
  });
};

export const liquidForRice: Rule = (reading) => {
  const { base, lines, moves, journeyOf } = reading;
  const [least, most] = base?.needs?.liquidToRice ?? [];
  const [rice] = playing(lines, "rice").filter(({ isReady }) => !isReady);
  const liquids = lines.filter(isLiquid);
  if (!least || !most || !rice?.grams || liquids.some(({ grams }) => !grams) || addsWater(reading))
    return [];
  const [cooked] = journeyOf(rice).heats;
  if (cooked && moves.slice(cooked.move.place).some((move) => doesAny(move, "drains"))) return [];
  const main = largest(liquids.filter(({ food }) => !playsPart(food, "pulp")));
  const [ml, right] = [gramsIn(liquids), rice.grams * Math.sqrt(least * most)];
  if (ml >= rice.grams * least && (main?.grams ?? 0) <= rice.grams * most) return [];
  const edits = main?.grams
    ? rescale(main, Math.max(rice.grams, right - ml + main.grams) / main.grams, reading)
    : undefined;
  const mend = ml < right && !edits ? `${toNearest(50, right - ml)} ml water` : undefined;
  return lacking("liquid", `So much rice needs about ${toNearest(50, right)} ml of liquid.`, {
    mend,
    edits,
    blocking: ml < right,
  });
};

/** A base with this share of liquid is cooked in it. With a fifth of the base's, a dish would catch. */
const POT = { share: 0.3, least: 0.2, right: 0.7, byDryGram: 2 };

/** A soup, a stew or a porridge with nothing to simmer in. */
export const dryPot: Rule = (reading) => {
  const { base, dish, lines } = reading;
  const example = exampleFor(reading);
  if (!example || !dishIs(dish, "fromThePot") || base?.needs?.liquidToRice || addsWater(reading))
    return [];
  const share = gramsIn(example.lines.filter(isLiquid)) / gramsIn(example.lines);
  const wet = lines.filter(
    (line) => isLiquid(line) || playsPart(line.food, "juicy") || (!line.food && !line.isWater),
  );
  const soakedUp =
    POT.byDryGram *
    gramsIn(lines.filter((line) => !line.isReady && playsPart(line.food, "thirsty")));
  const usual = (gramsIn(lines.filter((line) => !wet.includes(line))) * share) / (1 - share);
  const least = Math.max(usual * POT.least, soakedUp);
  if (share < POT.share || wet.some(({ grams }) => !grams) || gramsIn(wet) >= least) return [];
  const mend = `${toNearest(50, Math.max(usual * POT.right, soakedUp * 1.5) - gramsIn(wet))} ml water`;
  return lacking("liquid", `${dish} needs stock or water to cook in.`, { mend });
};
