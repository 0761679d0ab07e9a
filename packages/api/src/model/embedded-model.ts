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
  type LlamaModel,
  resolveChatWrapper,
} from "node-llama-cpp";
import { watchSpareCores } from "./spare-cores";

/** Room for a long recipe and its changed copy. */
const CONTEXT_TOKENS = 4096;
const TURN_MARKER_TOKENS = 32;
/** Guesses that the reply goes on as the question did, which is most of a changed recipe. */
const LOOKUP = { patternLength: { min: 3, max: 32 }, predictionLength: { max: 4 } };

/** Prebuilt binaries only: a first start must never turn into a C++ build. */
export const startLlama = (): Promise<Llama> =>
  getLlama({ build: "never", logLevel: LlamaLogLevel.error });

const toHistory = (messages: ChatMessage[]): ChatHistoryItem[] =>
  messages.map(({ role, content }) =>
    role === "assistant" ? { type: "model", response: [content] } : { type: role, text: content },
  );

/** The tokens left for a reply. Past them, llama.cpp would quietly forget part of the question. */
const roomAfter = (chat: LlamaChat, chatHistory: ChatHistoryItem[]): number => {
  const { contextText } = chat.chatWrapper.generateContextState({ chatHistory });
  return CONTEXT_TOKENS - TURN_MARKER_TOKENS - contextText.tokenize(chat.model.tokenizer).length;
};

async function* generate(
  llama: Llama,
  chat: LlamaChat,
  request: ChatRequest,
): AsyncGenerator<string> {
  const history = toHistory(request.messages);
  const room = roomAfter(chat, history);
  // `maxTokens` is generous, so half of it is worth a try.
  if (room < request.maxTokens / 2) {
    throw new Failure("too_large", { message: "That is too long for this model to work on" });
  }
  const stop = new AbortController();
  const pieces = new EventEmitter();
  const grammar = request.grammar
    ? await llama.createGrammar({ grammar: request.grammar })
    : undefined;
  const arrivals = on(pieces, "piece", { close: ["end"] });
  const reply = chat.generateResponse(history, {
    grammar,
    maxTokens: Math.min(request.maxTokens, room),
    temperature: request.temperature,
    minP: 0.1,
    // Recipes repeat themselves on purpose: every ingredient comes back in a step.
    repeatPenalty: false,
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
 * Reads the fixed start of each warm-up prompt. Each keeps a sequence of its own, so that asking
 * for suggestions never evicts the recipe prompt. Other prompts use the last.
 */
const warmUp = async (model: LlamaModel, signal: AbortSignal): Promise<ChatModel["stream"]> => {
  const { llama } = model;
  const prompts = warmUpPrompts();
  const context = await model.createContext({
    contextSize: CONTEXT_TOKENS,
    sequences: prompts.length,
    threads: Math.min(llama.cpuMathCores, availableParallelism()),
    createSignal: signal,
  });
  watchSpareCores((cores) => {
    llama.maxThreads = cores;
  }, signal);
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

  return async function* (request): AsyncGenerator<string> {
    const system = request.messages[0]?.content;
    const chat = chats.at(prompts.findIndex(([first]) => first?.content === system));
    if (chat) yield* generate(llama, chat, request);
  };
};

/** Loads a GGUF file. One that cannot be run is freed, which leaves room to try a smaller. */
export const loadEmbeddedModel = async (
  llama: Llama,
  { name, modelPath, signal }: { name: string; modelPath: string; signal: AbortSignal },
): Promise<ChatModel> => {
  const model = await llama.loadModel({ modelPath, loadSignal: signal });
  try {
    return { name, stream: await warmUp(model, signal) };
  } catch (error) {
    await model.dispose();
    throw error;
  }
};
