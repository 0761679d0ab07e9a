import { Failure, type StreamEvent } from "@recipe-writer/core/protocol";
import type { QuotaFeature } from "@recipe-writer/core/schemas";
import type { ChatModel } from "@recipe-writer/writer";
import type { Context } from "hono";
import type { z } from "zod";
import { streamReply, wantsStream } from "../http/event-stream";
import { readBody } from "../http/input";
import type { Services } from "../services";

export type Route = (c: Context) => Promise<Response>;

type ModelCall<Request> = {
  feature: QuotaFeature;
  schema: z.ZodType<Request>;
  answer(
    model: ChatModel,
    request: Request,
    signal: AbortSignal,
    emit: (event: StreamEvent) => void,
  ): Promise<object>;
};

/** A call with one result, sent as JSON or as a stream. It lasts as long as its connection. */
export const modelCallRoute =
  <Request>({ callers, calls }: Services, { feature, schema, answer }: ModelCall<Request>): Route =>
  async (c) => {
    const request = await readBody(c, schema);
    const streams = wantsStream(c);
    const events = await calls.start({
      caller: callers.identify(c),
      feature,
      signal: c.req.raw.signal,
      work: async (model, signal, emit) => ({
        type: "result",
        // A caller who waits for the whole has had nothing yet, so hanging up stays free.
        value: await answer(model, request, signal, streams ? emit : () => {}),
      }),
    });
    if (streams) return streamReply(c, events);
    const last = await events.last;
    if (last.type === "result") return c.json(last.value);
    throw last.type === "error"
      ? new Failure(last.error.code, last.error)
      : new Failure("internal");
  };
