import type { Secrets } from "./contract";

// A browser has no secure store, so secrets never leave memory.
const held = new Map<string, string>();

export const secrets = {
  get: async (name) => held.get(name),
  set: async (name, value) => void held.set(name, value),
  remove: async (name) => void held.delete(name),
  survivesRestart: false,
} satisfies Secrets;
