import type { Base } from "../../bases";
import { playsPart, says, tagSentence, tagsOf } from "../../foods";
import { readIngredientLine } from "../../lines";
import { type Finding, insertAt } from "../edits";
import {
  doesAny,
  gramsIn,
  isLiquid,
  type Line,
  minutesOf,
  namesPart,
  playing,
  type Reading,
  type Rule,
  readLine,
} from "../reading";
import { rescale } from "./amounts";

const lacking = (subject: string, message: string, more: Partial<Finding> = {}): Finding[] => [
  { kind: "wrong_technique", message, blocking: true, subject, ...more },
];

/** Less flour than this thickens or coats. */
const LEAST_FLOUR_GRAMS = 25;
const GRAMS_RAISED = { byYeastGram: 70, byTeaspoon: 110 };

const flourIn = (lines: Line[]): number => {
  const grams = gramsIn(playing(lines, "flour"));
  return grams >= LEAST_FLOUR_GRAMS ? grams : 0;
};

/** Whether the steps pour in water that no line measures. */
const addsWater = ({ moves }: Reading): boolean =>
  moves.some(
    (move) =>
      says(move.text, "water") &&
      !doesAny(move, "washes") &&
      !move.lines.some(({ isWater, grams }) => isWater && grams),
  );

export const missingRaising: Rule = ({ base, dish, lines, moves }) => {
  const flour = flourIn(lines);
  if (!flour || playing(lines, "raising").length > 0 || playing(lines, "readyDough").length > 0)
    return [];
  if (base?.needs?.yeast) {
    const mend = `${Math.max(3, Math.round(flour / GRAMS_RAISED.byYeastGram))} g instant yeast`;
    return lacking("yeast", `${dish} needs yeast, and the ingredients have none.`, { mend });
  }
  const isWhisked = moves.some(({ sentence }) => says(sentence.text, "whiskedFull"));
  const mend = `${Math.max(0.5, Math.round((2 * flour) / GRAMS_RAISED.byTeaspoon) / 2)} tsp baking powder`;
  // Before there are steps, the line is added for them to use.
  const edits = moves.length > 0 ? [{ kind: "addLine", text: mend } as const] : undefined;
  return base?.needs?.raising && !isWhisked
    ? lacking("raising agent", `${dish} needs baking powder, and the ingredients have none.`, {
        mend,
        edits,
      })
    : [];
};

export const unrisenDough: Rule = (reading) => {
  const { lines, moves, heats, dish } = reading;
  const [yeast] = playing(lines, "yeast");
  const [baked] = heats.filter(({ method }) => method !== "warm").slice(-1);
  if (!yeast || !flourIn(lines) || !baked || reading.usesTool("ownClock")) return [];
  const rises = moves.some((move) => doesAny(move, "waits", "stores") || says(move.text, "risen"));
  return rises
    ? []
    : lacking("rising", `The dough for ${dish} must be left to rise.`, { fromStep: 0 });
};

const wetnessOf = (lines: Line[]): number =>
  gramsIn(lines.filter((line) => line.isWater || playsPart(line.food, "moist"))) / flourIn(lines);

const linesOf = ({ ingredients }: Base): Line[] =>
  ingredients
    .split("; ")
    .flatMap((text) => readIngredientLine(text))
    .map((fields) => readLine({ id: "", ...fields }));

/** A dough or a batter this far from its base's wetness will not come together. */
const WETNESS = { least: 0.45, spoilt: 0.3, ofAny: 0.25 };
/** A base with this share of flour is a dough or a batter. */
const FLOURY_SHARE = 0.15;

export const dryBatter: Rule = (reading) => {
  const { base, dish, lines } = reading;
  const example = base ? linesOf(base) : [];
  const isUnweighed = ({ food, grams, isWater }: Line): boolean =>
    grams === undefined && (isWater || !food || playsPart(food, "moist"));
  if (!flourIn(lines) || flourIn(example) <= gramsIn(example) * FLOURY_SHARE) return [];
  if (lines.some(isUnweighed) || addsWater(reading)) return [];
  const share = wetnessOf(lines) / wetnessOf(example);
  if (share >= WETNESS.least) return [];
  const liquid = example.find(isLiquid);
  const ml = Math.round((flourIn(lines) * (wetnessOf(example) - wetnessOf(lines))) / 25) * 25;
  const mend = liquid?.isWater ? `${ml} ml water` : undefined;
  const wanted = liquid ? `about ${ml} ml more liquid` : "more butter, oil or egg";
  return lacking("liquid", `${dish} needs ${wanted} for so much flour.`, {
    blocking: share < WETNESS.spoilt,
    mend,
  });
};

export const liquidForRice: Rule = (reading) => {
  const { base, lines, moves, journeyOf } = reading;
  const [least, most] = base?.needs?.liquidToRice ?? [];
  const rice = playing(lines, "rice").filter(({ isReady }) => !isReady);
  const liquids = lines.filter(isLiquid);
  const grams = gramsIn(rice);
  if (
    !least ||
    !most ||
    !grams ||
    !rice[0] ||
    liquids.some((line) => line.grams === undefined) ||
    addsWater(reading)
  )
    return [];
  const [cooked] = journeyOf(rice[0]).heats;
  if (cooked && moves.slice(moves.indexOf(cooked.move)).some((move) => doesAny(move, "drains")))
    return [];
  const right = grams * Math.sqrt(least * most);
  const [main] = liquids
    .filter(({ food }) => !playsPart(food, "pulp"))
    .sort((one, other) => (other.grams ?? 0) - (one.grams ?? 0));
  const ml = gramsIn(liquids);
  if (ml >= grams * least && (main?.grams ?? 0) <= grams * most) return [];
  const edits = main?.grams
    ? rescale(main, Math.max(grams, right - ml + main.grams) / main.grams, reading)
    : undefined;
  const mend = ml < right && !edits ? `${Math.round((right - ml) / 50) * 50} ml water` : undefined;
  return lacking(
    "liquid",
    `So much rice needs about ${Math.round(right / 50) * 50} ml of liquid.`,
    { mend, edits, blocking: ml < right },
  );
};

