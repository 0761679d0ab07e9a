import { isIP } from "node:net";
import { hostname } from "node:os";
import { Failure, HEADERS } from "@recipe-writer/core/protocol";
import type { Context, MiddlewareHandler } from "hono";

const forbid = (c: Context, message: string): Response =>
  c.json({ error: new Failure("bad_request", { message }).toJSON() }, 403);

/** Stops DNS rebinding, where a site points its own name here so as to pass for our origin. */
export const onlyKnownHosts = (allowedHosts: string[]): MiddlewareHandler => {
  const machine = hostname().toLowerCase();
  const known = new Set(["localhost", machine, `${machine}.local`, ...allowedHosts]);
  return async (c, next) => {
    const name = new URL(c.req.url).hostname;
    if (known.has(name) || isIP(name.replace(/^\[|\]$/g, ""))) return next();
    return forbid(c, `The recipe server doesn't answer as ${name}. Add it to ALLOWED_HOSTS`);
  };
};

const isFromAnotherSite = (c: Context): boolean => {
  const site = c.req.header("Sec-Fetch-Site");
  if (site) return site !== "same-origin" && site !== "none";

  // Browsers leave that header out over plain HTTP to another machine.
  const page = c.req.header("Origin") ?? c.req.header("Referer");
  if (page) return !URL.canParse(page) || new URL(page).host !== new URL(c.req.url).host;

  // A page can hide where a GET came from, but cannot add a header to it.
  const isBrowser = c.req.header("User-Agent")?.startsWith("Mozilla/") ?? false;
  return isBrowser && c.req.method === "GET" && !c.req.header(HEADERS.installId);
};

/** With no CORS headers, other sites cannot read a reply. This stops them causing the work. */
export const onlyOwnPages: MiddlewareHandler = async (c, next) =>
  isFromAnotherSite(c) ? forbid(c, "Other web sites can't use this recipe server") : next();
