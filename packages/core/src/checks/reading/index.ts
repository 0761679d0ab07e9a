import { type Base, baseFor } from "../../bases";
import {
  type CookingPart,
  dishSays,
  findDishKind,
  findTools,
  findWording,
  playsPart,
  wordsOf,
} from "../../foods";
import { createLinker } from "../../links";
import type { Ingredient, RecipeBody } from "../../schemas";
import type { Finding } from "../edits";
import { type Heat, readHeats } from "./heat";
import { follow, type Journey } from "./journey";
import { type Line, readLine } from "./line";
import { type Move, namesPart, type Passage, readMoves } from "./moves";

export { type Heat, isInWater } from "./heat";
export { type Journey, minutesOf, timedMinutes } from "./journey";
export { gramsIn, isLiquid, type Line, playing, readLine } from "./line";
export { doesAny, type Move, namesPart, type Passage } from "./moves";

/** A recipe, read once for all the rules. */
export type Reading = {
  body: RecipeBody;
  /** The dish that was asked for, if one was. */
  asked?: string;
  /** The title without its sides and asides: "Dal" of "Dal with rice (quick)". */
  dish: string;
  sides: string;
  /** The base of the same technique, if the dish was asked for and is made the usual way. */
  base?: Base;
  lines: Line[];
  sentences: Passage[];
  moves: Move[];
  heats: Heat[];
  linker: ReturnType<typeof createLinker<Ingredient>>;
  journeyOf(line: Line): Journey;
  usesTool(part: CookingPart): boolean;
};

export type Rule = (reading: Reading) => Finding[];

const BEFORE_A_SIDE = / (?:with|over|on|for) /i;

const partsOfTitle = (title: string): string[] =>
  findDishKind(title, "filler")
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end), title)
    .replace(/ ?(?:[(|:]| [-–—] ).*/, "")
    .split(BEFORE_A_SIDE);

/** "No-bake brownies" are not held to the brownie's base, but a mug cake is held to the mug cake's. */
const baseOf = (title: string, { ingredients }: RecipeBody): Base | undefined => {
  const base = baseFor({ title, foods: ingredients.map(({ name }) => name) });
  const own = `${base?.technique} ${base?.title} ${base?.steps}`.toLowerCase();
  const isUsual = findDishKind(title, "otherMethod").every(({ text }) =>
    own.includes(text.toLowerCase()),
  );
  return isUsual && !dishSays(title, "unbaked") ? base : undefined;
};

/** "The wedges" are whatever the list has cut into wedges. */
const cutAs = (text: string, { ingredients }: RecipeBody): Ingredient[] =>
  findWording(text, "theShapes").flatMap((shape) =>
    ingredients.filter(({ note = "" }) => wordsOf(note).includes(wordsOf(shape.text).at(-1) ?? "")),
  );

export const readRecipe = (body: RecipeBody, asked?: string): Reading => {
  const lines = body.ingredients.map(readLine);
  const lineOf = new Map(lines.map((line) => [line.item, line]));
  const linker = createLinker(body.ingredients);
  const moves = readMoves(body.steps, (text, { group }) =>
    [...new Set([...linker.usedBy({ text, group }), ...cutAs(text, body)])].flatMap(
      (item) => lineOf.get(item) ?? [],
    ),
  );
  const heatOf = readHeats(moves);
  const meats = lines.filter(({ food, risk }) => risk && food?.shelf === "meat");
  const journeys = new Map<Line, Journey>();
  const title = asked ?? body.title;
  const [dish = "", ...sides] = partsOfTitle(title);

  return {
    body,
    asked,
    dish,
    sides: sides.join(", "),
    base: asked === undefined ? undefined : baseOf(asked, body),
    lines,
    sentences: [...new Set(moves.map(({ sentence }) => sentence))],
    moves,
    heats: [...heatOf.values()],
    linker,
    journeyOf: (line) => {
      const isOnlyMeat = meats.includes(line) && meats.every(({ risk }) => risk === line.risk);
      const journey = journeys.get(line) ?? follow(line, moves, heatOf, isOnlyMeat);
      journeys.set(line, journey);
      return journey;
    },
    usesTool: (part) =>
      moves.some((move) => namesPart(move, part)) ||
      findTools([title, ...body.tools].join(", ")).some(({ food }) => playsPart(food, part)),
  };
};
