import type { StreamEvent } from "@recipe-writer/core/protocol";

type Follower = { onEvent(event: StreamEvent, id: number): void; onClose(): void };

/** The events of one call, numbered from 1, for any number of readers who come and go. */
export type EventLog = {
  readonly events: readonly StreamEvent[];
  /** The closing event: end, result or error. */
  readonly last: Promise<StreamEvent>;
  push(event: StreamEvent): void;
  /** Replays the events after number `after`, then passes on new ones. Returns how to stop. */
  follow(after: number, follower: Follower): () => void;
};

const isClosing = ({ type }: StreamEvent): boolean =>
  type === "end" || type === "result" || type === "error";

export const createEventLog = (earlier: StreamEvent[] = []): EventLog => {
  const events = [...earlier];
  const listeners = new Set<Follower["onEvent"]>();

  const follow: EventLog["follow"] = (after, { onEvent, onClose }) => {
    const listener: Follower["onEvent"] = (event, id) => {
      // A crash loses the lines that a reader has had, and its error must still get through.
      if (id > after || event.type === "error") onEvent(event, Math.max(id, after + 1));
      if (isClosing(event)) onClose();
    };
    for (const [index, event] of events.entries()) listener(event, index + 1);
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    events,
    follow,
    last: new Promise((resolve) => {
      follow(0, { onEvent: (event) => isClosing(event) && resolve(event), onClose: () => {} });
    }),
    push: (event) => {
      const id = events.push(event);
      for (const listener of listeners) listener(event, id);
    },
  };
};
