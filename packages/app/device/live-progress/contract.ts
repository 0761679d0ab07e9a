export type Progress = {
  /** Words to show, such as "Writing the steps". */
  stage: string;
  /** From 0 to 100. */
  percent: number;
};

export type ProgressDisplay = {
  update(progress: Progress): void;
  /** Safe to call twice. Later updates are ignored. */
  end(): void;
};

/** Progress on the lock screen. It is a courtesy, so no call here ever throws. */
export type LiveProgress = {
  start(title: string): ProgressDisplay;
  /** Clears what a killed app left behind. Displays started since the launch stay. */
  endLeftovers(): void;
};
