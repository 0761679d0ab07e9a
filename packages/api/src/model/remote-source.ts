import { Failure } from "@recipe-writer/core/protocol";
import { type ChatModel, type ChatRequest, createChatClient, Overrun } from "@recipe-writer/writer";
import { z } from "zod";
import type { Log } from "../log";
import { leanFetch } from "./lean-fetch";
import { type ModelSettings, type ModelSource, type ModelStatus, WAYS_ON } from "./source";

const PROBE_TIMEOUT_MS = 5_000;
const PROBE_AGAIN_MS = 2_000;
/** llama.cpp's server has four slots by default, and the rest would wait there in silence. */
const CONCURRENCY = { llamaCpp: 4, other: 512 } as const;

/** For whoever runs the backend. */
const UNREACHABLE = `The recipe server can't reach the model server at its MODEL_URL. ${WAYS_ON}`;
const KEY_REFUSED = `The model server refused the recipe server's MODEL_KEY. ${WAYS_ON}`;
/** For the cook, who has neither those settings nor that account. */
const NOT_ANSWERING = "The recipe server's model isn't answering. Try again in a while";
const COULD_NOT_FINISH = "The recipe server's model couldn't finish. Try again";

const listSchema = z.object({
  data: z.array(z.object({ id: z.string(), owned_by: z.string().nullish() })),
});

type Connection = ChatModel & { llamaCpp: boolean };
type RemoteSettings = ModelSettings & { url: string };

/** Asks the server what it runs. One that answers but lists no models is taken on trust. */
const connect = async ({ name, url, key }: RemoteSettings): Promise<Connection> => {
  const reply = await fetch(`${url.replace(/\/$/, "")}/models`, {
    headers: key ? { Authorization: `Bearer ${key}` } : {},
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  }).catch(() => undefined);
  // An error's body may be of any size, and says nothing that its status does not.
  const list = await (reply?.ok ? reply.json() : reply?.body?.cancel())?.catch(() => undefined);
  if (!reply || reply.status >= 500) throw new Error(UNREACHABLE);
  if (reply.status === 401) throw new Error(KEY_REFUSED);
  const first = listSchema.safeParse(list).data?.data[0];
  const model = name ?? first?.id ?? "default";
  const llamaCpp = first?.owned_by === "llamacpp";
  return {
    ...createChatClient({ baseUrl: url, model, key, fetch: leanFetch, llamaCpp }),
    llamaCpp,
  };
};

/** An OpenAI-compatible server, which may start after this one and may go away. */
export const openRemoteModel = (settings: RemoteSettings, log: Log): ModelSource => {
  let closed = false;
  let status: ModelStatus & { detail?: string } = {
    state: "loading",
    name: settings.name,
    message: "Calling the model server",
  };
  let client: Connection | undefined;
  // Outlasts a lost connection, so that the queue is not let loose on a server as it returns.
  let concurrency: number = CONCURRENCY.other;
  let timer: NodeJS.Timeout | undefined;

  const lose = (detail: string): Failure => {
    client = undefined;
    clearTimeout(timer);
    if (!closed) {
      if (detail !== status.detail) log(detail);
      timer = setTimeout(probe, PROBE_AGAIN_MS).unref();
    }
    status = { state: "unavailable", name: status.name, message: NOT_ANSWERING, detail };
    return new Failure("no_model", { message: NOT_ANSWERING });
  };

  const reach = async (): Promise<ChatModel> => {
    client ??= await connect(settings).catch(({ message }: Error) => {
      throw lose(message);
    });
    concurrency = client.llamaCpp ? CONCURRENCY.llamaCpp : CONCURRENCY.other;
    if (status.state !== "ready") log(`Writing with ${client.name}, through MODEL_URL.`);
    status = { state: "ready", name: client.name };
    return client;
  };

  const probe = async (): Promise<void> => {
    await Promise.allSettled([reach()]);
  };

  // None of these is the cook's connection, key or account, so none may read as if it were.
  const inCooksWords = (failure: Failure): Failure => {
    if (failure.code === "unreachable") return lose(UNREACHABLE);
    if (failure.code === "key_rejected") return lose(KEY_REFUSED);
    if (failure.code !== "model_failed" || failure instanceof Overrun) return failure;
    log(`The model server at MODEL_URL failed: ${failure.message}`);
    return new Failure("model_failed", { message: COULD_NOT_FINISH });
  };

  async function* stream(request: ChatRequest): AsyncGenerator<string> {
    try {
      yield* (await reach()).stream(request);
    } catch (error) {
      throw error instanceof Failure ? inCooksWords(error) : error;
    }
  }

  return {
    status: () => status,
    get: () => ({ name: status.name ?? "default", stream }),
    settled: probe(),
    get concurrency(): number {
      return concurrency;
    },
    close: async () => {
      closed = true;
      clearTimeout(timer);
    },
  };
};
