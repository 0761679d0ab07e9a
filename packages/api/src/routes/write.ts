import { randomUUID } from "node:crypto";
import { Failure, HEADERS, writeRequestSchema } from "@recipe-writer/core/protocol";
import { writeRecipe } from "@recipe-writer/writer";
import type { Context, Handler } from "hono";
import { z } from "zod";
import { readBody, readHeader, tokenSchema } from "../http/input";
import { streamReply } from "../http/replies";
import type { Services } from "../services";

const eventIdSchema = z.coerce.number().int().nonnegative();

const jobKey = (c: Context, { callers }: Services, jobId = ""): string =>
  `${callers.idOf(c)}/${jobId}`;

const unknownJob = (): Failure =>
  new Failure("not_found", { message: "The recipe server doesn't have that recipe any more" });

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
    writeAsJob(c, services);

export const cancelRoute =
  (services: Services): Handler =>
  async (c) => {
    if (!(await services.jobs.cancel(jobKey(c, services, c.req.param("jobId")))))
      throw unknownJob();
    return c.body(null, 204);
  };
