import { SUGGESTION_COUNT } from "@recipe-writer/core/schemas";
import type { ChatMessage } from "./chat/model";
import { suggestPrompt } from "./suggest/prompt";
import { questionFor } from "./write/prompt";

/** The fixed starts of the prompts that a cook first waits on, for a model to read in advance. */
export const warmUpPrompts = (): ChatMessage[][] => [
  suggestPrompt({
    wish: "",
    rules: [],
    ideas: [],
    versions: [],
    kitchen: [],
    avoid: [],
    banned: [],
  }).messages,
  ...Array.from({ length: SUGGESTION_COUNT }, (_, card) =>
    questionFor({ title: `Soup ${card}`, inventory: [] }),
  ),
];
