import type { LiveProgress } from "./contract";

export declare const liveProgress: LiveProgress;
