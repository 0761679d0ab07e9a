import { Failure, type StreamEvent, toFailure } from "@recipe-writer/core/protocol";
import type { QuotaFeature } from "@recipe-writer/core/schemas";
import type { ChatModel } from "@recipe-writer/writer";
import { describeError, type Log } from "../log";
import type { ModelSource } from "../model";
import type { Caller, Quotas, Use } from "../quota/quotas";
import { createEventLog, type EventLog } from "./event-log";
import type { Place, Queue } from "./queue";
import { endingInTurn } from "./turnstile";

export type Order = {
  caller: Caller;
  feature: QuotaFeature;
  /** Aborts when the cook cancels. */
  signal: AbortSignal;
  /** Passes on events as they come, and returns the closing one. */
  work(
    model: ChatModel,
    signal: AbortSignal,
    emit: (event: StreamEvent) => void,
  ): Promise<StreamEvent>;
  /** Runs before the closing event is sent, so what a reader saw end can be read again. */
  store?(events: StreamEvent[]): Promise<boolean>;
};

export type Calls = {
  /** Rejects, having charged nothing, if there is no model, no use left or no room to wait. */
  start(order: Order): Promise<EventLog>;
  /** Ends every call with an error, and gives back its use. */
  close(): Promise<void>;
};

type Admitted = { use: Use; place: Place; events: EventLog; signal: AbortSignal };

type Parts = { model: ModelSource; quotas: Quotas; queue: Queue; log: Log };

export const interrupted = (): Failure =>
  new Failure("unreachable", {
    message: "The recipe server stopped part way. This didn't count against your limit. Try again",
  });

/** Whether a call that has ended keeps its use: it finished, or the cook stopped it part way. */
export const isServed = (events: readonly StreamEvent[]): boolean => {
  const last = events.at(-1);
  if (last?.type !== "error") return true;
  const gotSome = events.some(({ type }) => type === "line" || type === "card");
  return gotSome && last.error.code === "cancelled";
};

/** The life of every call to the model: reserve a use, wait for a turn, run, settle. */
export const createCalls = ({ model, quotas, queue, log }: Parts): Calls => {
  const running = new Map<AbortController, EventLog>();
  let closing = false;

  const run = async (order: Order, { place, events, signal }: Admitted): Promise<StreamEvent> => {
    signal.addEventListener("abort", place.leave);
    try {
      signal.throwIfAborted();
      await place.turn;
      signal.throwIfAborted();
      // From here the place is held until the model has really stopped.
      signal.removeEventListener("abort", place.leave);
      return await order.work(endingInTurn(model.get()), signal, events.push);
    } catch (cause) {
      const failure = toFailure(signal.aborted ? signal.reason : cause);
      if (failure.code === "internal") log(`A call failed: ${describeError(failure.cause)}`);
      return { type: "error", error: failure.toJSON() };
    } finally {
      place.leave();
    }
  };

  const runAndSettle = async (order: Order, call: Admitted): Promise<StreamEvent> => {
    const startedAt = performance.now();
    const last = await run(order, call);
    const events = [...call.events.events, last];
    // A job that could not be stored may never reach a cook whose phone is locked.
    const stored = (await order.store?.(events)) ?? true;
    await (isServed(events) && stored ? call.use.keep() : call.use.giveBack());
    const outcome = last.type === "error" ? last.error.code : "done";
    log(`${order.feature}: ${outcome} in ${((performance.now() - startedAt) / 1000).toFixed(1)} s`);
    return last;
  };

  const start: Calls["start"] = async (order) => {
    model.get();
    const use = await quotas.reserve(order.caller, order.feature);
    const events = createEventLog();
    let place: Place;
    try {
      if (closing) throw interrupted();
      place = queue.join(order.caller.id, (position) => events.push({ type: "queued", position }));
    } catch (failure) {
      await use.giveBack();
      throw failure;
    }

    const stop = new AbortController();
    const cancel = (): void => stop.abort(new Failure("cancelled"));
    if (order.signal.aborted) cancel();
    order.signal.addEventListener("abort", cancel);
    running.set(stop, events);
    void runAndSettle(order, { use, place, events, signal: stop.signal }).then((last) => {
      running.delete(stop);
      events.push(last);
    });
    return events;
  };

  const close = async (): Promise<void> => {
    closing = true;
    for (const stop of running.keys()) stop.abort(interrupted());
    await Promise.all([...running.values()].map(({ last }) => last));
  };

  return { start, close };
};
