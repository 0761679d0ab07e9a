import { Failure, toFailure } from "@recipe-writer/core/protocol";
import axios from "axios";
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from "request-filtering-agent";
import { isPublicAddress, readPageUrl } from "./address";
import { IMPORT_LIMITS } from "./limits";

export type DownloadOptions = {
  /** Asked about every IP address before a connection to it, after DNS and after each redirect. */
  allowsAddress?: (address: string) => boolean;
  timeoutMs?: number;
};

export type Page = { url: string; bytes: Uint8Array; charset?: string };

const READABLE_TYPE = /^(?:text\/(?:html|plain)|application\/xhtml\+xml|$)/i;

/** Downloads a public web page. Every failure reads alike, so replies map no private network. */
export const downloadPage = async (
  url: URL,
  signal: AbortSignal,
  { allowsAddress = isPublicAddress, timeoutMs = IMPORT_LIMITS.downloadMs }: DownloadOptions = {},
): Promise<Page> => {
  // The agents' own range checks are off so that `allowsAddress` alone decides.
  const guard = {
    allowPrivateIPAddress: true,
    filter: (_: string, { raw }: { raw: string }) => allowsAddress(raw),
  };
  // Node 20 can collect an `AbortSignal.timeout` that only `AbortSignal.any` holds, unfired.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const { data, headers } = await axios.get<Buffer>(url.href, {
      // Only this adapter connects through the agents, and a proxy would connect in their place.
      adapter: "http",
      proxy: false,
      httpAgent: new RequestFilteringHttpAgent(guard),
      httpsAgent: new RequestFilteringHttpsAgent(guard),
      maxRedirects: IMPORT_LIMITS.redirects,
      beforeRedirect: ({ href }) => void readPageUrl(href),
      maxContentLength: IMPORT_LIMITS.pageBytes,
      responseType: "arraybuffer",
      signal: AbortSignal.any([signal, deadline.signal]),
      headers: {
        Accept: "text/html,application/xhtml+xml,text/plain;q=0.8",
        "User-Agent": "Mozilla/5.0 (compatible; RecipeWriter)",
      },
    });
    const type = String(headers["content-type"] ?? "");
    if (!READABLE_TYPE.test(type)) throw new Failure("unreadable_page");
    return { url: url.href, bytes: data, charset: /charset="?([\w-]+)/i.exec(type)?.[1] };
  } catch (error) {
    throw toFailure(error, "unreadable_page");
  } finally {
    clearTimeout(timer);
  }
};
