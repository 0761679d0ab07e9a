import { endOfDay } from "@recipe-writer/core/quota";
import { type Quota, quotaFeatureSchema } from "@recipe-writer/core/schemas";
import { atom, useAtomValue } from "jotai";
import { appStore } from "../atoms/store";
import { storedAtom } from "../atoms/stored-atom";
import type { CounterStore } from "./counted-client";
import { type QuotaCounters, quotaCountersSchema, quotaOn } from "./quota-counters";
import { today, useToday, utcOffsetMinutes } from "./today";

const countersAtom = storedAtom<QuotaCounters>({
  key: "quotas",
  version: 1,
  schema: quotaCountersSchema,
  initial: { quotas: [] },
});

export const hasUndeliveredCancelsAtom = atom((get) => Boolean(get(countersAtom).cancels?.length));

export const counterStore: CounterStore = {
  today,
  read: () => appStore.get(countersAtom),
  write: (counters) => {
    try {
      appStore.set(countersAtom, counters);
    } catch {
      // A full disk must not cost the cook a reply. The backend still counts.
    }
  },
};

/** Today's use of the app's server, for suggest, write, change and icon in that order. */
export const useQuotas = (): { quotas: Quota[]; resetsAt: Date } => {
  const counters = useAtomValue(countersAtom);
  const dayKey = useToday();
  return {
    quotas: quotaFeatureSchema.options.map((feature) => quotaOn(counters, feature, dayKey)),
    resetsAt: endOfDay(dayKey, utcOffsetMinutes()),
  };
};
