import type { SortedRecipe } from "@recipe-writer/core/sorting";

export const AVAILABILITIES = [
  "available",
  /** Android: Gemini Nano can be fetched with `download`. */
  "downloadable",
  /** The system is fetching or preparing its model. */
  "downloading",
  /** iOS: Apple Intelligence is switched off in Settings. */
  "turned_off",
  /** iOS before 26. */
  "system_too_old",
  "unsupported",
] as const;

export type Availability = (typeof AVAILABILITIES)[number];

export type OnDeviceAi = {
  /** Never rejects. It changes outside the app, so ask again on coming back to the front. */
  availability(): Promise<Availability>;
  /** Fetches a "downloadable" model and settles when that ends. Does nothing in other states. */
  download(): Promise<void>;
  /**
   * Sorts a recipe, or one section with its heading. Never rejects: undefined means "use the
   * rules", as when the model refuses, the signal aborts, or the result fails `isFaithful`.
   */
  sort(text: string, signal: AbortSignal): Promise<SortedRecipe | undefined>;
};
