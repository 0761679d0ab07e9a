import {
  type CookingTime,
  CUT_TIMES,
  type Cut,
  cookingTimeOf,
  cutOf,
  dishIs,
  dishSays,
  playsPart,
  ROASTING_MINUTES_PER_KG,
  SAFE_HEATS,
  says,
} from "../../foods";
import type { Edit, Finding } from "../edits";
import {
  doesAny,
  gramsIn,
  type Heat,
  isInWater,
  isLiquid,
  type Line,
  minutesOf,
  playing,
  type Reading,
  type Rule,
  timedMinutes,
} from "../reading";

/** An oven's dry air cooks this much more slowly than a pan or a pot. */
const OVEN_SLOWNESS = 1.4;
/** Sold whole, a bird is at least this heavy. */
const WHOLE_BIRD_GRAMS = 1200;

const saidOf = (line: Line, { journeyOf }: Reading): string =>
  [line.described, ...journeyOf(line).named.map(({ text }) => text)].join(". ");

const isCutUp = (line: Line, reading: Reading): boolean => {
  const { named, heats } = reading.journeyOf(line);
  const raw = named.filter(
    ({ step, start }) =>
      !heats[0] ||
      step < heats[0].move.step ||
      (step === heats[0].move.step && start <= heats[0].move.start),
  );
  return (
    line.descriptors.some(({ isCut }) => isCut) ||
    [line.described, ...raw.map(({ text }) => text)].some((text) => says(text, "cutSmall"))
  );
};

export const cutOfLine = (line: Line, reading: Reading): Cut => {
  const { food, item, grams = 0, described, risk } = line;
  const cut = (food && cutOf(food)) ?? "portion";
  // "1 chicken" is a whole one, and "400 g chicken" is not.
  const isWhole =
    cut === "whole" ||
    (food?.kinds.some((kind) => cutOf(kind) === "whole") &&
      (item.unit ? grams >= WHOLE_BIRD_GRAMS : item.quantity === 1));
  if (isWhole) return says(saidOf(line, reading), "jointed") ? "boned" : "whole";
  if (risk === "mince" || cut === "small")
    return says(`${reading.dish}. ${saidOf(line, reading)}`, "shapedThick") ? "portion" : "small";
  if (says(described, "onTheBone")) return "boned";
  return isCutUp(line, reading) ? "small" : cut;
};

const isDried = (line: Line, reading: Reading): boolean =>
  says(line.described, "dried") ||
  reading.journeyOf(line).named.some(({ sentence }) => says(sentence.text, "soaked"));

/** How long a line must cook, if it is not eaten as it comes. Beans and chickpeas are tinned unless they say not. */
const timeFor = (line: Line, reading: Reading): CookingTime | undefined => {
  const { food, risk, described, grams } = line;
  const { dish } = reading;
  if (!food || line.isReady || dishIs(dish, "unbaked")) return undefined;
  const own = cookingTimeOf(food);
  if (risk === "egg")
    return dishSays(`${dish} ${reading.sides}`, "rawEgg") ||
      food.wholes.length > 0 ||
      playing(reading.lines, "starch").length > 0
      ? undefined
      : own;
  if (risk && risk !== "poultry" && dishSays(dish, "rawFlesh")) return undefined;
  if (SAFE_HEATS.has(risk)) {
    const cut = cutOfLine(line, reading);
    if (cut !== "whole") return own ?? CUT_TIMES[cut];
    const roasted = 20 + (ROASTING_MINUTES_PER_KG * (grams ?? WHOLE_BIRD_GRAMS)) / 1000;
    return [CUT_TIMES.whole[0], Math.max(CUT_TIMES.whole[1], roasted)];
  }
  if (risk) return own && !says(saidOf(line, reading), "cutFine") ? own : [0, 0];
  if (playsPart(food, "usuallyTinned") && !isDried(line, reading)) return undefined;
  if (playsPart(food, "starch") && says(described, "leftOver")) return undefined;
  const isQuick =
    food.shelf === "vegetable"
      ? says(saidOf(line, reading), "cutFine")
      : says(described, "quickCooking");
  const isGround =
    food.shelf === "pulse" &&
    !playsPart(food, "toxicBean") &&
    reading.moves.some((move) => doesAny(move, "grinds")) &&
    !reading.heats.some(isInWater);
  return own && (isQuick || isGround) ? [0, own[1]] : own;
};

const needsWater = ({ food }: Line, [least]: CookingTime): boolean =>
  least > 0 && (playsPart(food, "starch") || food?.shelf === "pulse");

/** "Cook the rice" says enough, but "add the rice and cook for 2 minutes" only fries it. */
const boils = (heat: Heat, line: Line): boolean =>
  heat.isWet ||
  (heat.method === "any" && heat.move.lines.includes(line) && heat.object !== undefined);

