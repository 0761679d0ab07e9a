import type { Secrets } from "./contract";

export declare const secrets: Secrets;
