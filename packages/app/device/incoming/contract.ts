export type IncomingFile = { name: string; text: string };

export type Incoming =
  | { kind: "url"; url: string }
  | { kind: "text"; text: string }
  | ({ kind: "file" } & IncomingFile)
  /** A file that is too large or could not be read. The message is fit to show. */
  | { kind: "unreadable"; message: string };

/** Hears what other apps send, once each, including what launched the app. Mount it once. */
export type UseIncoming = (listener: (incoming: Incoming) => void) => void;

/** Undefined when the cook closes the picker. Rejects with a message that is fit to show. */
export type PickRecipeFile = () => Promise<IncomingFile | undefined>;
