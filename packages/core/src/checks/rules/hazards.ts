import { dishSays, findWording, isAnimal, playsPart, SAFE_HEATS, says, tagsOf } from "../../foods";
import { DAY_SECONDS } from "../../units";
import type { Finding } from "../edits";
import {
  doesAny,
  gramsIn,
  type Line,
  namesPart,
  type Passage,
  playing,
  type Rule,
} from "../reading";

/** How long low-acid food may be kept without air, in days. */
const AIRLESS_DAYS = { warm: 1, underOil: 7, bottled: 21 };
/** Past this, flesh and cooked rice are not safe out of the fridge. */
const WARM_HOURS = 4;
/** A food under oil is this much oil, and a pickle this much acid. */
const SHARE = { oil: 0.3, acid: 0.08, ofBrine: 0.3 };

const hazard = ({ step }: Passage, subject: string, message: string): Finding => ({
  kind: "hazard",
  message,
  blocking: true,
  subject,
  fromStep: step,
});

const daysIn = ({ tags, text }: Passage): number =>
  Math.max(
    says(text, "forMonths") ? 60 : 0,
    says(text, "forDays") ? 4 : 0,
    ...tagsOf(tags, "time").map(({ secondsMax }) => secondsMax / DAY_SECONDS),
  );

const isFresh = (line: Line): boolean =>
  playsPart(line.food, "lowAcid") && !says(line.described, "driedOut");

/** A line with no amount may be any share of the whole. */
const makesUp = (some: Line[], share: number, all: Line[]): boolean =>
  some.some(({ grams }) => grams === undefined) ||
  (some.length > 0 && gramsIn(some) >= gramsIn(all) * share);

/** Garlic under oil and vegetables bottled without acid can grow botulism. */
export const keptWithoutAir: Rule = (reading) => {
  const { body, lines, sentences } = reading;
  const [food] = lines.filter(isFresh);
  const isSaid = (wording: Parameters<typeof says>[1]): boolean =>
    sentences.some(({ text }) => says(text, wording));
  const acids = playing(lines, "acid");
  const brine = lines.filter(({ isWater }) => isWater);
  const isSour =
    makesUp(acids, SHARE.acid, lines) || (brine.length > 0 && makesUp(acids, SHARE.ofBrine, brine));
  if (!food || isSour || dishSays(body.title, "fermented") || isSaid("madeSafe")) return [];
  const isUnderOil = makesUp(
    playing(lines, "oil").filter(({ grams }) => grams !== undefined || isSaid("underOil")),
    SHARE.oil,
    lines,
  );
  const isSweet = makesUp(
    playing(lines, "sweetener").filter(({ grams }) => grams),
    SHARE.oil,
    lines,
  );
  const isBottled =
    isSaid("sealedIn") && !isSweet && !isSaid("driedOut") && !playing(lines, "yeast").length;
  if (!isUnderOil && !isBottled) return [];
  const isUnsafe = (sentence: Passage): boolean => {
    const [days, { text }] = [daysIn(sentence), sentence];
    if (says(text, "frozen")) return false;
    const isWarm =
      says(text, "warmPlace") &&
      (days >= AIRLESS_DAYS.warm || (days === 0 && doesAny(sentence, "stores")));
    if (isWarm || says(text, "waterBathed")) return true;
    const isCold = says(text, "cold") || (isSaid("cold") && !says(text, "warmPlace"));
    return days > (isCold ? AIRLESS_DAYS[isUnderOil ? "underOil" : "bottled"] : AIRLESS_DAYS.warm);
  };
  const { name } = food.item;
  const way = isUnderOil ? "under oil" : "bottled without vinegar";
  return sentences
    .filter(isUnsafe)
    .slice(0, 1)
    .map((sentence) =>
      hazard(
        sentence,
        name,
        `Kept ${way}, ${name} can cause botulism. Keep it in the fridge, for 4 days at most.`,
      ),
    );
};

