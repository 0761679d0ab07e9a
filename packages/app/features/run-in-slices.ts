const SLICE_MS = 6;

/** Runs jobs in order, and lets taps and frames in between them. Returns a way to drop the rest. */
export const runInSlices = (jobs: (() => unknown)[], afterMs = 0): (() => void) => {
  const waiting = [...jobs].reverse();
  const work = (): void => {
    const until = performance.now() + SLICE_MS;
    do waiting.pop()?.();
    while (waiting.length > 0 && performance.now() < until);
    if (waiting.length > 0) timer = setTimeout(work);
  };
  let timer = setTimeout(work, afterMs);
  return () => clearTimeout(timer);
};
