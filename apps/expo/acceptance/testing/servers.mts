// A process of its own, since the phone presets cannot load the backend's native libraries.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getRequestListener } from "@hono/node-server";
import { startServer } from "@recipe-writer/api";
import { startScriptedModel } from "@recipe-writer/writer/testing";
import { startSite, TART_PAGE } from "../../../../packages/api/src/import/testing/site";
import { createImportRoute } from "../../../../packages/api/src/routes/import";

const dataDir = mkdtempSync(join(tmpdir(), "recipe-writer-"));
const model = await startScriptedModel({ lineDelayMs: 30 });
const backend = await startServer({ dataDir, port: 0, modelUrl: model.url });
const site = await startSite((_request, response) => response.end(TART_PAGE));
// The backend rightly refuses a site on loopback, so its route runs again with that one allowed.
const route = createImportRoute({ allowsAddress: (address) => address === "127.0.0.1" });
const importer = await startSite(getRequestListener(route.fetch));

process.send?.({ backend: backend.url, model: model.url, importer: importer.url, site: site.url });
process.on("message", (order) => {
  if (order === "hold") model.queue("write", { holdAfterLines: 4 });
  else model.release();
  process.send?.("done");
});
process.once("disconnect", () => {
  rmSync(dataDir, { recursive: true });
  process.exit();
});
