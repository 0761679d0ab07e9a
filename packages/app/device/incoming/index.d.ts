import type { PickRecipeFile, UseIncoming } from "./contract";

export declare const useIncoming: UseIncoming;
export declare const pickRecipeFile: PickRecipeFile;
