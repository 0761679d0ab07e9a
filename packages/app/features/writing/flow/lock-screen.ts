import type { LiveProgress, ProgressDisplay } from "../../../device/live-progress/contract";
import { describeJob } from "./describe-job";
import { isStuck, type WriteJob } from "./job";

/** Mirrors each state of the job on the lock screen, and clears it on every way out. */
export const createLockScreenMirror = (live: LiveProgress): ((job: WriteJob | null) => void) => {
  let shown: { id: string; display: ProgressDisplay } | undefined;
  const end = (): void => {
    shown?.display.end();
    shown = undefined;
  };

  return (job) => {
    if (job?.id !== shown?.id) end();
    if (!job || isStuck(job)) return end();
    shown ??= { id: job.id, display: live.start(job.request.title) };
    shown.display.update({ stage: describeJob(job), percent: job.progress.percent });
    if (job.status.kind === "saved") end();
  };
};
