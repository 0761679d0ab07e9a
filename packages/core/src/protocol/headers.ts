export const HEADERS = {
  /** A random UUID, made once per install. */
  installId: "X-Install-Id",
  /** The cook's local date, YYYY-MM-DD. */
  dayKey: "X-Day-Key",
  /** Minutes east of UTC. */
  utcOffset: "X-UTC-Offset",
  /** A UUID made on the device. It names a streamed write, to resume or cancel it. */
  jobId: "X-Job-Id",
  lastEventId: "Last-Event-ID",
  /** On the reply to a cancel: "true" if the job still counts as one of the day's writes. */
  useCounted: "X-Use-Counted",
} as const;
