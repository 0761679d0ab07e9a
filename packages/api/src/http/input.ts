import { nestsTooDeep } from "@recipe-writer/core/files";
import { Failure } from "@recipe-writer/core/protocol";
import type { Context } from "hono";
import { z } from "zod";

export const MAX_BODY_BYTES = 1_000_000;

/** An id made on a device. The app sends UUIDs. */
export const tokenSchema = z.string().regex(/^[\w-]{1,64}$/);

export const readHeader = <T>(c: Context, name: string, schema: z.ZodType<T>): T | undefined => {
  const text = c.req.header(name);
  if (!text) return undefined;
  const { data, error } = schema.safeParse(text);
  if (error) throw new Failure("bad_request", { message: `The ${name} header isn't valid` });
  return data;
};

export const readBody = async <T>(c: Context, schema: z.ZodType<T>): Promise<T> => {
  const json: unknown = await c.req.json().catch((cause) => {
    throw new Failure("bad_request", { message: "The request's body must be JSON", cause });
  });
  if (nestsTooDeep(json)) {
    throw new Failure("too_large", { message: "The request is nested too deeply" });
  }
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const faults = error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message));
  throw new Failure("bad_request", { message: faults.join("; ") });
};
