import { type FailureCode, toFailure } from "@recipe-writer/core/protocol";
import type { ErrorHandler } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { describeError, type Log } from "../log";

const STATUSES: Record<FailureCode, ContentfulStatusCode> = {
  bad_request: 400,
  not_found: 404,
  cancelled: 409,
  too_large: 413,
  not_food: 422,
  change_failed: 422,
  unreadable_page: 422,
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  offline: 502,
  unreachable: 502,
  model_failed: 502,
  key_rejected: 502,
  too_few_suggestions: 502,
  unsound_recipe: 502,
  ruled_out: 422,
  busy: 503,
  no_model: 503,
  timeout: 504,
};

/** Gives every error the one shape, `{ error: { code, message, resetsAt? } }`. */
export const replyToError =
  (now: () => Date, log: Log): ErrorHandler =>
  (error, c) => {
    const failure = toFailure(error);
    if (failure.code === "internal") log(`A request failed: ${describeError(failure.cause)}`);
    if (failure.resetsAt) {
      const seconds = Math.ceil((Date.parse(failure.resetsAt) - now().getTime()) / 1000);
      c.header("Retry-After", String(Math.max(0, seconds)));
    } else if (failure.code === "busy" || failure.code === "rate_limited") {
      c.header("Retry-After", "60");
    }
    return c.json({ error: failure.toJSON() }, STATUSES[failure.code]);
  };
