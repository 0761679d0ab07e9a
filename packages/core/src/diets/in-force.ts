import { avoidableNamed, wordsOf } from "../foods";
import { readRules, ruleReadingsOf } from "./read-rules";
import { distinctRules, isSameRule, type Rule, ruleNamed } from "./rule";

export type RuleNames = { rules?: readonly string[]; waivedRules?: readonly string[] };

/** A stored name may be a whole phrase, as an API caller's "nut-free" is. */
export const rulesNamed = (names: readonly string[]): Rule[] =>
  distinctRules(
    names.flatMap((name) => {
      const stated = readRules(name);
      return stated.length > 0 ? stated : [ruleNamed(name)];
    }),
  );

/** The rules of a list that a cook types: "mushrooms, olives and blue cheese". */
export const rulesListedIn = (text: string): Rule[] =>
  rulesNamed(
    text
      .split(/[,;\n]/)
      .flatMap((item) => (avoidableNamed(item) ? [item] : item.split(/ (?:and|or|&) /i)))
      .filter((name) => wordsOf(name).length > 0),
  );

/** The cook's saved rules and those that the texts state, less any that were switched off. */
export const rulesInForce = (
  { rules = [], waivedRules = [] }: RuleNames,
  ...texts: (string | undefined)[]
): Rule[] => {
  const all = distinctRules([
    ...rulesNamed(rules),
    ...texts.flatMap((text) => readRules(text ?? "")),
  ]);
  // By its very name first, so that switching off "milk" leaves a saved "dairy" on.
  const waived = waivedRules.map(
    (name) => all.find((rule) => rule.name === name) ?? ruleNamed(name),
  );
  return all.filter((rule) => !waived.some((other) => isSameRule(rule, other)));
};

const SIDE_DISH = /\b(?:with|served|serve|topped|or|can be|easily|option)\b/i;

/**
 * What a title or a card says of the whole dish: "vegan", "nut-free". "Burgers with vegan mayo"
 * claims nothing.
 */
export const claimsOf = (text: string): Rule[] =>
  distinctRules(
    ruleReadingsOf(text)
      .filter(
        ({ isClaim, start }) => isClaim && (!followsSide(text, start) || isAside(text, start)),
      )
      .map(({ rule }) => rule),
  );

const followsSide = (text: string, start: number): boolean =>
  SIDE_DISH.test(text.slice(text.lastIndexOf(". ", start) + 1, start));

/** "Pasta with peas (vegan)". */
const isAside = (text: string, start: number): boolean =>
  text.lastIndexOf("(", start) > text.lastIndexOf(")", start);

/** A wish with the words of its rules taken out, so that "no nuts" does not ask for nuts. */
export const withoutRules = (text: string): string => {
  const readings = ruleReadingsOf(text);
  if (readings.length === 0) return text;
  const letters = text.split("");
  for (const { start, end } of readings) letters.fill(" ", start, end);
  return letters
    .join("")
    .replace(/\s+/g, " ")
    .replace(/ ?([,;.])[ ,;.]*/g, "$1 ")
    .replace(/^[ ,;.-]+|[ ,;-]+$/g, "");
};
