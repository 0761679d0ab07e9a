import { z } from "zod";

/** Every way a call can fail, with the words that the cook sees unless the cause has better. */
export const FAILURE_MESSAGES = {
  offline: "You're offline",
  unreachable: "Couldn't reach the recipe server",
  timeout: "The recipe server stopped answering",
  daily_limit: "Daily limit reached, resets at midnight",
  rate_limited: "Too many requests. Try again in a minute",
  busy: "The recipe server is busy. Try again in a minute",
  no_model: "The recipe server has no model to write with",
  model_failed: "The model couldn't finish",
  key_rejected: "Key rejected",
  not_food: "That doesn't sound like food. Try a dish or an ingredient",
  too_few_suggestions: "Couldn't come up with five dishes",
  unsound_recipe: "The recipe didn't hold together, so it wasn't saved",
  ruled_out: "That has something in it that you don't eat",
  change_failed: "Change couldn't be applied",
  unreadable_page: "Couldn't read a recipe on this page",
  cancelled: "Cancelled",
  bad_request: "The request wasn't valid",
  too_large: "The request is too large",
  not_found: "Not found",
  internal: "Something went wrong",
} as const;

export type FailureCode = keyof typeof FAILURE_MESSAGES;

export const failureInfoSchema = z.object({
  code: z.enum(Object.keys(FAILURE_MESSAGES) as FailureCode[]),
  message: z.string(),
  /** When a daily limit lifts. */
  resetsAt: z.string().optional(),
});

export type FailureInfo = z.infer<typeof failureInfoSchema>;

/** The body of every error reply. */
export const failureBodySchema = z.object({ error: failureInfoSchema });

/** The one error type of writer, backend and app. Its message is fit to show to a cook. */
export class Failure extends Error {
  readonly code: FailureCode;
  readonly resetsAt?: string;

  constructor(
    code: FailureCode,
    details: { message?: string; resetsAt?: string; cause?: unknown } = {},
  ) {
    super(details.message ?? FAILURE_MESSAGES[code], { cause: details.cause });
    this.name = "Failure";
    this.code = code;
    this.resetsAt = details.resetsAt;
  }

  toJSON(): FailureInfo {
    return { code: this.code, message: this.message, resetsAt: this.resetsAt };
  }
}

export const toFailure = (cause: unknown, code: FailureCode = "internal"): Failure =>
  cause instanceof Failure ? cause : new Failure(code, { cause });
