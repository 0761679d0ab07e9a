import { setImmediate as nextTurn } from "node:timers/promises";
import type { MiddlewareHandler } from "hono";

/** Starts one request in each turn of the event loop, so a rush of them cannot stall open streams. */
export const turnstile = (): MiddlewareHandler => {
  let line = Promise.resolve();
  return async (_, next) => {
    line = line.then(() => nextTurn());
    await line;
    return next();
  };
};
