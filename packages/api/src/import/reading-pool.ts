import { Failure } from "@recipe-writer/core/protocol";
import { Piscina } from "piscina";
import type { Page } from "./download";
import { IMPORT_LIMITS } from "./limits";

// A page can be built to keep a parser busy for seconds, and no cook's stream may wait for that.
const pool = new Piscina<Page, string | undefined>({
  filename: new URL("reading-thread.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: IMPORT_LIMITS.threads,
  idleTimeout: 60_000,
});
// A thread that dies between pages is replaced when the next one comes.
pool.on("error", () => {});

/** The recipe on a page as plain lines, read on another thread. */
export const readInThread = async (page: Page, signal: AbortSignal): Promise<string> => {
  const text = await pool.run(page, { signal }).catch((error) => {
    throw signal.aborted ? new Failure("cancelled") : error;
  });
  if (text === undefined) throw new Failure("unreadable_page");
  return text;
};
