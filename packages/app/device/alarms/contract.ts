export type Notice = {
  title: string;
  body: string;
  /** The route that a tap on the notification opens. */
  href?: string;
};

export type Alarms = {
  /** Asks if the system still allows asking. False means that no notification will show. */
  ensurePermission(): Promise<boolean>;
  /** Gives an id for `cancel`. On a phone it rings even after the app is closed. */
  schedule(alarm: Notice & { at: Date }): Promise<string>;
  /** An id that is unknown or has already rung is ignored. */
  cancel(id: string): Promise<void>;
  /** Shows at once if permission was given. It never asks. */
  notify(notice: Notice): Promise<void>;
  /** Hears taps, including the one that launched the app. Returns the way to stop. */
  onOpen(listener: (href: string) => void): () => void;
};
