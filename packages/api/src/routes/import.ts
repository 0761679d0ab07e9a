import { type Context, Hono } from "hono";
import { readPageUrl } from "../import/address";
import type { DownloadOptions } from "../import/download";
import { createThrottle } from "../import/throttle";

type ImportOptions = DownloadOptions & {
  /** Whom a request is counted against. By default, all callers share one allowance. */
  addressOf?: (c: Context) => string;
  now?: () => Date;
};

export const createImportRoute = ({
  addressOf = () => "",
  now = () => new Date(),
  ...download
}: ImportOptions = {}): Hono => {
  const throttle = createThrottle(now);
  return new Hono().get("/import", async (c) => {
    const url = readPageUrl(c.req.query("url") ?? "");
    const text = await throttle(addressOf(c), async () => {
      // Loaded on first use, so that the backend starts small.
      const { downloadPage } = await import("../import/download");
      const { readInThread } = await import("../import/reading-pool");
      const { signal } = c.req.raw;
      return readInThread(await downloadPage(url, signal, download), signal);
    });
    return c.json({ text });
  });
};
