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
      const { pageToText } = await import("../import/page-to-text");
      return pageToText(await downloadPage(url, c.req.raw.signal, download), url.href);
    });
    return c.json({ text });
  });
};
