import { basename, resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseArgs } from "node:util";
import { startServer } from "./server";
import { readSettings, type ServerSettings } from "./settings";

const HELP = `Usage: recipe-writer [--api-only]

Serves the Recipe Writer browser app and its API. Settings are environment variables:

  PORT               8787. 0 takes any free port
  HOST               127.0.0.1. Use 0.0.0.0 to let phones on your network in
  DATA_DIR           .data. Holds the daily counts, and each recipe for 24 hours
  MODEL_NAME         Another model to run, or a .gguf file. With MODEL_URL, the model to ask for
  MODEL_URL          An OpenAI-compatible server, ending in /v1, in place of the built-in model
  MODEL_KEY          That server's key
  MODEL_CONCURRENCY  How many calls the model is given at once. The rest wait their turn
  REDIS_URL          Shares the daily counts between several backends
  ALLOWED_HOSTS      Host names to answer to, besides localhost and bare addresses
  TRUST_PROXY        false. True takes callers' addresses from X-Forwarded-For
  COOKS_PER_ADDRESS  100. How many cooks' daily limits one address may use`;

/** A model that is still loading cannot always be stopped, and is not waited for. */
const SHUTDOWN_MS = 5_000;

const HINTS: Record<string, string> = {
  "listen EADDRINUSE": "Another program has that port. Stop it, or set PORT.",
  "listen EACCES": "Set PORT to 1024 or higher.",
  "listen EADDRNOTAVAIL": "Set HOST to an address of this machine.",
  getaddrinfo: "Set HOST to an address of this machine.",
  mkdir: "Set DATA_DIR to a folder that you can write to.",
};

const explain = (error: unknown): string => {
  const { message, syscall = "", code } = error as NodeJS.ErrnoException;
  const hint = HINTS[`${syscall} ${code}`] ?? HINTS[syscall];
  return hint ? `${message}\n${hint}` : message;
};

/** npm runs us through a shell that dies of a SIGTERM without passing it on. */
const whenNpmIsStopped = (stop: () => void): void => {
  const { ppid, env, argv } = process;
  if (!env.npm_lifecycle_script?.includes(basename(String(argv[1])))) return;
  setInterval(() => process.ppid !== ppid && stop(), 250).unref();
};

/** Runs the backend in a terminal until it is told to stop. `fixed` wins over the environment. */
export const runCli = async (fixed: Partial<ServerSettings> = {}): Promise<void> => {
  try {
    const { values: flags } = parseArgs({
      options: { "api-only": { type: "boolean" }, help: { type: "boolean", short: "h" } },
    });
    if (flags.help) return console.log(HELP);

    const settings = { ...readSettings(process.env), ...fixed, log: console.log };
    const webDir = flags["api-only"] ? undefined : settings.webDir;
    const server = await startServer({ ...settings, webDir });
    const stop = async (): Promise<void> => {
      await Promise.race([server.close(), sleep(SHUTDOWN_MS)]);
      process.exit();
    };
    process.on("SIGINT", stop).on("SIGTERM", stop);
    whenNpmIsStopped(stop);
    console.log(`Data is kept in ${resolve(settings.dataDir)}`);
    console.log(`Recipe Writer${webDir ? "" : "'s API"} is at ${server.url}`);
  } catch (error) {
    console.error(`Recipe Writer couldn't start: ${explain(error)}`);
    process.exit(1);
  }
};
