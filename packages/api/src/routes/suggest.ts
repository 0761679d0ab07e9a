import { suggestRequestSchema } from "@recipe-writer/core/protocol";
import { suggestDishes } from "@recipe-writer/writer";
import type { Handler } from "hono";
import { readBody } from "../http/input";
import { resultReply } from "../http/replies";
import type { Services } from "../services";

export const suggestRoute =
  ({ callers, calls }: Services): Handler =>
  async (c) => {
    const request = await readBody(c, suggestRequestSchema);
    const events = await calls.start({
      caller: callers.identify(c),
      feature: "suggest",
      signal: c.req.raw.signal,
      work: async (model, signal) => ({
        type: "result",
        value: { items: await suggestDishes(model, request, signal) },
      }),
    });
    return resultReply(c, events);
  };
