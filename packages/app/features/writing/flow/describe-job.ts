import { match, P } from "ts-pattern";
import { isStuck, type WriteJob } from "./job";
import { STAGE_WORDS } from "./progress";

const describeWait = (position: number): string =>
  `The server is busy. You're ${position === 1 ? "next" : `number ${position} in line`}`;

/** A few words on where the job stands, for the screen, the lock screen and screen readers. */
export const describeJob = (job: WriteJob): string =>
  match(job.status)
    .with({ kind: "failed" }, () => "Couldn't be written")
    .with({ kind: "unsaved" }, () => "Written, but not saved")
    .with({ kind: "interrupted" }, { recoveringFrom: P.nonNullable }, () =>
      isStuck(job) ? "Paused" : "Reconnecting",
    )
    .otherwise(() =>
      job.queuePosition ? describeWait(job.queuePosition) : STAGE_WORDS[job.progress.stage],
    );
