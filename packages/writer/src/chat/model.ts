import { Failure } from "@recipe-writer/core/protocol";

export type ChatMessage = { role: "system" | "user" | "assistant"; content: string };

export type ChatRequest = {
  messages: ChatMessage[];
  maxTokens: number;
  signal: AbortSignal;
  /** The start of the reply, from which the model goes on. The stream gives only what follows. */
  begun?: string;
  /** Words that the embedded model is kept from writing. Other models ignore them. */
  banned?: string[];
  /** Hints that only llama.cpp is given. No prompt depends on them. */
  temperature?: number;
  /** The shape of the reply after `begun`, in GBNF. */
  grammar?: string;
};

export type ChatModel = {
  name: string;
  /**
   * The reply in pieces, of which an empty one says only that the model is still thinking. It ends
   * normally only if the model finished what it had to say.
   */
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
