import {
  type CookingTime,
  CUT_TIMES,
  type Cut,
  cookingTimeOf,
  cutOf,
  dishIs,
  dishSays,
  findFoods,
  playsPart,
  ROASTING_MINUTES_PER_KG,
  SAFE_HEATS,
  says,
} from "../../foods";
import { doesAny, isInWater, type Line, type Move, playing, type Reading } from "../reading";

/** Sold whole, a bird is at least this heavy. */
const WHOLE_BIRD_GRAMS = 1200;

/** All that the line and the steps say of a food, up to its first heat. */
const saidOfRaw = (line: Line, { journeyOf, moves }: Reading): string => {
  const { named, heats } = journeyOf(line);
  const first = heats[0] ? heats[0].move.place : moves.length;
  return [
    line.described,
    ...named.filter((move) => move.place <= first).map(({ text }) => text),
  ].join(". ");
};

/** "1 chicken" is a whole one, and "400 g chicken" is not. */
const isWholeBird = ({ food, item, grams = 0 }: Line): boolean =>
  food !== undefined &&
  (cutOf(food) === "whole" ||
    (food.kinds.some((kind) => cutOf(kind) === "whole") &&
      (item.unit ? grams >= WHOLE_BIRD_GRAMS : item.quantity === 1)));

export const cutOfLine = (line: Line, reading: Reading): Cut => {
  const cut = (line.food && cutOf(line.food)) ?? "portion";
  const said = saidOfRaw(line, reading);
  if (isWholeBird(line)) return says(said, "jointed") ? "boned" : "whole";
  if (line.risk === "mince" && says(reading.dish, "loaf")) return "loaf";
  if (cut === "small" || says(line.described, "minced"))
    return says(`${reading.dish}. ${said}`, "shapedThick") ? "portion" : "small";
  if (says(line.described, "onTheBone")) return "boned";
  return line.descriptors.some(({ isCut }) => isCut) || says(said, "cutSmall") ? "small" : cut;
};

export const isDried = (line: Line, { journeyOf }: Reading): boolean =>
  says(line.described, "dried") ||
  journeyOf(line).named.some(({ sentence }) => says(sentence.text, "soaked"));

type Test = (line: Line, reading: Reading) => boolean;

/** A yolk in a mayonnaise, or an egg that hot pasta or a boiling pot cooks. "Egg mayonnaise" is neither. */
const isEggLeftRaw: Test = (line, { dish, sides, heats, moves, journeyOf }) => {
  if (line.risk !== "egg") return false;
  const isNamesake = findFoods(dish).some(({ food }) => playsPart(food, "egg"));
  const meetsHeat = (move: Move): boolean => {
    const pot = heats.findLast((heat) => heat.move.place < move.place);
    const isBoiling =
      pot !== undefined &&
      isInWater(pot) &&
      !moves
        .slice(pot.move.place, move.place)
        .some((each) => doesAny(each, "drains", "removes", "cools"));
    return (
      doesAny(move, "adds", "mixes") && (playing(move.lines, "starch").length > 0 || isBoiling)
    );
  };
  return (
    (dishSays(`${dish} ${sides}`, "rawEgg") && !isNamesake) ||
    line.food?.wholes.length !== 0 ||
    journeyOf(line).named.some(meetsHeat)
  );
};

const isFleshServedRaw: Test = ({ risk }, { dish }) =>
  risk !== undefined && risk !== "poultry" && dishSays(dish, "rawFlesh");

/** A marinade or a dough is finished before it is cooked. */
const isCookedAnotherDay: Test = ({ risk }, { dish, heats }) =>
  risk && risk !== "egg"
    ? dishIs(dish, "preparation") && heats.length === 0
    : dishIs(dish, "unbaked");

const isTinnedPulse: Test = (line, reading) =>
  playsPart(line.food, "usuallyTinned") && !isDried(line, reading);

const isLeftOver: Test = ({ food, described }) =>
  playsPart(food, "starch") && says(described, "leftOver");

/** "Rice, to serve" is left to the cook, and flour for the board is not eaten. */
const isBesideTheDish: Test = ({ food, item: { quantity, note = "" } }) =>
  says(note, "forTheTin") ||
  (quantity === undefined && says(note, "servedBeside")) ||
  (playsPart(food, "starch") && (quantity === undefined || says(note, "servedBeside")));

const NEEDS_NO_COOKING = [
  isEggLeftRaw,
  isFleshServedRaw,
  isCookedAnotherDay,
  isTinnedPulse,
  isLeftOver,
  isBesideTheDish,
];

/** Grated potato, fresh pasta and the ground chickpeas of falafel cook in no time. */
const cooksAtOnce: Test = (line, reading) => {
  if (line.food?.shelf === "grain") return says(line.described, "quickCooking");
  if (line.food?.shelf !== "pulse") return says(saidOfRaw(line, reading), "cutFine");
  return (
    !playsPart(line.food, "toxicBean") &&
    reading.moves.some((move) => doesAny(move, "grinds")) &&
    !reading.heats.some(isInWater)
  );
};

/** How long a line must cook, if it is not eaten as it comes. */
export const timeFor = (line: Line, reading: Reading): CookingTime | undefined => {
  const { food, risk, grams = WHOLE_BIRD_GRAMS } = line;
  const own = food && cookingTimeOf(food);
  if ((!own && !risk) || line.isReady || NEEDS_NO_COOKING.some((test) => test(line, reading)))
    return undefined;
  if (!SAFE_HEATS.has(risk)) return own && !cooksAtOnce(line, reading) ? own : [0, 0];
  const cut = cutOfLine(line, reading);
  const [least, usual] = own ?? CUT_TIMES[cut];
  return [
    least,
    cut === "whole" ? Math.max(usual, 20 + (ROASTING_MINUTES_PER_KG * grams) / 1000) : usual,
  ];
};
