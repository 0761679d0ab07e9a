import { get, set } from "idb-keyval";
import type { Cache } from "./contract";

export const cache = {
  get: (key) => get<string>(`cache/${key}`).catch(() => undefined),
  set: (key, text) => set(`cache/${key}`, text).catch(() => undefined),
} satisfies Cache;
