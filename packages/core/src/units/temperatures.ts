import type { UnitSystem } from "../schemas";
import { RANGE_JOIN, readNumber } from "./numbers";

export type Temperature = { degrees: number[]; system: UnitSystem; text: string; index: number };

const DEGREES = String.raw`(?:[°º˚]|["”*](?=[CF])|[Dd]eg(?:rees?|\.)?)`;
// A bare letter needs three digits or no space before it, since "12 C" may be cups.
const SCALE = String.raw`(?: ?${DEGREES} ?|(?<=\d{3}) |(?<=\d\d)(?![cf])|(?<=\d{3}))([Cc](?:elsius|entigrade)?|[Ff](?:ahrenheit)?)\b`;
const TEMPERATURE = new RegExp(
  String.raw`(?<![\d.])((?:(?<!\w)[-−])?\d{1,3}(?:\.\d)?)(?:°?${RANGE_JOIN}(\d{2,3}))?(?:${SCALE}| ?([℃℉]))`,
  "g",
);

export const findTemperatures = (text: string): Temperature[] =>
  [...text.matchAll(TEMPERATURE)].map(
    ({ 0: whole, 1: low = "", 2: high, 3: letter, 4: sign, index }) => ({
      degrees: [low.replace("−", "-"), high].filter(Boolean).map(Number),
      system: /^[c℃]/i.test(letter ?? sign ?? "") ? "metric" : "imperial",
      text: whole,
      index,
    }),
  );

/** A setting or a reading of heat. `celsius` is its lower end, guessed where it names no scale. */
export type Heat = {
  degrees: number[];
  scale?: UnitSystem | "gas";
  celsius: number;
  start: number;
  end: number;
};

const GAS_MARK = new RegExp(
  String.raw`\b(?:gas(?: mark)?|mark|regulo) ?(\d|[¼½])(?:${RANGE_JOIN}(\d))?(?!\d)`,
  "gi",
);
const SOME_DEGREES = String.raw`(\d{2,3})(?:${RANGE_JOIN}(\d{2,3}))?`;
/** With no scale, it takes a degree sign, a fan or an oven to make a number a heat. */
const NO_SCALE = [
  String.raw`(?<![\d.])${SOME_DEGREES}(?: ?${DEGREES}(?![a-z]|[ -]angle)|(?= fan\b))`,
  String.raw`(?=\d{3})(?<=\b(?:fan|oven|(?:oven|heat|temperature)(?: up| down)? (?:to|at|on)|at|between) )${SOME_DEGREES}(?= ?(?:$|[,.;(/*-]|(?:for|until|and|or|in)\b))`,
].map((source) => new RegExp(source, "gi"));
/** No home oven is hotter in Celsius. */
const HOTTEST_CELSIUS = 270;

const heatOf = (degrees: number[], scale: Heat["scale"], start: number, text: string): Heat => {
  const [lowest = 0] = degrees;
  const isFahrenheit = scale ? scale === "imperial" : lowest > HOTTEST_CELSIUS;
  const fahrenheit = scale === "gas" ? 250 + 25 * lowest : isFahrenheit ? lowest : undefined;
  const celsius = fahrenheit === undefined ? lowest : Math.round((fahrenheit - 32) / 1.8);
  return { degrees, scale, celsius, start, end: start + text.length };
};

/** Every heat in a text, the surest first. Two of them may cover the same figure. */
export const findHeats = (text: string): Heat[] => [
  ...findTemperatures(text).map((found) =>
    heatOf(found.degrees, found.system, found.index, found.text),
  ),
  ...[GAS_MARK, ...NO_SCALE].flatMap((pattern) =>
    Array.from(text.matchAll(pattern), ({ 0: whole, 1: low = "", 2: high, index }) => {
      const degrees = (high ? [low, high] : [low]).map(readNumber);
      return heatOf(degrees, pattern === GAS_MARK ? "gas" : undefined, index, whole);
    }),
  ),
];

const nearest = (value: number, step: number): number => Math.round(value / step) * step;

// A round oven heat becomes the matching mark on the other dial. Any other heat is a reading from
// a probe, for meat or sugar, where every degree counts.
const toFahrenheit = (celsius: number): number => {
  const exact = celsius * 1.8 + 32;
  if (celsius < 140 || celsius % 10 !== 0) return Math.round(exact);
  return Math.abs(nearest(exact, 25) - exact) <= 8 ? nearest(exact, 25) : nearest(exact, 5);
};

const toCelsius = (fahrenheit: number): number =>
  nearest((fahrenheit - 32) / 1.8, fahrenheit >= 250 && fahrenheit % 25 === 0 ? 10 : 1);

/** How close, in characters, "180°C (160°C fan, 350°F)" puts two versions of one heat. */
const TWIN_DISTANCE = 24;

/** The text with its temperatures in the cook's scale. One given in both scales is left alone. */
export const showTemperatures = (text: string, system: UnitSystem): string => {
  const found = findTemperatures(text);
  const [convert, scale] = system === "metric" ? [toCelsius, "°C"] : [toFahrenheit, "°F"];
  let end = 0;
  const pieces = found.map((heat, position) => {
    const isShown = found
      .slice(Math.max(0, position - 2), position + 3)
      .some(
        (other) => other.system === system && Math.abs(other.index - heat.index) <= TWIN_DISTANCE,
      );
    const before = text.slice(end, heat.index);
    end = heat.index + heat.text.length;
    return before + (isShown ? heat.text : heat.degrees.map(convert).join("–") + scale);
  });
  return pieces.join("") + text.slice(end);
};
