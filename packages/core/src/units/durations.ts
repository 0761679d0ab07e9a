import { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber } from "./numbers";

/** One time in a text. A range has both ends. `unit` is its smallest unit, in seconds. */
export type Duration = {
  seconds: number;
  secondsMax: number;
  unit: number;
  start: number;
  end: number;
};

/** Counts that are not numbers. An article alone is one, as in "another minute". */
const LOOSE_COUNTS: [pattern: string, count: number][] = [
  ["three[ -]quarters", 0.75],
  ["(?:an? )?quarter", 0.25],
  ["(?:an? )?half", 0.5],
  ["a couple(?: of)?", 2],
  ["an?|another", 1],
];

const EXACT = `${NUMBER}|${NUMBER_WORD}`;
const LOOSE = `(?:${LOOSE_COUNTS.map(([pattern]) => pattern).join("|")})\\b`;
const AND_A_BIT = "[ -]and[ -]a[ -](half|quarter)";
const JOIN = String.raw`(?:${RANGE_JOIN}|(?= and )(?<=\bbetween \S{1,12}) and )`;
const FILLER = String.raw`(?:\+|-?ish| or (?:so|more)| (?:of )?an?| (?:more|further|additional|extra|full|whole|good))?`;
// A lone "m" or "s" has to touch a short number: "2 m" is a length, and "1970s" a decade.
const UNIT = String.raw`h(?:ou)?rs?|min(?:ute)?s?|sec(?:ond)?s?|days?|weeks?|months?|(?<=\d ?)h|(?<=(?<!\d)\d{1,3})[ms]`;
/** The "30" of "1 h 30", if nothing follows that it could be counting. */
const REMAINDER = String.raw` ?([0-5]\d)(?=[.,;)](?!\d)|$| (?:at|in|on|until|or|then|and)\b)`;
/** Not inside a word or a number, though "1h30m" holds two times. */
const START = String.raw`(?:(?<![a-zà-ž\d]|\d[.,/:])|(?=\d)(?<=\d ?(?:h|hrs?|m|mins?)))`;

const DURATION = new RegExp(
  String.raw`${START}(\d{1,2}:[0-5]\d|${EXACT}|${LOOSE})(?:${AND_A_BIT})?` +
    String.raw`(?:${JOIN}(\d{1,2}:[0-5]\d|${EXACT})(?: and a half)?)?${FILLER}[ -]?` +
    `(${UNIT})(?![a-zà-ž'’][a-zà-ž]|[a-zà-ž])(?:${AND_A_BIT}|${REMAINDER})?`,
  "gi",
);

/** "A second egg" and "a minute amount" are no times. */
const NO_TIME = /^(?:a|another) sec|minute amount|second[ -](?:batch|layer|sheet|best)/i;

const readCount = (text: string): number => {
  const [whole, sixtieths] = text.split(":");
  if (sixtieths) return Number(whole) + Number(sixtieths) / 60;
  const loose = LOOSE_COUNTS.find(([pattern]) => new RegExp(`^(?:${pattern})$`, "i").test(text));
  return loose?.[1] ?? readNumber(text);
};

export const DAY_SECONDS = 86_400;

const UNIT_SECONDS: [RegExp, number][] = [
  [/^mo/i, 30 * DAY_SECONDS],
  [/^w/i, 7 * DAY_SECONDS],
  [/^d/i, DAY_SECONDS],
  [/^h/i, 3600],
  [/^m/i, 60],
];

const toDuration = (match: RegExpExecArray): Duration[] => {
  const [whole, low = "", bit, high = low, unitText = "", bitAfter, remainder = "0"] = match;
  const end = match.index + whole.length;
  if (NO_TIME.test(whole + /^[ -]\w+|/.exec(match.input.slice(end, end + 12))?.[0])) return [];

  const unit = UNIT_SECONDS.find(([word]) => word.test(unitText))?.[1] ?? 1;
  // In "at 350 - 20 minutes" the dash joins no range.
  const isRange = readCount(high) >= readCount(low);
  const count = isRange ? readCount(low) + readCount(bit ?? bitAfter ?? "0") : readCount(high);
  const seconds = (count + Number(remainder) / 60) * unit;
  const start = match.index + (isRange ? 0 : whole.lastIndexOf(high));
  return [{ seconds, secondsMax: Math.max(seconds, readCount(high) * unit), unit, start, end }];
};

const BEFORE_A_PART = /^,? ?(?:and |& )?$/i;
const BEFORE_AN_UPPER_END = /^,? ?(?:to|or|[-–—]|(?:(?:or|and) )?up to|and at most) ?$/i;
const BETWEEN = /\bbetween $/i;

/** "1 hour 20 minutes" is one duration, and "50 minutes to 1 hour" is one that starts at 50. */
const mergeNeighbours = (text: string, durations: Duration[]): Duration[] => {
  const merged: Duration[] = [];
  let isUpperEnd = false;
  for (const next of durations) {
    const last = merged.at(-1);
    const gap = last ? text.slice(last.end, next.start) : "";
    const isBetween = gap === " and " && BETWEEN.test(text.slice(0, last?.start).slice(-9));
    const isPart = last && !isBetween && next.unit < last.unit && BEFORE_A_PART.test(gap);
    if (!isPart) isUpperEnd = last !== undefined && (isBetween || BEFORE_AN_UPPER_END.test(gap));
    if (last && (isPart || isUpperEnd)) {
      last.seconds += isUpperEnd ? 0 : next.seconds;
      last.secondsMax = (isPart ? last.secondsMax : 0) + next.secondsMax;
      last.unit = next.unit;
      last.end = next.end;
    } else {
      merged.push(next);
    }
  }
  return merged;
};

const MAY_HOLD_A_TIME = new RegExp(UNIT, "i");

export const findDurations = (text: string): Duration[] =>
  // Most lines hold no time, and are spared the long pattern.
  MAY_HOLD_A_TIME.test(text)
    ? mergeNeighbours(text, [...text.matchAll(DURATION)].flatMap(toDuration))
    : [];
