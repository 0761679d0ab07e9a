import { randomUUID } from "node:crypto";
import { Failure, HEADERS, writeRequestSchema } from "@recipe-writer/core/protocol";
import { createRecipe } from "@recipe-writer/core/recipe";
import { bodyFromWritten, writeRecipe } from "@recipe-writer/writer";
import type { Context, Handler } from "hono";
import { z } from "zod";
import { readBody, readHeader, tokenSchema } from "../http/input";
import { resultReply, streamReply, wantsStream } from "../http/replies";
import type { Services } from "../services";

const eventIdSchema = z.coerce.number().int().nonnegative();

const jobKey = (c: Context, { callers }: Services, jobId = ""): string =>
  `${callers.idOf(c)}/${jobId}`;

const unknownJob = (): Failure =>
  new Failure("not_found", { message: "The recipe server doesn't have that recipe any more" });

const writeWhole = async (c: Context, { callers, calls, now }: Services): Promise<Response> => {
  const request = await readBody(c, writeRequestSchema);
  const events = await calls.start({
    caller: callers.identify(c),
    feature: "write",
    signal: c.req.raw.signal,
    work: async (model, signal) => {
      let lines: string[] = [];
      for await (const event of writeRecipe(model, request, signal)) {
        if (event.type === "line") lines.push(event.text);
        if (event.type === "replace") lines = [event.text];
      }
      const body = bodyFromWritten(lines.join("\n"), request, randomUUID);
      const value = createRecipe(body, { id: randomUUID(), source: "ai", now: now() });
      return { type: "result", value };
    },
  });
  return resultReply(c, events);
};

const writeAsJob = async (c: Context, services: Services): Promise<Response> => {
  const jobId = readHeader(c, HEADERS.jobId, tokenSchema) ?? randomUUID();
  const after = readHeader(c, HEADERS.lastEventId, eventIdSchema) ?? 0;
  const events = await services.jobs.open(jobKey(c, services, jobId), async () => {
    // A new recipe would not carry on from the lines that this reader already has.
    if (after > 0) throw unknownJob();
    const request = await readBody(c, writeRequestSchema);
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
  (services: Services): Handler =>
  (c) =>
    wantsStream(c) ? writeAsJob(c, services) : writeWhole(c, services);

export const cancelRoute =
  (services: Services): Handler =>
  async (c) => {
    if (!(await services.jobs.cancel(jobKey(c, services, c.req.param("jobId")))))
      throw unknownJob();
    return c.body(null, 204);
  };
