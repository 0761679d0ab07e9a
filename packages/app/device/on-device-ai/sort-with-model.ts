import { isFaithful } from "@recipe-writer/core/sorting";
import { applyReply } from "./apply-reply";
import type { OnDeviceAi } from "./contract";
import { readReply, sortingPrompt } from "./sorting-prompt";

// Both system models hold about 4,000 tokens, reply included.
const MAX_TEXT_CHARS = 8_000;

/** Neither system can cancel a reply, so an abort only stops the waiting. */
const unlessAborted = (reply: Promise<string>, signal: AbortSignal): Promise<string> =>
  new Promise((resolve, reject) => {
    signal.addEventListener("abort", reject);
    reply.then(resolve, reject).finally(() => signal.removeEventListener("abort", reject));
  });

export const sortWithModel =
  (generate: (prompt: string) => Promise<string>): OnDeviceAi["sort"] =>
  async (text, signal) => {
    if (signal.aborted || text.length > MAX_TEXT_CHARS) return undefined;
    const lines = text.split(/[\r\n]+/).filter((line) => line.trim() !== "");
    try {
      const reply = await unlessAborted(generate(sortingPrompt(lines)), signal);
      const sorted = applyReply(lines, readReply(reply));
      return isFaithful(text, sorted) ? sorted : undefined;
    } catch {
      return undefined;
    }
  };
