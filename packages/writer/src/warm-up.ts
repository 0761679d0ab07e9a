import type { ChatMessage } from "./chat/model";
import { OPENINGS } from "./prompt";
import { suggestPrompt } from "./suggest/prompt";
import { recipePrompt } from "./write/prompt";

/** The fixed start of the two prompts that a cook waits on, for a model to read in advance. */
export const warmUpPrompts = (): ChatMessage[][] => [
  recipePrompt(OPENINGS.write, "").messages,
  suggestPrompt({ query: "", kitchen: [], avoid: [] }).messages,
];
