import { Failure, SILENCE_MS } from "@recipe-writer/core/protocol";
import { type ChatClientOptions, createChatClient } from "./client";

/**
 * Asks the chosen model for one word, which proves the address, the key, the model and the credit
 * together. A list of models would not: OpenRouter shows its list to any key.
 */
export const testKey = async (options: ChatClientOptions): Promise<void> => {
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(), SILENCE_MS);
  try {
    const messages = [{ role: "user" as const, content: "Reply with the word OK." }];
    const reply = createChatClient(options).stream({ messages, maxTokens: 5, signal: stop.signal });
    for await (const _ of reply) return;
  } catch (error) {
    if (!stop.signal.aborted) throw error;
    throw new Failure("timeout", { message: "The AI provider didn't answer in time" });
  } finally {
    clearTimeout(timer);
  }
};
