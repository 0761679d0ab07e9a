import type { WriteRequest } from "@recipe-writer/core/protocol";
import { randomUUID } from "expo-crypto";
import { type Atom, atom } from "jotai";
import type { AiSource } from "../../ai/contract";
import { today } from "../../ai/today";
import { aiClients } from "../../ai/use-ai-client";
import { appStore } from "../../atoms/store";
import { storedAtom } from "../../atoms/stored-atom";
import { liveProgress } from "../../device/live-progress";
import { onDeviceAi } from "../../device/on-device-ai";
import { addRecipe } from "../../library";
import { createDeviceSorter } from "./flow/device-sorter";
import { type WriteJob, writeJobSchema } from "./flow/job";
import { createLockScreenMirror } from "./flow/lock-screen";
import { createRunner } from "./flow/runner";

const storedJobAtom = storedAtom({
  key: "unfinished recipe",
  version: 1,
  schema: writeJobSchema.nullable(),
  initial: null,
});

// Apart from the stored one, because a job must go on when nothing can be stored.
const liveJobAtom = atom(appStore.get(storedJobAtom));

export const currentJobAtom: Atom<WriteJob | null> = liveJobAtom;

const remember = (job: WriteJob | null): void => {
  const ownId = appStore.get(liveJobAtom)?.id;
  try {
    // Another browser tab's job is not this one's to clear.
    appStore.set(storedJobAtom, (stored) => job ?? (stored?.id === ownId ? null : stored));
  } catch {
    // A relaunch would then resume from an earlier state, which leads to the same file.
  }
};

const sorter = createDeviceSorter((text, signal) => onDeviceAi.sort(text, signal), randomUUID);
const mirrorOnLockScreen = createLockScreenMirror(liveProgress);

export const dispatch = createRunner(appStore.get(storedJobAtom), {
  clientFor: (source) => aiClients[source],
  sort: sorter.finish,
  save: (body, { id, source }) =>
    addRecipe(body, { id, source: source === "canned" ? "sample" : "ai" }),
  onChange: (job) => {
    remember(job);
    appStore.set(liveJobAtom, job);
    mirrorOnLockScreen(job);
    sorter.follow(job);
  },
});

/** Does nothing while another recipe is being written, so a double tap starts one job. */
export const startWriting = (request: WriteRequest, source: AiSource): void =>
  dispatch({ type: "ordered", order: { id: randomUUID(), request, dayKey: today(), source } });
