import { useCallback, useEffect, useRef } from "react";

type CallSignal = { next(): AbortSignal; abort(): void };

/** Signals for one call at a time. Leaving aborts it, which stops the model and costs nothing. */
export const useCallSignal = (): CallSignal => {
  const current = useRef<AbortController>(undefined);
  const abort = useCallback(() => current.current?.abort(), []);
  useEffect(() => abort, [abort]);

  const next = (): AbortSignal => {
    abort();
    current.current = new AbortController();
    return current.current.signal;
  };
  return { next, abort };
};
