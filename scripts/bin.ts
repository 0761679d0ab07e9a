#!/usr/bin/env node
// The package's command. It is bundled into dist/, beside the browser app.
import { fileURLToPath } from "node:url";
import { runCli } from "@recipe-writer/api";

await runCli({ webDir: fileURLToPath(new URL("web", import.meta.url)) });
