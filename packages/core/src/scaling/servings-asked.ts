import { servingsSchema } from "../schemas";
import { NUMBER_WORD, readNumber } from "../units";

/** The servings that a text asks for, which may lie beyond `LIMITS`, and where it says so. */
export type ServingsAsked = { servings: number; start: number; end: number };

const NUMBER = String.raw`(?:\d{1,4}\b(?![.,/]\d)|${NUMBER_WORD}|a dozen)`;
/** Of "4 to 6", the upper end: no one should go hungry. */
const COUNT = `(?:${NUMBER} ?(?:to|or|[-–]) ?)?${NUMBER}`;
const EATERS =
  "(?:(?:very|hungry|big|small|little|young|picky|fussy|more|other) ){0,2}(?:people|persons?|ppl|pax|guests?|adults?|grown[ -]?ups?|kids?|child(?:ren)?|toddlers?|bab(?:y|ies)|couples|teen(?:ager)?s?|boys?|girls?|men|women|friends?|diners?|eaters?|mouths|students?)";
const COMPANION =
  "(?:wife|husband|partner|girlfriend|boyfriend|son|daughter|mum|mom|mother|dad|father|friend|sister|brother|flatmate|roommate)";
const AND = "(?:,? (?:and|plus|with) |, | ?[+&] ?| (?=\\d))";
const ONE_OR_SOME = `(?:(?:(?:my|our|the) )?${COUNT} ${EATERS}|an? (?:${EATERS}|couple(?=${AND}))|me|myself|my ${COMPANION})\\b(?!['’])`;
const PARTY = `${ONE_OR_SOME}(?:${AND}(?:${ONE_OR_SOME}|I\\b)){0,5}`;

const WHOLE = "(?:it|this|everything|(?:the |this )?(?:recipe|amounts|quantities|batch|servings))";
/** "For 4" counts people only where no noun follows: "for 20 minutes" and "for 2 bananas" go on. */
const NO_NOUN = `(?= ?(?:$|[,;:!?()\\n]|\\.(?!\\d)|- |(?:and|but|with|without|please|instead|now|tonight|today|tomorrow|this|on|in|under|using|from|that|no|not|who|my|we|i|thanks?|only)\\b))`;
const NOT_A_DURATION = String.raw`(?<!\b(?:boil|simmer|rest|chill|microwave|(?:bake|fry|roast) it) |^(?:bake|fry|roast) )`;
const FOR = `(?:for|serves?|serving|feeds?|feeding|servings(?: to|:)?|we(?: are|['’]re| will be)|(?:family|party|group|table|crowd) of|scale(?: ${WHOLE})?(?: up| down)? to)`;

/** "One of us" and "two of us are vegan" speak of only some. */
const ALL_OF_US = String.raw`(?<!\b(?:one|1) )of us(?! (?:are|have|can['’]?t|don['’]?t|won['’]?t|hate)\b)`;

/** Each gives the words that count, in its first group. The earlier one wins. */
const WAYS = [
  String.raw`\b(?:(?:for|to|serves?|feeds?|makes?) )?(?:the )?(${COUNT}) (?:servings?|portions?|${ALL_OF_US})\b`,
  String.raw`\b(?:(?:for|to|serves?|feeds?|feeding|makes?) (?:just |only )?|(?=${COUNT} |me and |a couple ))(${PARTY})`,
  String.raw`${NOT_A_DURATION}\b${FOR} (?:just |about |only )?(${COUNT}|a couple)${NO_NOUN}`,
  String.raw`\b(?:for just|just for|just|cooking for) (me|myself)${NO_NOUN}`,
].map((source) => new RegExp(source, "gi"));

const EACH_COUNT = new RegExp(
  `${COUNT}(?: couples)?|\\b(?:a couple|an?|me|myself|I|my ${COMPANION})\\b`,
  "gi",
);
const LOOSE_COUNTS: Record<string, number> = { "a dozen": 12, "a couple": 2 };

const countOf = (words: string): number => {
  if (/ couples$/i.test(words)) return 2 * countOf(words.replace(/ couples$/i, ""));
  const top =
    words
      .toLowerCase()
      .split(/(?<=\S) ?(?:\bto\b|\bor\b|–|-(?=\d)) ?/)
      .at(-1) ?? "";
  return LOOSE_COUNTS[top] ?? (new RegExp(`^${NUMBER}$`).test(top) ? readNumber(top) : 1);
};

/** "Make it milder for my son" and "suitable for a toddler" say who eats, and not how many. */
const isOnlyWho = (words: string): boolean =>
  words.match(EACH_COUNT)?.length === 1 &&
  /^(?:an? (?!dozen|couple)|my \D+$|me$|myself$)/i.test(words) &&
  !new RegExp(NUMBER, "i").test(words);

/** "Don't make it for 4", "add 2 servings" and "1 egg for 2 people" set no number of servings. */
const isSetAside = (before: string): boolean =>
  /n['’]t\b|\b(?:not|never|per|extra|another|add)\b|\binstead of $|\buse \d[^,]*$/i.test(
    /[^,;.!?]*$/.exec(before.slice(-80))?.[0] ?? "",
  );

/** Reads "for two", "pad thai for 3" and "2 adults and 2 kids" in a wish or a change. */
export const findServingsAsked = (text: string): ServingsAsked | undefined => {
  for (const { 0: whole, 1: words = "", index } of WAYS.flatMap((way) => [...text.matchAll(way)])) {
    if (
      isSetAside(text.slice(0, index)) ||
      (isOnlyWho(words) && !/\b(?:just|only|cooking)\b/i.test(whole))
    )
      continue;
    const servings = (words.match(EACH_COUNT) ?? []).reduce(
      (sum, count) => sum + countOf(count),
      0,
    );
    return { servings, start: index, end: index + whole.length };
  }
  return undefined;
};

/** The servings that a wish asks for, if it names any that a recipe can have. */
export const servingsAskedFor = (text: string): number | undefined =>
  servingsSchema.safeParse(findServingsAsked(text)?.servings).data;
