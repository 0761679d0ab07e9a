import { Failure } from "@recipe-writer/core/protocol";
import { LIMITS, servingsSchema } from "@recipe-writer/core/schemas";
import { NUMBER_WORD, readNumber } from "@recipe-writer/core/units";

const COUNT = String.raw`(\d{1,4}\b|${NUMBER_WORD})`;
const PEOPLE = "(?:people|persons?|servings?|portions?|guests?|adults?|of us)";
/** "For 4" counts people only where the clause stops there: "bake for 20 minutes" goes on. */
const CLAUSE_ENDS = String.raw`(?= ?(?:$|[,;!?]|\.(?!\d)|(?:and|but|with|without|please|instead|now|tonight)\b))`;
const WHOLE = "(?:it|this|everything|(?:the |this )?(?:recipe|amounts|quantities|batch|servings))";
const NOT_A_DURATION = "(?<!\\b(?:bake|boil|simmer|fry|roast|rest|chill|microwave)(?: it)? )";

const TO_A_COUNT = new RegExp(
  [
    `\\b(?:(?:for|to|serves?|feeds?|makes?) )?${COUNT} ${PEOPLE}\\b`,
    `${NOT_A_DURATION}\\b(?:for|serves?|feeds?|servings(?: to|:)?|family of|scale(?: ${WHOLE})?(?: up| down)? to) ${COUNT}${CLAUSE_ENDS}`,
  ].join("|"),
  "i",
);
const BY_A_FACTOR = new RegExp(
  `(?<!\\bin )\\b(double|triple|treble|quadruple|halve|half)(?: ${WHOLE})?${CLAUSE_ENDS}`,
  "i",
);
const FACTORS: Record<string, number> = {
  double: 2,
  triple: 3,
  treble: 3,
  quadruple: 4,
  halve: 0.5,
  half: 0.5,
};

/** Words that may lead up to a number of servings without asking for anything else. */
const FILLER =
  /\b(?:make|cook|scale|change|adjust|it|this|the|recipe|enough|up|down|to|for|a|my|just|only|please|can|could|would|you|i|we|need|want|like|instead|now|tonight|and|but|thanks)\b|[\s,;.!?]/gi;
/** "Don't double it", "2 more servings" and "1 egg for 2 people" set no number of servings. */
const CLAUSE_START = /[^,;.!?]*$/;
const isFiller = (text: string): boolean => text.replace(FILLER, "") === "";

type ServingsRequest = { servings: number /** What else was asked for. */; rest: string };

/** Takes "make it for four" or "double it" out of a request, since code can do that exactly. */
export const takeServings = (request: string, current: number): ServingsRequest => {
  const counted = TO_A_COUNT.exec(request);
  const match = counted ?? BY_A_FACTOR.exec(request);
  const before = request.slice(0, match?.index);
  const lead = CLAUSE_START.exec(before)?.[0] ?? "";
  if (!match || /n['’]t\b|\b(?:not|never|per|extra|another|add)\b|\d/i.test(lead))
    return { servings: current, rest: request };
  if (!counted && !isFiller(lead.split(/\band\b/i).at(-1) ?? ""))
    return { servings: current, rest: request };

  const word = match[1] ?? match[2] ?? "";
  const servings = counted
    ? readNumber(word)
    : Math.ceil(current * (FACTORS[word.toLowerCase()] ?? 1));
  if (!servingsSchema.safeParse(servings).success) {
    const message = `A recipe can serve from ${LIMITS.minServings} to ${LIMITS.maxServings}`;
    throw new Failure("change_failed", { message });
  }
  const after = request
    .slice(match.index + match[0].length)
    .replace(/^[\s,;.!?]*(?:(?:and|but) )?/i, "");
  const parts = [
    before.replace(/(?:(?:,| and| but)? (?:make|cook|scale) (?:it|this)|,| and| but)?[\s;]*$/i, ""),
    after,
  ].filter((part) => !isFiller(part));
  return { servings, rest: parts.join(", ") };
};

/** The request that the servings stepper sends, with a recipe that it has already scaled. */
export const rewordRequest = (servings: number): string => `Make it for ${servings}`;
