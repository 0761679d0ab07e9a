import { Failure, type FailureCode, SILENCE_MS } from "@recipe-writer/core/protocol";
import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from "axios";
import type { z } from "zod";
import { ConnectionLost, failureFromReply } from "./backend-failure";

export type Backend = {
  address: string;
  /** Who is asking, and on which local day. Read afresh for every call. */
  headers(): Record<string, string>;
};

/** One call that does not stream. */
export const callBackend = async (
  backend: Backend,
  call: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> => {
  try {
    return await axios({
      ...call,
      baseURL: backend.address,
      headers: backend.headers(),
      timeout: SILENCE_MS,
      transitional: { clarifyTimeoutError: true },
    });
  } catch (cause) {
    if (call.signal?.aborted) throw new Failure("cancelled");
    if (!isAxiosError(cause)) throw new Failure("internal", { cause });
    if (cause.response) throw failureFromReply(cause.response.data);
    throw new ConnectionLost(cause.code === "ETIMEDOUT" ? "timeout" : "unreachable", { cause });
  }
};

export const expectShape = <T>(schema: z.ZodType<T>, reply: unknown, otherwise: FailureCode): T => {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new Failure(otherwise, { cause: parsed.error });
  return parsed.data;
};