/** Pasta, rice and dried beans that a step takes for cooked have one mend: boil them first. */
const boiledFirst = (line: Line, [, usual]: CookingTime, reading: Reading): Edit[] | undefined => {
  const { named } = reading.journeyOf(line);
  const first = named.find(
    (move) => !doesAny(move, "washes", "soaks", "drains", "trims", "readies"),
  );
  if (!first || (playsPart(line.food, "rice") && reading.base?.needs?.liquidToRice))
    return undefined;
  const { name } = line.item;
  const isSoaked = named.some(({ sentence }) => says(sentence.text, "soaked"));
  const isPulse = playsPart(line.food, "usuallyTinned");
  const soak = isPulse && !isSoaked ? `Soak the ${name} overnight, and drain. ` : "";
  const text = isPulse
    ? `${soak}Boil the ${name} hard in fresh water for 10 minutes, then simmer for ${usual - 10} minutes, until soft. Drain.`
    : `Boil the ${name} in plenty of water for ${usual} minutes, until tender. Drain.`;
  const { step, start } = first.sentence;
  return [
    start === 0
      ? { kind: "addStep", step, text }
      : { kind: "splice", step, start, end: start, text: `${text} ` },
  ];
};

/** Lengthens the main spell of cooking, so that all of it comes to `minutes`. */
const lengthened = (heats: Heat[], minutes: number): Edit[] | undefined => {
  const timed = heats.filter(({ time }) => time);
  const slow = timed.filter((heat) => heat.isWet || heat.method === "oven");
  // Nothing is fried for an hour.
  const [main] = (slow.length > 0 || minutes > CUT_TIMES.boned[1] ? slow : timed).sort(
    (one, other) => (other.minutes ?? 0) - (one.minutes ?? 0),
  );
  if (!main?.time) return undefined;
  const each = (minutes - timedMinutes(heats) + (main.minutes ?? 0)) / main.times;
  const round = each > 12 ? Math.ceil(each / 5) * 5 : Math.ceil(each);
  return [
    {
      kind: "splice",
      step: main.move.step,
      start: main.time.start,
      end: main.time.end,
      text: `${round} minutes`,
    },
  ];
};

const checkCooking = (line: Line, time: CookingTime, reading: Reading): Finding[] => {
  const { named, heats, possibleHeats } = reading.journeyOf(line);
  const { name, quantity, note = "" } = line.item;
  const isBoiled = needsWater(line, time);
  const cooking = isBoiled ? possibleHeats.filter((heat) => boils(heat, line)) : possibleHeats;
  const isLeftToTheCook = isBoiled && (quantity === undefined || says(note, "servedBeside"));
  // A line that no step names is an unused one.
  if (
    !named[0] ||
    isLeftToTheCook ||
    named.some(({ sentence }) => says(sentence.text, "byThePacket"))
  )
    return [];
  const fault = { blocking: true, subject: name, fromStep: named[0].step };
  if (cooking.length === 0) {
    const edits = isBoiled ? boiledFirst(line, time, reading) : undefined;
    return [
      {
        kind: "uncooked_food",
        message: `No step ${isBoiled ? "boils" : "cooks"} the ${name}.`,
        ...fault,
        edits,
      },
    ];
  }
  const isSlowCooked =
    playsPart(line.food, "toxicBean") &&
    reading.usesTool("slowCooker") &&
    !cooking.some(({ method }) => method === "boil");
  const isRoasted =
    cooking.every(({ method }) => method === "oven") && time[0] < CUT_TIMES.boned[0];
  const [least = 0, usual = 0] = time.map((each) => (isRoasted ? each * OVEN_SLOWNESS : each));
  const minutes = minutesOf(cooking);
  if (!isSlowCooked && (minutes === undefined || minutes >= least || reading.usesTool("ownClock")))
    return [];
  const hasWaterEnough =
    gramsIn(reading.lines.filter(isLiquid)) >= 2 * (line.grams ?? 0) ||
    cooking.some(({ move }) => move.lines.includes(line) || says(move.sentence.text, "water"));
  const needsOwnPot = isBoiled && (!hasWaterEnough || playsPart(line.food, "usuallyTinned"));
  const edits =
    (needsOwnPot ? boiledFirst(line, time, reading) : undefined) ??
    lengthened(
      heats.filter((heat) => cooking.includes(heat)),
      usual,
    );
  return [
    {
      kind: "too_short",
      message: `The ${name} must cook for about ${Math.round(usual)} minutes.`,
      ...fault,
      edits,
    },
  ];
};

/** Whatever is not eaten raw gets heat, of the right kind and for long enough. */
export const uncookedFoods: Rule = (reading) =>
  reading.lines.flatMap((line) => {
    const time = timeFor(line, reading);
    const isForIt =
      line.risk !== undefined &&
      dishIs(reading.dish, "accompaniment") &&
      reading.heats.length === 0;
    return time && !isForIt && !says(line.item.note ?? "", "forTheTin")
      ? checkCooking(line, time, reading)
      : [];
  });

/** Plain "kidney beans" that are only warmed through had better not be dried ones. */
export const beansOfNoState: Rule = (reading) =>
  playing(reading.lines, "toxicBean")
    .filter(
      (line) => !line.isReady && !isDried(line, reading) && !says(line.item.note ?? "", "tinned"),
    )
    .filter(
      (line) =>
        !reading
          .journeyOf(line)
          .heats.some(({ method, minutes = 0 }) => method === "boil" && minutes >= 10),
    )
    .map(({ item }) => ({
      kind: "hazard",
      message: `The ${item.name} must be tinned or cooked, since dried ones would poison.`,
      blocking: false,
      subject: item.name,
      edits: [
        {
          kind: "changeLine",
          item,
          fields: {
            note: [item.note, "tinned or cooked"]
              .filter(Boolean)
              .join(item.noteLeads && !item.note?.includes(";") ? "; " : ", "),
          },
        },
      ],
    }));
