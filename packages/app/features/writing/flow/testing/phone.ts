import { randomUUID } from "node:crypto";
import { EventEmitter, on } from "node:events";
import { readFileSync } from "node:fs";
import { readRecipeFile } from "@recipe-writer/core/files";
import type { AiClient } from "../../../../ai/contract";
import { countUses } from "../../../../ai/counted-client";
import { createCounterStore } from "../../../../ai/testing/helpers";
import { createDisk } from "../../../../library/testing/disk-library";
import { createDeviceSorter } from "../device-sorter";
import { type WriteJob, writeJobSchema } from "../job";
import { createRunner } from "../runner";

const NEVER_SETTLES = new Promise<never>(() => {});

/**
 * The write flow over the real library, counters and sorter, with a real folder. Only the files,
 * the counters and the stored job outlive a kill.
 */
export const createPhone = (client: AiClient, storedJob: unknown = null) => {
  const disk = createDisk();
  const counters = createCounterStore();
  const changes = new EventEmitter();
  const history: (WriteJob | null)[] = [];
  let stored = JSON.stringify(storedJob);

  /** `dies` is asked before each state is stored. From then on this launch has no effect. */
  const launch = (dies: (job: WriteJob | null) => boolean = () => false) => {
    const library = disk.launch();
    let dead = false;
    const dispatch = createRunner(writeJobSchema.nullable().parse(JSON.parse(stored)), {
      clientFor: () => (dead ? { write: () => [] } : countUses(client, counters)),
      sort: createDeviceSorter(async () => undefined, randomUUID).finish,
      save: (body, { id }) =>
        dead ? NEVER_SETTLES : library.addRecipe(body, { id, source: "ai" }),
      onChange: (job) => {
        if (dead) return;
        dead = dies(job);
        if (dead) {
          queueMicrotask(() => dispatch({ type: "failed", failure: {} }));
        } else {
          stored = JSON.stringify(job);
          history.push(job);
        }
        changes.emit("change", dead ? "killed" : job?.status.kind);
      },
    });
    dispatch({ type: "relaunched" });
    return dispatch;
  };

  return {
    disk,
    launch,
    history,
    charges: () => counters.used("write"),
    /** Settles at the next change to this status, or at "killed". */
    reaches: async (wanted: string) => {
      for await (const [status] of on(changes, "change")) if (status === wanted) return;
    },
    recipes: async () =>
      (await disk.names("device")).map((name) =>
        readRecipeFile(readFileSync(disk.path("device", name), "utf8")),
      ),
  };
};
