import type { Haptics } from "./contract";

export declare const haptics: Haptics;
