import type { ChatMessage } from "./chat/model";
import { suggestPrompt } from "./suggest/prompt";

/** The fixed start of the prompt that a cook first waits on, for a model to read in advance. */
export const warmUpPrompts = (): ChatMessage[][] => [
  suggestPrompt({ wish: "", rules: [], ideas: [], kitchen: [], avoid: [], banned: [] }).messages,
];
