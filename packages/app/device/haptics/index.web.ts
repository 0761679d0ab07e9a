import type { Haptics } from "./contract";

/** Few browsers can vibrate, and those that can only buzz. */
export const haptics = { tick: () => undefined, success: () => undefined } satisfies Haptics;
