import type { ChatMessage } from "@recipe-writer/writer";
import {
  type ChatHistoryItem,
  type ChatWrapper,
  InputLookupTokenPredictor,
  LlamaChat,
  type LlamaContext,
  type LlamaContextSequence,
  type Token,
} from "node-llama-cpp";

/**
 * Guesses that the reply goes on as the question did, which is most of a recipe. node-llama-cpp 3.22
 * only ever accepts the first token of a guess, so a longer one is wasted.
 */
const LOOKUP = { patternLength: { min: 1, max: 32 }, predictionLength: { max: 1 } };
/** Reading ahead gives way to a real question after at most this many tokens. */
const TOKENS_AT_A_TIME = 32;

/** One of the model's memories, and the turns that it last read. */
export type Reader = { chat: LlamaChat; opening: string; question?: string };

export const toHistory = (messages: ChatMessage[], begun = ""): ChatHistoryItem[] => [
  ...messages.map(
    ({ role, content }): ChatHistoryItem =>
      role === "assistant" ? { type: "model", response: [content] } : { type: role, text: content },
  ),
  { type: "model", response: begun ? [begun] : [] },
];

export const tokensOf = (chat: LlamaChat, messages: ChatMessage[], begun?: string): Token[] =>
  chat.chatWrapper
    .generateContextState({ chatHistory: toHistory(messages, begun) })
    .contextText.tokenize(chat.model.tokenizer);

export const readersOf = (context: LlamaContext, chatWrapper: ChatWrapper): Reader[] => {
  // Such a model cannot take back a wrong guess, so it would copy its state at every token.
  const { isHybrid, isRecurrent } = context.model.fileInsights;
  return Array.from({ length: context.totalSequences }, () => {
    const tokenPredictor =
      isHybrid || isRecurrent ? undefined : new InputLookupTokenPredictor(LOOKUP);
    const contextSequence = context.getSequence({ tokenPredictor });
    return { chat: new LlamaChat({ chatWrapper, contextSequence }), opening: "" };
  });
};

/**
 * Of the readers with room, the one that has read this question. Failing that, the longest unused of
 * those that have read its opening, or else of all. It moves to the end of `readers`.
 */
export const takeReader = (
  readers: Reader[],
  messages: ChatMessage[],
  room: number,
  spared: ChatMessage[][] = [],
): LlamaChat | undefined => {
  const opening = JSON.stringify(messages.slice(0, -1));
  const question = messages.at(-1)?.content;
  const roomy = readers.filter(({ chat }) => chat.sequence.contextSize >= room);
  const free = roomy.filter(
    (one) => !spared.some((other) => other.at(-1)?.content === one.question),
  );
  const reader =
    roomy.find(
      (one) => one.opening === opening && one.question && question?.startsWith(one.question),
    ) ??
    free.find((one) => one.opening === opening) ??
    free[0];
  if (!reader) return undefined;
  readers.push(...readers.splice(readers.indexOf(reader), 1));
  Object.assign(reader, { opening, question });
  return reader.chat;
};

const readUpTo = async (
  sequence: LlamaContextSequence,
  tokens: Token[],
  signal: AbortSignal,
): Promise<void> => {
  if (sequence.compareContextTokens(tokens).firstDifferentIndex >= tokens.length) return;
  await sequence.adaptStateToTokens(tokens, false);
  while (sequence.nextTokenIndex < tokens.length) {
    signal.throwIfAborted();
    const from = sequence.nextTokenIndex;
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + TOKENS_AT_A_TIME));
  }
  // A hybrid model can be rewound only to a checkpoint. Other models ignore this.
  await sequence.takeCheckpoint();
};

/** Reads all that comes before the last question, which the next question may share. */
export const readOpening = (
  chat: LlamaChat,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<void> => {
  const asked = tokensOf(chat, messages);
  const unasked = tokensOf(chat, [...messages.slice(0, -1), { role: "user", content: "?" }]);
  const shared = asked.findIndex((token, at) => token !== unasked[at]);
  return readUpTo(chat.sequence, asked.slice(0, shared), signal);
};

/** Reads all but the last token, which has to be read again to begin a reply. */
export const readQuestion = async (
  chat: LlamaChat,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<void> => {
  await readOpening(chat, messages, signal);
  await readUpTo(chat.sequence, tokensOf(chat, messages).slice(0, -1), signal);
};
