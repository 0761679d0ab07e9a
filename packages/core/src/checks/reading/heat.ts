import {
  cooks,
  type HeatMethod,
  isWord,
  says,
  type Tag,
  type TimeTag,
  tagsOf,
  type VerbTag,
} from "../../foods";
import { isLiquid } from "./line";
import { doesAny, type Move, namesPart } from "./moves";

/** What a move does on the heat. */
export type Heat = {
  move: Move;
  method: HeatMethod;
  /** There is liquid in the pot. */
  isWet: boolean;
  time?: TimeTag;
  /** How often the time runs: twice for "3 minutes a side". */
  times: number;
  /** At the most. Absent where the cook must judge. */
  minutes?: number;
  /** What the verb acts on, where it says. */
  object?: VerbTag["object"];
};

const WET_METHODS: (HeatMethod | undefined)[] = ["boil", "simmer", "steam"];

export const isInWater = ({ method }: Pick<Heat, "method">): boolean =>
  WET_METHODS.includes(method);

/** "Before baking" and "oil for frying" heat nothing yet. */
const isHeating = (tag: Tag, at: number, tags: Tag[]): tag is VerbTag =>
  tag.kind === "verb" &&
  !tag.isNegated &&
  tag.verb.method !== undefined &&
  !(
    tag.form === "ing" &&
    isWord(tags[at - 1], "before", "after", "for", "while", "during", "when", "of")
  );

/** Heat that no verb names: "into the oven for an hour", "stir over low heat", "until cooked through". */
const impliedMethod = (move: Move, isHot: boolean): HeatMethod | undefined => {
  if (
    doesAny(move, "readies", "cools") ||
    says(move.text, "offTheHeat") ||
    says(move.text, "outOfTheOven")
  )
    return undefined;
  if (namesPart(move, "oven")) return "oven";
  const isTimed = tagsOf(move.tags, "time").length > 0 || says(move.text, "reading");
  return (namesPart(move, "cooker") && isTimed) ||
    says(move.text, "onTheHeat") ||
    (isHot && says(move.text, "done"))
    ? "any"
    : undefined;
};

/** A time in the pan goes on cooking: "stir for 2 minutes", or "leave for 10" in a pot that has boiled. */
const goesOn = (move: Move, last: Heat): boolean =>
  doesAny(move, "repeats") ||
  (tagsOf(move.tags, "time").length > 0 &&
    (isInWater(last) || !doesAny(move, "waits", "grinds", "shapes")));

/** Which moves give heat, and of what kind. */
export const readHeats = (moves: Move[]): Map<Move, Heat> => {
  const heats = new Map<Move, Heat>();
  let last: Heat | undefined;
  let hasLiquid = false;
  for (const move of moves) {
    if (doesAny(move, "cools", "drains", "soaks", "serves")) last = undefined;
    if (doesAny(move, "drains")) hasLiquid = false;
    else
      hasLiquid ||=
        !doesAny(move, "washes") && (move.lines.some(isLiquid) || says(move.text, "water"));

    if (says(move.text, "checked")) continue;
    const verbs = move.tags.filter(isHeating);
    const verb = verbs.find((each) => cooks(each.verb)) ?? verbs[0];
    if (verb?.object?.kind === "tool" && !cooks(verb.verb)) continue;
    const carried = last && goesOn(move, last) ? last.method : undefined;
    const said = verb?.verb.method ?? impliedMethod(move, heats.size > 0) ?? carried;
    if (!said) continue;
    const isAgain = move.lines.length === 0 && last !== undefined && last.method !== "warm";
    const method =
      said !== "any"
        ? said
        : namesPart(move, "oven")
          ? "oven"
          : isAgain
            ? (last?.method ?? said)
            : said;

    const [time] = tagsOf(move.tags, "time").sort(
      (one, other) => other.secondsMax - one.secondsMax,
    );
    const times = says(move.text, "perSide") ? 2 : 1;
    const untimed = says(move.text, "toTheBoil") ? 0 : undefined;
    const minutes = time ? (time.secondsMax * times) / 60 : untimed;
    last = {
      move,
      method,
      isWet: hasLiquid || isInWater({ method }),
      time,
      times,
      minutes,
      object: verb?.object,
    };
    heats.set(move, last);
  }
  return heats;
};