/** Ladled out, a soup is at least this many ml for each person, and is best at the second figure. */
const SOUP_ML = { least: 60, right: 250 };

export const soupWithoutLiquid: Rule = (reading) => {
  const { base, body, dish, lines } = reading;
  const liquids = lines.filter(isLiquid);
  const example = base ? linesOf(base).filter(isLiquid) : [];
  const isSoup = base && says(dish, "soup") && gramsIn(example) >= base.serves * SOUP_ML.least;
  if (
    !isSoup ||
    addsWater(reading) ||
    (lines.some(({ food }) => !food) &&
      liquids.length === 0 &&
      lines.some(({ food, grams = 0 }) => !food && grams > 200)) ||
    liquids.some(({ grams }) => grams === undefined)
  )
    return [];
  const ml = gramsIn(liquids);
  const mend = `${Math.round((body.servings * SOUP_ML.right - ml) / 50) * 50} ml water`;
  return ml < body.servings * SOUP_ML.least
    ? lacking("liquid", `${dish} needs stock or water.`, { mend })
    : [];
};

export const missingCooking: Rule = (reading) => {
  const { base, dish, heats, body, lines } = reading;
  const { oven, leastMinutes = 0 } = base?.needs ?? {};
  const fromStep = Math.max(0, body.steps.length - 1);
  if (body.steps.length === 0 || reading.usesTool("notAnOven") || reading.usesTool("ownClock"))
    return [];
  const isFromScratch = flourIn(lines) > 0 || lines.some(({ risk }) => risk);
  const bakes = heats.some(
    ({ method }) =>
      method === "oven" || method === "grill" || method === "steam" || method === "deep-fry",
  );
  if (
    oven &&
    flourIn(lines) > 0 &&
    !bakes &&
    !heats.some(({ minutes = 0 }) => minutes >= leastMinutes)
  )
    return lacking("baking", `${dish} must be baked, and no step bakes it.`, { fromStep });
  const minutes = minutesOf(heats);
  if (
    minutes === undefined ||
    minutes >= leastMinutes ||
    (heats.length === 0 && !isFromScratch && !playing(lines, "savoury").length)
  )
    return [];
  return lacking("cooking time", `${dish} must cook for ${leastMinutes} minutes at least.`, {
    fromStep: heats.at(-1)?.move.step ?? fromStep,
    blocking: minutes < leastMinutes * 0.7,
  });
};

const OVEN_CELSIUS = { coolest: 90, usual: 180, hottest: 300 };
/** An oven is lit at the start, unless the cook has longer than this to wait. */
const LIT_AHEAD_SECONDS = 30 * 60;

export const ovenHeat: Rule = (reading) => {
  const { base, heats, moves } = reading;
  const settings = moves.flatMap((move) =>
    tagsOf(move.tags, "heat").map((tag) => ({ tag, step: move.step })),
  );
  const bake = heats.find(
    ({ method, move }) =>
      method === "oven" && (!says(move.sentence.text, "onTheHob") || says(move.text, "baked")),
  );
  if (!bake) return [];
  // "350°C" is a slip of the scale.
  const slips = settings.filter(
    ({ tag }) => tag.scale === "metric" && tag.celsius > OVEN_CELSIUS.hottest && tag.celsius <= 475,
  );
  if (slips.length > 0) {
    return slips.flatMap(({ tag: { start, end, text, celsius }, step }) =>
      lacking("oven heat", `No home oven reaches ${text}.`, {
        fromStep: step,
        edits: [{ kind: "splice", step, start, end, text: `${celsius}°F` }],
      }),
    );
  }
  const isSet =
    settings.some(({ tag }) => tag.celsius >= OVEN_CELSIUS.coolest || (bake.minutes ?? 0) >= 60) ||
    // A waffle iron is preheated too, and a figure that we cannot read may still be a heat.
    moves.some((move) =>
      namesPart(move, "oven") ? /\d{3}/.test(move.text) : says(move.text, "preheated"),
    );
  if (
    isSet ||
    reading.usesTool("notAnOven") ||
    moves.some(
      ({ text }) => says(text, "ovenSet") || (says(text, "byThePacket") && says(text, "baked")),
    )
  )
    return [];
  const celsius =
    tagsOf(tagSentence(base?.steps ?? ""), "heat").find(
      (tag) => tag.celsius >= OVEN_CELSIUS.coolest,
    )?.celsius ?? OVEN_CELSIUS.usual;
  const waits = moves
    .slice(0, moves.indexOf(bake.move))
    .some(({ tags }) => tagsOf(tags, "time").some(({ seconds }) => seconds >= LIT_AHEAD_SECONDS));
  const { step, start } = waits ? bake.move.sentence : { step: 0, start: 0 };
  const isTooCool = tagsOf(bake.move.tags, "heat").length > 0 && !says(bake.move.text, "reading");
  const edits = isTooCool ? undefined : [insertAt(step, start, `Heat the oven to ${celsius}°C. `)];
  return lacking(
    "oven heat",
    `Step ${bake.move.step + 1} bakes, and no step gives the oven a heat that would.`,
    { fromStep: bake.move.step, edits },
  );
};
