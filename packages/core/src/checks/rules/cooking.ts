import { type CookingTime, CUT_TIMES, mostMinutesOf, playsPart, says, tagsOf } from "../../foods";
import { type Edit, type Finding, insertAt } from "../edits";
import {
  doesAny,
  gramsIn,
  type Heat,
  isLiquid,
  type Line,
  type Move,
  minutesOf,
  playing,
  type Reading,
  type Rule,
  timedMinutes,
} from "../reading";
import { isDried, timeFor } from "./cooking-time";

/** An oven's dry air cooks this much more slowly than a pan or a pot. */
const OVEN_SLOWNESS = { flesh: 1.4, plant: 2.2 };
/** The least ml of liquid in which a gram of pasta, rice or lentils cooks. */
const LEAST_LIQUID = 1.2;
const HARD_BOIL_MINUTES = 10;

/** Says a thing before the sentence that first puts a food to use. */
const beforeItsUse = (
  line: Line,
  text: string,
  { journeyOf, sentences }: Reading,
): Edit[] | undefined => {
  const { named } = journeyOf(line);
  const use = named.find((move) => !doesAny(move, "washes", "soaks", "drains", "trims", "readies"));
  const washed = named.at(-1);
  const first = use?.sentence ?? (washed && sentences[sentences.indexOf(washed.sentence) + 1]);
  if (!first) return undefined;
  const { step, start } = first;
  return [
    start === 0
      ? { kind: "addStep", step, text }
      : { kind: "splice", step, start, end: start, text: `${text} ` },
  ];
};

/** Pasta, rice and dried beans that a step takes for cooked have one mend: boil them first. */
const boiledFirst = (line: Line, minutes: number, reading: Reading): Edit[] | undefined => {
  const { name } = line.item;
  if (playsPart(line.food, "rice") && reading.base?.needs?.liquidToRice) return undefined;
  if (!playsPart(line.food, "usuallyTinned"))
    return beforeItsUse(
      line,
      `Boil the ${name} in plenty of water for ${minutes} minutes, until tender. Drain.`,
      reading,
    );
  const isSoaked = reading
    .journeyOf(line)
    .named.some(({ sentence }) => says(sentence.text, "soaked"));
  const boil = `Boil the ${name} hard in fresh water for ${HARD_BOIL_MINUTES} minutes, then simmer for ${minutes - HARD_BOIL_MINUTES} minutes, until soft. Drain.`;
  return beforeItsUse(
    line,
    isSoaked ? boil : `Soak the ${name} overnight, and drain. ${boil}`,
    reading,
  );
};

/** Changes the main spell of cooking, so that all of it comes to `minutes`. */
const retimed = (heats: Heat[], minutes: number): Edit[] | undefined => {
  const timed = heats.filter(({ time }) => time);
  const slow = timed.filter((heat) => heat.isWet || heat.method === "oven");
  // Nothing is fried for an hour.
  const [main] = (slow.length > 0 || minutes > CUT_TIMES.boned[1] ? slow : timed).sort(
    (one, other) => (other.minutes ?? 0) - (one.minutes ?? 0),
  );
  const each = (minutes - timedMinutes(heats) + (main?.minutes ?? 0)) / (main?.times ?? 1);
  if (!main?.time || each <= 0) return undefined;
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

/** Whether a move has water of its own, as "boil the rice" and "cook the pasta" do. */
const hasOwnWater = ({ move, method, object }: Heat, line: Line): boolean =>
  move.lines.includes(line) &&
  object !== undefined &&
  method !== "fry" &&
  method !== "oven" &&
  !move.lines.some(isLiquid);

/** The heat in which a starch or a pulse has liquid enough to swell. */
const boilingOf = (line: Line, { journeyOf, lines, moves }: Reading): Heat[] => {
  const liquids = lines.filter((each) => isLiquid(each) || playsPart(each.food, "juicy"));
  const hasEnough =
    liquids.some(({ grams }) => !grams) ||
    gramsIn(liquids) >=
      LEAST_LIQUID * (line.grams ?? 0) * (playing(liquids, "pulp").length > 0 ? 1.5 : 1) ||
    moves.some((move) => says(move.text, "water") && !move.lines.some(isLiquid));
  const { possibleHeats } = journeyOf(line);
  return possibleHeats.some((heat) => hasOwnWater(heat, line))
    ? possibleHeats
    : possibleHeats.filter(({ isWet }) => isWet && hasEnough);
};

const checkCooking = (line: Line, time: CookingTime, reading: Reading): Finding[] => {
  const { named, possibleHeats } = reading.journeyOf(line);
  const {
    item: { name },
    food,
    risk,
  } = line;
  // A line that no step names is an unused one.
  if (!named[0] || named.some(({ sentence }) => says(sentence.text, "byThePacket"))) return [];
  const isBoiled = time[0] > 0 && (playsPart(food, "starch") || food?.shelf === "pulse");
  const cooking = isBoiled ? boilingOf(line, reading) : possibleHeats;
  const fault = { blocking: true, subject: name, fromStep: named[0].step };
  if (cooking.length === 0) {
    const edits = isBoiled ? boiledFirst(line, time[1], reading) : undefined;
    return [
      {
        kind: "uncooked_food",
        message: `No step ${isBoiled ? "boils" : "cooks"} the ${name}.`,
        ...fault,
        edits,
      },
    ];
  }
  const isRoasted =
    cooking.every(({ method }) => method === "oven") &&
    time[0] < CUT_TIMES.boned[0] &&
    !reading.usesTool("notAnOven");
  const [least = 0, usual = 0] = time.map(
    (each) => each * (isRoasted ? OVEN_SLOWNESS[risk ? "flesh" : "plant"] : 1),
  );
  // A slow cooker never gets hot enough to make a dried bean safe.
  const staysToxic =
    playsPart(food, "toxicBean") &&
    reading.usesTool("slowCooker") &&
    !cooking.some(({ method }) => method === "boil");
  if (!staysToxic && ((minutesOf(cooking) ?? least) >= least || reading.usesTool("ownClock")))
    return [];
  const edits = playsPart(food, "usuallyTinned")
    ? boiledFirst(line, time[1], reading)
    : retimed(cooking, usual);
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
    return time ? checkCooking(line, time, reading) : [];
  });

