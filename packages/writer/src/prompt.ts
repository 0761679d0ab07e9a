import type { Rule } from "@recipe-writer/core/diets";
import { oneLine } from "@recipe-writer/core/recipe";
import type { ChatMessage, ChatRequest } from "./chat/model";

/** The line that opens each kind of question. */
export const OPENINGS = {
  suggest: "Suggest five dishes.",
  write: "Write the recipe.",
  repair: "Correct the recipe.",
  change: "Change the recipe.",
  reword: "Update the amounts in these steps.",
} as const;

export type PromptKind = keyof typeof OPENINGS;

export type Prompt = Omit<ChatRequest, "signal">;

export const NUMBERED_STEP = /^(?:step )?(\d{1,3})[.):] +(\S.*)$/i;

export type Fields = Record<string, string | undefined>;

/** A question: its opening, any lines of ours, then a line for each field that has a value. */
export const question = (kind: PromptKind, fields: Fields, shown: string[] = []): string =>
  [
    OPENINGS[kind],
    ...shown,
    // A line break in a cook's text must not start a field of its own.
    ...Object.entries(fields).flatMap(([label, text]) =>
      text ? `${label}: ${oneLine(text)}` : [],
    ),
  ].join("\n");

/** The standing instructions, then the user and the model in turn. */
export const conversation = (system: string, ...turns: string[]): ChatMessage[] => [
  { role: "system", content: system },
  ...turns.map(
    (content, turn): ChatMessage => ({ role: turn % 2 ? "assistant" : "user", content }),
  ),
];

export const dietOf = (rules: readonly Rule[]): string =>
  rules.map(({ label }) => label.toLowerCase()).join(", ");
