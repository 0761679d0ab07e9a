import { extname } from "node:path";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { etag } from "hono/etag";

/** The export puts a hash of the content in each name under these folders. */
const HASHED = /^\/(_expo\/static|assets)\//;

/** Serves the exported browser app, with the compressed copies that the build left beside it. */
export const createWebApp = (root: string): Hono => {
  const page = serveStatic({ root, path: "index.html", precompressed: true });
  const revalidate = etag({ weak: true });
  return new Hono().get(
    "*",
    async (c, next) => {
      const isHashed = HASHED.test(c.req.path);
      await (isHashed ? next() : revalidate(c, next));
      if (c.res.status >= 400) return;
      c.header("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      c.header("Vary", "Accept-Encoding");
    },
    serveStatic({ root, precompressed: true }),
    // Every screen is the one page. A missing file is still missing.
    (c, next) => (extname(c.req.path) ? next() : page(c, next)),
  );
};
