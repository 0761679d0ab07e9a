import { playsPart, says } from "../../foods";
import { isOptional } from "../../lines";
import { type Edit, type Finding, insertAt } from "../edits";
import {
  doesAny,
  gramsIn,
  isLiquid,
  type Line,
  playing,
  type Reading,
  type Rule,
} from "../reading";
import { namesakesOf } from "./dish";
import { withoutRenamed } from "./other-names";
import { findUnmatched } from "./unlisted";
import { flourIn, isFloury } from "./yardstick";

/** A line past this share of the dish's weight is what the dish is made of. */
const MAIN_SHARE = 0.3;
/** With more than this share of its lines unused, a recipe has lost a stage. */
const STRAY_SHARE = 0.34;

/** Whether the dish would be another, or would fail, without the line. */
const createCoreTest = (reading: Reading, used: Line[]): ((line: Line) => boolean) => {
  const namesakes = namesakesOf(reading);
  const isBake = isFloury(reading.lines);
  return (line) =>
    namesakes.includes(line) ||
    (line.grams ?? 0) > gramsIn(reading.lines) * MAIN_SHARE ||
    (isBake && playsPart(line.food, "structure")) ||
    (playsPart(line.food, "main") && playing(used, "main").length === 0) ||
    (isLiquid(line) && (line.grams ?? 0) >= 200 && !used.some(isLiquid));
};

/** A raising agent, and a loaf's salt, only ever go in with the flour. */
const mixedIntoFlour = (line: Line, reading: Reading): Edit[] | undefined => {
  const first = reading.sentences.find(({ lines }) => flourIn(lines) > 0);
  const isYeasted = playing(reading.lines, "yeast").length > 0;
  const belongs = isYeasted
    ? playsPart(line.food, "salt") ||
      (playsPart(line.food, "yeast") && reading.moves.some((move) => doesAny(move, "waits")))
    : playsPart(line.food, "raising") && !playsPart(line.food, "flour");
  return first && belongs
    ? [insertAt(first.step, first.start, `Mix the ${line.item.name} into the flour. `)]
    : undefined;
};

/** A savoury dish keeps its salt, for the cook to add by taste. Any other stray line goes. */
const withoutStray = ({ item, food }: Line, { lines }: Reading): Edit[] => {
  const isSeasoning = playsPart(food, "seasoning") && playing(lines, "savoury").length > 0;
  const fields = {
    quantity: undefined,
    quantityMax: undefined,
    unit: undefined,
    note: "to taste",
    noteLeads: undefined,
    scalable: false,
  };
  return [isSeasoning ? { kind: "changeLine", item, fields } : { kind: "dropLine", item }];
};

export const unusedLines: Rule = (reading) => {
  const unused = withoutRenamed(findUnmatched(reading).unused, reading);
  if (unused.length === 0) return [];
  const isCore = createCoreTest(
    reading,
    reading.lines.filter((line) => !unused.includes(line)),
  );
  const strays = unused.filter(
    ({ food, item }) => !playsPart(food, "seasoning") && !isOptional(item),
  );
  const lacksAStage = strays.length > Math.max(2, reading.lines.length * STRAY_SHARE);
  return unused.map((line): Finding => {
    const blocking = !isOptional(line.item) && (isCore(line) || lacksAStage);
    return {
      kind: "unused_ingredient",
      message: `No step uses the ${line.item.name}.`,
      blocking,
      subject: line.item.name,
      fromStep: 0,
      edits: mixedIntoFlour(line, reading) ?? (blocking ? undefined : withoutStray(line, reading)),
    };
  });
};

/** Less water than this is a splash. */
const LEAST_WATER_ML = 100;

/** Water needs no step while it is only for boiling pasta. A stew's has to go in. */
export const unpouredWater: Rule = ({ lines, moves, heats }) => {
  const water = lines.find(({ isWater, grams = 0 }) => isWater && grams >= LEAST_WATER_ML);
  const isPoured = moves.some(
    (move) =>
      move.lines.some(isLiquid) || says(move.text, "water") || says(move.text, "unnamedLiquid"),
  );
  if (
    !water ||
    isPoured ||
    moves.length === 0 ||
    playing(lines, "starch").length > 0 ||
    heats.some(({ method }) => method === "boil" || method === "steam")
  )
    return [];
  const pot = heats.find(
    ({ method, move }) =>
      method === "simmer" || (method === "any" && says(move.sentence.text, "covered")),
  )?.move.sentence;
  return [
    {
      kind: "unused_ingredient",
      message: "No step uses the water.",
      blocking: true,
      subject: water.item.name,
      fromStep: 0,
      edits: pot && [insertAt(pot.step, pot.start, "Add the water. ")],
    },
  ];
};
