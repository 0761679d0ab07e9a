import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { type ServerSettings, startServer } from "@recipe-writer/api";

const webDir = fileURLToPath(new URL("../../apps/expo/dist", import.meta.url));

export type Backend = {
  url: string;
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
};

/** The real backend and the built browser app, on a free port with an empty database. */
export const startBackend = async (settings: Partial<ServerSettings>): Promise<Backend> => {
  const dataDir = await mkdtemp(join(tmpdir(), "recipe-writer-"));
  const start = (port: number) => startServer({ dataDir, webDir, port, ...settings });
  let server = await start(0);
  return {
    url: server.url,
    stop: () => server.close(),
    start: async () => {
      server = await start(Number(new URL(server.url).port));
    },
    close: async () => {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
};
