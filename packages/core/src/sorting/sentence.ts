/** How far a sentence is read on either side. This keeps a step's cost linear. */
const CONTEXT_CHARS = 160;
const SENTENCE_BREAK = /[.!?;] |\n/;

/** What stands before `start` and after `end`, in the same sentence. */
export const sentenceAround = (text: string, start: number, end: number): [string, string] => [
  text
    .slice(Math.max(0, start - CONTEXT_CHARS), start)
    .split(SENTENCE_BREAK)
    .at(-1) ?? "",
  text.slice(end, end + CONTEXT_CHARS).split(SENTENCE_BREAK)[0] ?? "",
];
