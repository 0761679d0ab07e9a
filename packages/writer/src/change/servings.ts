import { Failure } from "@recipe-writer/core/protocol";
import { findServingsAsked } from "@recipe-writer/core/scaling";
import { LIMITS, servingsSchema } from "@recipe-writer/core/schemas";

const CLAUSE_ENDS = String.raw`(?= ?(?:$|[,;!?]|\.(?!\d)|(?:and|but|with|without|please|instead|now|tonight)\b))`;
const WHOLE = "(?:it|this|everything|(?:the |this )?(?:recipe|amounts|quantities|batch|servings))";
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
const isFiller = (text: string): boolean => text.replace(FILLER, "") === "";

/** "Double it" asks for more servings, but "don't double it" and "cut it in half" do not. */
const findFactor = (request: string, current: number): ReturnType<typeof findServingsAsked> => {
  const match = BY_A_FACTOR.exec(request);
  const [whole = "", word = ""] = match ?? [];
  const start = match?.index ?? 0;
  const factor = FACTORS[word.toLowerCase()];
  const lead =
    request
      .slice(0, start)
      .split(/[,;.!?]|\band\b/i)
      .at(-1) ?? "";
  if (!factor || !isFiller(lead)) return undefined;
  return { servings: Math.ceil(current * factor), start, end: start + whole.length };
};

type ServingsRequest = { servings: number /** What else was asked for. */; rest: string };

/** Takes "make it for four" or "double it" out of a request, since code can do that exactly. */
export const takeServings = (request: string, current: number): ServingsRequest => {
  const asked = findServingsAsked(request) ?? findFactor(request, current);
  if (!asked) return { servings: current, rest: request };
  const { servings, start, end } = asked;
  if (!servingsSchema.safeParse(servings).success) {
    const message = `A recipe can serve from ${LIMITS.minServings} to ${LIMITS.maxServings}`;
    throw new Failure("change_failed", { message });
  }
  const after = request.slice(end).replace(/^[\s,;.!?]*(?:(?:and|but) )?/i, "");
  const parts = [
    request
      .slice(0, start)
      .replace(/(?:(?:,| and| but)? (?:make|cook|scale) (?:it|this)|,| and| but)?[\s;]*$/i, ""),
    after,
  ].filter((part) => !isFiller(part));
  return { servings, rest: parts.join(", ") };
};

/** The request that the servings stepper sends, with a recipe that it has already scaled. */
export const rewordRequest = (servings: number): string => `Make it for ${servings}`;
