import { Failure, type FailureInfo, toFailure } from "@recipe-writer/core/protocol";
import { DAILY_LIMITS, type QuotaFeature } from "@recipe-writer/core/schemas";
import type { AiClient, WriteOrder, WriteUpdate } from "./contract";
import { addUses, isSpent, type QuotaCounters, quotaOn } from "./quota-counters";

export type CounterStore = {
  today(): string;
  read(): QuotaCounters;
  write(counters: QuotaCounters): void;
};

/**
 * Keeps the app's counters in step with the backend's, so that screens know the limit without
 * asking. The backend has the last word: its refusal fills the counter.
 */
export const countUses = (client: AiClient, store: CounterStore): AiClient => {
  const add = (feature: QuotaFeature, dayKey: string, uses: number): void => {
    // A call that began before midnight was paid for by a day that no longer counts.
    if (dayKey === store.today()) store.write(addUses(store.read(), feature, dayKey, uses));
  };

  const noteRefusal = (feature: QuotaFeature, dayKey: string, failure: FailureInfo): void => {
    if (failure.code === "daily_limit") add(feature, dayKey, DAILY_LIMITS[feature]);
  };

  const counted = async <T>(feature: QuotaFeature, call: () => Promise<T>): Promise<T> => {
    const dayKey = store.today();
    if (isSpent(quotaOn(store.read(), feature, dayKey))) throw new Failure("daily_limit");
    try {
      const result = await call();
      add(feature, dayKey, 1);
      return result;
    } catch (cause) {
      noteRefusal(feature, dayKey, toFailure(cause));
      throw cause;
    }
  };

  const setCounted = ({ id, dayKey }: WriteOrder, isCounted: boolean): void => {
    if ((store.read().countedWriteId === id) === isCounted) return;
    store.write({ ...store.read(), countedWriteId: isCounted ? id : undefined });
    add("write", dayKey, isCounted ? 1 : -1);
  };

  return {
    ...client,
    suggest: (request, signal) => counted("suggest", () => client.suggest(request, signal)),
    change: (request, signal) => counted("change", () => client.change(request, signal)),
    icon: (request) => counted("icon", () => client.icon(request)),

    // Never refused here: the write that took the day's last use must still be able to resume.
    async *write(order, signal): AsyncGenerator<WriteUpdate> {
      for await (const update of client.write(order, signal)) {
        if (update.type === "line") setCounted(order, true);
        if (update.type === "error") {
          setCounted(order, false);
          noteRefusal("write", store.today(), update.error);
        }
        yield update;
      }
    },
  };
};
