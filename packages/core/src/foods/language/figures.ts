import {
  countAtStart,
  findUnit,
  type Measure,
  measureAtStart,
  NUMBER_WORD,
  smallerPartAtStart,
  unitAtStart,
} from "../../units";
import { findFoods, findTools } from "../mentions";
import { descriptorPattern } from "./descriptors";
import type { Figure } from "./tags";

export type FoundFigure = Figure & { start: number; end: number };

/** A figure, and how many characters it takes. */
type Read = Figure & { length: number };

/** Not inside a word or a number, though "9x13" holds two. */
const MAY_OPEN_A_FIGURE = new RegExp(
  String.raw`(?<![a-wyzà-ž\d'’]|\Dx|\d[.,/])(?:[\d¼-¾⅐-⅞]|\.\d|${NUMBER_WORD}|(?:an?|half|quarter|dozen|cup|tablespoon|teaspoon|tbsp|tsp|pint|pound|ounce)\b)`,
  "gi",
);
const LONGEST_FIGURE_CHARS = 80;
const LOOSE_COUNT = /^(?:an?( couple(?: of)?)?)(?= )/i;
const QUALIFIERS = new RegExp(
  `^(?:(?:${descriptorPattern("size", "fullness", "build")}|more|extra|further|additional) ){0,2}`,
  "i",
);
const BEFORE_A_PACK_SIZE = /^(?: ?[x×] ?| ?\(| )/i;
const AND_A_HALF = /^ and a half\b/i;

const looseCountAtStart = (text: string): Measure | undefined => {
  const [words, couple] = LOOSE_COUNT.exec(text) ?? [];
  return words ? { quantity: couple ? 2 : 1, text: words } : undefined;
};

/** The "stick" of "1 stick blender" and the "cloves" of "add 3 cloves" are no units. */
const opensAName = (text: string, unit: string): boolean => {
  const [thing] = [...findTools(text), ...findFoods(text)].filter(({ start }) => start === 0);
  if (!thing) return false;
  const [next] = findFoods(text.slice(unit.length).replace(/^ (?:of )?(?:\w+ed )?/, ""));
  const isSameFood = next?.food === thing.food;
  return thing.end > unit.length ? !isSameFood : next?.start !== 0 && thing.shelf !== "tool";
};

type UnitWords = Pick<Figure, "unit" | "qualifier"> & { length: number };

/** The unit after a number, with its gap and qualifiers: " heaped tbsp". */
const unitAfterNumber = (text: string): UnitWords | undefined => {
  const gap = /^[ -]?/.exec(text)?.[0] ?? "";
  const qualifier = QUALIFIERS.exec(text.slice(gap.length))?.[0] ?? "";
  const rest = text.slice(gap.length + qualifier.length);
  const found = unitAtStart(rest);
  if (!found) return undefined;
  // A full stop is the sentence's unless the sentence goes on.
  const goesOn = /^ [a-z(]/.test(rest.slice(found.text.length)) && found.text.length < 6;
  const unit = goesOn ? found.text : found.text.replace(/\.$/, "");
  const isPreposition = unit === "in" && gap === " " && /^in (?:the|an?|each|half)\b/i.test(rest);
  if (isPreposition || (!found.unit.size && opensAName(rest.slice(0, 40), unit))) return undefined;
  return {
    unit,
    ...(qualifier && { qualifier: qualifier.trim() }),
    length: gap.length + qualifier.length + unit.length,
  };
};

const isWeightOrVolume = (unit: string | undefined): boolean =>
  ["mass", "volume"].includes(findUnit(unit)?.kind ?? "");

type PackSize = { packSize: Measure; length: number };

/** The size after a count: " x 400 g", " (14 oz)", " 6-ounce", with any twin: "400g/14oz". */
const packSizeAtStart = (text: string): PackSize | undefined => {
  const join = BEFORE_A_PACK_SIZE.exec(text)?.[0] ?? "";
  const packSize = join ? measureAtStart(text.slice(join.length)) : undefined;
  if (!packSize || !isWeightOrVolume(packSize.unit)) return undefined;
  const end = join.length + packSize.text.length;
  const close = /^(?: ?\/ ?[\d.]+ ?[a-z]+| \([^()]{1,20}\))?\)?/i.exec(text.slice(end))?.[0] ?? "";
  return {
    packSize,
    length: end + (join.includes("(") ? close : close.replace(/(?<!\(.*)\)$/, "")).length,
  };
};

/** The size after a pack, "a can (400 ml)", or after pieces that say so: "2 slices (30 g each)". */
const sizeAfterUnit = (text: string, unit: string | undefined): PackSize | undefined => {
  const [whole, size = "", each] = /^ \(([^()]{1,16}?)( each)?\)/.exec(text) ?? [];
  const packSize = measureAtStart(size);
  const kind = findUnit(unit)?.kind;
  const isOfOne = kind === "pack" || (kind === "piece" && each);
  return whole && isOfOne && packSize && isWeightOrVolume(packSize.unit)
    ? { packSize, length: whole.length }
    : undefined;
};

/** The end of "a cup and a half" or of "1 lb 4 oz". */
const remainderAtStart = (text: string, unit: string | undefined): Measure | undefined => {
  const half = AND_A_HALF.exec(text)?.[0];
  if (half) return { quantity: 0.5, text: half };
  return smallerPartAtStart(text, unit);
};

const figureAtStart = (text: string): Read | undefined => {
  const written = countAtStart(text);
  const count = written ?? looseCountAtStart(text);
  if (!count) return undefined;
  const { text: number, ...range } = count;
  const sized = packSizeAtStart(text.slice(number.length));
  const unitStart = number.length + (sized?.length ?? 0);
  const unit = unitAfterNumber(text.slice(unitStart));
  // In "a 2 litre dish" and "a further 50 g", the article counts nothing.
  if (!written && sized && findUnit(unit?.unit)?.kind !== "pack") return undefined;
  const end = unitStart + (unit?.length ?? 0);
  if (!unit && /^[a-zà-ž]/i.test(text.charAt(end)) && !/^x ?\d/i.test(text.slice(end))) {
    return undefined;
  }
  const more = unit && remainderAtStart(text.slice(end), unit.unit);
  const trailing = sized ? undefined : sizeAfterUnit(text.slice(end), unit?.unit);
  return {
    ...range,
    ...unit,
    packSize: (sized ?? trailing)?.packSize,
    quantity: range.quantity + (more?.quantity ?? 0),
    isImplied: !written,
    length: end + (more?.text.length ?? trailing?.length ?? 0),
  };
};

/** "400 g tin of tomatoes" is one tin, and not 400 g. */
const asOnePack = (text: string): Read | undefined => {
  const figure = /^\d/.test(text) ? figureAtStart(`1 ${text}`) : undefined;
  if (!figure?.packSize || findUnit(figure.unit)?.kind !== "pack") return undefined;
  const isSeveral = /s$/i.test(figure.unit ?? "");
  return isSeveral ? undefined : { ...figure, isImplied: true, length: figure.length - 2 };
};

const BEFORE_A_BARE_UNIT = /\b(?:another|remaining|other|last|the) $/i;

/** "The remaining tablespoon of oil" is one tablespoon. */
const asOneUnit = (text: string): Read | undefined => {
  const figure = figureAtStart(`1 ${text}`);
  const isOne = isWeightOrVolume(figure?.unit) && /^[a-z]+[^s] of /i.test(text);
  return figure && isOne ? { ...figure, isImplied: true, length: figure.length - 2 } : undefined;
};

/** Every number in running text, with its unit. An article is a number too: "an onion". */
export const findFigures = (text: string): FoundFigure[] => {
  let end = 0;
  return [...text.matchAll(MAY_OPEN_A_FIGURE)].flatMap(({ index: start }) => {
    if (start < end) return [];
    const ahead = text.slice(start, start + LONGEST_FIGURE_CHARS);
    const isAfterDeterminer = BEFORE_A_BARE_UNIT.test(text.slice(Math.max(0, start - 12), start));
    const read =
      (isAfterDeterminer && asOneUnit(ahead)) || asOnePack(ahead) || figureAtStart(ahead);
    if (!read) return [];
    const { length, ...figure } = read;
    end = start + length;
    return [{ ...figure, start, end }];
  });
};
