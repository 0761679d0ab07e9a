import type { Fault } from "@recipe-writer/core/checks";
import type { Breach } from "@recipe-writer/core/diets";
import { FAILURE_MESSAGES, Failure } from "@recipe-writer/core/protocol";
import type { Sheet } from "./sheet";

/** A reason to ask the model again. */
export type Setback = {
  /** The same for the same trouble. */
  key: string;
  /** What the write ends in if this is not put right. Without one, the recipe can stand. */
  failure?: Failure;
  /** The lines to go on from. */
  kept: Sheet;
  advice?: string;
  banned?: string;
  /** A food that the next line has to list. */
  nextFood?: string;
  /** The section that `kept` ends in is not finished. */
  needsLine?: boolean;
  /** Code has put it right, and the model need only go on. */
  isMend?: boolean;
};

/** Once the checks have found fault with the steps, the model is free to depart from the base's. */
export const keepsToMethod = (setbacks: readonly Setback[]): boolean =>
  setbacks.every(({ kept, needsLine }) => !needsLine || kept.tools.length === 0);

const MOST_RETRIES = 5;

export const unsound = (why: string): Failure =>
  new Failure("unsound_recipe", { message: `${FAILURE_MESSAGES.unsound_recipe}. ${why}` });

export const ruledOut = ({ rule, food }: Breach): Failure =>
  new Failure("ruled_out", {
    message: `That recipe can't be written without ${food.toLowerCase()}, which you ruled out (${rule.label.toLowerCase()})`,
  });

export const setbackOf = (
  { kind, subject = "", message, blocking }: Fault,
  kept: Sheet,
): Setback => ({
  key: `${kind} ${subject}`,
  failure: blocking ? unsound(message) : undefined,
  kept,
  advice: message,
});

/**
 * Says whether a setback is worth another ask: twice if it would end the write, otherwise once.
 * Throws its failure when it is not, so that a known fault never gets through.
 */
export const createPatience = (): ((setback: Setback) => boolean) => {
  const keys: string[] = [];
  const mended = new Set<string>();
  return ({ key, failure, isMend }) => {
    if (isMend) return !mended.has(key) && mended.add(key).size > 0;
    const tries = keys.filter((tried) => tried === key).length;
    if (keys.length < MOST_RETRIES && tries < (failure ? 2 : 1)) return keys.push(key) > 0;
    if (failure) throw failure;
    return false;
  };
};
