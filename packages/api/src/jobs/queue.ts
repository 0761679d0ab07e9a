import { Failure } from "@recipe-writer/core/protocol";

/** How many calls may wait for the model: in all, and from one caller. */
export const QUEUE_DEPTH = { total: 40, perCaller: 10 };

export type Place = {
  /** Resolves when it is this call's turn, or when it has left. */
  readonly turn: Promise<void>;
  /** Frees the place, whether waiting or running. Safe to call twice. */
  leave(): void;
};

export type Queue = {
  /** Throws `busy` when the queue is full. `onPosition` is called only if the call must wait. */
  join(caller: string, onPosition: (position: number) => void): Place;
  size(): { running: number; waiting: number };
};

type Entry = {
  caller: string;
  round: number;
  position?: number;
  onPosition(position: number): void;
  wake(): void;
};

/**
 * Callers take turns: each has one call in a round, so a cook's first call goes ahead of another's
 * second. Rounds only move forward, so newcomers cannot hold anyone back for ever.
 */
export const createQueue = (slots: () => number): Queue => {
  const running = new Set<Entry>();
  let waiting: Entry[] = [];
  let currentRound = 0;

  const advance = (): void => {
    for (const entry of waiting.splice(0, Math.max(0, slots() - running.size))) {
      currentRound = entry.round;
      running.add(entry);
      entry.wake();
    }
    for (const [index, entry] of waiting.entries()) {
      if (entry.position === index + 1) continue;
      entry.position = index + 1;
      entry.onPosition(entry.position);
    }
  };

  const join: Queue["join"] = (caller, onPosition) => {
    const own = waiting.filter((entry) => entry.caller === caller);
    if (waiting.length >= QUEUE_DEPTH.total || own.length >= QUEUE_DEPTH.perCaller) {
      throw new Failure("busy");
    }
    const round = (own.at(-1)?.round ?? currentRound) + 1;
    const entry: Entry = { caller, round, onPosition, wake: () => {} };
    const turn = new Promise<void>((resolve) => {
      entry.wake = resolve;
    });
    waiting = [...waiting, entry].sort((a, b) => a.round - b.round);
    advance();

    const leave = (): void => {
      running.delete(entry);
      waiting = waiting.filter((other) => other !== entry);
      entry.wake();
      advance();
    };
    return { turn, leave };
  };

  return { join, size: () => ({ running: running.size, waiting: waiting.length }) };
};
