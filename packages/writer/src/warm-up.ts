import type { ChatMessage } from "./chat/model";
import { suggestPrompt } from "./suggest/prompt";
import { writePrompt } from "./write/prompt";

/** The fixed start of the two prompts that a cook waits on, for a model to read in advance. */
export const warmUpPrompts = (): ChatMessage[][] => [
  writePrompt({ title: "Toast", inventory: [] }).messages,
  suggestPrompt({ query: "", kitchen: [], avoid: [] }).messages,
];
