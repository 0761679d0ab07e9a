import { Failure } from "@recipe-writer/core/protocol";

/** A reply other than 200, with the start of its body. */
export type Refusal = { status: number; body: string; retryAfter?: string | null };

/** Gemini answers a bad key with 400, and says so only in the body. */
const BAD_KEY = /API_KEY_INVALID|valid API key|API key not valid|Invalid Auth key/i;
/** Anthropic's 400 for a key that spans workspaces, which needs a header naming one. */
const NO_WORKSPACE = /anthropic-workspace-id/;
/** Anthropic says this with 400, and others with the 429 that otherwise means "slow down". */
const NO_CREDIT =
  /credit balance is too low|insufficient_quota|credit_balance_exhausted|credits are depleted/i;
/** A monthly cap, in Anthropic's codes and OpenAI's, in Anthropic's words and in Gemini's. */
const SPENDING_CAP = /_(?:spend|usage)_limit_|API usage limits|spending cap/i;
/** Gemini's 429 names the quota that ran out, and gives its wait in the body, not in a header. */
const DAILY_QUOTA = /"quotaId":\s*"\w*PerDay/;
const RETRY_DELAY = /"retryDelay":\s*"([\d.]+)s"/;
/** Gemini's 400 in a country that it does not serve, or not for free. */
const NOT_SERVED = /FAILED_PRECONDITION/;
/** OpenRouter's 403 for a request that it will not pass on, though the key is good. */
const MODERATED = /moderation|flagged|guardrail/i;

/** A rate limit, a gateway's hiccup, an overload, and Anthropic's own code for one. */
const PASSING = new Set([429, 502, 503, 529]);
const RETRY_SECONDS = { usual: 1, longest: 5 };

/** What the account has used up, if no short wait would bring it back. */
const explainUsedUp = ({ status, body }: Refusal): string | undefined => {
  if (SPENDING_CAP.test(body)) {
    return "The AI provider says that the account is at its spending limit";
  }
  if (DAILY_QUOTA.test(body)) {
    return "The AI provider's daily limit was reached. Try again tomorrow";
  }
  if (status === 402 || NO_CREDIT.test(body)) {
    return "The AI provider says that the account is out of credit";
  }
  return undefined;
};

const isBadKey = ({ status, body }: Refusal): boolean =>
  status === 401 ||
  (status === 403 && !MODERATED.test(body)) ||
  (status === 400 && BAD_KEY.test(body));

const explain = ({ status, body }: Refusal): string => {
  if (status === 404) return "The AI provider doesn't know this model or address";
  if (status === 429) return "The AI provider's rate limit was reached. Try again in a minute";
  if (status === 408 || status >= 500) return "The AI provider is busy or down. Try again soon";
  if (status === 403) return "The AI provider declined this request";
  if (NOT_SERVED.test(body)) {
    return "The AI provider needs billing set up, or doesn't serve this country";
  }
  return "The AI provider didn't accept the request. Check the model's name";
};

/** The body is never quoted, since providers echo part of the key in it. */
export const failureOfRefusal = (refusal: Refusal): Failure => {
  if (isBadKey(refusal)) return new Failure("key_rejected");
  if (NO_WORKSPACE.test(refusal.body)) {
    return new Failure("key_rejected", {
      message: "Key rejected. Make one for a single workspace",
    });
  }
  return new Failure("model_failed", { message: explainUsedUp(refusal) ?? explain(refusal) });
};

/** How long to wait before asking once more, or undefined if that would not help soon. */
export const retryDelayMs = (refusal: Refusal): number | undefined => {
  if (!PASSING.has(refusal.status) || explainUsedUp(refusal)) return undefined;
  const asked = refusal.retryAfter ?? RETRY_DELAY.exec(refusal.body)?.[1];
  const seconds = asked ? Number(asked) : RETRY_SECONDS.usual;
  return seconds <= RETRY_SECONDS.longest ? seconds * 1000 : undefined;
};
