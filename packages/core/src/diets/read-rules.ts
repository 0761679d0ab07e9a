import {
  type Avoidable,
  isSlipOf,
  isSmallWord,
  type Nearness,
  nearPart,
  WIDER_BESIDE,
  type WishWord,
  wishWordsOf,
  withSingleLetters,
} from "../foods";
import { RECENT_LINES, remember } from "../remember";
import {
  ABOUT_THE_METHOD,
  AFTER,
  ALLERGIC_TO,
  APPROVAL,
  BARE_COMPLAINT,
  BEFORE,
  DENIAL,
  FILLER,
  OFTEN_MISTYPED,
  REPLACING,
  SWAP,
  TAKING_OUT,
  WITHIN_DENIAL,
} from "./phrases";
import { distinctRules, type Rule, ruleFor, ruleNamed } from "./rule";

/** A rule, and the characters of the text that gave it. */
export type RuleReading = { rule: Rule; start: number; end: number; isClaim: boolean };

/** A word or a mark of a wish. `text` is "@" for a food, so that phrases can be matched around it. */
type Token = Pick<WishWord, "start" | "end" | "thing" | "leavesOut"> & {
  text: string;
  isPlural?: boolean;
};

const markIn = (gap: string): string | undefined => {
  if (/[.!?;\n]/.test(gap)) return ".";
  if (/[,()\u2013\u2014]| -|- /.test(gap)) return ",";
  return /[:/]/.exec(gap)?.[0];
};

const mended = (word: string): string =>
  OFTEN_MISTYPED.includes(word)
    ? word
    : (OFTEN_MISTYPED.find((meant) =>
        isSlipOf(withSingleLetters(word), withSingleLetters(meant)),
      ) ?? word);

const tokensOf = (text: string): Token[] =>
  wishWordsOf(text).flatMap(({ plain, gap, ...word }, at) => {
    const token = { ...word, text: word.thing ? (word.leavesOut ? "#" : "@") : mended(plain) };
    const mark = at > 0 ? markIn(gap) : undefined;
    return mark ? [{ text: mark, start: word.start, end: word.start }, token] : [token];
  });

/** No phrase is longer, which keeps reading linear. */
const REACH = 9;

const spell = (tokens: Token[]): string => tokens.map(({ text }) => text).join(" ");

const opening = (source: string): RegExp => new RegExp(`^${source}(?= |$)`);
const closing = (source: string): RegExp => new RegExp(`(?:^| )(${source})$`);

/** How many tokens from `at` on a phrase takes up. */
const lengthAt = (phrase: RegExp, tokens: Token[], at: number): number =>
  phrase.exec(spell(tokens.slice(at, at + REACH)))?.[0].split(" ").length ?? 0;

/** How many tokens before `at` a phrase takes up. */
const lengthBefore = (phrase: RegExp, tokens: Token[], at: number): number =>
  phrase.exec(spell(tokens.slice(Math.max(0, at - REACH), at)))?.[1]?.split(" ").length ?? 0;

const FILLED = `(?: ${FILLER})*`;
const LEAD_IN = closing(`${BEFORE}${FILLED}`);
const TAKING_OUT_LEAD_IN = closing(`${TAKING_OUT}${FILLED}`);
const REPLACING_LEAD_IN = closing(`${REPLACING}${FILLED}`);
const SWAP_START = closing(`(?:${SWAP}(?: out)?|(?:substitute|sub) (?:@ )+for)${FILLED}`);
const SWAP_END = opening("(?:for|with|to|by|into|out|[.,])");
const PARTED_START = closing(`(?:leave|take|cut|keep|substitute|sub)${FILLED}`);
const PARTED_END = opening("(?:out|off|with (?:\\w+ )?@)");
const METHOD = opening(ABOUT_THE_METHOD);
const WANTING = closing("(?:use|using|add|for|with|to|try)(?: \\w+){0,2}");
const USING = closing("(?:use|using|add)(?: up)?(?: the| some| my)?");
const CLAIMING = /^(?:no|non|without|free from)$/;
const LEAD_OUT = opening(`(?:(?:products?|protein) )?${AFTER}`);
const FREE = opening("free");
const JOINER = opening(`(?:(?:, )?(?:and / or|and|or|nor|plus|as well as)|,|/)${FILLED}`);
const CHOICE = /\b(?:or|nor)\b|\//;
const APPROVED = opening(APPROVAL);
const DENIED = closing(`${DENIAL}(?: ${WITHIN_DENIAL})*`);
const COMPLAINT = opening(BARE_COMPLAINT);
const ALLERGIC = closing(`${ALLERGIC_TO}${FILLED}`);

