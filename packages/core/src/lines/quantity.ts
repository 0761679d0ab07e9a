import { describeName, isAnimal, isPlural, PHRASES } from "../foods";
import {
  canonicalUnit,
  countAtStart,
  findUnit,
  measureAtStart,
  NUMBER,
  NUMBER_WORD,
  quantityAtStart,
  RANGE_JOIN,
  unitAtStart,
} from "../units";
import { atStart, moveBefore, type Stage, skip } from "./line-reading";
import { APPROXIMATELY, END, UNIT_QUALIFIER, VAGUE_AMOUNT } from "./words";

const { NOT_AN_AMOUNT, PART, UTENSIL } = PHRASES;
const ANY_NUMBER = String.raw`(?:${NUMBER}|${NUMBER_WORD}|half\b|an?\b)`;

/** Regex source for words that stand before the amount: "about", "juice of", "a few". */
export const OPENING = `(?:(?:[a-zà-ž,&-]+ ){0,5}?${PART} (?:of|from)|${APPROXIMATELY}|${VAGUE_AMOUNT})`;

const PART_OR_ESTIMATE = atStart(`${OPENING} (?=(?:${APPROXIMATELY} )?${ANY_NUMBER})`);
const VAGUE = atStart(`${VAGUE_AMOUNT} `);

export const readOpening: Stage = (reading) => {
  const words = (PART_OR_ESTIMATE.exec(reading.rest) ?? VAGUE.exec(reading.rest))?.[0];
  return words && reading.before.length < 2 ? readOpening(moveBefore(reading, words)) : reading;
};

const NAME_LIKE_AMOUNT = atStart(NOT_AN_AMOUNT + END);
const TOOL = atStart(`(?:(?!(?:for|in|of|to|from) )[^ ,(]{1,20} ){1,4}${UTENSIL}$`);
const TIN_SIZE = atStart(
  String.raw`\d+ ?[x×] ?\d+[ -]?(?:inch|in|cm|")? [a-zà-ž ]{0,30}${UTENSIL}$`,
);
const ARTICLE = atStart("an? ");
const QUALIFIERS = atStart(`(?:${UNIT_QUALIFIER} ){0,2}`);
const SPACED_THOUSANDS = /^[1-9] \d{3} ?(?:g|ml) ([^,;(]{1,60})/;
const FILLER = atStart("(?:of )?an? |item\\(s\\) ");
const RANGE = atStart(RANGE_JOIN);

/** "A lemon" is one lemon, but "a pinch" and "a handful" stay as loose as they sound. */
const readArticle: Stage = (reading) => {
  const article = ARTICLE.exec(reading.rest)?.[0];
  if (!article) return reading;
  const rest = skip(reading.rest, article);
  if (countAtStart(rest)) return readQuantity({ ...reading, rest });
  const unit = unitAtStart(rest.replace(QUALIFIERS, ""))?.unit;
  return unit?.kind === "piece" ? { ...reading, rest } : { ...reading, rest, quantity: 1 };
};

/** In "200g-250g" the unit is written twice; the first one goes. */
const withoutRepeatedUnit = (text: string): string => {
  const low = measureAtStart(text);
  const join = low?.unit && RANGE.exec(text.slice(low.text.length))?.[0];
  if (!low?.unit || !join) return text;
  const rest = text.slice(low.text.length + join.length);
  const high = measureAtStart(rest);
  const isRange = canonicalUnit(high?.unit ?? "") === canonicalUnit(low.unit);
  return isRange ? `${quantityAtStart(text)?.text}-${rest}` : text;
};

/** "1 500 g flour" is 1500 g, where "1 500 g bag" and "2 150 g steaks" count things of that size. */
const withThousandsJoined = (text: string): string => {
  const [, name = ""] = SPACED_THOUSANDS.exec(text) ?? [];
  const { food } = describeName(name);
  const isLoose = food && !isAnimal(food) && !isPlural(name) && !name.split(" ").some(unitAtStart);
  return isLoose ? text.replace(" ", "") : text;
};

export const readQuantity: Stage = (reading) => {
  if (NAME_LIKE_AMOUNT.test(reading.rest) || TIN_SIZE.test(reading.rest)) return reading;
  const text = withThousandsJoined(withoutRepeatedUnit(reading.rest));
  const count = countAtStart(text);
  if (!count) return readArticle(reading);

  const after = text.slice(count.text.length);
  const unit = findUnit(measureAtStart(text)?.unit);
  const isSize =
    (after.startsWith("-") && unit?.kind === "length") ||
    (unit?.size !== undefined && TOOL.test(text));
  const isInsideWord = !unit && !/^(?:[ (]|[x×][ \d])/i.test(after);
  if (isSize || isInsideWord) return reading;
  const rest = after.replace(/^[ -]/, "").replace(FILLER, "");
  return { ...reading, quantity: count.quantity, quantityMax: count.quantityMax, rest };
};
