import { createStore } from "jotai";

/** The one Jotai store, for work that outlives a screen. */
export const appStore = createStore();
