export type Candidate = {
  /** As `MODEL_NAME` would give it. */
  name: string;
  /** The least memory in which it runs beside the rest of a machine's work. */
  memoryGb?: number;
  /** Said wherever the model is named. */
  caveat?: string;
};

/** Best first. All are under the Apache 2.0 licence, and quick enough on a laptop's CPU. */
const CANDIDATES: readonly Candidate[] = [
  { name: "hf:unsloth/Qwen3.5-4B-GGUF:Q4_K_M", memoryGb: 7 },
  { name: "hf:Qwen/Qwen3-4B-GGUF:Q4_K_M", memoryGb: 7 },
  {
    name: "ibm-granite/granite-3.3-2b-instruct",
    memoryGb: 6,
    caveat: "This is a small model: read its recipes through before you cook.",
  },
];

/** What to try for a `MODEL_NAME`. A model asked for by name is tried whatever the memory. */
export const candidatesFor = (name?: string): readonly Candidate[] => {
  if (!name) return CANDIDATES;
  if (name === "none") return [];
  return [{ name, caveat: CANDIDATES.find((candidate) => candidate.name === name)?.caveat }];
};
