import { cpus } from "node:os";

const SAMPLE_MS = 500;
/** The share of a core that other programs may use before it stops counting as spare. */
const TOLERATED = 0.2;

/** Milliseconds of CPU time, over all cores, that went unused or to this process. */
const spareMs = (): number => {
  const { user, system } = process.cpuUsage();
  return cpus().reduce((idle, { times }) => idle + times.idle, (user + system) / 1000);
};

/**
 * Keeps reporting how many cores other programs leave free, until the signal aborts. llama.cpp's
 * threads spin while they wait for each other, so one thread too many slows it tenfold.
 */
export const watchSpareCores = (report: (cores: number) => void, signal: AbortSignal): void => {
  let last = { at: performance.now(), spare: spareMs() };
  const timer = setInterval(() => {
    const now = { at: performance.now(), spare: spareMs() };
    report(Math.max(1, Math.floor((now.spare - last.spare) / (now.at - last.at) + TOLERATED)));
    last = now;
  }, SAMPLE_MS).unref();
  signal.addEventListener("abort", () => clearInterval(timer));
};
