import type { UnitSystem } from "../schemas";
import { RANGE_JOIN } from "./numbers";

export type Temperature = { degrees: number[]; system: UnitSystem; text: string; index: number };

// A bare letter needs three digits or no space before it, since "12 C" may be cups.
const SCALE = String.raw`(?: ?(?:[°º˚]|[Dd]eg(?:rees?|\.)?) ?|(?<=\d{3}) |(?<=\d\d))(C(?:elsius|entigrade)?|F(?:ahrenheit)?)\b`;
const TEMPERATURE = new RegExp(
  String.raw`(?<![\d.])((?:(?<!\w)[-−])?\d{1,3}(?:\.\d)?)(?:°?${RANGE_JOIN}(\d{2,3}))?${SCALE}`,
  "g",
);

export const findTemperatures = (text: string): Temperature[] =>
  [...text.matchAll(TEMPERATURE)].map(({ 0: whole, 1: low = "", 2: high, 3: scale, index }) => ({
    degrees: [low.replace("−", "-"), high].filter(Boolean).map(Number),
    system: scale?.startsWith("C") ? "metric" : "imperial",
    text: whole,
    index,
  }));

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
