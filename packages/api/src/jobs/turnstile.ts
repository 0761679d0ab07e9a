import { setImmediate as nextTurn } from "node:timers/promises";
import type { ChatModel } from "@recipe-writer/writer";
import type { MiddlewareHandler } from "hono";

// Admitting a call and checking a recipe each take milliseconds. Hundreds of them in one turn of
// the event loop would hold up every open stream, so they go through one at a time, a turn apart.
let line = Promise.resolve();

const passTurnstile = (): Promise<void> => {
  line = line.then(() => nextTurn());
  return line;
};

export const admitInTurn: MiddlewareHandler = async (_, next) => {
  await passTurnstile();
  return next();
};

/** The same model, except that each reply waits its turn to end, and so to be checked. */
export const endingInTurn = (model: ChatModel): ChatModel => ({
  name: model.name,
  readAhead: (questions) => model.readAhead?.(questions),
  async *stream(request): AsyncGenerator<string> {
    yield* model.stream(request);
    await passTurnstile();
  },
});
