import { dishSays, type HeatTag, says, tagsOf } from "../../foods";
import { type Edit, insertAt } from "../edits";
import { type Heat, type Move, namesPart, type Reading, type Rule } from "../reading";
import { exampleFor, isFloury, lacking } from "./yardstick";

const CELSIUS = { coolest: 90, slow: 160, usual: 180, hottest: 300 };
/** An oven is lit at the start, unless the cook has longer than this to wait. */
const LIT_AHEAD_SECONDS = 30 * 60;
const SLOW_MINUTES = 60;

/** Spices are "roasted" in a dry pan too. */
const bakesIn = ({ heats }: Reading): Heat[] =>
  heats.filter(
    ({ method, move }) =>
      method === "oven" && (!says(move.sentence.text, "onTheHob") || says(move.text, "baked")),
  );

const settingsIn = ({ moves }: Reading): HeatTag[] =>
  moves
    .flatMap(({ tags }) => tagsOf(tags, "heat"))
    .filter(({ celsius }) => celsius >= CELSIUS.coolest);

/** "350°C" is a slip of the scale. */
export const impossibleHeats: Rule = (reading) =>
  reading.moves.flatMap(({ tags, step, sentence }) =>
    tagsOf(tags, "heat")
      .filter(
        ({ scale, celsius }) =>
          scale === "metric" && celsius > CELSIUS.hottest && !says(sentence.text, "pizzaOven"),
      )
      .flatMap(({ start, end, text, celsius }) =>
        lacking("oven heat", `No home oven reaches ${text}.`, {
          fromStep: step,
          edits: [{ kind: "splice", step, start, end, text: `${celsius}°F` }],
        }),
      ),
  );

/** A waffle iron is preheated too, and a figure that we cannot read may still be a heat. */
const setsTheOven = (move: Move): boolean =>
  (namesPart(move, "oven") ? /\d{3}/.test(move.text) : says(move.text, "preheated")) ||
  says(move.text, "ovenSet") ||
  (says(move.text, "byThePacket") && says(move.text, "baked"));

export const missingOvenHeat: Rule = (reading) => {
  const { moves } = reading;
  const [bake] = bakesIn(reading);
  if (
    !bake ||
    settingsIn(reading).length > 0 ||
    reading.usesTool("notAnOven") ||
    moves.some(setsTheOven)
  )
    return [];
  const isCool = tagsOf(bake.move.tags, "heat").length > 0 && !says(bake.move.text, "reading");
  if (
    (bake.minutes ?? 0) >= SLOW_MINUTES &&
    moves.some((move) =>
      move === bake.move ? isCool : namesPart(move, "oven") && tagsOf(move.tags, "heat").length > 0,
    )
  )
    return [];
  const example = exampleFor(reading);
  const celsius = (example && settingsIn(example)[0]?.celsius) ?? CELSIUS.usual;
  const waits = moves
    .slice(0, bake.move.place)
    .some(({ tags }) => tagsOf(tags, "time").some(({ seconds }) => seconds >= LIT_AHEAD_SECONDS));
  const { step, start } = waits ? bake.move.sentence : { step: 0, start: 0 };
  return lacking(
    "oven heat",
    `Step ${bake.move.step + 1} bakes, and no step gives the oven a heat that would.`,
    {
      fromStep: bake.move.step,
      edits: isCool ? undefined : [insertAt(step, start, `Heat the oven to ${celsius}°C. `)],
    },
  );
};

/** So many times its base's time burns a bake. */
const BURNT_AT = 3;

const mainBake = (reading: Reading): Heat | undefined =>
  reading.heats
    .filter(({ move }) =>
      tagsOf(move.tags, "verb").some(
        ({ verb, form }) =>
          form === "base" && (verb.method === "oven" || verb.method === "microwave"),
      ),
    )
    .sort((one, other) => (other.minutes ?? 0) - (one.minutes ?? 0))[0];

/** A bake that says nothing of when it is done, or that would burn, takes its base's time. */
export const bakingTime: Rule = (reading) => {
  const example = exampleFor(reading);
  const [bake, usual] = [mainBake(reading), example && mainBake(example)];
  if (!bake || !usual?.time || !usual.minutes || bake.method !== usual.method) return [];
  const { move, time, minutes = 0 } = bake;
  const { step, tags } = move;
  const end = tags.at(-1)?.end ?? move.end;
  const isSlow = settingsIn(reading).some(({ celsius }) => celsius < CELSIUS.slow);
  const isBurnt =
    minutes > usual.minutes * BURNT_AT &&
    !isSlow &&
    (isFloury(reading.lines) || dishSays(reading.dish, "sweet"));
  const isOpenEnded = !reading.heats.some(
    (heat) =>
      heat.move.step >= step &&
      (heat.time ||
        says(heat.move.sentence.text, "reading") ||
        says(heat.move.text, "byThePacket")),
  );
  const edit: Edit = time
    ? { kind: "splice", step, start: time.start, end: time.end, text: usual.time.text }
    : insertAt(step, end, ` for about ${usual.time.text}`);
  return isBurnt || isOpenEnded
    ? lacking("baking time", `${reading.dish} takes about ${usual.time.text}.`, {
        fromStep: step,
        edits: [edit],
      })
    : [];
};
