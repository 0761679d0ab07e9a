import { randomUUID } from "node:crypto";
import { scriptedRecipe } from "@recipe-writer/writer/testing";
import type { WriteJob } from "../job";
import { type JobEvent, reduceJob } from "../reduce-job";

export const LINES = scriptedRecipe("Fried rice").split("\n");

export const ordered = (source = "server", title = "Fried rice") => ({
  type: "ordered",
  order: { id: randomUUID(), request: { title, inventory: [] }, dayKey: "2027-01-06", source },
});

export const arrivals = (lines = LINES) =>
  lines.map((text, index) => ({ type: "lineArrived", text, eventId: index + 1 }));

export const lost = { type: "connectionLost", failure: { code: "timeout", message: "Silence" } };

/** The job after each event. */
export const statesAfter = (events: JobEvent[]) => {
  let job: WriteJob | null = null;
  return events.map((event) => {
    job = reduceJob(job, event);
    return job;
  });
};

export const jobAfter = (...events: JobEvent[]) => statesAfter(events).at(-1);
