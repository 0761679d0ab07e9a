import { Failure } from "@recipe-writer/core/protocol";

export type ChatMessage = { role: "system" | "user" | "assistant"; content: string };

export type ChatRequest = {
  messages: ChatMessage[];
  maxTokens: number;
  signal: AbortSignal;
  /** Hints that only llama.cpp is given. No prompt depends on them. */
  temperature?: number;
  /** The shape of the reply, in GBNF. */
  grammar?: string;
};

export type ChatModel = {
  name: string;
  /** The reply in pieces. It ends normally only if the model finished what it had to say. */
  stream(request: ChatRequest): AsyncIterable<string>;
  /** Reads, while it has nothing else to do, questions of which one is likely to be asked next. */
  readAhead?(questions: ChatMessage[][]): void;
};

/** The model was stopped because it ran past its allowance or went round in circles. */
export class Overrun extends Failure {
  constructor() {
    super("model_failed", { message: "The model ran on without finishing" });
  }
}
