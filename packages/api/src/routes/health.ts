import { Failure } from "@recipe-writer/core/protocol";
import type { Handler } from "hono";
import type { Services } from "../services";

export const healthRoute =
  ({ model, quotas, queue }: Services): Handler =>
  (c) => {
    const status = model.status();
    const failure =
      status.state === "ready"
        ? quotas.outage()
        : new Failure("no_model", { message: status.message });
    const report = { ok: !failure, model: status, queue: queue.size(), error: failure?.toJSON() };
    return c.json(report, failure ? 503 : 200);
  };
