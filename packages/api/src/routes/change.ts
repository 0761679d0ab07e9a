import { randomUUID } from "node:crypto";
import { changeRequestSchema } from "@recipe-writer/core/protocol";
import { changeRecipe } from "@recipe-writer/writer";
import type { Handler } from "hono";
import { readBody } from "../http/input";
import { resultReply } from "../http/replies";
import type { Services } from "../services";

export const changeRoute =
  ({ callers, calls }: Services): Handler =>
  async (c) => {
    const request = await readBody(c, changeRequestSchema);
    const events = await calls.start({
      caller: callers.identify(c),
      feature: "change",
      signal: c.req.raw.signal,
      work: async (model, signal) => ({
        type: "result",
        value: await changeRecipe(model, request, { signal, newId: randomUUID }),
      }),
    });
    return resultReply(c, events);
  };
