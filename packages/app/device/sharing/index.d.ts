import type { Sharing } from "./contract";

export declare const sharing: Sharing;
