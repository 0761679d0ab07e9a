import { randomInt } from "node:crypto";
import { EventEmitter, on } from "node:events";
import { availableParallelism } from "node:os";
import { Failure } from "@recipe-writer/core/protocol";
import {
  type ChatMessage,
  type ChatModel,
  type ChatRequest,
  Overrun,
  warmUpPrompts,
} from "@recipe-writer/writer";
import {
  getLlama,
  type Llama,
  type LlamaChat,
  LlamaLogLevel,
  type LlamaModel,
  resolveChatWrapper,
  TokenBias,
} from "node-llama-cpp";
import {
  type Reader,
  readersOf,
  readOpening,
  readQuestion,
  takeReader,
  toHistory,
  tokensOf,
} from "./readers";
import { watchSpareCores } from "./spare-cores";

/** A memory for each card's recipe and one for suggesting; and one for a long recipe and its changed copy. */
const MEMORIES = [
  { contextSize: 2048, sequences: 6 },
  { contextSize: 4096, sequences: 1 },
];
const TURN_MARKER_TOKENS = 32;
/** A shorter start of a word is shared by too many others: the "pe" of peanuts, peas and pepper. */
const BANNED_PIECE = /^ ?\p{L}{4,}$/u;

/** Prebuilt binaries only: a first start must never turn into a C++ build. */
export const startLlama = (): Promise<Llama> =>
  getLlama({ build: "never", logLevel: LlamaLogLevel.error });

const biasAgainst = (model: LlamaModel, words: string[]): TokenBias => {
  const bias = TokenBias.for(model);
  for (const word of words) {
    const first = model.tokenize(` ${word}`).slice(0, 1);
    const piece = model.detokenize(first);
    if (BANNED_PIECE.test(piece) || piece.trim() === word) bias.set(first, "never");
  }
  return bias;
};

async function* generate(chat: LlamaChat, request: ChatRequest): AsyncGenerator<string> {
  const { model } = chat;
  const stop = new AbortController();
  const pieces = new EventEmitter();
  const grammar = request.grammar
    ? await model.llama.createGrammar({ grammar: request.grammar })
    : undefined;
  await readOpening(chat, request.messages, request.signal);
  const arrivals = on(pieces, "piece", { close: ["end"] });
  const reply = chat.generateResponse(toHistory(request.messages, request.begun), {
    grammar,
    maxTokens: request.maxTokens,
    temperature: request.temperature,
    minP: 0.1,
    // Unless given one, the library seeds by the second, and a quick retry would only repeat itself.
    seed: randomInt(2 ** 31),
    // Recipes repeat themselves on purpose: every ingredient comes back in a step.
    repeatPenalty: false,
    tokenBias: biasAgainst(model, request.banned ?? []),
    signal: AbortSignal.any([request.signal, stop.signal]),
    onTextChunk: (text) => pieces.emit("piece", text),
  });
  const settled = Promise.allSettled([reply]).then(() => pieces.emit("end"));
  try {
    for await (const [text] of arrivals) yield text;
    if ((await reply).metadata.stopReason === "maxTokens") throw new Overrun();
  } finally {
    stop.abort();
    await settled;
  }
}

/** A reader for a question, and the tokens left for its reply. Past them, llama.cpp would forget part of the question. */
const seat = (
  readers: Reader[],
  { messages, begun, maxTokens }: Omit<ChatRequest, "signal">,
  spared: ChatMessage[][] = [],
): { chat: LlamaChat; maxTokens: number } => {
  const taken = readers[0]
    ? tokensOf(readers[0].chat, messages, begun).length + TURN_MARKER_TOKENS
    : 0;
  // `maxTokens` is generous, so half of it is worth a try.
  const chat =
    takeReader(readers, messages, taken + maxTokens, spared) ??
    takeReader(readers, messages, taken + maxTokens / 2, spared);
  if (!chat)
    throw new Failure("too_large", { message: "That is too long for this model to work on" });
  return { chat, maxTokens: Math.min(maxTokens, chat.sequence.contextSize - taken) };
};

/** Answers one question at a time, and between them reads those that it was told to expect. */
const serve = (readers: Reader[], closing: AbortSignal): Required<Omit<ChatModel, "name">> => {
  let expected: ChatMessage[][] = [];
  let isAnswering = false;
  let pause = new AbortController();
  let reading = Promise.resolve();

  const resume = (): void => {
    pause.abort();
    if (isAnswering) return;
    pause = new AbortController();
    const signal = AbortSignal.any([pause.signal, closing]);
    const readAll = async (): Promise<void> => {
      for (const messages of expected) {
        signal.throwIfAborted();
        await readQuestion(
          seat(readers, { messages, maxTokens: 0 }, expected).chat,
          messages,
          signal,
        );
      }
    };
    // Whatever stops it, the question is simply read when it is asked.
    reading = reading.then(readAll).catch(() => undefined);
  };

  return {
    readAhead: (questions) => {
      expected = questions;
      resume();
    },
    async *stream(request): AsyncGenerator<string> {
      isAnswering = true;
      pause.abort();
      try {
        await reading;
        expected = [];
        const { chat, maxTokens } = seat(readers, request);
        yield* generate(chat, { ...request, maxTokens });
      } finally {
        isAnswering = false;
        resume();
      }
    },
  };
};

const warmUp = async (model: LlamaModel, signal: AbortSignal): Promise<Reader[]> => {
  const { llama } = model;
  const threads = Math.min(llama.cpuMathCores, availableParallelism());
  const chatWrapper = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: "discourage" } },
  });
  const readers: Reader[] = [];
  for (const memory of MEMORIES) {
    readers.push(
      ...readersOf(
        await model.createContext({ ...memory, threads, createSignal: signal }),
        chatWrapper,
      ),
    );
  }
  watchSpareCores((cores) => {
    llama.maxThreads = cores;
  }, signal);
  const prompts = warmUpPrompts();
  for (const messages of prompts)
    await readOpening(seat(readers, { messages, maxTokens: 0 }, prompts).chat, messages, signal);
  return readers;
};

/** Loads a GGUF file. One that cannot be run is freed, which leaves room to try a smaller. */
export const loadEmbeddedModel = async (
  llama: Llama,
  { name, modelPath, signal }: { name: string; modelPath: string; signal: AbortSignal },
): Promise<ChatModel> => {
  const model = await llama.loadModel({ modelPath, loadSignal: signal });
  try {
    return { name, ...serve(await warmUp(model, signal), signal) };
  } catch (error) {
    await model.dispose();
    throw error;
  }
};