const SOAKING_MINUTES = 8;

/** Couscous and rice noodles need no cooking, but they do need hot water. */
export const unsoakedGrains: Rule = (reading) =>
  playing(reading.lines, "steepedGrain").flatMap((line): Finding[] => {
    const { named, possibleHeats } = reading.journeyOf(line);
    const { name, quantity } = line.item;
    const wets = (move: Move): boolean =>
      move.lines.some(isLiquid) ||
      (["water", "soaked", "byThePacket"] as const).some((wording) => says(move.text, wording));
    const isWetted =
      reading.moves.some(
        (move) => wets(move) && named.some(({ step }) => Math.abs(step - move.step) <= 1),
      ) || possibleHeats.some((heat) => heat.isWet || hasOwnWater(heat, line));
    if (!named[0] || isWetted || !quantity || line.isReady || says(line.described, "quickCooking"))
      return [];
    const text = `Cover the ${name} with boiling water and leave for ${SOAKING_MINUTES} minutes, until tender. Drain.`;
    return [
      {
        kind: "uncooked_food",
        message: `No step soaks the ${name}.`,
        blocking: true,
        subject: name,
        fromStep: named[0].step,
        edits: beforeItsUse(line, text, reading),
      },
    ];
  });

/** An hour in the oven ruins a fillet of fish. In a slow oven or a pie it need not, and pasta only spoils by boiling. */
export const overcookedFoods: Rule = ({ lines, journeyOf, moves, usesTool }) =>
  lines.flatMap((line): Finding[] => {
    const [usual = 0, most] = (line.food && mostMinutesOf(line.food)) ?? [];
    if (!most) return [];
    const spell = journeyOf(line).heats.find(
      ({ time, times }) => time && (time.seconds * times) / 60 > most,
    );
    const isSlow =
      usesTool("notAnOven") ||
      moves.some(({ tags }) =>
        tagsOf(tags, "heat").some(({ celsius }) => celsius > 90 && celsius < 150),
      );
    const isAlone = spell?.move.sentence.lines.every(
      (other) => other === line || !playsPart(other.food, "main"),
    );
    if (
      !spell ||
      isSlow ||
      (line.food?.shelf === "grain" && spell.method === "oven") ||
      !isAlone ||
      line.isReady ||
      playing(lines, "main").some(
        (other) => other !== line && journeyOf(other).heats.includes(spell),
      ) ||
      playing(lines, "readyDough").length > 0 ||
      says(line.described, "wholeFish")
    )
      return [];
    const { name } = line.item;
    const edits = retimed([spell], usual);
    return [
      {
        kind: "wrong_technique",
        message: `The ${name} needs only about ${usual} minutes.`,
        blocking: false,
        subject: name,
        fromStep: spell.move.step,
        edits,
      },
    ];
  });

/** Plain "kidney beans" that are only warmed through had better not be dried ones. */
export const beansOfNoState: Rule = (reading) =>
  playing(reading.lines, "toxicBean").flatMap((line): Finding[] => {
    const { item } = line;
    const { name, note = "", noteLeads } = item;
    const isBoiled = reading
      .journeyOf(line)
      .heats.some(({ method, minutes = 0 }) => method === "boil" && minutes >= HARD_BOIL_MINUTES);
    if (
      line.isReady ||
      isDried(line, reading) ||
      says(note, "tinned") ||
      isBoiled ||
      !item.quantity
    )
      return [];
    const fields = {
      note: [note, "tinned or cooked"]
        .filter(Boolean)
        .join(noteLeads && !note.includes(";") ? "; " : ", "),
    };
    return [
      {
        kind: "hazard",
        message: `The ${name} must be tinned or cooked, since dried ones would poison.`,
        blocking: false,
        subject: name,
        edits: [{ kind: "changeLine", item, fields }],
      },
    ];
  });

/** Potatoes and pasta that are boiled in water of their own have to come out of it. */
export const undrainedFoods: Rule = ({ lines, moves, journeyOf }) =>
  playing(lines, "drained").flatMap((line): Finding[] => {
    const boil = journeyOf(line).heats.find(
      (heat) => heat.method === "boil" && heat.time && hasOwnWater(heat, line),
    )?.move;
    const later = boil ? moves.slice(boil.place + 1) : [];
    const comesOut = later.some(
      (move) => doesAny(move, "drains", "removes") || says(move.text, "drained"),
    );
    if (
      !boil ||
      comesOut ||
      lines.some((each) => each.isWater || playsPart(each.food, "stock")) ||
      !later.some((move) => doesAny(move, "adds", "mixes"))
    )
      return [];
    const { name } = line.item;
    const edits =
      later[0]?.sentence === boil.sentence
        ? undefined
        : [insertAt(boil.step, boil.sentence.end, " Drain.")];
    return edits
      ? [
          {
            kind: "wrong_technique",
            message: `No step drains the ${name}.`,
            blocking: true,
            subject: name,
            fromStep: boil.step,
            edits,
          },
        ]
      : [];
  });
