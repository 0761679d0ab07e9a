import type { ChatModel } from "@recipe-writer/writer";

export type ModelSettings = { name?: string; url?: string; key?: string };

export type ModelStatus = {
  state: "loading" | "ready" | "unavailable";
  name?: string;
  /** What is happening or what is wrong, fit to show to whoever runs the backend. */
  message?: string;
  /** How much has been downloaded. */
  percent?: number;
};

export type ModelSource = {
  status(): ModelStatus;
  /** Throws `no_model`, saying why and what to do, unless the model is ready. */
  get(): ChatModel;
  /** How many replies the model writes at once. */
  concurrency: number;
  close(): Promise<void>;
};

export type Log = (message: string) => void;
