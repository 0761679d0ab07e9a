import { Failure } from "@recipe-writer/core/protocol";

/** Gemini answers a bad key with 400, and says so only in the body. */
const BAD_KEY = /API_KEY_INVALID|valid API key|API key not valid/i;

const explain = (status: number): string => {
  if (status === 402) return "The AI provider says that the account is out of credit";
  if (status === 404) return "The AI provider doesn't know this model or address";
  if (status === 429) return "The AI provider's rate or spending limit was reached";
  return `The AI provider answered with an error (${status})`;
};

/** The body is never quoted, since providers echo part of the key in it. */
export const failureOfRefusal = (status: number, body: string): Failure =>
  status === 401 || status === 403 || (status === 400 && BAD_KEY.test(body))
    ? new Failure("key_rejected")
    : new Failure("model_failed", { message: explain(status) });
