import {
  canonicalUnit,
  findUnit,
  measureAtStart,
  NUMBER,
  NUMBER_WORD,
  quantityAtStart,
  RANGE_JOIN,
  unitAtStart,
} from "../units";
import { atStart, moveBefore, type Stage, skip } from "./draft";
import {
  APPROXIMATELY,
  END,
  NOT_AN_AMOUNT,
  PART,
  UNIT_QUALIFIER,
  UTENSIL,
  VAGUE_AMOUNT,
} from "./words";

const ANY_NUMBER = String.raw`(?:${NUMBER}|${NUMBER_WORD}|half\b|an?\b)`;

/** Regex source for words that stand before the amount: "about", "juice of", "a few". */
export const OPENING = `(?:(?:[a-zà-ž,&-]+ ){0,5}?${PART} (?:of|from)|${APPROXIMATELY}|${VAGUE_AMOUNT})`;

const PART_OR_ESTIMATE = atStart(`${OPENING} (?=(?:${APPROXIMATELY} )?${ANY_NUMBER})`);
const VAGUE = atStart(`${VAGUE_AMOUNT} `);

export const readOpening: Stage = (draft) => {
  const words = (PART_OR_ESTIMATE.exec(draft.rest) ?? VAGUE.exec(draft.rest))?.[0];
  return words && draft.before.length < 2 ? readOpening(moveBefore(draft, words)) : draft;
};

const PHRASES: [pattern: RegExp, quantity: number][] = [
  [atStart("(?:an? )?half[ -](?:an? )?dozen "), 6],
  [atStart("(?:an? )?dozen "), 12],
  [atStart("(?:an? |one[ -])?half (?:of )?(?:an? )?"), 0.5],
  [atStart("(?:an? |one[ -])quarter (?:of )?(?:an? )?|quarter (?:of )?an? "), 0.25],
];

const NAME_LIKE_AMOUNT = atStart(NOT_AN_AMOUNT + END);
const TOOL = atStart(`(?:(?!(?:for|in|of|to|from) )[^ ,(]{1,20} ){1,4}${UTENSIL}$`);
const TIN_SIZE = atStart(
  String.raw`\d+ ?[x×] ?\d+[ -]?(?:inch|in|cm|")? [a-zà-ž ]{0,30}${UTENSIL}$`,
);
const ARTICLE = atStart("an? ");
const QUALIFIERS = atStart(`(?:${UNIT_QUALIFIER} ){0,2}`);
const AND_A_HALF = atStart(" and a half ");
const FILLER = atStart("(?:of )?an? |item\\(s\\) ");
const RANGE = atStart(RANGE_JOIN);

/** "A lemon" is one lemon, but "a pinch" and "a handful" stay as loose as they sound. */
const readArticle: Stage = (draft) => {
  const article = ARTICLE.exec(draft.rest)?.[0];
  if (!article) return draft;
  const rest = skip(draft.rest, article);
  if (quantityAtStart(rest)) return readQuantity({ ...draft, rest });
  const unit = unitAtStart(rest.replace(QUALIFIERS, ""))?.unit;
  return unit?.kind === "piece" ? { ...draft, rest } : { ...draft, rest, quantity: 1 };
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

export const readQuantity: Stage = (draft) => {
  if (NAME_LIKE_AMOUNT.test(draft.rest) || TIN_SIZE.test(draft.rest)) return draft;
  for (const [pattern, quantity] of PHRASES) {
    const words = pattern.exec(draft.rest)?.[0];
    if (words) return { ...draft, quantity, rest: skip(draft.rest, words) };
  }
  const text = withoutRepeatedUnit(draft.rest);
  const measure = measureAtStart(text);
  const number = quantityAtStart(text);
  if (!measure || !number) return readArticle(draft);

  const after = text.slice(number.text.length);
  const isSize =
    (after.startsWith("-") && findUnit(measure.unit)?.kind === "length") ||
    (findUnit(measure.unit)?.size !== undefined && TOOL.test(text));
  const isInsideWord = !measure.unit && !/^(?:[ (]|[x×][ \d])/i.test(after);
  if (isSize || isInsideWord) return draft;

  const half = AND_A_HALF.exec(after)?.[0] ?? "";
  const rest = after.slice(half.length).replace(/^[ -]/, "").replace(FILLER, "");
  const times = /^dozen /i.test(rest) ? 12 : 1;
  return {
    ...draft,
    quantity: (number.quantity + (half ? 0.5 : 0)) * times,
    quantityMax: number.quantityMax && number.quantityMax * times,
    rest: rest.replace(/^dozen /i, ""),
  };
};
