import type { ChatMessage, ChatRequest } from "./model";
import { OPENROUTER } from "./providers";

export type ChatServer = {
  baseUrl: string;
  model: string;
  /** The server is llama.cpp's, which takes a grammar. Others refuse fields they don't know. */
  llamaCpp?: boolean;
};

/** The turn after a reply's start, for servers that cannot be told to continue one. */
export const GO_ON = "Go on from exactly there, in the same format. Repeat nothing.";

/** A reasoning model spends its cap on thinking first. */
const THINKING_TOKENS = 4_000;

const begunTurn = ({ begun }: ChatRequest): ChatMessage[] =>
  begun ? [{ role: "assistant", content: begun }] : [];

const llamaCppFields = (request: ChatRequest): object => ({
  messages: [...request.messages, ...begunTurn(request)],
  // It would continue a last assistant turn unasked, but would then send that turn back as well.
  ...(request.begun && { continue_final_message: true, add_generation_prompt: false }),
  max_tokens: request.maxTokens,
  temperature: request.temperature,
  grammar: request.grammar,
  chat_template_kwargs: { enable_thinking: false },
});

// OpenAI's reasoning models refuse `max_tokens`, so `readLines` does the capping. They and Claude
// refuse `temperature`, and Claude refuses a conversation that ends in its own turn.
const hostedFields = ({ baseUrl }: ChatServer, request: ChatRequest): object => ({
  messages: [
    ...request.messages,
    ...begunTurn(request).flatMap((turn) => [turn, { role: "user", content: GO_ON }]),
  ],
  // With no cap, it refuses unless the balance would pay for the model's longest reply.
  ...(baseUrl === OPENROUTER && { max_tokens: request.maxTokens + THINKING_TOKENS }),
});

export const requestBody = (server: ChatServer, request: ChatRequest): string =>
  JSON.stringify({
    model: server.model,
    stream: true,
    ...(server.llamaCpp ? llamaCppFields(request) : hostedFields(server, request)),
  });
