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
  /** With no model, this or the first reply throws `no_model`, saying why and what to do. */
  get(): ChatModel;
  /** Resolves once the model is first ready, or found to be unavailable. */
  settled: Promise<void>;
  /** How many replies the model writes at once. */
  concurrency: number;
  close(): Promise<void>;
};

export const WAYS_ON =
  "Start it with MODEL_NAME set to a GGUF file or a model on Hugging Face, or with MODEL_URL set to an OpenAI-compatible server. Or use your own key, in Settings.";
