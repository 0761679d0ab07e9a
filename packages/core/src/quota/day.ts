const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** The date, as YYYY-MM-DD, on a wall clock that is `utcOffsetMinutes` east of UTC. */
export const dayKeyAt = (date: Date, utcOffsetMinutes: number): string =>
  new Date(date.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);

/** The midnight that ends `dayKey` on that wall clock. */
export const endOfDay = (dayKey: string, utcOffsetMinutes: number): Date =>
  new Date(Date.parse(dayKey) + DAY_MS - utcOffsetMinutes * MINUTE_MS);

/** The next local midnight, when the daily limits lift. */
export const nextReset = (date: Date, utcOffsetMinutes: number): Date =>
  endOfDay(dayKeyAt(date, utcOffsetMinutes), utcOffsetMinutes);
