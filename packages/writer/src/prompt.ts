import type { ChatMessage } from "./chat/model";

/** The line that opens each kind of question. */
export const OPENINGS = {
  suggest: "Suggest five dishes.",
  write: "Write the recipe.",
  repair: "Correct the recipe.",
  change: "Change the recipe.",
  reword: "Update the amounts in these steps.",
} as const;

export type PromptKind = keyof typeof OPENINGS;

export const NOT_FOOD = "NOT FOOD";

const SYSTEM = `You write dependable recipes for home cooks, in plain lines. If what is asked for is not food or drink, reply only: ${NOT_FOOD}`;

export const converse = (question: string): ChatMessage[] => [
  { role: "system", content: SYSTEM },
  { role: "user", content: question },
];
