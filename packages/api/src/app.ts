import { Failure } from "@recipe-writer/core/protocol";
import { Hono, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { every } from "hono/combine";
import { secureHeaders } from "hono/secure-headers";
import { replyToError } from "./http/errors";
import { onlyKnownHosts, onlyOwnPages } from "./http/guards";
import { MAX_BODY_BYTES } from "./http/input";
import { createWebApp } from "./http/web-app";
import { admitInTurn } from "./jobs/turnstile";
import { changeRoute } from "./routes/change";
import { healthRoute } from "./routes/health";
import { iconRoute } from "./routes/icon";
import { createImportRoute } from "./routes/import";
import { suggestRoute } from "./routes/suggest";
import { cancelRoute, writeRoute } from "./routes/write";
import type { Services } from "./services";
import type { FullSettings } from "./settings";

const noStore: MiddlewareHandler = (c, next) => {
  c.header("Cache-Control", "no-store");
  return next();
};

const guarded = every(
  noStore,
  onlyOwnPages,
  admitInTurn,
  bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: (c) => {
      // The rest of the body is never read, so this connection cannot carry another request.
      c.header("Connection", "close");
      throw new Failure("too_large");
    },
  }),
);

export const createApp = (services: Services, settings: FullSettings): Hono => {
  const app = new Hono()
    // `onlyOwnPages` relies on our own pages sending a Referer. HSTS is for whoever adds TLS.
    .use(secureHeaders({ referrerPolicy: "same-origin", strictTransportSecurity: false }))
    .use(onlyKnownHosts(settings.allowedHosts))
    .get("/health", noStore, healthRoute(services))
    .post("/suggest", guarded, suggestRoute(services))
    .post("/write", guarded, writeRoute(services))
    .delete("/write/:jobId", guarded, cancelRoute(services))
    .post("/change", guarded, changeRoute(services))
    .post("/icon", guarded, iconRoute(services))
    .use("/import", guarded)
    .route("/", createImportRoute({ addressOf: services.callers.addressOf, now: services.now }));
  if (settings.webDir) app.route("/", createWebApp(settings.webDir));

  const onError = replyToError(settings.now, settings.log);
  return app.onError(onError).notFound((c) => onError(new Failure("not_found"), c));
};
