import type { CounterStore } from "../counted-client";
import { type QuotaCounters, quotaOn } from "../quota-counters";

export const NEVER = new AbortController().signal;

export const collect = async <T>(source: AsyncIterable<T>) => {
  const all: T[] = [];
  for await (const each of source) all.push(each);
  return all;
};

/** Counters in memory, under a date that a test can move. */
export const createCounterStore = (counters: QuotaCounters = { quotas: [] }) => {
  const store = {
    dayKey: "2027-01-06",
    today: (at?: Date) => at?.toISOString().slice(0, 10) ?? store.dayKey,
    read: () => counters,
    write: (next: QuotaCounters) => {
      counters = next;
    },
    used: (feature) => quotaOn(counters, feature, store.dayKey).usedToday,
  };
  return store satisfies CounterStore;
};
