import { z } from "zod";

/** Gemini Nano's ceiling. It holds the line numbers and names of about 25 ingredients. */
export const MAX_REPLY_TOKENS = 256;

const lineNumbers = z.array(z.int().min(1).max(999));

export const replySchema = z.object({
  ingredients: lineNumbers.meta({ description: "Numbers of the lines that list an ingredient" }),
  foods: z.array(z.string()).meta({ description: "The food in each of those lines, in order" }),
  tools: lineNumbers.meta({ description: "Numbers of the lines that list a tool" }),
  steps: lineNumbers.meta({ description: "Numbers of the lines that tell the cook what to do" }),
});

export type Reply = z.infer<typeof replySchema>;

/**
 * The model answers with line numbers rather than retyping the recipe. That takes a fraction of the
 * time, and leaves it no way to change an amount.
 */
export const sortingPrompt = (lines: string[]): string =>
  [
    "Sort the numbered lines of a recipe into ingredients, tools and steps.",
    "Leave out titles and headings. For each ingredient, copy the words that name what to buy,",
    "without the amount or how it is cut. Reply with JSON only.",
    "",
    "Example lines:",
    "1 | Ingredients:",
    "2 | 2 red onions thinly sliced",
    "3 | Large pan",
    "4 | Fry the onions.",
    'Example reply: {"ingredients":[2],"foods":["red onions"],"tools":[3],"steps":[4]}',
    "",
    "Lines:",
    ...lines.map((line, at) => `${at + 1} | ${line}`),
  ].join("\n");

/** A model with no schema to hold it often wraps its JSON in a code fence. */
export const readReply = (text: string): Reply =>
  replySchema.parse(JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1)));
