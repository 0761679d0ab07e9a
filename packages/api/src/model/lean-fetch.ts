import type { Fetch } from "@recipe-writer/writer";
import { Agent, interceptors, request } from "undici";

const dispatcher = new Agent().compose(interceptors.redirect({ maxRedirections: 5 }));

/** Node's own `fetch` puts each word of a reply through web streams, at over twice the cost. */
export const leanFetch: Fetch = async (url, init) => {
  const headers = { ...init.headers, "User-Agent": "RecipeWriter" };
  const {
    statusCode: status,
    headers: sent,
    body,
  } = await request(url, { ...init, headers, dispatcher });
  const chunks = body[Symbol.asyncIterator]();
  const reader = { read: () => chunks.next(), cancel: async () => body.destroy() };
  const get = (name: string): string | null => sent[name.toLowerCase()]?.toString() ?? null;
  return { status, headers: { get }, body: { getReader: () => reader } };
};