/** Two denials cancel: "nothing that isn't vegan". */
const isDenied = (tokens: Token[], at: number): boolean => {
  const length = lengthBefore(DENIED, tokens, at);
  return length > 0 && !isDenied(tokens, at - length);
};

const isFood = (token: Token | undefined): boolean => token?.text === "@";
const isAllergen = (token: Token | undefined): boolean => token?.thing?.kind === "allergen";

/** The places of the foods that run on from one: "nuts, eggs or dairy". */
const listFrom = (tokens: Token[], first: number): number[] => {
  const list = [first];
  for (let last = first; ; ) {
    const joiner = lengthAt(JOINER, tokens, last + 1);
    const next = last + 1 + joiner;
    const runsOn = joiner > 0 || (isAllergen(tokens[last]) && isAllergen(tokens[next]));
    if (!isFood(tokens[next]) || !runsOn) return list;
    list.push(next);
    last = next;
  }
};

/** A list ends where the wish goes on: "no nuts, chicken curry" and "no pork, beef is fine". */
const withoutWishAfter = (list: number[], tokens: Token[]): number[] => {
  const joinerTo = (place: number): string =>
    spell(tokens.slice((list[place - 1] ?? 0) + 1, list[place]));
  const closer = list.findIndex((_, place) => place > 0 && /and|or/.test(joinerTo(place)));
  // After "a, b or c", a comma starts something new.
  const cut = list.findIndex((_, place) => closer > 0 && place > closer && joinerTo(place) === ",");
  const kept = cut > 0 && !isAllergen(tokens[list[cut] ?? 0]) ? list.slice(0, cut) : list;

  const last = kept.at(-1) ?? 0;
  const joiner = joinerTo(kept.length - 1);
  if (kept.length === 1 || CHOICE.test(joiner)) return kept;
  const isApproved = lengthAt(APPROVED, tokens, last + 1) > 0;
  if (isApproved && /^(?:is|are|fine|ok|okay)$/.test(tokens[last + 1]?.text ?? "")) {
    const comma = kept.findLastIndex((_, place) => place > 0 && joinerTo(place).startsWith(","));
    return kept.slice(0, comma > 0 ? comma : -1);
  }
  const isDish = tokens[last]?.thing?.kind === "dish";
  const goesOn = isFood(tokens[last + 1]) || (joiner === "," && (isApproved || isDish));
  return goesOn ? kept.slice(0, -1) : kept;
};

/** A list starts where the wish ends: "chicken curry, nut allergy" and "rice and egg-free mayo". */
const withoutWishBefore = (list: number[], tokens: Token[]): number[] => {
  const start = list.findLastIndex(
    (at, place) => place < list.length - 1 && !(isAllergen(tokens[at]) && !isFood(tokens[at - 1])),
  );
  const isJoinedByAnd = list.length === 2 && tokens[(list[0] ?? 0) + 1]?.text === "and";
  const isFree = lengthAt(FREE, tokens, (list.at(-1) ?? 0) + 1) > 0;
  return isJoinedByAnd && !isFree ? list : list.slice(start + 1);
};

/** The tokens `from` to `to` rule out the foods at these places. */
type Phrase = { foods: number[]; from: number; to: number; isClaim?: boolean; nearness?: Nearness };

/** "Nut-free", "egg and sesame allergy". Nothing at all for "no nut allergy". */
const phraseAfter = (tokens: Token[], list: number[]): Phrase | "denied" | undefined => {
  const last = list.at(-1) ?? 0;
  const length = lengthAt(LEAD_OUT, tokens, last + 1);
  if (length === 0) return undefined;
  const foods = withoutWishBefore(list, tokens);
  const [from = last] = foods;
  const isClaim = lengthAt(FREE, tokens, last + 1) > 0;
  // "No nuts allergy" is a rule with its reason run on.
  const isRunOn = tokens[last]?.isPlural && tokens[from - 1]?.text === "no";
  if (from === list[0] && isDenied(tokens, from) && !isRunOn) return "denied";
  return { foods, from, to: last + length, isClaim };
};

