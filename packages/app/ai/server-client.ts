import { Failure, HEADERS } from "@recipe-writer/core/protocol";
import {
  type RecipeBody,
  recipeBodySchema,
  type Suggestion,
  suggestionListSchema,
} from "@recipe-writer/core/schemas";
import { z } from "zod";
import { type Backend, callBackend, expectShape } from "./backend";
import { ConnectionLost } from "./backend-failure";
import type { AiClient, WriteUpdate } from "./contract";
import { postForEvents } from "./event-stream";

const suggestReplySchema = z.object({ items: suggestionListSchema });
const iconReplySchema = z.object({ iconPng: z.base64().min(1) });

export const createServerClient = (backend: Backend): AiClient => {
  // Always streamed, for the heartbeat, which tells a slow model from a dead backend.
  const awaitResult = async (
    path: string,
    body: unknown,
    signal: AbortSignal,
    onCard?: (card: Suggestion) => void,
  ): Promise<unknown> => {
    const call = { url: backend.address + path, headers: backend.headers(), body, signal };
    for await (const event of postForEvents(call)) {
      if (event.type === "error") throw new Failure(event.error.code, event.error);
      if (event.type === "card") onCard?.(event.card);
      if (event.type === "result") return event.value;
    }
  };

  return {
    source: "server",

    async suggest(request, signal, onCard): Promise<Suggestion[]> {
      const reply = await awaitResult("/suggest", request, signal, onCard);
      return expectShape(suggestReplySchema, reply, "too_few_suggestions").items;
    },

    async *write({ id, request, lastEventId }, signal): AsyncGenerator<WriteUpdate> {
      const headers = {
        ...backend.headers(),
        [HEADERS.jobId]: id,
        ...(lastEventId !== undefined && { [HEADERS.lastEventId]: String(lastEventId) }),
      };
      const call = { url: `${backend.address}/write`, headers, body: request, signal };
      for await (const event of postForEvents(call)) {
        // The job lives on behind a refused resume, and giving it up would mean paying again.
        const isRefusal = event.type === "error" && event.eventId === undefined;
        if (isRefusal && lastEventId !== undefined && event.error.code !== "not_found") {
          throw new ConnectionLost(event.error.code, event.error);
        }
        if (event.type !== "card" && event.type !== "result") yield event;
      }
    },

    async cancelWrite({ id }): Promise<boolean> {
      const reply = await callBackend(backend, { method: "DELETE", url: `/write/${id}` });
      return reply.headers[HEADERS.useCounted.toLowerCase()] === "true";
    },

    async change(request, signal): Promise<RecipeBody> {
      // Callers hold whole recipes. Parsing keeps icon, history and private notes on the device.
      const recipe = expectShape(recipeBodySchema, request.recipe, "change_failed");
      const reply = await awaitResult("/change", { ...request, recipe }, signal);
      return expectShape(recipeBodySchema, reply, "change_failed");
    },

    async icon(request): Promise<string> {
      const reply = await callBackend(backend, { method: "POST", url: "/icon", data: request });
      return expectShape(iconReplySchema, reply.data, "internal").iconPng;
    },
  };
};
