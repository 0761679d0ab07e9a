import { dishSays, playsPart, says, tagsOf } from "../../foods";
import { doesAny, type Heat, minutesOf, playing, type Reading, type Rule } from "../reading";
import { exampleFor, flourIn, isFloury, lacking } from "./yardstick";

const lastStep = ({ body }: Reading): number => Math.max(0, body.steps.length - 1);

export const unrisenDough: Rule = ({ lines, moves, heats, dish, usesTool }) => {
  const isBaked = playing(lines, "yeast").length > 0 && flourIn(lines) > 0 && heats.length > 0;
  const rises = moves.some((move) => doesAny(move, "waits", "stores") || says(move.text, "risen"));
  return !isBaked || rises || usesTool("ownClock")
    ? []
    : lacking("rising", `The dough for ${dish} must be left to rise.`, { fromStep: 0 });
};

/** A base that is chilled this long is set by it. */
const SETTING_SECONDS = 2 * 3600;

export const unsetPudding: Rule = (reading) => {
  const { dish, lines, moves } = reading;
  const baseSets = exampleFor(reading)?.moves.some(
    (move) =>
      doesAny(move, "cools") &&
      tagsOf(move.tags, "time").some(({ seconds }) => seconds >= SETTING_SECONDS),
  );
  const sets = moves.some(
    (move) =>
      doesAny(move, "cools", "waits", "stores") ||
      says(move.text, "cold") ||
      says(move.text, "churned"),
  );
  const needsSetting = playing(lines, "setting").length > 0 || (baseSets && dishSays(dish, "set"));
  return !needsSetting || sets || moves.length === 0
    ? []
    : lacking("setting", `${dish} must be chilled for some hours, to set.`, {
        fromStep: lastStep(reading),
      });
};

const isBaking = ({ method }: Heat): boolean =>
  ["oven", "grill", "steam", "deep-fry"].includes(method);

/** With less than this share of its least time, a dish is spoilt. */
const UNDERDONE = 0.7;

export const missingCooking: Rule = (reading) => {
  const { base, dish, heats, moves, lines, usesTool } = reading;
  const { oven, leastMinutes = 0 } = base?.needs ?? {};
  if (moves.length === 0 || usesTool("notAnOven") || usesTool("ownClock")) return [];
  if (oven && !heats.some(isBaking)) {
    // Macaroni cheese may well be finished on the hob, but no cake is.
    const mustBake =
      (isFloury(lines) || (dishSays(dish, "ovenDish") && playing(lines, "savoury").length > 0)) &&
      !heats.some(({ minutes = 0 }) => minutes >= leastMinutes && leastMinutes > 0);
    return mustBake
      ? lacking("baking", `${dish} must be baked, and no step bakes it.`, {
          fromStep: lastStep(reading),
        })
      : [];
  }
  const minutes = minutesOf(heats);
  const needsHeat =
    heats.length > 0 || lines.some(({ food, isReady }) => !isReady && playsPart(food, "savoury"));
  if (minutes === undefined || minutes >= leastMinutes || !needsHeat) return [];
  return lacking("cooking time", `${dish} must cook for ${leastMinutes} minutes at least.`, {
    fromStep: heats.at(-1)?.move.step ?? lastStep(reading),
    blocking: minutes < leastMinutes * UNDERDONE,
  });
};

/** A drizzle or an icing goes on a cake that has been baked. */
export const icedRaw: Rule = ({ dish, lines, moves, heats }) => {
  const bake = heats.find(({ method, time }) => method === "oven" && time)?.move;
  const iced = moves.find((move) => says(move.text, "iced"));
  return bake && iced && iced.place < bake.place && isFloury(lines)
    ? lacking("baking", `Bake ${dish} before anything is put over it.`, {
        fromStep: Math.max(0, iced.step - 1),
      })
    : [];
};
