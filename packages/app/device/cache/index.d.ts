import type { Cache } from "./contract";

export declare const cache: Cache;
