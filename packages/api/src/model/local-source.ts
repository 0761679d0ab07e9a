import { totalmem } from "node:os";
import { Failure } from "@recipe-writer/core/protocol";
import type { ChatModel } from "@recipe-writer/writer";
import type { Llama } from "node-llama-cpp";
import type { Log } from "../log";
import type { Candidate } from "./candidates";
import { type ModelSource, type ModelStatus, WAYS_ON } from "./source";

/** A container's limit, where there is one, and otherwise the machine's memory. */
const availableGb = (): number =>
  Math.min(totalmem(), process.constrainedMemory() || Infinity) / 2 ** 30;

const reasonOf = (error: unknown): string =>
  (error instanceof Error ? error.message : String(error)).split("\n", 1).join("");

/** Runs, in this process, the first candidate that fits in memory and can be had. */
export const openLocalModel = (
  candidates: readonly Candidate[],
  cacheDir: string,
  log: Log,
): ModelSource => {
  const stop = new AbortController();
  const { signal } = stop;
  let status: ModelStatus = { state: "loading", message: "Looking for a model" };
  let llama: Llama | undefined;
  let model: ChatModel | undefined;

  const report = (name: string, doing: string, percent?: number): void => {
    const message = `${doing} the model ${name}`;
    const tenth = (done = 0): number => Math.floor(done / 10);
    // A terminal shows the downloader's own bar. A log file gets a line for each tenth.
    const advanced = !process.stdout.isTTY && tenth(percent) > tenth(status.percent);
    if (message !== status.message || advanced) log(percent ? `${message}: ${percent}%` : message);
    status = { state: "loading", name, message, percent };
  };

  const load = async ({ name, memoryGb = 0 }: Candidate): Promise<ChatModel> => {
    if (availableGb() < memoryGb) throw new Error(`it needs ${memoryGb} GB of memory`);
    // Imported here, so that the server is listening before llama.cpp's modules are read.
    const { obtainModel } = await import("./obtain-model");
    const { loadEmbeddedModel, startLlama } = await import("./embedded-model");
    llama ??= await startLlama();
    const onProgress = (doing: string, percent?: number): void => report(name, doing, percent);
    const modelPath = await obtainModel(name, { cacheDir, signal, onProgress });
    report(name, "Loading");
    return loadEmbeddedModel(llama, { name, modelPath, signal });
  };

  const settle = async (): Promise<void> => {
    for (const candidate of candidates) {
      const { name, caveat } = candidate;
      try {
        model = await load(candidate);
        status = { state: "ready", name, message: caveat };
        return log(`Writing with ${name}. ${caveat ?? ""}`.trim());
      } catch (error) {
        if (signal.aborted) return;
        log(`Can't use ${name}: ${reasonOf(error)}`);
      }
    }
    const why =
      candidates.length > 0
        ? "couldn't get a model, and its terminal says why"
        : "was started with no model";
    const message = `The recipe server ${why}. ${WAYS_ON}`;
    status = { state: "unavailable", message };
    log(message);
  };
  const settled = settle();

  return {
    status: () => status,
    get: () => {
      if (model) return model;
      const done = status.percent === undefined ? "" : ` (${status.percent}% downloaded)`;
      const waiting = `The recipe server is still getting its model ready${done}. Try again in a moment`;
      throw new Failure("no_model", {
        message: status.state === "loading" ? waiting : status.message,
      });
    },
    settled,
    concurrency: 1,
    close: async () => {
      stop.abort();
      await settled;
      await llama?.dispose();
    },
  };
};
