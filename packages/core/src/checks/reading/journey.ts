import { does, gesturesAt, isVagueFood, playsPart, says, tagsOf, wordsOf } from "../../foods";
import { type Heat, isInWater } from "./heat";
import type { Line } from "./line";
import { doesAny, type Move } from "./moves";

/** What becomes of one ingredient. */
export type Journey = {
  /** The moves that name it, in any words. */
  named: Move[];
  /** The heat that reaches it. */
  heats: Heat[];
  /** Those, and the heat that it may be waiting beside. */
  possibleHeats: Heat[];
  /** The cook took it out, went on, and never came back to it. */
  isLeftOut: boolean;
};

/**
 * - held: the cook has it in hand, to cut or to season, or has just lifted it out
 * - in: it has gone into the dish
 * - beside: it has, but the cook has turned to another pan
 * - left: it was held, and the cook has gone on without it
 */
type Place = "held" | "in" | "beside" | "left";

/** Oil and salt go with anything, so they turn no one's attention. */
const namesAnother = ({ lines }: Move, line: Line): boolean =>
  lines.some(
    (other) =>
      other !== line &&
      !other.isWater &&
      other.food?.shelf !== "spice" &&
      !playsPart(other.food, "fat"),
  );

/** "The chops" and "into patties", but not "chop the onion into pieces". */
const namesTheMeat = ({ tags, text }: Move): boolean =>
  says(text, "thePieces") ||
  tags.some((tag) => tag.kind !== "verb" && tag.kind !== "tool" && says(tag.text, "theMeat"));

const liftsOut = (move: Move): boolean =>
  doesAny(move, "drains") ||
  says(move.text, "liftedOut") ||
  (says(move.text, "aside") && !says(move.text, "pushed"));

const placeWhenNamed = (move: Move, place: Place | undefined, heat: Heat | undefined): Place => {
  if (heat || doesAny(move, "adds", "mixes", "tops")) return "in";
  if (liftsOut(move) || place === "left") return "held";
  return place !== "in" && doesAny(move, "cuts", "trims", "washes", "soaks", "seasons")
    ? "held"
    : "in";
};

/** "Boil the rice" is another pot, and so is "fry the onion" while the chicken is still in its bowl. */
const turnsAway = (move: Move, heat: Heat | undefined, isCooking: boolean): boolean =>
  says(move.text, "elsewhere") ||
  (heat?.object?.kind === "food" &&
    !playsPart(heat.object.food, "fat") &&
    (!isCooking || isInWater(heat) || playsPart(heat.object.food, "main")));

/** Follows an ingredient in and out of the pan. `isOnlyMeat` lets "the patties" mean it. */
export const follow = (
  line: Line,
  moves: Move[],
  heatOf: Map<Move, Heat>,
  isOnlyMeat: boolean,
): Journey => {
  const journey: Pick<Journey, "named" | "heats"> = { named: [], heats: [] };
  let place: Place | undefined;
  let waitedBeside: Heat[] = [];
  // "The mixture" cannot mean a food that a later step is the first to bring in.
  const entry = moves.find(
    ({ lines, tags }) =>
      lines.includes(line) &&
      tagsOf(tags, "food").some(
        ({ food, normName }) =>
          food.shelf === line.food?.shelf &&
          !isVagueFood(normName) &&
          (food === line.food || wordsOf(line.item.name).includes(normName)),
      ),
  );
  const opensAt =
    entry && doesAny(entry, "adds", "mixes", "tops", "heats") && !says(entry.text, "alreadyThere")
      ? entry.place
      : 0;
  const isMeant = (move: Move): boolean => {
    if (move.place < opensAt) return false;
    if (move.lines.includes(line) || (isOnlyMeat && namesTheMeat(move))) return true;
    if (place === "in" || place === "held") return false;
    return (
      says(move.text, "everything") ||
      gesturesAt(move.text, line.food) ||
      (place !== undefined && says(move.text, "putBack") && tagsOf(move.tags, "food").length === 0)
    );
  };

  for (const move of moves) {
    const heat = heatOf.get(move);
    if (isMeant(move)) {
      journey.named.push(move);
      // What it is added to was cooked without it.
      if (doesAny(move, "adds")) waitedBeside = [];
      // So was what it tops, though no step took it out.
      if (doesAny(move, "tops") && says(move.text, "toppedWith") && !namesAnother(move, line))
        journey.heats.splice(1);
      place = placeWhenNamed(move, place, heat);
    } else if (place === "held") {
      // "Pour over the bread" pours what is in hand.
      const isPoured = tagsOf(move.tags, "verb").some((tag) => does(tag, "adds") && !tag.object);
      if (isPoured || (doesAny(move, "adds") && !namesAnother(move, line))) place = "in";
      else if (namesAnother(move, line) && (heat?.object || doesAny(move, "adds")))
        place = heat || journey.heats.length > 0 ? "left" : "beside";
    } else if (place === "in") {
      if (turnsAway(move, heat, journey.heats.length > 0)) place = "beside";
      else if (!heat && liftsOut(move) && !namesAnother(move, line) && !doesAny(move, "drains"))
        place = "held";
    }
    if (!heat || (heat.method === "warm" && heat.object && !move.lines.includes(line))) continue;
    if (place === "beside") waitedBeside.push(heat);
    else if (place === "in" || place === "held") journey.heats.push(heat);
  }
  return {
    ...journey,
    possibleHeats: [...journey.heats, ...waitedBeside],
    isLeftOut: place === "left",
  };
};

/** All of the time, unless some of it is left to the cook's judgment. */
export const minutesOf = (heats: Heat[]): number | undefined =>
  heats.some(({ minutes }) => minutes === undefined) ? undefined : timedMinutes(heats);

export const timedMinutes = (heats: Heat[]): number =>
  heats.reduce((sum, { minutes = 0 }) => sum + minutes, 0);
