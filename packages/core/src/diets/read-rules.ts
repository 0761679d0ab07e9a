import { type Avoidable, type Nearness, nearPart, WIDER_BESIDE } from "../foods";
import { RECENT_LINES, remember } from "../remember";
import { distinctRules, type Rule, ruleFor, ruleNamed } from "./rule";
import { phrasesIn, WANTING } from "./ruling-out";
import { isFood, lengthBefore, type Token, tokensOf } from "./tokens";

/** A rule, and the characters of the text that gave it. */
export type RuleReading = { rule: Rule; start: number; end: number; isClaim: boolean };

const ruleOf = (thing: Avoidable, nearness: Nearness | undefined, asked: Token[]): Rule => {
  const { oneFood } = thing;
  const rule =
    nearness && oneFood
      ? ruleFor({ name: oneFood.name, kind: "food", covers: [nearPart(nearness, oneFood.id)] })
      : ruleFor(thing);
  const spares = asked.flatMap((token) => token.thing?.oneFood?.id ?? []);
  // Only a plain food is waived so. "No nuts, add almonds" still has no almonds.
  return oneFood && rule.kind === "food"
    ? { ...rule, spares: spares.filter((id) => id !== oneFood.id) }
    : rule;
};

/** "Swap the fresh basil for dried basil" and "the fish for salmon" rule nothing out. */
const isSwappedForItsLike = ({ oneFood, covers }: Avoidable, asked: Token[]): boolean =>
  asked.some(({ thing }) =>
    oneFood ? thing?.oneFood?.id === oneFood.id : covers.some((part) => thing?.parts?.has(part)),
  );

/** Every rule that a text states, in order, with where it stands. */
export const ruleReadingsOf = remember(RECENT_LINES, (text): RuleReading[] => {
  const tokens = tokensOf(text);
  const phrases = phrasesIn(tokens);
  const ruledOut = new Set(phrases.flatMap(({ foods }) => foods));
  const asked = tokens.filter(
    (token, at) => isFood(token) && !ruledOut.has(at) && lengthBefore(WANTING, tokens, at) > 0,
  );
  return phrases.flatMap(({ foods, from, to, nearness, isClaim = false }) => {
    const [start = 0, end = 0] = [tokens[from]?.start, tokens[to]?.end];
    return foods
      .flatMap((at) => tokens[at]?.thing ?? [])
      .filter((thing) => nearness !== "itself" || !isSwappedForItsLike(thing, asked))
      .map((thing) => ({ rule: ruleOf(thing, nearness, asked), start, end, isClaim }));
  });
});

/** Whoever eats "no meat or fish" eats no prawns. */
const withWiderSenses = (rules: Rule[]): Rule[] =>
  rules.map((rule) => {
    const wider = WIDER_BESIDE.find(
      ({ name, beside }) => name === rule.name && rules.some((other) => other.name === beside),
    );
    return wider ? ruleNamed(wider.means) : rule;
  });

/** The rules in a wish or a request for a change, as people type them. */
export const readRules = (text: string): Rule[] =>
  distinctRules(withWiderSenses(ruleReadingsOf(text).map(({ rule }) => rule)));
