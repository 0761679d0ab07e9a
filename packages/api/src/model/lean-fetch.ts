import type { Fetch } from "@recipe-writer/writer";
import { Agent, interceptors, request } from "undici";

const dispatcher = new Agent().compose(interceptors.redirect({ maxRedirections: 5 }));

/** Node's own `fetch` puts each word of a reply through two web streams, at twice the cost. */
export const leanFetch: Fetch = async (url, init) => {
  const { statusCode: status, body } = await request(url, { ...init, dispatcher });
  const chunks = body[Symbol.asyncIterator]();
  const reader = { read: () => chunks.next(), cancel: async () => body.destroy() };
  return { status, text: () => body.text(), body: { getReader: () => reader } };
};
