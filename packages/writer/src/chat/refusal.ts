import { Failure } from "@recipe-writer/core/protocol";

/** A reply other than 200, with the start of its body. */
export type Refusal = { status: number; body: string; retryAfter?: string | null };

/** Gemini answers a bad key with 400, and says so only in the body. */
const BAD_KEY = /API_KEY_INVALID|valid API key|API key not valid/i;
/** Anthropic says this with 400, and OpenAI with the 429 that otherwise means "slow down". */
const NO_CREDIT = /credit balance is too low|insufficient_quota/i;
/** OpenRouter's 403 for a request that it will not pass on, though the key is good. */
const MODERATED = /moderation|flagged|guardrail/i;

/** A rate limit, a gateway's hiccup, an overload, and Anthropic's own code for one. */
const PASSING = new Set([429, 502, 503, 529]);
const RETRY_SECONDS = { usual: 1, longest: 5 };

const isOutOfCredit = ({ status, body }: Refusal): boolean =>
  status === 402 || NO_CREDIT.test(body);

const isBadKey = ({ status, body }: Refusal): boolean =>
  status === 401 ||
  (status === 403 && !MODERATED.test(body)) ||
  (status === 400 && BAD_KEY.test(body));

const explain = (refusal: Refusal): string => {
  const { status } = refusal;
  if (isOutOfCredit(refusal)) return "The AI provider says that the account is out of credit";
  if (status === 404) return "The AI provider doesn't know this model or address";
  if (status === 429) return "The AI provider's rate limit was reached. Try again in a minute";
  if (status === 408 || status >= 500) return "The AI provider is busy or down. Try again soon";
  if (status === 403) return "The AI provider declined this request";
  return "The AI provider didn't accept the request. Check the model's name";
};

/** The body is never quoted, since providers echo part of the key in it. */
export const failureOfRefusal = (refusal: Refusal): Failure =>
  isBadKey(refusal)
    ? new Failure("key_rejected")
    : new Failure("model_failed", { message: explain(refusal) });

/** How long to wait before asking once more, or undefined if that would not help soon. */
export const retryDelayMs = (refusal: Refusal): number | undefined => {
  if (!PASSING.has(refusal.status) || isOutOfCredit(refusal)) return undefined;
  const seconds = refusal.retryAfter ? Number(refusal.retryAfter) : RETRY_SECONDS.usual;
  return seconds <= RETRY_SECONDS.longest ? seconds * 1000 : undefined;
};
