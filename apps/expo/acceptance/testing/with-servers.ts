import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { afterAll, beforeAll } from "@jest/globals";

declare let nodeFetch: typeof fetch;

/** The real backend on the scripted model, and a recipe site, for one file of tests. */
export const withServers = () => {
  const urls = { backend: "", model: "", importer: "", site: "" };
  let servers: ChildProcess;

  beforeAll(async () => {
    servers = fork(join(__dirname, "servers.mts"), { execArgv: ["--import", "tsx"] });
    Object.assign(urls, (await once(servers, "message"))[0]);
    process.env.EXPO_PUBLIC_API_URL = urls.backend;

    const direct = nodeFetch;
    nodeFetch = (input, init) => {
      const url = input instanceof Request ? input.url : String(input);
      const isImport = url.startsWith(`${urls.backend}/import?`);
      return direct(isImport ? url.replace(urls.backend, urls.importer) : input, init);
    };
  });
  afterAll(() => servers.disconnect());

  const order = async (what: "hold" | "release") => {
    servers.send(what);
    await once(servers, "message");
  };
  return Object.assign(urls, {
    /** The model stops after the olive oil of its next recipe, until `release`. */
    holdNextWrite: () => order("hold"),
    release: () => order("release"),
  });
};