/** How many tokens lead in to a list, and how widely they mean it. */
const leadInTo = (tokens: Token[], list: number[]): { length: number; nearness?: Nearness } => {
  const [first = 0, end = 0] = [list[0], (list.at(-1) ?? 0) + 1];
  const between = (before: RegExp, after: RegExp): number =>
    end === tokens.length || lengthAt(after, tokens, end) > 0
      ? lengthBefore(before, tokens, first)
      : 0;
  const replacing = lengthBefore(REPLACING_LEAD_IN, tokens, first) || between(SWAP_START, SWAP_END);
  if (replacing > 0) return { length: replacing, nearness: "itself" };

  if (tokens[first - 1]?.text === "low" && isAllergen(tokens[first])) return { length: 1 };

  const length = lengthBefore(LEAD_IN, tokens, first);
  const isOneFood =
    tokens[first - 1]?.text === "the" && lengthBefore(ALLERGIC, tokens, first) === 0;
  if (length > 0) return { length, nearness: isOneFood ? "by name" : undefined };
  const parted = end < tokens.length ? between(PARTED_START, PARTED_END) : 0;
  return { length: lengthBefore(TAKING_OUT_LEAD_IN, tokens, first) || parted, nearness: "by name" };
};

/** "No nuts or eggs", "swap the pork for tofu". */
const phraseBefore = (tokens: Token[], list: number[]): Phrase | undefined => {
  const { length, nearness } = leadInTo(tokens, list);
  const from = (list[0] ?? 0) - length;
  if (length === 0 || isDenied(tokens, from)) return undefined;
  const foods = withoutWishAfter(list, tokens);
  const to = foods.at(-1) ?? from;
  if (nearness && lengthAt(METHOD, tokens, to + 1) > 0) return undefined;
  return { foods, from, to, nearness, isClaim: CLAIMING.test(spell(tokens.slice(from, list[0]))) };
};

/** "Use vegan mayo" and "swap the butter for vegan butter" put nobody on a diet. */
const describesOneFood = (tokens: Token[], at: number, earlier: Phrase[]): boolean => {
  const isSwap = earlier.some(({ nearness }) => nearness === "itself");
  return (
    tokens[at]?.thing?.kind === "diet" &&
    tokens[at + 1]?.thing !== undefined &&
    lengthBefore(isSwap ? WANTING : USING, tokens, at) > 0
  );
};

const phrasesIn = (tokens: Token[]): Phrase[] => {
  const phrases: Phrase[] = [];
  for (let at = 0; at < tokens.length; at++) {
    if (tokens[at]?.leavesOut && !isDenied(tokens, at) && !describesOneFood(tokens, at, phrases)) {
      phrases.push({ foods: [at], from: at, to: at, isClaim: true });
    }
    if (!isFood(tokens[at])) continue;
    const list = listFrom(tokens, at);
    const after = phraseAfter(tokens, list);
    if (after !== "denied") {
      phrases.push(...[phraseBefore(tokens, list), after].filter((phrase) => phrase !== undefined));
    }
    at = list.at(-1) ?? at;
  }
  return phrases;
};

/** "Prawns? I'm allergic": with nothing else to go on, a complaint is about the food before it. */
const complaintIn = (tokens: Token[]): Phrase[] => {
  const at = tokens.findIndex(
    (_, place) => lengthAt(COMPLAINT, tokens, place) > 0 && !isDenied(tokens, place),
  );
  const food = tokens.slice(0, Math.max(0, at)).findLastIndex(isFood);
  const isPlain = food >= 0 && tokens[food]?.thing?.kind !== "dish";
  return isPlain ? [{ foods: [food], from: food, to: food }] : [];
};

/** "Allergic to annona" is a rule though the tables lack the food. */
const unlistedAllergen = (token: Token, at: number, tokens: Token[]): Avoidable | undefined => {
  const length = /^[a-z]{3,}$/.test(token.text) ? lengthBefore(ALLERGIC, tokens, at) : 0;
  const isWord = length > 0 && !isSmallWord(token.text) && !NOT_FOODS.test(token.text);
  const isLast = /^(?:[.,]|and|or|so|but|)$/.test(tokens[at + 1]?.text ?? "");
  return isWord && isLast ? { name: token.text, kind: "food", covers: [] } : undefined;
};

const NOT_FOODS = /^(?:anything|nothing|everything|something|things|both|either|cooking|effort)$/;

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
  const tokens = tokensOf(text).map((token, at, all) => {
    const thing = unlistedAllergen(token, at, all);
    return thing ? { ...token, thing, text: "@" } : token;
  });
  const stated = phrasesIn(tokens);
  const phrases = stated.length > 0 ? stated : complaintIn(tokens);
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