/** Meat that marinates overnight on the counter, or rice that cools there. */
export const leftWarm: Rule = ({ lines, sentences, journeyOf }) =>
  sentences
    .filter(
      (each) =>
        daysIn(each) * 24 > WARM_HOURS && says(each.text, "warmPlace") && !says(each.text, "cold"),
    )
    .flatMap((sentence) =>
      lines
        .filter((line) => {
          const { heats } = journeyOf(line);
          const isAtRisk = playsPart(line.food, "rice")
            ? heats.some(({ move }) => move.step <= sentence.step)
            : line.risk && line.risk !== "egg";
          const subject = sentences
            .slice(0, sentences.indexOf(sentence) + 1)
            .findLast((each) => each.lines.length > 0);
          return isAtRisk && subject?.lines.includes(line);
        })
        .slice(0, 1)
        .map(({ item: { name } }) =>
          hazard(sentence, name, `The ${name} must wait in the fridge, not at room temperature.`),
        ),
    );

/** A marinade that raw flesh has lain in is cooked, or thrown away. */
export const rawMarinade: Rule = ({ lines, moves, heats, journeyOf }) => {
  const flesh = lines.find(({ risk }) => risk && risk !== "egg");
  const { named = [], heats: cooked = [] } = flesh ? journeyOf(flesh) : {};
  const lastCooked = cooked.at(-1)?.move;
  if (!flesh || !lastCooked) return [];
  const spoken = moves.filter(({ text }) => says(text, "marinade"));
  const soaks =
    named.find((move) => doesAny(move, "soaks", "adds", "coats") || spoken.includes(move)) ??
    lastCooked;
  const isKeptBack =
    moves.slice(0, soaks.place).some(({ text }) => says(text, "keptBack")) ||
    spoken.some(({ text }) => says(text, "untouched"));
  const isCooked = spoken.some((move) =>
    heats.some(
      ({ move: hot }) =>
        hot.sentence === move.sentence &&
        hot.start >= move.start &&
        !hot.lines.includes(flesh) &&
        hot !== cooked[0]?.move,
    ),
  );
  const isServed = (move: (typeof moves)[number]): boolean =>
    move.place > lastCooked.place &&
    !says(move.text, "leftOut") &&
    !heats.some((heat) => heat.move.place >= move.place);
  return isKeptBack || isCooked
    ? []
    : spoken
        .filter(isServed)
        .slice(0, 1)
        .map((move) =>
          hazard(
            move,
            findWording(move.text, "marinade")[0]?.text ?? "",
            `The marinade has touched raw ${flesh.item.name}. Boil it for 3 minutes before serving it, or throw it away.`,
          ),
        );
};

/** Foil sparks in a microwave, and an egg in its shell bursts. */
export const inTheMicrowave: Rule = ({ heats }) =>
  heats
    .filter(({ method }) => method === "microwave")
    .map(({ move }) => move.sentence)
    .filter(
      (each) =>
        !says(each.text, "leftOut") &&
        (namesPart(each, "metal") || (namesPart(each, "egg") && says(each.text, "inShell"))),
    )
    .map((sentence) =>
      hazard(sentence, "microwave", "Neither foil nor an egg in its shell may go in a microwave."),
    );

/** Part of the mince goes in the pan, and "the rest" is sprinkled on top. */
export const rawRemainder: Rule = ({ lines, heats, dish, journeyOf }) =>
  lines.flatMap((line) => {
    const [first, ...later] = SAFE_HEATS.has(line.risk) ? journeyOf(line).named : [];
    const lastHeat = Math.max(...heats.map(({ move }) => move.place));
    const rest = later.find((move) => move.place > lastHeat && says(move.text, "theRest"));
    const isShared =
      first &&
      (says(first.text, "aShare") ||
        tagsOf(first.tags, "amount").some(({ of }) => of && isAnimal(of.food)));
    if (!rest || !isShared || dishSays(dish, "rawFlesh")) return [];
    const namesIt = tagsOf(rest.tags, "food").some(
      ({ food, start }) =>
        isAnimal(food) && says(rest.text.slice(0, start - rest.start).slice(-24), "theRest"),
    );
    return namesIt
      ? hazard(
          rest,
          line.item.name,
          `The rest of the ${line.item.name} is still raw, and cannot be served.`,
        )
      : [];
  });
