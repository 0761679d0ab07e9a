import { descriptorPattern, PHRASES } from "../foods";
import { findUnit, NUMBER, NUMBER_WORD, RANGE_JOIN, unitAtStart } from "../units";
import { atStart, BRACKETED, type LineReading, moveBefore, type Stage, skip } from "./line-reading";
import { readPlainUnit } from "./unit";
import { ADVERB, END, PREPARATION, PROCESS, SIZE, UNIT_QUALIFIER } from "./words";

const DIMENSION = `${NUMBER}[ -]?(?:inch|in\\.?|cm|mm|["”])(?:[ -](?:thick|long|wide))?(?: (?:cubes?|cubed|pieces?|slices?|dice|chunks?))?`;
const SHAPE = `${descriptorPattern("build")}(?= ${PHRASES.SIZED_BY_BUILD})`;
/** The "or 2 large" of "4 small or 2 large leeks". */
const OTHER_COUNT = `or (?:${NUMBER}|${NUMBER_WORD})(?:${RANGE_JOIN}${NUMBER})? ${SIZE}`;

const ASIDE = atStart(
  `${BRACKETED}|(?:${SIZE}|${DIMENSION}|${SHAPE}|${OTHER_COUNT}|${descriptorPattern("fullness")}|optional)${END}`,
);
const TASK = atStart(
  `(?:(?:${ADVERB}[ -]){0,2}${PREPARATION}|(?:${ADVERB}[ -]){1,2}${PROCESS}|freshly [a-z]+ed|fresh[ -](?:ground|cracked|grated|squeezed))${END}`,
);
const BARE_PROCESS = atStart(PROCESS + END);
const CONJUNCTION = /^,? (?:and|or|&) |^, /i;
/** Also as French, Spanish and Italian put it. A capital may open a brand, as in "De Cecco". */
const OF = /^(?:[Oo]f |OF |d[ei] |d['’])(?=\S)/;
const GAP = /^,? ?(?=[^ ,;:.)])/;
const PRODUCT = atStart(PHRASES.SOLD_PREPARED);
const TINNED_PRODUCT = atStart(`${PREPARATION} (?:[a-zà-ž]+ ){0,2}${PHRASES.TINNED_PREPARED}`);
const QUALIFIERS = atStart(`(?:${UNIT_QUALIFIER} )?`);
const MOST_DESCRIPTORS = 12;

const isTinned = ({ unit = "", before }: LineReading): boolean =>
  /\b(?:tin|can)s?\b/i.test([unit, ...before].join(" "));

/** The "tin" of "400 g tin beans" and the "piece" of "2 cm piece ginger". */
const containerAtStart = ({ rest, unit }: LineReading): string | undefined => {
  const qualifier = QUALIFIERS.exec(rest)?.[0] ?? "";
  const found = unitAtStart(skip(rest, qualifier));
  if (!found || findUnit(unit)?.size === undefined) return undefined;
  const isContainer =
    found.unit.kind === "pack" ||
    /^(?:piece|knob|chunk|bunch|stick|slab|strip)$/.test(found.unit.name);
  const words = qualifier + found.text;
  const tail = /^ (?:of )?(?=[^ ,;:.)\d])/i.exec(rest.slice(words.length))?.[0];
  return isContainer && tail ? words + tail : undefined;
};

const stepAtStart = (text: string): string | undefined =>
  (TASK.exec(text) ?? BARE_PROCESS.exec(text))?.[0];

/** "Peeled and chopped". Alone, "roasted" is part of a name; joined to a task, it is one too. */
const tasksAtStart = (text: string): string | undefined => {
  let tasks = stepAtStart(text) ?? "";
  for (let count = 0; tasks && count < MOST_DESCRIPTORS; count += 1) {
    const join = CONJUNCTION.exec(text.slice(tasks.length))?.[0];
    const next = join && stepAtStart(text.slice(tasks.length + join.length));
    if (!next) break;
    tasks += join + next;
  }
  return tasks.split(" ").some((word) => TASK.test(word)) || TASK.test(tasks) ? tasks : undefined;
};

/** A descriptor with the gap after it, provided that a name is left. */
const descriptorAtStart = (text: string): string | undefined => {
  const words = ASIDE.exec(text)?.[0] ?? tasksAtStart(text);
  const gap = words && GAP.exec(text.slice(words.length));
  return gap ? words + gap[0] : undefined;
};

/** Moves aside whatever stands between the amount and the name: "large", "finely chopped". */
export const readDescriptors: Stage = (start) => {
  let reading = start;
  for (let count = 0; count < MOST_DESCRIPTORS; count += 1) {
    if (reading.unit) reading = { ...reading, rest: reading.rest.replace(OF, "") };
    if (PRODUCT.test(reading.rest) || (isTinned(reading) && TINNED_PRODUCT.test(reading.rest)))
      break;
    const words = containerAtStart(reading) ?? descriptorAtStart(reading.rest);
    const next = words ? moveBefore(reading, words) : reading;
    const withUnit =
      words && !next.unit && next.quantity !== undefined ? readPlainUnit(next) : next;
    if (withUnit === reading) break;
    reading = withUnit;
  }
  return reading;
};
