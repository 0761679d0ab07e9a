import { LIMITS, type TimerSpec } from "../schemas";
import { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber } from "../units";

const HOURS = "h(?:ou)?rs?|h";
const MINUTES = "min(?:ute)?s?";
const SECONDS = "sec(?:ond)?s?";
const COUNT = `(?:${NUMBER}|${NUMBER_WORD})`;
const HALF = "(?: and a half)";
const FILLER = "(?:(?:more|further|additional|extra|full|whole|good) )?";

/** Durations with no number of their own, in seconds. */
const PHRASES: [pattern: string, seconds: number][] = [
  ["(?:three[ -]quarters|3/4|¾) of an hour", 2700],
  ["(?:a )?quarter(?: of an|[ -])? ?hour", 900],
  ["(?:half|1/2|½) an hour|(?:a )?half[ -]hour", 1800],
  ["half a minute", 30],
  [`an(?:other)? hour${HALF}`, 5400],
  [`a minute${HALF}`, 90],
  ["a couple(?: of)?(?: more)? hours", 7200],
  ["a couple(?: of)?(?: more)? min(?:ute)?s", 120],
  [`(?:an|another|a(?= (?:further|full|good))) ${FILLER}hour`, 3600],
  [`(?:an?|another) ${FILLER}minute`, 60],
];

const COUNTED = `(${COUNT})(${HALF})?(?:${RANGE_JOIN}(${COUNT})${HALF}?)?[ -]?${FILLER}(${HOURS}|${MINUTES}|${SECONDS}|(?<=\\d)[ms])(?![\\p{L}'’]\\p{L}|\\p{L})(${HALF})?`;
const DURATION = new RegExp(
  `(?<![\\p{L}\\d.,/])(?:${PHRASES.map(([pattern]) => `(${pattern})\\b`).join("|")}|${COUNTED})|(?<=\\dh|\\dhr)(\\d\\d?)(?![\\d.,]\\d|\\d)(?: ?(?:${MINUTES}|m)\\b)?`,
  "giu",
);

type Duration = { seconds: number; unit: number; start: number; end: number };

const unitSeconds = (unit: string): number =>
  ({ h: 3600, m: 60 })[unit.charAt(0).toLowerCase()] ?? 1;

const toDuration = (match: RegExpExecArray): Duration => {
  const span = { start: match.index, end: match.index + match[0].length };
  const phrase = PHRASES.find((_, position) => match[position + 1])?.[1];
  if (phrase) return { ...span, seconds: phrase, unit: phrase >= 3600 ? 3600 : 60 };
  const [count = "", half, , unitText = "", halfAfter, bareMinutes] = match.slice(
    PHRASES.length + 1,
  );
  if (bareMinutes) return { ...span, seconds: Number(bareMinutes) * 60, unit: 60 };
  const unit = unitSeconds(unitText);
  return { ...span, seconds: (readNumber(count) + (half || halfAfter ? 0.5 : 0)) * unit, unit };
};

const SMALLER_PART = /^,? ?(?:and |& )?$/i;
const UPPER_END = /^,? ?(?:to|or|[-–—]|(?:(?:or|and) )?up to|and at most) ?$/i;

/** "1 hour 20 minutes" is one duration, and "50 minutes to 1 hour" is one that starts at 50. */
const mergeNeighbours = (text: string, durations: Duration[]): Duration[] => {
  const merged: Duration[] = [];
  let isUpperEnd = false;
  for (const next of durations) {
    const last = merged.at(-1);
    const between = last ? text.slice(last.end, next.start) : "";
    const isPart = last && next.unit < last.unit && SMALLER_PART.test(between);
    if (!isPart) isUpperEnd = last !== undefined && UPPER_END.test(between);
    if (last && (isPart || isUpperEnd)) {
      last.seconds += isUpperEnd ? 0 : next.seconds;
      last.unit = next.unit;
      last.end = next.end;
    } else {
      merged.push({ ...next });
    }
  }
  return merged;
};

/** "2 minute steaks" and "1 second batch" are things, not times. */
const NOT_A_TIME =
  /(?:minute|second)[ -](?:rice|steaks?|oats|noodles|tapioca|polenta|batch|layer|coat|helping)/iy;

const namesAThing = (text: string, { end }: Duration): boolean => {
  NOT_A_TIME.lastIndex = Math.max(0, end - "minute".length);
  return NOT_A_TIME.test(text);
};

/** Every duration in a step. A range gives its lower end, which is when to go and look. */
export const findTimers = (step: string): TimerSpec[] => {
  const text = step
    .replace(/\s+/g, " ")
    .replaceAll("⁄", "/")
    .replace(/\b(between \S+) and /gi, "$1 to ");
  const durations = [...text.matchAll(DURATION)]
    .map(toDuration)
    .filter((found) => !namesAThing(text, found));
  return mergeNeighbours(text, durations)
    .map(({ seconds, start, end }) => ({
      label: text.slice(start, end).slice(0, LIMITS.nameChars),
      seconds: Math.round(seconds),
    }))
    .filter(({ seconds }) => seconds >= 1 && seconds <= LIMITS.timerSeconds);
};
