import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import type { ChatMessage } from "../chat/model";
import { GO_ON } from "../chat/request-body";
import { OPENINGS, type PromptKind } from "../prompt";
import { defaultReply } from "./default-replies";

export type ScriptedKind = PromptKind | "other";

export type ScriptedReply = {
  /** In place of the sensible default. */
  text?: string;
  lineDelayMs?: number;
  /** Goes silent after this many lines, until `release()`. */
  holdAfterLines?: number;
  /** Drops the connection after this many lines. */
  cutAfterLines?: number;
  /** "length" says that the model ran out of tokens. */
  finishReason?: string;
  /** Refuses with this status, and `text` as the body. */
  status?: number;
};

export type ScriptedRequest = {
  kind: ScriptedKind;
  /** What was asked. */
  question: string;
  body: { messages: ChatMessage[] } & Record<string, unknown>;
  headers: IncomingMessage["headers"];
  /** The caller hung up before the reply's end. */
  abandoned: boolean;
};

export type ScriptedModelOptions = {
  port?: number;
  /** When set, any other key is refused with 401. */
  key?: string;
  lineDelayMs?: number;
  /** What `/models` gives as the owner; llama.cpp's server says "llamacpp". */
  owner?: string;
};

const kindOf = (question: string) =>
  (Object.keys(OPENINGS) as PromptKind[]).find((kind) => question.startsWith(OPENINGS[kind])) ??
  "other";

const send = (response: ServerResponse, content: string, finishReason: string | null = null) =>
  new Promise((resolve) => {
    const choices = [{ index: 0, delta: { content }, finish_reason: finishReason }];
    response.write(`data: ${JSON.stringify({ choices })}\n\n`, resolve);
  });

/** An OpenAI-compatible server on loopback that answers the writer's prompts without a model. */
export const startScriptedModel = async (options: ScriptedModelOptions = {}) => {
  const requests: ScriptedRequest[] = [];
  const queued = new Map<ScriptedKind, ScriptedReply[]>();
  const held: (() => void)[] = [];
  const release = () => {
    for (const resume of held.splice(0)) resume();
  };

  const complete = async (incoming: IncomingMessage, response: ServerResponse) => {
    const body = (await json(incoming)) as ScriptedRequest["body"];
    const question =
      body.messages.findLast(({ role, content }) => role === "user" && content !== GO_ON)
        ?.content ?? "";
    const kind = kindOf(question);
    const request = { kind, question, body, headers: incoming.headers, abandoned: false } as const;
    const record: ScriptedRequest = { ...request };
    requests.push(record);
    if (options.key && incoming.headers.authorization !== `Bearer ${options.key}`) {
      return response.writeHead(401).end('{"error":{"code":"invalid_api_key"}}');
    }
    const reply = queued.get(kind)?.shift() ?? {};
    if (reply.status) return response.writeHead(reply.status).end(reply.text);

    response.on("close", () => {
      record.abandoned = !response.writableEnded;
    });
    response.writeHead(200, { "Content-Type": "text/event-stream" });
    await send(response, "");
    const lines = (reply.text ?? defaultReply(kind, question)).split(/(?<=\n)/);
    const delay = reply.lineDelayMs ?? options.lineDelayMs;
    for (let sent = 0; sent <= lines.length; sent++) {
      if (sent === reply.holdAfterLines) await new Promise<void>((resume) => held.push(resume));
      if (sent === reply.cutAfterLines || response.destroyed) return response.destroy();
      if (delay) await sleep(delay);
      await send(response, lines[sent] ?? "");
    }
    await send(response, "", reply.finishReason ?? "stop");
    return response.end("data: [DONE]\n\n");
  };

  const server = createServer((incoming, response) => {
    response.setHeader("Access-Control-Allow-Origin", "*");
    response.setHeader("Access-Control-Allow-Headers", "authorization, content-type");
    if (incoming.method === "OPTIONS") response.writeHead(204).end();
    else if (incoming.url === "/v1/chat/completions") {
      complete(incoming, response).catch(() => response.destroy());
    } else if (incoming.url === "/v1/models") {
      response.end(JSON.stringify({ data: [{ id: "scripted", owned_by: options.owner }] }));
    } else response.writeHead(404).end();
  });
  await once(server.listen(options.port ?? 0, "127.0.0.1"), "listening");

  return {
    /** Ends in `/v1`, as `MODEL_URL` does. */
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Each reply answers one question of its kind, in order. A string is the reply's text. */
    queue: (kind: ScriptedKind, ...replies: (ScriptedReply | string)[]) => {
      const added = replies.map((reply) => (typeof reply === "string" ? { text: reply } : reply));
      queued.set(kind, [...(queued.get(kind) ?? []), ...added]);
    },
    /** Lets every held reply go on. */
    release,
    reset: () => {
      release();
      queued.clear();
      requests.length = 0;
    },
    close: async () => {
      release();
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
};

export type ScriptedModel = Awaited<ReturnType<typeof startScriptedModel>>;
