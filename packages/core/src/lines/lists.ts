import {
  alternativesOf,
  describeName,
  findFoods,
  isPlural,
  isRaw,
  lineageOf,
  listedFood,
  PHRASES,
} from "../foods";
import { findUnit, measureAtStart } from "../units";
import { atStart, type LineReading, type Stage } from "./line-reading";
import { ADJECTIVE, END, REMARK_START } from "./words";

const { COMES_IN_KINDS, PART } = PHRASES;
const SEPARATOR = /(,? (?:and|&) |, )/i;
const SEASONING = new RegExp(`\\b${PHRASES.SEASONING}$`, "i");
const ONLY_DESCRIBES = atStart(`(?:(?:${ADJECTIVE}|${PART}) ?){1,4}$`);
const REMARK = atStart(`(?:${REMARK_START}|or|not|from|with|in)${END}`);
/** In "ground cumin and coriander" both are ground. */
const SHARED_STATE = /^(?:ground|dried|smoked|frozen) /i;
const HAS_KINDS = new RegExp(`${COMES_IN_KINDS}s?$`, "i");
export const MOST_IN_A_LINE = 8;

/** "Kosher salt" is a food alone. "Basil sauce" may be the end of "tomato and basil sauce". */
const standsAlone = (name: string): boolean => {
  if (ONLY_DESCRIBES.test(name) || REMARK.test(name)) return false;
  const { food, traits } = describeName(name);
  return SEASONING.test(name) || (food !== undefined && !traits.some(listedFood));
};

/** "Onion" before "garlic powder" is onion powder, but "garlic" before "sesame oil" is garlic. */
const withEndOfLast = (name: string, last: string, isEach: boolean): string => {
  const cut = last.lastIndexOf(" ");
  if (cut < 0 || isPlural(name)) return name;
  const source = listedFood(last.slice(0, cut));
  const isParallel = source && (isEach || source.shelf === listedFood(name)?.shelf);
  return isParallel && listedFood(name + last.slice(cut)) ? name + last.slice(cut) : name;
};

/** "Flour, sugar, oats" are three foods, but "nuts, walnuts, pecans" is one and its kinds. */
const areUnrelated = (items: LineReading[]): boolean => {
  const [first, ...others] = items.map(({ rest }) => describeName(rest).food);
  const isGeneral =
    HAS_KINDS.test(items[0]?.rest ?? "") && others.every((food) => food && isRaw(food.id));
  return (
    first !== undefined &&
    others.length > 1 &&
    !isGeneral &&
    !others.some((food) => food && lineageOf(food).includes(first))
  );
};

/**
 * The foods of "oil, salt and pepper, to taste", each with the remarks that follow the last. An
 * amount belongs to the first, unless the line says "each".
 */
export const readList = (
  line: LineReading,
  readItem: (text: string) => LineReading,
): LineReading[] | undefined => {
  const text = line.unit ? line.rest.replace(/^each:? (?:of )?/i, "") : line.rest;
  const isEach = text !== line.rest;
  const isShared = isEach || line.quantity === undefined;
  if (!SEPARATOR.test(text)) return undefined;
  // "Mac and cheese" is one food.
  if (SEPARATOR.test(findFoods(text.slice(0, 40)).find(({ start }) => start === 0)?.name ?? ""))
    return undefined;

  // Items are at the even places, and what separates them at the odd.
  const pieces = text.split(SEPARATOR);
  const items: LineReading[] = [];
  for (let at = 0; at < Math.min(pieces.length, MOST_IN_A_LINE * 2); at += 2) {
    const item = readItem(pieces[at] ?? "");
    if (!(isEach && at < 4) && !standsAlone(item.rest)) break;
    items.push(item);
    if (item.after.length > 0) break;
  }

  const listed = pieces.slice(0, items.length * 2 - 1);
  const areSeasonings = items.every(({ rest }) => SEASONING.test(rest));
  // "Cheese, cheddar" is one food and its kind.
  const isList = items.length > 2 || (items.length === 2 && (areSeasonings || listed[1] !== ", "));
  if (!isList || !(isShared || areSeasonings || areUnrelated(items)) || listedFood(listed.join("")))
    return undefined;

  const remainder = pieces.slice(listed.length).join("");
  const remark = `${items.at(-1)?.after.join(", ")}${remainder}`.replace(/^[, ]+/, "");
  const first = items[0]?.rest ?? "";
  const state = SEASONING.test(first) ? undefined : SHARED_STATE.exec(first)?.[0];
  const last = items.at(-1)?.rest ?? "";
  return items.map((item, at) => {
    const source =
      (isShared || at === 0) && item.quantity === undefined && !item.unit ? line : item;
    const before = source === line ? [...line.before, ...item.before] : item.before;
    const takesState = state && !item.rest.includes(" ") && !SEASONING.test(item.rest);
    const rest = takesState ? state + item.rest : withEndOfLast(item.rest, last, isEach);
    return { ...source, rest, before, after: remark ? [remark] : [] };
  });
};

const CHOICES =
  /^((?:[^,;()]{1,40}, ){0,4}[^,;()]{1,40}?),? or ([^,;()]{1,40}?)(?:[,;] | (?=\()|$)/;

const mayBeFlavour = (name: string): boolean =>
  standsAlone(name) || /^[a-z]+(?<![^e]ed)$/i.test(name);

const areAlike = (names: string[]): boolean =>
  names.every(standsAlone) && new Set(names.map((name) => describeName(name).food?.shelf)).size < 2;

/** "Haddock, pollock or hake" is one name, and so is "chicken, beef or vegetable stock". */
export const readChoices: Stage = (reading) => {
  const [remark = "", ...others] = reading.after;
  const [whole = "", middle = "", last = ""] = CHOICES.exec(remark) ?? [];
  if (!whole || /\d/.test(whole) || HAS_KINDS.test(reading.rest)) return reading;
  const rest = `${reading.rest}, ${middle} or ${last}`;
  const middles = middle.split(", ");
  const sharesEnd = middles.every(mayBeFlavour) && alternativesOf(rest)[0] !== reading.rest;
  if (!sharesEnd && !areAlike([reading.rest, ...middles, last])) return reading;
  return { ...reading, rest, after: [remark.slice(whole.length), ...others].filter(Boolean) };
};

/** The second half of "½ tsp salt and ¼ tsp pepper", which is a line of its own. */
export const secondLine = ({ after }: LineReading): string | undefined => {
  const text = /^and (.+)/i.exec(after.at(-1) ?? "")?.[1] ?? "";
  const measure = measureAtStart(text);
  const isNamed = /^ (?!for |to |more )[a-z]/i.test(text.slice(measure?.text.length));
  return findUnit(measure?.unit) && isNamed ? text : undefined;
};
