const OPENING_TAG = /^\s*<(?:think|thinking|thought)>/i;
const CLOSING_TAG = /<\/(?:think|thinking|thought)>/i;
/** How a reasoning model talks to itself: "Okay, the user wants…", "We need to…". */
const MUSING =
  /^\W*(?:(?:okay|alright|hmm+|so|well|first|right|wait),|let(?:'s| me)\b)|\b(?:I|we|user|thinking)\b/i;
const LIST_ITEM = /^\s*(?:[-•*]|\d+[.)]) /;

export type ThoughtFilter = {
  /** What is spoken of this line. */
  take(line: string): string[];
  /** What was held back as a possible thought, now that the reply has ended without closing one. */
  rest(): string[];
  isThinking(): boolean;
};

/**
 * Some servers leave a reasoning model's thoughts in the reply, and where the chat template wrote
 * the opening tag, only the closing one shows. So a reply that opens by musing is held until that
 * tag or its end. Thoughts that passed for speech are taken back, through `onFalseStart`.
 */
export const createThoughtFilter = (onFalseStart?: () => void): ThoughtFilter => {
  let state: "unheard" | "tagged" | "musing" | "speaking" = "unheard";
  let held: string[] = [];

  const take = (line: string): string[] => {
    if (line.trim() === "") return [];
    if (OPENING_TAG.test(line)) state = "tagged";
    const [, ...afterTags] = line.split(CLOSING_TAG);
    if (afterTags.length > 0) {
      if (state === "speaking") onFalseStart?.();
      [state, held] = ["speaking", []];
      return afterTags.slice(-1);
    }
    if (state === "unheard") {
      state = MUSING.test(line) && !LIST_ITEM.test(line) ? "musing" : "speaking";
    }
    if (state === "musing") held.push(line);
    return state === "speaking" ? [line] : [];
  };

  return { take, rest: () => held, isThinking: () => state !== "speaking" };
};
