import { NUMBER, NUMBER_WORD, RANGE_JOIN, readNumber } from "../units";

/** One time in a text. `unit` is its smallest unit, in seconds. */
export type Duration = { seconds: number; unit: number; start: number; end: number };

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
const FILLER = String.raw`(?:\+|-?ish| or (?:so|more)| (?:of )?an?| (?:more|further|additional|extra|full|whole|good))?`;
// A lone "m" or "s" has to touch a short number: "2 m" is a length, and "1970s" a decade.
const UNIT = String.raw`h(?:ou)?rs?|min(?:ute)?s?|sec(?:ond)?s?|(?<=\d ?)h|(?<=\b\d{1,3})[ms]`;
/** The "30" of "1 h 30", if nothing follows that it could be counting. */
const REMAINDER = String.raw` ([0-5]\d)(?=[.,;)](?!\d)|$| (?:at|in|on|until|or|then|and)\b)`;

const DURATION = new RegExp(
  String.raw`(?<![a-zà-ž\d]|\d[.,/])(${EXACT}|${LOOSE})(?:${AND_A_BIT})?` +
    `(?:${RANGE_JOIN}(${EXACT})(?: and a half)?)?${FILLER}[ -]?` +
    `(${UNIT})(?![a-zà-ž'’][a-zà-ž]|[a-zà-ž])(?:${AND_A_BIT}|${REMAINDER})?`,
  "gi",
);

/** "A second egg" and "2 minute steaks" are things, not times. */
const A_THING =
  /^(?:a|another) sec|minute (?:rice|steaks?|oats|noodles|amount)|second[ -](?:batch|layer|sheet|best)/i;

const readCount = (text: string): number =>
  LOOSE_COUNTS.find(([pattern]) => new RegExp(`^(?:${pattern})$`, "i").test(text))?.[1] ??
  readNumber(text);

const secondsIn = (unit: string): number => ({ h: 3600, m: 60 })[unit.charAt(0).toLowerCase()] ?? 1;

const toDuration = (match: RegExpExecArray): Duration[] => {
  const [whole, low = "", bit, high, unitText = "", bitAfter, remainder = "0"] = match;
  const end = match.index + whole.length;
  if (A_THING.test(whole + /^[ -]\w+|/.exec(match.input.slice(end, end + 12))?.[0])) return [];

  const unit = secondsIn(unitText);
  // In "at 350 - 20 minutes" the dash joins no range.
  const isRange = high === undefined || readNumber(high) > readCount(low);
  const count = isRange ? readCount(low) + readCount(bit ?? bitAfter ?? "0") : readNumber(high);
  const start = match.index + (isRange ? 0 : whole.lastIndexOf(high));
  return [{ seconds: (count + Number(remainder) / 60) * unit, unit, start, end }];
};

export const findDurations = (text: string): Duration[] =>
  [...text.matchAll(DURATION)].flatMap(toDuration);
