import { randomUUID } from "node:crypto";
import { Failure, HEADERS, writeRequestSchema } from "@recipe-writer/core/protocol";
import { createRecipe } from "@recipe-writer/core/recipe";
import { bodyFromWritten, writeRecipe } from "@recipe-writer/writer";
import type { Context } from "hono";
import { z } from "zod";
import { streamReply, wantsStream } from "../http/event-stream";
import { readBody, readHeader, tokenSchema } from "../http/input";
import { isServed } from "../jobs/calls";
import type { Services } from "../services";
import { modelCallRoute, type Route } from "./model-call";

const eventIdSchema = z.coerce.number().int().nonnegative();

const jobKey = (c: Context, { callers }: Services, jobId = ""): string =>
  `${callers.idOf(c)}/${jobId}`;

const unknownJob = (): Failure =>
  new Failure("not_found", { message: "The recipe server doesn't have that recipe any more" });

const writeWhole = (services: Services): Route =>
  modelCallRoute(services, {
    feature: "write",
    schema: writeRequestSchema,
    answer: async (model, request, signal) => {
      let lines: string[] = [];
      for await (const event of writeRecipe(model, request, signal)) {
        if (event.type === "line") lines.push(event.text);
        if (event.type === "replace") lines = [event.text];
      }
      const body = bodyFromWritten(lines.join("\n"), request, randomUUID);
      return createRecipe(body, { id: randomUUID(), source: "ai", now: services.now() });
    },
  });

const writeAsJob = async (c: Context, services: Services): Promise<Response> => {
  const jobId = readHeader(c, HEADERS.jobId, tokenSchema) ?? randomUUID();
  const after = readHeader(c, HEADERS.lastEventId, eventIdSchema) ?? 0;
  // Read first, so that a request whose body never arrives cannot hold up its own retry.
  const body = readBody(c, writeRequestSchema);
  await Promise.allSettled([body]);
  const events = await services.jobs.open(jobKey(c, services, jobId), async () => {
    // A new recipe would not carry on from the lines that this reader already has.
    if (after > 0) throw unknownJob();
    const request = await body;
    return {
      caller: services.callers.identify(c),
      feature: "write",
      work: async (model, signal, emit) => {
        for await (const event of writeRecipe(model, request, signal)) {
          if (event.type !== "end") emit(event);
        }
        return { type: "end" };
      },
    };
  });
  c.header(HEADERS.jobId, jobId);
  return streamReply(c, events, after);
};

export const writeRoute =
  (services: Services): Route =>
  (c) =>
    wantsStream(c) ? writeAsJob(c, services) : writeWhole(services)(c);

export const cancelRoute =
  (services: Services): Route =>
  async (c) => {
    const events = await services.jobs.cancel(jobKey(c, services, c.req.param("jobId")));
    if (!events) throw unknownJob();
    return c.body(null, 204, { [HEADERS.useCounted]: String(isServed(events)) });
  };
