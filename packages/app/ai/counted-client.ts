import { Failure, type FailureInfo, toFailure } from "@recipe-writer/core/protocol";
import { DAILY_LIMITS, type QuotaFeature } from "@recipe-writer/core/schemas";
import { ConnectionLost } from "./backend-failure";
import type { AiClient, WriteOrder, WriteUpdate } from "./contract";
import { addUses, type Cancel, isSpent, type QuotaCounters, quotaOn } from "./quota-counters";

export type CounterStore = {
  /** The cook's date at that moment, or now. */
  today(at?: Date): string;
  read(): QuotaCounters;
  write(counters: QuotaCounters): void;
};

export type CountedClient = AiClient & {
  /** Tells the backend of the cancels that could not reach it. Never rejects. */
  deliverCancels(): Promise<void>;
};

/** The backend sees either as a cook who hung up, and charges for what it had sent by then. */
const isHangUp = (failure: Failure): boolean =>
  failure instanceof ConnectionLost || failure.code === "cancelled";

/**
 * Keeps the app's counters in step with the backend's, so that screens know the limit without
 * asking. The backend has the last word: its refusal fills the counter.
 */
export const countUses = (client: AiClient, store: CounterStore): CountedClient => {
  const add = (feature: QuotaFeature, dayKey: string, uses: number): void => {
    // A call that began before midnight was paid for by a day that no longer counts.
    if (dayKey === store.today()) store.write(addUses(store.read(), feature, dayKey, uses));
  };

  const noteRefusal = (feature: QuotaFeature, { code, resetsAt }: FailureInfo): void => {
    if (code !== "daily_limit") return;
    // On a device whose clock is ahead, the day that is spent is yesterday.
    const spentDay = store.today(resetsAt ? new Date(Date.parse(resetsAt) - 1) : undefined);
    if (spentDay >= store.today()) add(feature, store.today(), DAILY_LIMITS[feature]);
  };

  /** `call` may count its use early, once part of the answer is in the cook's hands. */
  const counted = async <T>(
    feature: QuotaFeature,
    call: (count: () => void) => Promise<T>,
  ): Promise<T> => {
    const dayKey = store.today();
    if (isSpent(quotaOn(store.read(), feature, dayKey))) throw new Failure("daily_limit");
    let isCounted = false;
    const count = (): void => {
      if (!isCounted) add(feature, dayKey, 1);
      isCounted = true;
    };
    try {
      const result = await call(count);
      count();
      return result;
    } catch (cause) {
      if (isCounted && !isHangUp(toFailure(cause))) add(feature, dayKey, -1);
      noteRefusal(feature, toFailure(cause));
      throw cause;
    }
  };

  const setCounted = ({ id, dayKey }: WriteOrder, isCounted: boolean): void => {
    if ((store.read().countedWriteId === id) === isCounted) return;
    store.write({ ...store.read(), countedWriteId: isCounted ? id : undefined });
    add("write", dayKey, isCounted ? 1 : -1);
  };

  const undelivered = (): Cancel[] => store.read().cancels ?? [];

  // The backend may have written on, or failed, since the last line that reached the device.
  const deliver = async (cancel: Cancel): Promise<boolean> => {
    const counts = await client.cancelWrite(cancel).catch((cause) => {
      if (toFailure(cause).code !== "not_found") throw cause;
      return cancel.wasCounted;
    });
    const others = undelivered().filter(({ id }) => id !== cancel.id);
    if (others.length < undelivered().length) {
      store.write({ ...store.read(), cancels: others });
      add("write", cancel.dayKey, Number(counts) - Number(cancel.wasCounted));
    }
    return counts;
  };

  return {
    ...client,
    suggest: (request, signal, onCard) =>
      counted("suggest", (count) =>
        client.suggest(request, signal, (card) => {
          count();
          onCard?.(card);
        }),
      ),
    change: (request, signal) => counted("change", () => client.change(request, signal)),
    icon: (request) => counted("icon", () => client.icon(request)),

    // Never refused here: the write that took the day's last use must still be able to resume.
    async *write(order, signal): AsyncGenerator<WriteUpdate> {
      for await (const update of client.write(order, signal)) {
        if (update.type === "line") setCounted(order, true);
        if (update.type === "error") {
          setCounted(order, false);
          noteRefusal("write", update.error);
        }
        yield update;
      }
    },

    cancelWrite: ({ id, dayKey }) => {
      const cancel = { id, dayKey, wasCounted: store.read().countedWriteId === id };
      const cancels = [...undelivered(), cancel].slice(-DAILY_LIMITS.write);
      store.write({ ...store.read(), cancels });
      return deliver(cancel);
    },

    deliverCancels: async () => {
      await Promise.allSettled(undelivered().map(deliver));
    },
  };
};
