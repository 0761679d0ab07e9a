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
  type ChatHistoryItem,
  getLlama,
  InputLookupTokenPredictor,
  type Llama,
  LlamaChat,
  LlamaLogLevel,
  resolveChatWrapper,
} from "node-llama-cpp";

/** Room for a long recipe and its changed copy. */
const CONTEXT_TOKENS = 4096;
/** Guesses that the reply goes on as the question did, which is most of a changed recipe. */
const LOOKUP = { patternLength: { min: 3 }, predictionLength: { max: 7 } };

/** Prebuilt binaries only: a first start must never turn into a C++ build. */
export const startLlama = (): Promise<Llama> =>
  getLlama({ build: "never", logLevel: LlamaLogLevel.error });

/** llama.cpp's threads wait for each other at every token, so one core is left for all else. */
const threadsFor = ({ cpuMathCores }: Llama): number => {
  const cores = availableParallelism();
  return Math.min(cpuMathCores, cores > 2 ? cores - 1 : cores);
};

const toHistory = (messages: ChatMessage[]): ChatHistoryItem[] =>
  messages.map(({ role, content }) =>
    role === "assistant" ? { type: "model", response: [content] } : { type: role, text: content },
  );

/** In place of quietly forgetting the start of the question. */
const refuseOverflow = (): never => {
  throw new Failure("too_large", { message: "That is too long for this model to work on" });
};

async function* generate(
  llama: Llama,
  chat: LlamaChat,
  request: ChatRequest,
): AsyncGenerator<string> {
  const stop = new AbortController();
  const pieces = new EventEmitter();
  const grammar = request.grammar
    ? await llama.createGrammar({ grammar: request.grammar })
    : undefined;
  const arrivals = on(pieces, "piece", { close: ["end"] });
  const reply = chat.generateResponse(toHistory(request.messages), {
    grammar,
    maxTokens: request.maxTokens,
    temperature: request.temperature,
    minP: 0.1,
    // Recipes repeat themselves on purpose: every ingredient comes back in a step.
    repeatPenalty: false,
    contextShift: { strategy: refuseOverflow },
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

/**
 * Loads a GGUF file and reads the fixed start of each warm-up prompt. Each keeps a sequence of its
 * own, so that asking for suggestions never evicts the recipe prompt. Other prompts use the last.
 */
export const loadEmbeddedModel = async (
  llama: Llama,
  { name, modelPath, signal }: { name: string; modelPath: string; signal: AbortSignal },
): Promise<ChatModel> => {
  const prompts = warmUpPrompts();
  const model = await llama.loadModel({ modelPath, loadSignal: signal });
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    sequences: prompts.length,
    threads: threadsFor(llama),
    createSignal: signal,
  });
  const chatWrapper = resolveChatWrapper(model, {
    customWrapperSettings: { qwen: { thoughts: "discourage" } },
  });
  const chats = prompts.map(() => {
    const tokenPredictor = new InputLookupTokenPredictor(LOOKUP);
    return new LlamaChat({ chatWrapper, contextSequence: context.getSequence({ tokenPredictor }) });
  });
  for (const [index, chat] of chats.entries()) {
    await chat.generateResponse(toHistory(prompts[index] ?? []), { maxTokens: 1, signal });
  }

  return {
    name,
    async *stream(request): AsyncGenerator<string> {
      const system = request.messages[0]?.content;
      const chat = chats.at(prompts.findIndex(([first]) => first?.content === system));
      if (chat) yield* generate(llama, chat, request);
    },
  };
};
